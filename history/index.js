// Everything that spans records and files.
import { createDeleter } from './deleting';
import { createExporter } from './exporting';
import { createImageKeeper } from './images';
import { sweepLeftovers } from './sweep';
import { totalsOf } from './totals';

/** `parts` is `{ store, files, clock, newId }`. */
export const createHistory = (parts) => ({
  ...createExporter(parts),
  ...createDeleter(parts),
  ...createImageKeeper(parts),
  totals: (sessionId) => totalsOf(parts.store, sessionId),
  sweep: () => sweepLeftovers(parts),
});
