// Reading and deleting many scans. A scope is `{ seqs }`, `{ sessionId }`, or `{}` for all history.

const CHUNK = 1000;
const LISTED = 'seq IN (SELECT value FROM json_each($seqs))';
const IN_SESSION = 'sessionId = $sessionId';

export function createBatchStore({ enqueue, write }) {
  const select = (columns, where, values) =>
    enqueue((db) =>
      db.all(
        `SELECT seq, ${columns.join(', ')} FROM scans WHERE ${where} ORDER BY seq LIMIT ${CHUNK}`,
        values,
      ),
    );

  async function readListed(seqs, columns, onChunk) {
    const sorted = [...seqs].sort((a, b) => a - b);
    for (let done = 0; done < sorted.length;) {
      const chunk = sorted.slice(done, done + CHUNK);
      const rows = await select(columns, LISTED, { seqs: JSON.stringify(chunk) });
      done += chunk.length;
      if (rows.length > 0) await onChunk(rows, { done, total: sorted.length });
    }
  }

  // Stops at the scans that there were at the start, so that it ends while scanning goes on.
  async function readRange(scope, columns, onChunk) {
    const { total, upTo } = await enqueue((db) =>
      db.first(
        `SELECT sum(count) AS total, max(lastSeq) AS upTo FROM sessions ${scope.sessionId ? 'WHERE id = $sessionId' : ''}`,
        scope,
      ),
    );
    const where = `seq > $after AND seq <= $upTo ${scope.sessionId ? `AND ${IN_SESSION}` : ''}`;
    for (let after = 0, done = 0; ;) {
      const rows = await select(columns, where, { ...scope, after, upTo });
      if (rows.length === 0) return;
      after = rows.at(-1).seq;
      done += rows.length;
      await onChunk(rows, { done, total });
    }
  }

  return {
    /** Calls `onChunk(rows, progress)` in the order of scanning. Saves get between the chunks. */
    read: (scope, columns, onChunk) =>
      scope.seqs ? readListed(scope.seqs, columns, onChunk) : readRange(scope, columns, onChunk),

    /**
     * Deletes a selection or a session, and resolves to its thumbnails' paths. It is one commit:
     * all or nothing, and each index page is written once.
     */
    remove: ({ seqs, sessionId }) =>
      write('sessions', async (db) => {
        const [where, values] = seqs
          ? [LISTED, { seqs: JSON.stringify(seqs) }]
          : [IN_SESSION, { sessionId }];
        const { paths } = await db.first(
          `SELECT json_group_array(thumbnailPath) AS paths FROM scans WHERE ${where} AND thumbnailPath IS NOT NULL`,
          values,
        );
        await db.transaction(async () => {
          // In one sweep, which leaves the trigger nothing to look up for each scan.
          if (!seqs) await db.run(`DELETE FROM codeCounts WHERE ${IN_SESSION}`, values);
          await db.run(`DELETE FROM scans WHERE ${where}`, values);
          // The trigger leaves an open session, which would give its name to the next scans.
          if (!seqs) await db.run('DELETE FROM sessions WHERE id = $sessionId', values);
        });
        return JSON.parse(paths);
      }),

    /** Empties history, and leaves none of its text in the database's files. */
    erase: () =>
      write('sessions', async (db) => {
        // With no trigger, foreign key or zeroing in the way, SQLite drops whole tables at once
        // and needs almost no free space for it. VACUUM then removes the pages themselves.
        const trigger = await db.first("SELECT sql FROM sqlite_schema WHERE name = 'uncountScan'");
        await db.exec('PRAGMA foreign_keys = OFF; PRAGMA secure_delete = OFF');
        try {
          await db.transaction(() =>
            db.exec(`DROP TRIGGER uncountScan;
              DELETE FROM codeCounts; DELETE FROM scans; DELETE FROM sessions; ${trigger.sql}`),
          );
        } finally {
          await db.exec('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
        }
        await db.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
      }),

    /** The ids that own no thumbnail. A scan after `settledSeq` may still be getting its own. */
    withoutThumbnail: (ids, settledSeq) =>
      enqueue(async (db) => {
        const rows = await db.all(
          `SELECT value FROM json_each($ids) WHERE NOT EXISTS (
            SELECT 1 FROM scans
            WHERE scans.id = json_each.value AND (thumbnailPath IS NOT NULL OR seq > $settledSeq))`,
          { ids: JSON.stringify(ids), settledSeq },
        );
        return rows.map((row) => row.value);
      }),

    latestSeq: () =>
      enqueue(async (db) => (await db.first('SELECT max(seq) AS seq FROM scans')).seq ?? 0),
  };
}
