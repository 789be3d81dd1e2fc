// Storing an image together with the record that names it, so that neither is left alone.
import { attempt, withDeadline } from '../utils/deadline';
import { CODES_FOLDER, thumbnailPathOf } from '../utils/filePaths';

export function createImageKeeper({ store, files, clock, newId }) {
  const discard = (path) => attempt(() => withDeadline(() => files.remove([path])));

  async function keep(path, base64, claim) {
    let claimed = false;
    try {
      await withDeadline(() => files.write(path, base64));
      claimed = await claim();
    } finally {
      if (!claimed) discard(path);
    }
  }

  return {
    keepThumbnail(scanId, jpeg) {
      const path = thumbnailPathOf(scanId);
      return keep(path, jpeg, () => store.scans.attachThumbnail(scanId, path));
    },

    /** Each save has a new file, so a failed edit leaves the `previous` code whole. */
    async keepCode(content, png, previous) {
      const imagePath = `${CODES_FOLDER}/${newId()}.png`;
      const code = { ...content, id: previous?.id ?? newId(), imagePath };
      await keep(imagePath, png, () => store.codes.put(code, clock.wall()));
      if (previous) discard(previous.imagePath);
    },

    async removeCode({ id, imagePath }) {
      await store.codes.remove(id);
      await discard(imagePath);
    },
  };
}
