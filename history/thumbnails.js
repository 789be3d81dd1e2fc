// Scans' photos.
import { scanIdOfThumbnail, thumbnailPathOf } from '../utils/filePaths';
import { storeImage } from '../utils/storedImages';

export function saveScanPhoto({ store, files }, scanId, jpeg) {
  const path = thumbnailPathOf(scanId);
  return storeImage(files, path, jpeg, () => store.scans.attachThumbnail(scanId, path));
}

/** Those of `paths` that are not the photo of a scan in history. */
export async function withoutScan(store, paths) {
  const present = await store.deleting.stillPresent(paths.map(scanIdOfThumbnail));
  return paths.filter((path) => !present.has(scanIdOfThumbnail(path)));
}
