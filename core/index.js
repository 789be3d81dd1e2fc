// Joins the parts of the app that need no React: for the app, the tests and the benchmark alike.
import { createCodeLibrary } from '../creating';
import { CODE_TYPES } from '../creating/codeTypes';
import { drawingOf } from '../creating/drawing';
import { openStore } from '../database';
import { createExporter } from '../exchange/exporting';
import { createImporter } from '../exchange/importing';
import { createHistory } from '../history';
import { createLists } from '../lists';
import { startScanner } from '../scanning/scanner';
import { bestEffort } from '../utils/bestEffort';

const isSoundCode = (code) => Object.hasOwn(CODE_TYPES, code.type) && drawingOf(code) !== null;

/**
 * `devices` is what the core needs of a phone. Each is described in its file in services/:
 * `files`, `databaseFile`, `position`, `signal(outcome, settings)` and `makeThumbnail(still, bounds)`.
 * `clock` gives `wall()` and `monotonic()`; `settings` gives `getState()` and `change(values)`.
 */
export async function createCore({ connection, settings, devices, clock, newId, onProgress }) {
  const store = await openStore(connection, { newId, devices, onProgress });
  const parts = { store, settings, devices, files: devices.files, clock, newId };
  const history = createHistory(parts);
  await bestEffort('unfinishedWork', () => history.finishErasing(onProgress));
  return {
    store,
    history,
    scanner: await startScanner({ ...parts, history }),
    exporter: createExporter({ ...parts, history }),
    importer: createImporter({ ...parts, isSoundCode }),
    lists: createLists(parts),
    codes: createCodeLibrary(parts),
  };
}
