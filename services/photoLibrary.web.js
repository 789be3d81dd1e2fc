// In the browser, saving to photos is a download.
export const askToAddPhotos = async () => true;

export { shareFile as addToPhotos } from './sharing';
