// Merging an archive's scans by id, with the sessions that they need.
import { outranks } from './mergeRules';
import { insertScans } from './scanRows';
import { writeEdit, writePlace } from './scans';

export const IN_IDS = 'IN (SELECT value FROM json_each($ids))';

const DELETED_HERE = `
  SELECT deletedScans.id FROM json_each($keys)
  CROSS JOIN deletedScans ON sessionId = value ->> 0 AND deletedScans.id = value ->> 1`;

const NEXT_FREE_SEQ = `
  SELECT seq + 1 AS seq FROM scans AS taken
  WHERE seq >= $seq AND NOT EXISTS (SELECT 1 FROM scans WHERE seq = taken.seq + 1)
  ORDER BY taken.seq LIMIT 1`;

const readyList = (id) => `(SELECT id FROM lists WHERE id = ${id} AND ready)`;
/** SQL for the list that an archive's session names, if it is here. */
export const OWN_LIST = readyList('$listId');

/** SQL for a list's id, if this phone has scanned under it, as it has under yesterday's. */
export const listUsedHere = (id) =>
  `(SELECT listId FROM sessions AS used WHERE used.listId = ${id} AND openOrder > 0 LIMIT 1)`;

// A session that is here keeps the list that it has here.
const ADD_SESSION = `
  INSERT INTO sessions (id, name, listId, startedAt, endedAt, updatedAt)
  VALUES ($id, $name, coalesce(${listUsedHere('$listId')}, ${readyList('$under')}, ${OWN_LIST}), $startedAt, $endedAt, $updatedAt)
  ON CONFLICT (id) DO UPDATE SET listId = excluded.listId
    WHERE listId IS NULL AND endedAt IS NOT NULL AND $under IS NOT NULL`;

/**
 * Sorts scans into those to be `added`, those `edited` later or `placed` there, and those that
 * were `deleted` here.
 */
export async function planScans(db, scans) {
  const theirs = new Map(scans.map((scan) => [scan.id, scan]));
  const plan = { added: [], edited: [], placed: [], deleted: [] };
  const ours = await db.all(
    `SELECT id, updatedAt, text, note, quantity, latitude, rawText FROM scans WHERE id ${IN_IDS}`,
    { ids: JSON.stringify([...theirs.keys()]) },
  );
  for (const here of ours) {
    const scan = theirs.get(here.id);
    theirs.delete(here.id);
    if (outranks('scan', scan, here)) plan.edited.push({ ...scan, rawText: here.rawText });
    // A position comes after its scan, so an earlier archive may have been made without it.
    if (here.latitude === null && scan.latitude !== null) plan.placed.push(scan);
  }
  const keys = JSON.stringify(Array.from(theirs.values(), (scan) => [scan.sessionId, scan.id]));
  const deleted = new Set((await db.all(DELETED_HERE, { keys })).map((row) => row.id));
  for (const scan of theirs.values()) plan[deleted.has(scan.id) ? 'deleted' : 'added'].push(scan);
  return plan;
}

/** A scan keeps its seq unless one of ours has it. Their order is kept either way. */
async function withFreeSeqs(db, scans, lastSeq) {
  const rows = await db.all(`SELECT seq FROM scans WHERE seq ${IN_IDS}`, {
    ids: JSON.stringify(scans.map((scan) => scan.seq)),
  });
  const taken = new Set(rows.map((row) => row.seq));
  const placed = [];
  for (const scan of scans) {
    let seq = Math.max(scan.seq, (placed.at(-1)?.seq ?? lastSeq) + 1);
    const isTaken =
      seq === scan.seq
        ? taken.has(seq)
        : await db.first('SELECT 1 FROM scans WHERE seq = $seq', { seq });
    if (isTaken) ({ seq } = await db.first(NEXT_FREE_SEQ, { seq }));
    placed.push({ ...scan, seq, thumbnailPath: null });
  }
  return placed;
}

async function takeChanges(db, { edited, placed }) {
  for (const scan of edited) {
    await writeEdit(db, scan, scan.updatedAt);
    // After a tie, too, both copies must end with the same time.
    await db.run('UPDATE scans SET updatedAt = $updatedAt WHERE id = $id', scan);
  }
  for (const scan of placed) await writePlace(db, scan);
}

/**
 * `scans` are in the order of their seqs, and `sessions` is a Map by id. Resolves to the seqs given;
 * the last is the next step's `lastSeq`.
 */
export async function addScans(db, scans, { sessions, lastSeq, listId = null, restoreDeleted }) {
  const plan = await planScans(db, scans);
  const restored = restoreDeleted ? plan.deleted : [];
  for (const scan of restored)
    await db.run('DELETE FROM deletedScans WHERE sessionId = $sessionId AND id = $id', scan);

  const arriving = [...plan.added, ...restored].sort((a, b) => a.seq - b.seq);
  for (const id of new Set(arriving.map((scan) => scan.sessionId)))
    await db.run(ADD_SESSION, { ...sessions.get(id), under: listId });

  const rows = await withFreeSeqs(db, arriving, lastSeq);
  await insertScans(db, rows);
  await takeChanges(db, plan);
  return rows.map((row) => row.seq);
}
