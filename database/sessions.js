// Opening, ending and naming sessions. Their counts are kept by the schema's triggers.
import { bestEffort } from '../utils/bestEffort';
import { storable } from '../utils/text';

// With no time given, a session ends at its last scan.
const END_OPEN = `
  UPDATE sessions
  SET endedAt = coalesce($at, (SELECT scannedAt FROM scans WHERE seq = lastSeq), startedAt)
  WHERE endedAt IS NULL`;

export function createSessionStore({ enqueue, write }) {
  // An expiry that a full disk refused. It is tried again before any write that depends on it.
  let overdue = null;

  async function settleExpiry(db) {
    if (!overdue) return;
    await db.run(END_OPEN, overdue);
    overdue = null;
  }

  const sessions = {
    get: (id) => enqueue((db) => db.first('SELECT * FROM sessions WHERE id = $id', { id })),

    /** What the Scan screen shows. */
    summary: () =>
      enqueue(async (db) => {
        const open =
          !overdue && (await db.first('SELECT count FROM sessions WHERE endedAt IS NULL'));
        const lastSession = await db.first(
          'SELECT id, count FROM sessions WHERE count > 0 ORDER BY lastSeq DESC LIMIT 1',
        );
        return { sessionOpen: Boolean(open), count: open ? open.count : 0, lastSession };
      }),

    end: (at) => write('sessions', (db) => db.run(END_OPEN, { at })),

    /** Ends a session that was left open. Never fails: a full disk must not lock history away. */
    expire: (at) =>
      write('sessions', (db) => {
        overdue ??= { at };
        return bestEffort('sessionExpiry', () => settleExpiry(db));
      }),

    resume: (id, at) =>
      write('sessions', async (db) => {
        await settleExpiry(db);
        await db.transaction(async () => {
          await db.run(`${END_OPEN} AND id <> $id`, { id, at });
          await db.run('UPDATE sessions SET endedAt = NULL WHERE id = $id', { id });
        });
      }),

    /** A blank name removes it. */
    rename: (id, name) =>
      write('sessions', (db) =>
        db.run('UPDATE sessions SET name = $name WHERE id = $id', {
          id,
          name: storable(name).trim() || null,
        }),
      ),
  };

  return { sessions, settleExpiry };
}
