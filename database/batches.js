// Reading many scans, in short turns of the queue.
// A scope is `{ seqs }`, `{ sessionIds }`, `{ listId }`, or `{}` for all history.
import { entryColumn } from './matching';

const CHUNK = 500;
// How many scans one turn may look at, to find those of several sessions.
const EXAMINED = 2000;

const JOINED_COLUMNS = {
  name: entryColumn('name'),
  entryId: entryColumn('id'),
  sessionName: '(SELECT name FROM sessions WHERE id = sessionId)',
};

/** SQL that picks a scope's rows of `sessions`, given the values of `scopeValues`. */
export function sessionsOf({ sessionIds, listId }) {
  if (sessionIds) return 'id IN (SELECT value FROM json_each($sessionIds)) AND NOT deleting';
  return listId ? 'listId = $listId AND NOT deleting' : 'NOT deleting';
}

export const scopeValues = ({ sessionIds, listId }) => ({
  sessionIds: JSON.stringify(sessionIds ?? []),
  listId,
});

export function createBatchStore({ enqueue }) {
  function select(columns, where, values) {
    const list = columns.map((name) => `${JOINED_COLUMNS[name] ?? name} AS ${name}`).join(', ');
    const sql = `SELECT seq, ${list} FROM scans WHERE ${where} ORDER BY seq LIMIT ${CHUNK}`;
    return enqueue((db) => db.all(sql, values));
  }

  async function readListed(seqs, columns, onChunk) {
    const sorted = Float64Array.from(seqs).sort();
    for (let done = 0; done < sorted.length;) {
      const chunk = Array.from(sorted.subarray(done, done + CHUNK));
      const rows = await select(columns, 'seq IN (SELECT value FROM json_each($seqs))', {
        seqs: JSON.stringify(chunk),
      });
      done += chunk.length;
      if (rows.length > 0) await onChunk(rows, { done, total: sorted.length });
    }
  }

  const extentOf = (scope) =>
    enqueue((db) =>
      db.first(
        `SELECT count(*) AS sessions, min(id) AS sessionId, sum(count) AS total, max(lastSeq) AS last,
          ${
            scope.sessionIds || scope.listId
              ? 'min((SELECT min(seq) FROM scans WHERE sessionId = sessions.id))'
              : '(SELECT min(seq) FROM scans)'
          } AS first
        FROM sessions WHERE ${sessionsOf(scope)}`,
        scopeValues(scope),
      ),
    );

  async function endOfStretch(after) {
    const sql = `SELECT seq FROM scans WHERE seq > $after ORDER BY seq LIMIT 1 OFFSET ${EXAMINED}`;
    return (await enqueue((db) => db.first(sql, { after })))?.seq ?? Infinity;
  }

  // Stops at the scans that there were at the start, so that it ends while scanning goes on.
  async function readSessions(scope, columns, onChunk) {
    const { sessions, sessionId, total, first, last } = await extentOf(scope);
    const values = { ...scopeValues(scope), sessionId };
    const several = sessions > 1 && (scope.sessionIds || scope.listId);
    // The + keeps SQLite off the sessions' index, from which it would have to sort every scan.
    const inScope = several
      ? `+sessionId IN (SELECT id FROM sessions WHERE ${sessionsOf(scope)})`
      : sessions > 1 || 'sessionId = $sessionId';

    for (let after = first - 1, done = 0; sessions > 0 && after < last;) {
      const upTo = several ? Math.min(last, await endOfStretch(after)) : last;
      const where = `seq > $after AND seq <= $upTo AND ${inScope}`;
      const rows = await select(columns, where, { ...values, after, upTo });
      after = rows.length === CHUNK ? rows.at(-1).seq : upTo;
      done += rows.length;
      if (rows.length > 0) await onChunk(rows, { done, total });
    }
  }

  return {
    /**
     * Calls `onChunk(rows, progress)` in the order of scanning. `columns` are those of scans, or
     * `name`, `entryId` (of the list entry) and `sessionName`.
     */
    read: (scope, columns, onChunk) =>
      scope.seqs ? readListed(scope.seqs, columns, onChunk) : readSessions(scope, columns, onChunk),

    /** A scope's sessions, oldest first. */
    sessions: (scope) =>
      enqueue((db) =>
        db.all(
          `SELECT * FROM sessions WHERE ${sessionsOf(scope)} ORDER BY startedAt, id`,
          scopeValues(scope),
        ),
      ),
  };
}
