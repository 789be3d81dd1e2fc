// What can be done with lists. `work` may hold `signal` and `onProgress({ done, total })`.
import { cutTo } from './cells';
import { MAX_LENGTH } from '../constants/limits';
import { t } from '../locales';
import { bestEffort } from '../utils/bestEffort';
import { storable } from '../utils/text';

const NUMBERED = / \(\d+\)$/;

/** `name`, or the first of "name (2)", "name (3)" and so on that no list has. */
function unusedName(name, lists) {
  const taken = new Set(lists.map((list) => list.name));
  const stem = cutTo(name.replace(NUMBERED, ''), MAX_LENGTH.name - ' (999)'.length);
  let unused = name;
  for (let number = 2; taken.has(unused); number += 1)
    unused = t('lists.numbered', { name: stem, number });
  return unused;
}

export function createLists({ store, clock, newId }) {
  const putInUse = (id, work) => store.lists.use(id, clock.wall(), work?.onProgress);

  async function addAndUse({ name, usedOnce, size }, fill, work = {}) {
    const list = {
      id: newId(),
      name: unusedName(name, await store.lists.all()),
      usedOnce,
      createdAt: clock.wall(),
      updatedAt: clock.wall(),
    };
    await store.lists.add(list, fill, {
      signal: work.signal,
      onProgress: (done) => work.onProgress?.({ done, total: size }),
    });
    // Past this point Cancel is too late, and a failure must not leave a list behind.
    await putInUse(list.id).catch(async (error) => {
      await bestEffort('afterFailure', () => store.lists.remove(list.id, clock.wall()));
      throw error;
    });
    return list.id;
  }

  return {
    // The libraries that read files are loaded on first use, so that they do not slow the launch.
    preview: (file, work) => require('./preview').previewFile(file, work),

    /** Stores a preview's entries as a list, and puts it in use. Resolves to its id. */
    import: ({ name, usedOnce, entries }, work) =>
      addAndUse({ name, usedOnce, size: entries.length }, (add) => add(entries), work),

    /** Puts a fresh copy in use, with nothing counted. Resolves to its id. */
    startAgain: (list, work) =>
      addAndUse(list, (add) => store.lists.readEntries(list.id, add), work),

    putInUse,

    turnOff: () => putInUse(null),

    rename: (id, name) => store.lists.rename(id, storable(name).trim(), clock.wall()),

    /** Its scans stay. */
    remove: (id, work) => store.lists.remove(id, clock.wall(), work?.onProgress),

    /** Puts an ended session under a list, or under none for null. */
    assign: (sessionId, listId, work) => store.lists.assign(sessionId, listId, work?.onProgress),
  };
}
