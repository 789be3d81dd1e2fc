// Deleting scans together with their files.
import { withTimeout } from '../utils/async';
import { bestEffort } from '../utils/bestEffort';
import { THUMBNAILS_FOLDER } from '../utils/filePaths';

/** Removes the images that the database lists as given up. What fails stays listed. */
export async function removeDiscardedFiles({ store, files }) {
  for (let some; (some = await store.deleting.discardedFiles()).length > 0;) {
    await withTimeout(() => files.remove(some.map(({ path }) => path)));
    await store.deleting.forgetDiscarded(some.at(-1).seq);
  }
}

export function createDeleter({ store, files }) {
  return {
    /** `{ seqs }` or `{ sessionId }`. Records go first, then their photos. */
    async removeScans({ seqs, sessionId }, onProgress) {
      if (seqs) await store.deleting.removeScans(seqs, onProgress);
      else await store.deleting.removeSession(sessionId, onProgress);
      await bestEffort('fileRemoval', () => removeDiscardedFiles({ store, files }));
    },

    async removeAllHistory() {
      await store.erase();
      await withTimeout(() => files.clearTemporary());
      // The folder itself stays, since it carries iOS's no-backup mark.
      for (const shard of await withTimeout(() => files.list(THUMBNAILS_FOLDER))) {
        await withTimeout(() => files.removeFolder(`${THUMBNAILS_FOLDER}/${shard}`));
      }
    },
  };
}
