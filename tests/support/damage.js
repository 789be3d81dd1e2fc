// Databases that are harmed on purpose, and the core launched on the stand-in disk as the app does.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';

import { openTestConnection } from './connection';
import { disk } from './expoFileSystem';
import { launchCore } from '../../core/launch';
import { PAGE_BYTES } from '../../database/filePages';
import { deviceClock } from '../../services/clock';
import { databaseFile } from '../../services/databaseFile';
import { files } from '../../services/files';
import { DEFAULT_SETTINGS } from '../../utils/settings';

export const databasePath = () => disk.path('documents/SQLite/history.db');

/** A copy of `bytes` with one page filled with `filling`. */
export const withPageLost = (bytes, page, filling = 0) =>
  Buffer.from(bytes).fill(filling, (page - 1) * PAGE_BYTES, page * PAGE_BYTES);

/** A new device that holds this database. */
export function installDatabase(bytes) {
  disk.format();
  fs.writeFileSync(databasePath(), bytes);
}

/** `job` is that of launchCore. `onOpen` gets each native database, before it is used. */
export async function launchOnDisk({ job, onOpen, onProgress } = {}) {
  let connection;
  const core = await launchCore({
    job,
    onProgress,
    async openConnection() {
      connection = await openTestConnection(databasePath());
      onOpen?.(connection.native);
      return connection;
    },
    settings: { getState: () => ({ ...DEFAULT_SETTINGS, saveThumbnails: false }) },
    devices: { files, databaseFile, signal() {} },
    clock: deviceClock,
    newId: randomUUID,
  });
  await core.history.sweep();
  return { ...core, sql: (query, values) => connection.native.sqlite.all(query, values) };
}

/** Launches, resolves to what `work(core)` does, and closes. */
export async function withCore(options, work) {
  const core = await launchOnDisk(options);
  try {
    return await work(core);
  } finally {
    await core.store.close();
  }
}

/** Runs SQL on a file that the app does not have open. */
export async function queryFile(path, query) {
  const { native, closeAsync } = await openTestConnection(path);
  try {
    return native.sqlite.all(query);
  } finally {
    await closeAsync();
  }
}

/** The pages that hold a table's rows, with how many each has. */
export const pagesOf = (path, table) =>
  queryFile(
    path,
    `SELECT pageno AS page, ncell AS rows FROM dbstat WHERE name = '${table}' AND pagetype = 'leaf'`,
  );

/** What is wrong with the file or its counts: an empty list when history is sound. */
export const faultsOf = (sql) => [
  ...sql('PRAGMA integrity_check').filter((row) => row.integrity_check !== 'ok'),
  ...sql('PRAGMA foreign_key_check'),
  ...sql(`SELECT * FROM sessions WHERE deleting OR (count, items, lastSeq) IS NOT
    (SELECT count(*), sum(quantity), max(seq) FROM scans WHERE sessionId = sessions.id)`),
  ...sql(
    `SELECT 'totals' WHERE (SELECT sum(items) FROM totals) IS NOT (SELECT sum(quantity) FROM scans)`,
  ),
  ...sql('SELECT * FROM chores'),
];

/** The files on the device that hold a text. */
export const filesHolding = (text) =>
  disk.files('.').filter((name) => fs.readFileSync(disk.path(name)).includes(text));
