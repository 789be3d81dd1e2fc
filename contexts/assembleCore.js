// Joins the database, history and the scanner. Free of React, so tests and the benchmark use it too.
import { openStore } from '../database';
import { createHistory } from '../history';
import { startScanner } from '../scanning/scanner';

/** `devices` gives `files`, `position`, `signal` and `makeThumbnail(still, bounds)`. */
export async function assembleCore({ connection, settings, devices, clock, newId }) {
  const store = await openStore(connection, newId);
  const history = createHistory({ store, files: devices.files, clock, newId });
  const scanner = await startScanner({
    store,
    settings,
    clock,
    newId,
    devices: {
      position: devices.position,
      signal: devices.signal,
      removeScan: ({ seq }) => history.removeScans({ seqs: [seq] }),
      keepStill: async (scanId, still, bounds) =>
        history.keepThumbnail(scanId, await devices.makeThumbnail(still, bounds)),
    },
  });
  return { store, history, scanner };
}
