// The database's name, and where images live, relative to the documents folder, which iOS moves on an update.
export const DATABASE_NAME = 'history.db';
export const THUMBNAILS_FOLDER = 'thumbnails';
export const CODES_FOLDER = 'codes';

// Listing a folder blocks JavaScript on a phone, so thumbnails are spread over 256 small ones.
export const thumbnailPathOf = (scanId) =>
  `${THUMBNAILS_FOLDER}/${scanId.slice(0, 2)}/${scanId}.jpg`;

export const scanIdOfThumbnail = (path) => path.replace(/^.*\/|\.jpg$/g, '');
