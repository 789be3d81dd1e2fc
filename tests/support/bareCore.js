// The app's core on a database file in real time, with no devices: for kill tests and the benchmark.
import { randomUUID } from 'node:crypto';

import { openTestConnection } from './connection';
import { createCore } from '../../core/index';
import { deviceClock } from '../../services/clock';
import { databaseFile } from '../../services/databaseFile';
import { DEFAULT_SETTINGS } from '../../utils/settings';

export async function startBareCore(path, { files, clock = deviceClock } = {}) {
  const connection = await openTestConnection(path);
  const values = { ...DEFAULT_SETTINGS, saveThumbnails: false };
  const core = await createCore({
    connection,
    clock,
    newId: randomUUID,
    settings: { getState: () => values, change: (change) => Object.assign(values, change) },
    devices: { files, databaseFile, signal() {} },
  });
  core.scanner.setCamera({});

  /** Sights a code until it is accepted, and resolves after the commit. */
  function scan({ format, rawText }) {
    const event = { type: format, data: rawText };
    return core.scanner.sight(event) ?? core.scanner.sight(event);
  }
  return { ...core, connection, scan };
}
