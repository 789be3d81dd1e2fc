// Saving, patching and editing single scans.
import { searchKey } from '../utils/searchKey';

// Three index look-ups, so that the cost does not grow with history.
const BEFORE_SAVE = `
  SELECT open.id AS sessionId, open.count AS sessionCount, codeCounts.count AS codeCount,
    earlier.id, earlier.seq, earlier.scannedAt
  FROM (SELECT 1)
  LEFT JOIN sessions AS open INDEXED BY oneOpenSession ON open.endedAt IS NULL
  LEFT JOIN codeCounts ON codeCounts.sessionId = open.id
    AND codeCounts.rawText = $rawText AND codeCounts.format = $format
  LEFT JOIN scans AS earlier
    ON earlier.seq = (SELECT max(seq) FROM scans WHERE rawText = $rawText AND format = $format)`;

const INSERT_SCAN = `
  INSERT INTO scans (id, sessionId, format, rawText, text, searchKey, scannedAt, updatedAt,
    locationStatus, isDuplicate)
  VALUES ($id, $sessionId, $format, $rawText, $rawText, $searchKey, $scannedAt, $scannedAt,
    $locationStatus, $isDuplicate)`;

const OTHER_SCANS = 'FROM scans WHERE rawText = $rawText AND format = $format AND seq <> $seq';
const OTHER_SCANS_SHOWN = 5;

export function createScanStore({ enqueue, write, newId, settleExpiry }) {
  function insertWithSession(db, row) {
    const sessionId = newId();
    return db.transaction(async () => {
      await db.run('INSERT INTO sessions (id, startedAt) VALUES ($sessionId, $scannedAt)', {
        sessionId,
        scannedAt: row.scannedAt,
      });
      return db.run(INSERT_SCAN, { ...row, sessionId });
    });
  }

  return {
    /**
     * Adds a scan to the open session, or to a new one. `isDuplicateOf` is asked about the latest
     * record of the same code, in the same turn of the queue as the write.
     */
    save: (scan, isDuplicateOf) =>
      write('scans', async (db) => {
        await settleExpiry(db);
        const { format, rawText } = scan;
        const { sessionId, sessionCount, codeCount, ...latest } = await db.first(BEFORE_SAVE, {
          format,
          rawText,
        });
        const earlier = latest.id === null ? null : latest;
        const isDuplicate = earlier !== null && isDuplicateOf(earlier);
        const row = { ...scan, sessionId, isDuplicate, searchKey: searchKey(rawText) };
        const inserted = await (sessionId ? db.run(INSERT_SCAN, row) : insertWithSession(db, row));
        return {
          seq: inserted.lastInsertRowId,
          earlier,
          isDuplicate,
          sessionCount: (sessionCount ?? 0) + 1,
          codeCount: (codeCount ?? 0) + 1,
        };
      }),

    /** False if the scan has been deleted meanwhile. */
    attachThumbnail: (id, path) =>
      write('scans', async (db) => {
        const sql = 'UPDATE scans SET thumbnailPath = $path WHERE id = $id';
        return (await db.run(sql, { id, path })).changes > 0;
      }),

    attachPlace: (id, { locationStatus, latitude, longitude, accuracyM }) =>
      write('scans', (db) =>
        db.run(
          `UPDATE scans SET locationStatus = $locationStatus, latitude = $latitude,
            longitude = $longitude, accuracyM = $accuracyM WHERE id = $id`,
          { id, locationStatus, latitude, longitude, accuracyM },
        ),
      ),

    edit: (id, { text, note }, updatedAt) =>
      write('scans', (db) =>
        db.run(
          `UPDATE scans SET text = $text, note = $note, edited = $text <> rawText,
            searchKey = $searchKey, updatedAt = $updatedAt WHERE id = $id`,
          { id, text, note, updatedAt, searchKey: `${searchKey(text)}\n${searchKey(note)}` },
        ),
      ),

    get: (id) => enqueue((db) => db.first('SELECT * FROM scans WHERE id = $id', { id })),

    /** When else a scan's code was scanned: how often, and the latest few. */
    othersLike: ({ format, rawText, seq }) =>
      enqueue(async (db) => {
        const code = { format, rawText, seq };
        const { total } = await db.first(`SELECT count(*) AS total ${OTHER_SCANS}`, code);
        const latest = await db.all(
          `SELECT id, scannedAt, (SELECT name FROM sessions WHERE id = sessionId) AS sessionName
          ${OTHER_SCANS} ORDER BY seq DESC LIMIT ${OTHER_SCANS_SHOWN}`,
          code,
        );
        return { total, latest };
      }),
  };
}
