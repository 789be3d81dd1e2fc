// What spans scans and their files.
import { createDeleter } from './deleting';
import { sweepLeftovers } from './sweep';
import { saveScanPhoto } from './thumbnails';
import { totalsOf } from './totals';

export const createHistory = (parts) => ({
  ...createDeleter(parts),
  keepThumbnail: (scanId, jpeg) => saveScanPhoto(parts, scanId, jpeg),
  totals: (scope, options) => totalsOf(parts.store, scope, options),
  sweep: () => sweepLeftovers(parts),
});
