// Opening, ending and naming sessions. Their counts are kept by the schema's triggers.
import { bestEffort } from '../utils/bestEffort';
import { storable, trimInvisible } from '../utils/text';

/** With no `at`, a session ends at its last scan. One continued to no effect keeps its old end. */
export const END_OPEN_SESSION = `
  UPDATE sessions SET previousEnd = NULL, endedAt = coalesce(previousEnd,
    max(startedAt, coalesce($at, 0), (SELECT scannedAt FROM scans WHERE seq = lastSeq)))
  WHERE endedAt IS NULL`;

export const NEXT_OPEN_ORDER = '(SELECT coalesce(max(openOrder), 0) + 1 FROM sessions)';

/** SQL for a new `updatedAt`. It always rises, so that the later edit wins after a clock change. */
export const EDITED_AT = 'max($at, updatedAt + 1)';

const SUMMARY = 'SELECT id, name, listId, startedAt, endedAt, count, items FROM sessions';

/** Puts a list in use, or none. The open session joins it if it has no list. */
export async function setListInUse(db, listId) {
  await db.run('UPDATE lists SET inUse = 0 WHERE inUse = 1');
  await db.run('UPDATE lists SET inUse = 1 WHERE id = $listId', { listId });
  await db.run(
    `UPDATE sessions SET listId = $listId
    WHERE endedAt IS NULL AND listId IS NULL AND $listId IS NOT NULL`,
    { listId },
  );
}

export function createSessionStore({ enqueue, write, chores }) {
  // An expiry that a full disk refused. It is tried again before any write that depends on it.
  let overdue = null;

  async function settleExpiry(db) {
    if (!overdue) return;
    await db.run(END_OPEN_SESSION, overdue);
    overdue = null;
  }

  const sessions = {
    get: (id) =>
      enqueue((db) => db.first('SELECT * FROM sessions WHERE id = $id AND NOT deleting', { id })),

    /** What Scan shows: the open session, the list in use, and the session to offer to continue. */
    summary: () =>
      enqueue(async (db) => {
        const session = overdue ? null : await db.first(`${SUMMARY} WHERE endedAt IS NULL`);
        const list = await db.first('SELECT id, name, size, found FROM lists WHERE inUse = 1');
        const last = await db.first(
          `${SUMMARY} INDEXED BY sessionsByOpening
          WHERE NOT deleting ORDER BY openOrder DESC, lastSeq DESC LIMIT 1`,
        );
        // After Use again, one tap must not lead back to yesterday's list.
        const underOtherList = list && last?.listId && last.listId !== list.id;
        return { session, list, lastSession: underOtherList ? null : last };
      }),

    end: (at) =>
      write('counts', async (db) => {
        await settleExpiry(db);
        await db.run(END_OPEN_SESSION, { at });
      }),

    /** Ends a session that was left open. Never fails: a full disk must not lock history away. */
    expire: (at) =>
      write('counts', (db) => {
        overdue ??= { at };
        return bestEffort('sessionExpiry', () => settleExpiry(db));
      }),

    /** The open session's list is always the one in use, so a session brings its own along. */
    async resume(id, at) {
      await write('counts', async (db) => {
        await settleExpiry(db);
        const session = await db.first(
          `SELECT coalesce(listId, (SELECT id FROM lists WHERE inUse = 1)) AS listId
          FROM sessions WHERE id = $id AND endedAt IS NOT NULL AND NOT deleting`,
          { id },
        );
        if (!session) return;
        await db.transaction(async () => {
          await db.run(END_OPEN_SESSION, { at });
          await db.run(
            `UPDATE sessions SET previousEnd = endedAt, endedAt = NULL, openOrder = ${NEXT_OPEN_ORDER}
            WHERE id = $id`,
            { id },
          );
          await setListInUse(db, session.listId);
        });
      });
      await chores.finish();
    },

    /** A blank name removes it. */
    rename: (id, name, at) =>
      write('counts', (db) =>
        db.run(`UPDATE sessions SET name = $name, updatedAt = ${EDITED_AT} WHERE id = $id`, {
          id,
          at,
          name: trimInvisible(storable(name)) || null,
        }),
      ),
  };

  return { sessions, settleExpiry };
}
