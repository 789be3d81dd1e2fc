// Reading and deleting many scans, a chunk for each turn of the queue, so that saves get between.
// A scope is `{ seqs }`, `{ sessionId }`, or `{}` for all history.

const CHUNK = 1000;
const LISTED = 'seq IN (SELECT value FROM json_each($seqs))';

export function createBatchStore({ enqueue, write, announce }) {
  /** Fixes what a scope holds now. `next(afterSeq)` gives the condition for each chunk in turn. */
  async function plan({ seqs, sessionId }) {
    if (seqs) {
      const sorted = [...seqs].sort((a, b) => a - b);
      let start = 0;
      const next = () => {
        const slice = sorted.slice(start, (start += CHUNK));
        return slice.length > 0 && { where: LISTED, values: { seqs: JSON.stringify(slice) } };
      };
      return { total: sorted.length, next };
    }
    const inSession = sessionId ? { sessionId } : {};
    const { total, upTo } = await enqueue((db) =>
      db.first(
        `SELECT coalesce(sum(count), 0) AS total, coalesce(max(lastSeq), 0) AS upTo FROM sessions
        ${sessionId ? 'WHERE id = $sessionId' : ''}`,
        inSession,
      ),
    );
    const where = `${sessionId ? 'sessionId = $sessionId AND' : ''} seq > $after AND seq <= $upTo`;
    let previous = null;
    const next = (after) => {
      const advanced = after !== previous;
      previous = after;
      return advanced && { where, values: { ...inSession, after, upTo } };
    };
    return { total, next };
  }

  async function walk(scope, columns, inTurn, onChunk) {
    const { total, next } = await plan(scope);
    let done = 0;
    let after = 0;
    for (let chunk = next(after); chunk; chunk = next(after)) {
      const sql = `SELECT seq, ${columns} FROM scans WHERE ${chunk.where} ORDER BY seq LIMIT ${CHUNK}`;
      const rows = await enqueue(async (db) => inTurn(db, await db.all(sql, chunk.values)));
      if (rows.length === 0) continue;
      after = rows.at(-1).seq;
      done += rows.length;
      await onChunk(rows, { done, total });
    }
  }

  return {
    /** Calls `onChunk(rows, progress)` in the order of scanning. */
    read: (scope, columns, onChunk) => walk(scope, columns.join(', '), (_, rows) => rows, onChunk),

    /** Calls `onChunk(rows, progress)` with each chunk that is gone. */
    async remove(scope, onChunk) {
      async function removeRows(db, rows) {
        const seqs = JSON.stringify(rows.map((row) => row.seq));
        await db.run(`DELETE FROM scans WHERE ${LISTED}`, { seqs });
        return rows;
      }
      try {
        await walk(scope, 'thumbnailPath', removeRows, onChunk);
      } finally {
        announce('sessions');
      }
    },

    /** Empties history, and leaves none of its text in the database's files. */
    erase: () =>
      write('sessions', async (db) => {
        await db.transaction(() =>
          db.exec('DELETE FROM codeCounts; DELETE FROM scans; DELETE FROM sessions'),
        );
        await db.exec('PRAGMA wal_checkpoint(TRUNCATE); VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
      }),

    /** The ids that own no thumbnail. A scan after `settledSeq` may still be getting its own. */
    withoutThumbnail: (ids, settledSeq) =>
      enqueue(async (db) => {
        const rows = await db.all(
          `SELECT value FROM json_each($ids) WHERE NOT EXISTS (
            SELECT 1 FROM scans
            WHERE scans.id = value AND (thumbnailPath IS NOT NULL OR seq > $settledSeq))`,
          { ids: JSON.stringify(ids), settledSeq },
        );
        return rows.map((row) => row.value);
      }),

    latestSeq: () =>
      enqueue(async (db) => (await db.first('SELECT max(seq) AS seq FROM scans')).seq ?? 0),
  };
}
