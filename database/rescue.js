// Copies what can be read of a damaged file, of any known version, into a new database.
// Counts and keys are not copied: the triggers and insertScans work them out again.
import { t } from '../locales';
import { ERASURE, noteErasure } from './erase';
import { openPages } from './filePages';
import { findTables, shapesOf } from './fileTables';
import { prepareDatabase } from './migrations';
import { createQueue } from './queue';
import { insertScans, seqAfter } from './scanRows';
import { VERSION_1 } from './schema1';
import { createPacer } from '../utils/pacer';

const PAGES_PER_REPORT = 100;
const COUNTS = ['count', 'items', 'duplicates', 'lastSeq', 'size', 'found', 'counted'];
// The other chores follow from the rows that are copied, or would remove the file set aside now.
const KEPT_CHORES = ['deleteScans', ERASURE.files, ERASURE.text];

/** A row that contradicts another is left out, and the rest go in. */
async function insertSound(rows, insert) {
  try {
    await insert(rows);
  } catch (error) {
    if (!/constraint failed|datatype mismatch/i.test(error.message)) throw error;
    if (rows.length > 1) for (const row of rows) await insertSound([row], insert);
  }
}

async function insertRows(db, table, rows) {
  const columns = Object.keys(rows[0] ?? {}).filter((name) => !COUNTS.includes(name));
  await insertSound(rows, (some) => db.insert(table, columns, some));
}

const copyTable = (db, eachPage, table, isKept = () => true) =>
  eachPage(table, (rows) => insertRows(db, table, rows.filter(isKept)));

async function copyCodes(db, eachPage) {
  await copyTable(db, eachPage, 'createdCodes');
  await db.exec('DELETE FROM createdCodes WHERE NOT json_valid(fields)');
}

/** Resolves to how many lists have lost entries, or their own row. */
async function copyLists(db, eachPage, at) {
  const sizes = new Map();
  await eachPage('lists', (lists) => {
    for (const { id, size } of lists) sizes.set(id, size);
    return insertRows(db, 'lists', lists);
  });
  await eachPage('entries', async (entries) => {
    for (const { listId: id } of entries) {
      if (sizes.has(id)) continue;
      sizes.set(id, Infinity);
      const name = t('storage.rescuedList');
      await insertRows(db, 'lists', [
        { id, name, usedOnce: 0, createdAt: at, updatedAt: at, ready: 1 },
      ]);
    }
    await insertRows(db, 'entries', entries);
  });
  const lists = await db.all('SELECT id, size FROM lists WHERE ready');
  return lists.filter(({ id, size }) => size < sizes.get(id)).length;
}

/** Resolves to how many scans each session had, by its id. */
async function copySessions(db, eachPage) {
  const counts = new Map();
  await eachPage('sessions', (sessions) => {
    for (const { id, count, deleting } of sessions) counts.set(id, deleting ? 0 : count);
    return insertRows(db, 'sessions', sessions);
  });
  await db.exec('UPDATE sessions SET listId = NULL WHERE listId NOT IN (SELECT id FROM lists)');
  return counts;
}

/** Scans whose session is lost get a new one, with its id. Resolves to how many were made. */
async function copyScans(db, eachPage) {
  const known = new Set((await db.all('SELECT id FROM sessions')).map(({ id }) => id));
  const remade = new Set();
  let latestSeq = 0;
  await eachPage('scans', async (scans) => {
    for (const scan of scans) {
      const { sessionId: id, scannedAt } = scan;
      if (!known.has(id) && !remade.has(id)) {
        remade.add(id);
        await insertRows(db, 'sessions', [{ id, startedAt: scannedAt, endedAt: scannedAt }]);
      }
      // Version 1 had no quantities, and numbered its scans from 1.
      if (scan.quantity === undefined)
        Object.assign(scan, { quantity: 1, seq: (latestSeq = seqAfter(latestSeq, scannedAt)) });
    }
    await insertSound(scans, (some) => insertScans(db, some));
  });
  await db.run(
    `UPDATE sessions SET endedAt = max(endedAt, (SELECT scannedAt FROM scans WHERE seq = lastSeq))
    WHERE count > 0 AND id IN (SELECT value FROM json_each($ids))`,
    { ids: JSON.stringify([...remade]) },
  );
  return remade.size;
}

async function copyHistory(db, eachPage, at) {
  const incompleteLists = await copyLists(db, eachPage, at);
  const counts = await copySessions(db, eachPage);
  const remadeSessions = await copyScans(db, eachPage);
  for (const table of ['deletedScans', 'scansToDelete', 'discardedFiles'])
    await copyTable(db, eachPage, table);
  await copyTable(db, eachPage, 'chores', ({ kind }) => KEPT_CHORES.includes(kind));

  const sessions = await db.all('SELECT id, count FROM sessions WHERE NOT deleting');
  await db.exec(`
    DELETE FROM sessions WHERE count = 0;
    INSERT INTO chores (kind, target, total)
      SELECT 'deleteSession', id, count FROM sessions WHERE deleting`);
  const sumOf = (part) => sessions.reduce((sum, session) => sum + part(session), 0);
  return {
    scans: sumOf(({ count }) => count),
    lostScans: sumOf(({ id, count }) => Math.max(0, (counts.get(id) ?? 0) - count)),
    remadeSessions,
    incompleteLists,
  };
}

/** Leaves `db` empty, in the current format. Resolves to the shapes of every version's tables. */
async function prepareEmpty(db) {
  await db.exec(`BEGIN; ${VERSION_1}`);
  const earlier = await shapesOf(db);
  await db.exec('ROLLBACK');
  await prepareDatabase(db);
  // A copy that is cut short is thrown away, so it needs no log, which would double its size.
  await db.exec('PRAGMA journal_mode = MEMORY');
  return [...(await shapesOf(db)), ...earlier];
}

/**
 * `connection` is to a new, empty file. With `erasing`, only created codes are copied, and the
 * rest of Delete all history is left to the next opening. Resolves to how much was kept and lost.
 */
export const copyReadable = ({ damaged, connection, erasing, at, onProgress }) =>
  createQueue(connection)(async (db) => {
    const pages = await openPages(damaged);
    const pace = createPacer();
    let done = 0;
    const eachPage = await findTables(pages, await prepareEmpty(db), () => {
      if ((done += 1) % PAGES_PER_REPORT === 0) onProgress?.({ done, total: pages.count });
      return pace();
    });
    return db.transaction(async () => {
      await copyCodes(db, eachPage);
      const history = await (erasing ? noteErasure(db) : copyHistory(db, eachPage, at));
      return { ...history, ...(await db.first('SELECT count(*) AS codes FROM createdCodes')) };
    });
  });
