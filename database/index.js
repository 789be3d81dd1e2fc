// Opens the store on a connection. A database that will not open is left as it is.
import { createBatchStore } from './batches';
import { createBrowseStore } from './browse';
import { createTextStore } from './byText';
import { createChores } from './chores';
import { createCommits } from './commits';
import { createCodeStore } from './createdCodes';
import { createDeletionStore, DELETION_STEPS } from './deleting';
import { createErasureStore } from './erase';
import { createListStore, LIST_STEPS } from './lists';
import { createListTotalsStore } from './listTotals';
import { createMergeStore } from './merge';
import { prepareDatabase } from './migrations';
import { createQueue } from './queue';
import { createRoom, namingFullDisk } from './room';
import { createScanStore } from './scans';
import { createSessionStore } from './sessions';
import { bestEffort } from '../utils/bestEffort';
import { isDamage } from '../utils/storageErrors';

// Reads the whole file.
const isSound = (db) =>
  db.first('PRAGMA integrity_check(1)').then(
    (result) => result.integrity_check === 'ok',
    (error) => (isDamage(error) ? false : Promise.reject(error)),
  );

// The last turn never ends, so work in progress stops where it is, as after a kill.
const closeAfterQueue = (enqueue, connection) =>
  new Promise((resolve) => enqueue(() => new Promise(() => resolve(connection.closeAsync()))));

/** `onProgress({ done, total })` follows a migration, and work that a kill left unfinished. */
export async function openStore(connection, { newId, devices, onProgress }) {
  const enqueue = namingFullDisk(createQueue(connection), devices);
  const { evenWhenFull, refill } = createRoom(enqueue, devices);
  // Opening may write too, and must work for the user to reach Delete.
  await evenWhenFull(() => enqueue((db) => prepareDatabase(db, onProgress)))();

  const listeners = [];
  const notify = (change) => listeners.forEach((listener) => listener(change));
  const write = (change, job) => enqueue(job).finally(() => notify(change));
  const { commitSteps, setScanning } = createCommits(enqueue, devices);
  const chores = createChores(
    { enqueue, notify, commitSteps },
    { ...DELETION_STEPS, ...LIST_STEPS },
  );
  const { sessions, settleExpiry } = createSessionStore({ enqueue, write, chores });
  const access = { enqueue, write, notify, commitSteps, chores, settleExpiry, newId, evenWhenFull };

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
    erasure: createErasureStore(access),
    /** While the camera is on, long work keeps its commits short. */
    setScanning,
    refillReserve: refill,
    isSound: () => enqueue(isSound),
    close: () => closeAfterQueue(enqueue, connection),
    /**
     * The listener gets 'scans' for a save, photo or place, 'codes' for created codes, and 'counts'
     * for anything else that may change what Scan shows.
     */
    onChange: (listener) => listeners.push(listener),
  };
  await bestEffort('unfinishedWork', () =>
    evenWhenFull(chores.finish)(onProgress, store.lists.dropUnfinished),
  );
  return store;
}
