// Deleting scans together with their files.
import { attempt, withDeadline } from '../utils/deadline';
import { THUMBNAILS_FOLDER } from '../utils/filePaths';

export function createDeleter({ store, files }) {
  // The folder itself stays, since it carries iOS's no-backup mark.
  async function removeAllFiles() {
    await withDeadline(() => files.clearTemporary());
    for (const folder of await withDeadline(() => files.list(THUMBNAILS_FOLDER))) {
      await withDeadline(() => files.removeFolder(`${THUMBNAILS_FOLDER}/${folder}`));
    }
  }

  return {
    /** Records go first. A file that will not go is an orphan for the next launch's sweep. */
    removeScans: (scope, onProgress) =>
      store.batches.remove(scope, async (scans, progress) => {
        const paths = scans.map((scan) => scan.thumbnailPath).filter(Boolean);
        if (paths.length > 0) await attempt(() => withDeadline(() => files.remove(paths)));
        onProgress?.(progress);
      }),

    async removeAllHistory() {
      // On a full disk, the files must make room before SQLite can write the deletion.
      await attempt(removeAllFiles);
      await store.batches.erase();
      // Catches a thumbnail that was on its way, and reports files that would not go.
      await removeAllFiles();
    },
  };
}
