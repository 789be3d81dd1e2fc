// Reading many scans, in short turns of the queue.
// A scope is `{ seqs }`, `{ sessionIds }`, `{ listId }`, or `{}` for all history.
import { entryColumn } from './matching';
import { IN_IDS } from './mergeScans';

const CHUNK = 500;
// How many scans one turn may look at, to find those of several sessions.
const EXAMINED = 2000;
const SESSIONS_PER_TURN = 200;

// With no list, the look-up is left out: it takes longer than reading the scan.
const ofEntry = (column) => `CASE WHEN $hasList THEN ${entryColumn(column)} END`;

const JOINED_COLUMNS = {
  name: ofEntry('name'),
  entryId: ofEntry('id'),
  sessionName: '(SELECT name FROM sessions WHERE id = sessionId)',
};

const STRETCH = `
  SELECT max(seq) AS upTo, json_group_array(DISTINCT sessionId) AS ids FROM
    (SELECT seq, sessionId FROM scans WHERE seq > $after AND seq <= $last ORDER BY seq LIMIT ${EXAMINED})`;

const FIRST_SEQ = '(SELECT min(seq) FROM scans WHERE sessionId = sessions.id)';

const byStart = (one, other) => one.startedAt - other.startedAt || (one.id < other.id ? -1 : 1);

export function createBatchStore({ enqueue }) {
  const all = (sql, values) => enqueue((db) => db.all(sql, values));

  function select(columns, where, values) {
    const list = columns.map((name) => `${JOINED_COLUMNS[name] ?? name} AS ${name}`).join(', ');
    return all(`SELECT seq, ${list} FROM scans WHERE ${where} ORDER BY seq LIMIT ${CHUNK}`, values);
  }

  async function sessionsOf({ sessionIds, listId }, columns = '*') {
    const selected = `SELECT rowid, ${columns} FROM sessions WHERE NOT deleting`;
    const sessions = [];
    if (sessionIds) {
      const unread = [...new Set(sessionIds)];
      while (unread.length > 0) {
        const ids = JSON.stringify(unread.splice(-SESSIONS_PER_TURN));
        sessions.push(...(await all(`${selected} AND id ${IN_IDS}`, { ids })));
      }
      return sessions;
    }
    const sql = `${selected} ${listId ? 'AND listId = $listId' : ''} AND rowid > $after
      ORDER BY rowid LIMIT ${SESSIONS_PER_TURN}`;
    for (let after = 0; after !== undefined;) {
      const some = await all(sql, { listId, after });
      sessions.push(...some);
      after = some[SESSIONS_PER_TURN - 1]?.rowid;
    }
    return sessions;
  }

  async function readListed(seqs, columns, onChunk) {
    const sorted = Float64Array.from(seqs).sort();
    for (let done = 0; done < sorted.length;) {
      const chunk = Array.from(sorted.subarray(done, done + CHUNK));
      const rows = await select(columns, `seq ${IN_IDS}`, {
        ids: JSON.stringify(chunk),
        hasList: true,
      });
      done += chunk.length;
      if (rows.length > 0) await onChunk(rows, { done, total: sorted.length });
    }
  }

  // Stops at the scans that there were at the start, so that it ends while scanning goes on.
  async function readSessions(scope, columns, onChunk) {
    const wanted = new Set();
    let [after, last, done, total, hasList] = [Infinity, 0, 0, 0, false];
    const first = scope.sessionIds || scope.listId ? FIRST_SEQ : 0;
    const sessions = await sessionsOf(scope, `id, listId, count, lastSeq, ${first} AS firstSeq`);
    for (const { id, firstSeq, lastSeq, count, listId } of sessions) {
      wanted.add(id);
      after = Math.min(after, firstSeq - 1);
      last = Math.max(last, lastSeq);
      total += count;
      hasList ||= listId !== null;
    }

    async function readUpTo(upTo, inScope, values) {
      while (after < upTo) {
        const where = `seq > $after AND seq <= $upTo AND ${inScope}`;
        const rows = await select(columns, where, { ...values, after, upTo, hasList });
        after = rows.length === CHUNK ? rows.at(-1).seq : upTo;
        done += rows.length;
        if (rows.length > 0) await onChunk(rows, { done, total });
      }
    }

    if (wanted.size === 1) return readUpTo(last, 'sessionId = $id', { id: [...wanted][0] });
    while (after < last) {
      const [stretch] = await all(STRETCH, { after, last });
      const ids = JSON.parse(stretch.ids).filter((id) => wanted.has(id));
      if (ids.length === 0) after = stretch.upTo ?? last;
      // The + keeps SQLite off the sessions' index, from which it would have to sort their scans.
      else await readUpTo(stretch.upTo, `+sessionId ${IN_IDS}`, { ids: JSON.stringify(ids) });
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
    sessions: async (scope) => (await sessionsOf(scope)).sort(byStart),
  };
}
