// Opens the store on a connection. A database that will not open is left as it is.
import { createBatchStore } from './batches';
import { createBrowseStore } from './browse';
import { createTextStore } from './byText';
import { createChores } from './chores';
import { createCodeStore } from './createdCodes';
import { createDeletionStore, DELETION_STEPS } from './deleting';
import { eraseHistory } from './erase';
import { createListStore, LIST_STEPS } from './lists';
import { createListTotalsStore } from './listTotals';
import { createMergeStore } from './merge';
import { prepareDatabase } from './migrations';
import { createQueue } from './queue';
import { createScanStore } from './scans';
import { createSessionStore } from './sessions';
import { bestEffort } from '../utils/bestEffort';

export { NewerDatabaseError } from './migrations';

/** `onProgress({ done, total })` follows a migration, and work that a kill left unfinished. */
export async function openStore(connection, newId, onProgress) {
  const enqueue = createQueue(connection);
  await enqueue((db) => prepareDatabase(db, onProgress));

  const listeners = [];
  const notify = (change) => listeners.forEach((listener) => listener(change));
  const write = (change, job) => enqueue(job).finally(() => notify(change));
  const chores = createChores({ enqueue, notify }, { ...DELETION_STEPS, ...LIST_STEPS });
  const { sessions, settleExpiry } = createSessionStore({ enqueue, write, chores });
  const access = { enqueue, write, notify, chores, settleExpiry, newId };

  const store = {
    sessions,
    chores,
    scans: createScanStore(access),
    texts: createTextStore(access),
    browse: createBrowseStore(access),
    batches: createBatchStore(access),
    deleting: createDeletionStore(access),
    lists: createListStore(access),
    listTotals: createListTotalsStore(access),
    merge: createMergeStore(access),
    codes: createCodeStore(access),
    erase: () => write('counts', eraseHistory),
    /**
     * The listener gets 'scans' for a save, photo or place, 'codes' for created codes, and 'counts'
     * for anything else that may change what Scan shows.
     */
    onChange: (listener) => listeners.push(listener),
  };
  await bestEffort('unfinishedWork', () => chores.finish(onProgress, store.lists.dropUnfinished));
  return store;
}
