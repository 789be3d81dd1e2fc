// Saving a scan. It takes a fixed number of index look-ups, whatever the size of history or list.
import { entryIdSql } from './matching';
import { derivedColumns, seqAfter } from './scanRows';
import { NEXT_OPEN_ORDER } from './sessions';
import { FORMAT_NAMES, TYPED } from '../constants/formats';

const LATEST_WITH_TEXT = 'SELECT max(seq) FROM scans WHERE matchKey = $matchKey AND text = $text';

const latestTyped = (key) => `coalesce((SELECT max(seq) FROM scans INDEXED BY typedScans
  WHERE format = '${TYPED}' AND matchKey = ${key}), 0)`;

// A typed code is a repeat of a scan in any format, and the other way round.
const EARLIER = {
  scanned: `max(
    coalesce((SELECT max(seq) FROM scans WHERE code = $text AND format = $format), 0),
    ${latestTyped('$matchKey')}, ${latestTyped('$retailKey')})`,
  typed: `max(
    coalesce((${LATEST_WITH_TEXT}), 0),
    coalesce((SELECT max((SELECT max(seq) FROM scans WHERE code = $text AND format = value))
      FROM json_each('${JSON.stringify([...FORMAT_NAMES, TYPED])}')), 0))`,
};

const ENTRY_ID = entryIdSql({
  listId: 'lists.id',
  text: '$text',
  matchKey: '$matchKey',
  retailKey: '$retailKey',
});

// The latest scan that was counted for this entry, perhaps in another format or spelling.
const LATEST_USE = `CASE WHEN entries.counted > 0 THEN (
  SELECT scannedAt FROM scans WHERE seq = (
    SELECT max((SELECT max(seq) FROM scans WHERE matchKey = used.matchKey AND text = used.text))
    FROM (SELECT matchKey, text FROM totals WHERE entryId = entries.id LIMIT 20) AS used)) END`;

const beforeSave = (earlierSeq) => `
  SELECT open.id AS sessionId, open.name AS sessionName, open.count, open.items,
    totals.items AS total, (SELECT max(seq) FROM scans) AS latestSeq,
    earlier.id AS earlierId, earlier.seq AS earlierSeq, earlier.scannedAt AS earlierAt,
    coalesce(${LATEST_USE},
      (SELECT scannedAt FROM scans WHERE seq = (${LATEST_WITH_TEXT}) AND edited)) AS relatedAt,
    lists.id AS listId, lists.usedOnce, entries.name, entries.expected, entries.counted
  FROM (SELECT 1)
  LEFT JOIN sessions AS open INDEXED BY oneOpenSession ON open.endedAt IS NULL
  LEFT JOIN totals ON totals.sessionId = open.id AND totals.text = $text
  LEFT JOIN scans AS earlier ON earlier.seq = ${earlierSeq}
  LEFT JOIN lists INDEXED BY oneListInUse ON lists.inUse = 1
  LEFT JOIN entries ON entries.id = ${ENTRY_ID}`;
const BEFORE_SCANNED = beforeSave(EARLIER.scanned);
const BEFORE_TYPED = beforeSave(EARLIER.typed);

const INSERT_SCAN = `
  INSERT INTO scans (seq, id, sessionId, format, rawText, text, searchKey, matchKey, retailKey,
    scannedAt, updatedAt, locationStatus, isDuplicate)
  VALUES ($seq, $id, $sessionId, $format, $text, $text, $searchKey, $matchKey, $retailKey,
    $scannedAt, $scannedAt, $locationStatus, $isDuplicate)`;

const INSERT_SESSION = `
  INSERT INTO sessions (id, listId, startedAt, openOrder)
  VALUES ($sessionId, $listId, $scannedAt, ${NEXT_OPEN_ORDER})`;

/**
 * What is known of a code before its scan is written:
 * - `earlier`: the latest record of it, as `{ id, seq, scannedAt }`, or null;
 * - `relatedAt`: when it was last counted as a corrected text, or as its entry, or null;
 * - `listId`, and its `entry` there as `{ name, expected, counted, usedOnce }`, or null.
 */
const pastOf = (row) => ({
  earlier: row.earlierId && { id: row.earlierId, seq: row.earlierSeq, scannedAt: row.earlierAt },
  relatedAt: row.relatedAt,
  listId: row.listId,
  entry:
    row.counted === null
      ? null
      : { name: row.name, expected: row.expected, counted: row.counted, usedOnce: row.usedOnce },
});

/**
 * Returns `save(scan, isDuplicateGiven)`, which adds `{ id, format, rawText, scannedAt,
 * locationStatus }` to the open session or a new one. `isDuplicateGiven(past)` is asked in the
 * same turn of the queue as the write.
 */
export const createSave =
  ({ write, newId, settleExpiry }) =>
  (scan, isDuplicateGiven) =>
    write('scans', async (db) => {
      await settleExpiry(db);
      const text = scan.rawText;
      const row = { ...scan, text, ...derivedColumns({ text, rawText: text }) };
      const before = await db.first(scan.format === TYPED ? BEFORE_TYPED : BEFORE_SCANNED, row);
      const past = pastOf(before);
      row.seq = seqAfter(before.latestSeq, scan.scannedAt);
      row.isDuplicate = isDuplicateGiven(past);
      row.sessionId = before.sessionId ?? newId();

      if (before.sessionId) await db.run(INSERT_SCAN, row);
      else {
        await db.transaction(async () => {
          await db.run(INSERT_SESSION, { ...row, listId: past.listId });
          await db.run(INSERT_SCAN, row);
        });
      }
      return {
        seq: row.seq,
        isDuplicate: row.isDuplicate,
        past,
        total: before.total + 1,
        session: {
          id: row.sessionId,
          name: before.sessionName,
          listId: past.listId,
          count: before.count + 1,
          items: before.items + 1,
        },
      };
    });
