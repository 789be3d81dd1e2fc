// Lists: which is in use, which sessions are under them, and renaming and deleting one.
import { addChore, ROWS_PER_STEP } from './chores';
import { createListImport } from './listImport';
import { entryIdOfRow } from './matching';
import { EDITED_AT, END_OPEN_SESSION, setListInUse } from './sessions';

export const LIST_STEPS = {
  /** Counts a session's texts under its new list. A trigger adds this chore. */
  async matchSession(db, { seq, target, cursor }) {
    const range = { seq, target, after: cursor ?? '' };
    const { rows, upTo } = await db.first(
      `SELECT count(*) AS rows, max(text) AS upTo FROM (SELECT text FROM totals
        WHERE sessionId = $target AND text > $after ORDER BY text LIMIT ${ROWS_PER_STEP})`,
      range,
    );
    await db.run(
      `UPDATE totals SET entryId = ${entryIdOfRow('totals')}
      WHERE sessionId = $target AND text > $after AND text <= $upTo`,
      { ...range, upTo },
    );
    await db.run('UPDATE chores SET cursor = $upTo WHERE seq = $seq', { seq, upTo });
    return rows;
  },

  async deleteList(db, chore) {
    const { changes } = await db.run(
      `DELETE FROM entries WHERE id IN
        (SELECT id FROM entries WHERE listId = $target LIMIT ${ROWS_PER_STEP})`,
      chore,
    );
    if (changes < ROWS_PER_STEP) await db.run('DELETE FROM lists WHERE id = $target', chore);
    return changes;
  },
};

export function createListStore({
  enqueue,
  write,
  commitSteps,
  chores,
  settleExpiry,
  evenWhenFull,
}) {
  async function change(work, onProgress) {
    await write('counts', async (db) => {
      await settleExpiry(db);
      await db.transaction(() => work(db));
    });
    await chores.finish(onProgress);
  }

  /** Its scans stay. It is hidden at once, and its entries go after its sessions have left it. */
  const remove = evenWhenFull((id, at, onProgress) =>
    change(async (db) => {
      const list = await db.first('SELECT size FROM lists WHERE id = $id', { id });
      await db.run(`${END_OPEN_SESSION} AND listId = $id`, { id, at });
      await db.run('UPDATE lists SET ready = 0, inUse = 0 WHERE id = $id', { id });
      await db.run('UPDATE sessions SET listId = NULL WHERE listId = $id', { id });
      await addChore(db, 'deleteList', id, list?.size ?? 0);
    }, onProgress),
  );

  return {
    ...createListImport({ enqueue, write, commitSteps }, remove),
    remove,

    all: () =>
      enqueue((db) =>
        db.all('SELECT * FROM lists WHERE ready ORDER BY createdAt DESC, rowid DESC'),
      ),

    get: (id) => enqueue((db) => db.first('SELECT * FROM lists WHERE id = $id AND ready', { id })),

    /** Null turns the list in use off. An open session under another list ends. */
    use: (listId, at, onProgress) =>
      change(async (db) => {
        await db.run(`${END_OPEN_SESSION} AND listId IS NOT NULL AND listId IS NOT $listId`, {
          listId,
          at,
        });
        await setListInUse(db, listId);
      }, onProgress),

    /** Puts an ended session under a list, or under none. */
    assign: (sessionId, listId, onProgress) =>
      change(
        (db) =>
          db.run(
            `UPDATE sessions SET listId = $listId WHERE id = $sessionId AND endedAt IS NOT NULL`,
            { sessionId, listId },
          ),
        onProgress,
      ),

    rename: (id, name, at) =>
      write('counts', (db) =>
        db.run(`UPDATE lists SET name = $name, updatedAt = ${EDITED_AT} WHERE id = $id`, {
          id,
          name,
          at,
        }),
      ),

    /** At launch: marks for deletion each list whose import a kill cut short. */
    dropUnfinished: () =>
      enqueue((db) =>
        db.run(
          "INSERT INTO chores (kind, target, total) SELECT 'deleteList', id, size FROM lists WHERE NOT ready",
        ),
      ),
  };
}
