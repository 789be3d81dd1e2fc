// Storing a scan's photo.
import { thumbnailPathOf } from '../utils/filePaths';
import { storeImage } from '../utils/storedImages';

export function saveScanPhoto({ store, files }, scanId, jpeg) {
  const path = thumbnailPathOf(scanId);
  return storeImage(files, path, jpeg, () => store.scans.attachThumbnail(scanId, path));
}
