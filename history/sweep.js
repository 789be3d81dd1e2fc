// Removes temporary files, and the images that the database lists as given up. It never goes by
// what is on the disk: a photo with no record may be the last trace of a lost scan.
import { withoutScan } from './thumbnails';
import { withTimeout } from '../utils/async';
import { bestEffort } from '../utils/bestEffort';

/** What fails stays listed, for the next time. */
export async function removeDiscardedFiles({ store, files }) {
  for (let paths; (paths = await store.deleting.discardedFiles()).length > 0;) {
    // An archive may have brought a scan back since, with its photo under the same name.
    const unwanted = await withoutScan(store, paths);
    await withTimeout(() => files.remove(unwanted));
    await store.deleting.forgetDiscarded(paths);
  }
}

/** Call at launch, without waiting. Never fails. */
export async function sweepLeftovers(parts) {
  await Promise.all([
    bestEffort('temporaryFiles', () => parts.files.clearTemporary()),
    bestEffort('fileRemoval', () => removeDiscardedFiles(parts)),
  ]);
  await parts.store.refillReserve();
}
