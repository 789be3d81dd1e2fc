// Deleting scans together with their files.
import { withTimeout } from '../utils/async';
import { bestEffort } from '../utils/bestEffort';
import { THUMBNAILS_FOLDER } from '../utils/filePaths';

const FILES_PER_STEP = 500;

export function createDeleter({ store, files }) {
  return {
    /** Records go first. A file that will not go is an orphan for the next launch's sweep. */
    async removeScans(scope, onProgress) {
      const paths = await store.batches.remove(scope);
      await bestEffort('fileRemoval', async () => {
        for (let done = 0; done < paths.length; done += FILES_PER_STEP) {
          onProgress?.({ done, total: paths.length });
          await withTimeout(() => files.remove(paths.slice(done, done + FILES_PER_STEP)));
        }
      });
    },

    async removeAllHistory() {
      await store.batches.erase();
      await withTimeout(() => files.clearTemporary());
      // The folder itself stays, since it carries iOS's no-backup mark.
      for (const shard of await withTimeout(() => files.list(THUMBNAILS_FOLDER))) {
        await withTimeout(() => files.removeFolder(`${THUMBNAILS_FOLDER}/${shard}`));
      }
    },
  };
}
