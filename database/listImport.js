// Adding a whole list in short turns of the queue. It stays hidden until its last entry is in.
import { ROWS_PER_STEP } from './chores';
import { bestEffort } from '../utils/bestEffort';
import { matchKeys } from '../utils/matchKeys';
import { createPacer } from '../utils/pacer';
import { searchKey } from '../utils/searchKey';

const COLUMNS = ['listId', 'code', 'name', 'expected', 'matchKey', 'searchKey'];

const INSERT_LIST = `
  INSERT INTO lists (id, name, usedOnce, createdAt, updatedAt)
  VALUES ($id, $name, $usedOnce, $createdAt, $updatedAt)`;

const rowOf = (listId, { code, name, expected }) => ({
  listId,
  code,
  name: name || null,
  expected: expected ?? null,
  matchKey: matchKeys(code).matchKey,
  searchKey: `${searchKey(code)}\n${searchKey(name ?? '')}`,
});

/** `remove(id)` deletes a list with its entries. */
export function createListImport({ enqueue, write, commitSteps }, remove) {
  /**
   * Adds `{ id, name, usedOnce, createdAt, updatedAt }`, whole or not at all. `fill(addEntries)`
   * supplies its `{ code, name, expected }` in order, in arrays of any length, each code once.
   * `onProgress` gets the number of entries stored.
   */
  async function add(list, fill, { signal, onProgress } = {}) {
    const pace = createPacer(signal);
    let done = 0;

    async function* stepsFor(entries) {
      for (let start = 0; start < entries.length; start += ROWS_PER_STEP) {
        const rows = entries
          .slice(start, start + ROWS_PER_STEP)
          .map((each) => rowOf(list.id, each));
        await pace();
        yield (db) => db.insert('entries', COLUMNS, rows);
        onProgress?.((done += rows.length));
      }
    }

    // An earlier try with this id may have had no room to clear up after itself.
    if (await enqueue((db) => db.first('SELECT 1 FROM lists WHERE id = $id AND NOT ready', list)))
      await remove(list.id);
    await enqueue((db) => db.run(INSERT_LIST, list));
    try {
      await fill((entries) => commitSteps(stepsFor(entries)));
      await pace();
      await write('counts', (db) => db.run('UPDATE lists SET ready = 1 WHERE id = $id', list));
    } catch (error) {
      // If this fails too, the list is still hidden, and the next launch removes it.
      await bestEffort('afterFailure', () => remove(list.id));
      throw error;
    }
  }

  /** Gives a list's `{ code, name, expected }` to `onEntries` in order, some at a time. */
  async function readEntries(listId, onEntries) {
    for (let after = 0; after !== undefined;) {
      const rows = await enqueue((db) =>
        db.all(
          `SELECT id, code, name, expected FROM entries WHERE listId = $listId AND id > $after
          ORDER BY id LIMIT ${ROWS_PER_STEP}`,
          { listId, after },
        ),
      );
      if (rows.length > 0) await onEntries(rows.map(({ id, ...entry }) => entry));
      after = rows[ROWS_PER_STEP - 1]?.id;
    }
  }

  return { add, readEntries };
}
