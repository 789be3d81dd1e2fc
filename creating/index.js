// Saving and removing created codes, each with its image.
import { CODES_FOLDER } from '../utils/filePaths';
import { discardImage, storeImage } from '../utils/storedImages';

export const createCodeLibrary = ({ store, files, clock, newId }) => ({
  /** Each save has a new file, so a failed edit leaves the `previous` code whole. */
  async save(content, png, previous) {
    const imagePath = `${CODES_FOLDER}/${newId()}.png`;
    const code = { ...content, id: previous?.id ?? newId(), imagePath };
    await storeImage(files, imagePath, png, () => store.codes.put(code, clock.wall()));
    if (previous) discardImage(files, previous.imagePath);
  },

  async remove({ id, imagePath }) {
    await store.codes.remove(id);
    await discardImage(files, imagePath);
  },
});
