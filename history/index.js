// What spans scans and their files.
import { removeScans } from './deleting';
import { finishErasing, hasHistory, removeAllHistory } from './erasing';
import { sweepLeftovers } from './sweep';
import { saveScanPhoto } from './thumbnails';
import { totalsOf } from './totals';

export const createHistory = (parts) => ({
  removeScans: (scope, onProgress) => removeScans(parts, scope, onProgress),
  hasHistory: () => hasHistory(parts),
  removeAllHistory: (onProgress) => removeAllHistory(parts, onProgress),
  finishErasing: (onProgress) => finishErasing(parts, onProgress),
  keepThumbnail: (scanId, jpeg) => saveScanPhoto(parts, scanId, jpeg),
  totals: (scope, options) => totalsOf(parts.store, scope, options),
  sweep: () => sweepLeftovers(parts),
});
