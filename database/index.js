// Opens the store on a connection. A database that will not open is left as it is.
import { createBatchStore } from './batches';
import { createBrowseStore } from './browse';
import { createCodeStore } from './createdCodes';
import { prepareDatabase } from './migrations';
import { createQueue } from './queue';
import { createScanStore } from './scans';
import { createSessionStore } from './sessions';

export { NewerDatabaseError } from './migrations';

export async function openStore(connection, newId) {
  const enqueue = createQueue(connection);
  await enqueue(prepareDatabase);

  const listeners = [];
  const write = (change, job) =>
    enqueue(job).finally(() => listeners.forEach((listener) => listener(change)));
  const access = { enqueue, write };
  const { sessions, settleExpiry } = createSessionStore(access);

  return {
    sessions,
    scans: createScanStore({ ...access, newId, settleExpiry }),
    browse: createBrowseStore(access),
    batches: createBatchStore(access),
    codes: createCodeStore(access),
    /** The listener gets 'scans', 'codes', or 'sessions' when the open session may differ. */
    onChange: (listener) => listeners.push(listener),
  };
}
