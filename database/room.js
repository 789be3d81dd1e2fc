// Room to delete in on a full disk. SQLite must write a deletion to its log first, so some space
// is held back in a file, and given up when a deletion needs it.
import { bestEffort } from '../utils/bestEffort';
import { KILOBYTE, MEGABYTE } from '../utils/fileSizes';
import { createPacer } from '../utils/pacer';
import { storageCauseOf } from '../utils/storageErrors';

const RESERVE_BYTES = 8 * MEGABYTE;
const LEFT_FOR_SCANS = 256 * KILOBYTE;
// With a checkpoint after each commit, the log stays as small as one commit.
const LOG_PAGES = { usual: 1000, least: 1 };

// A full disk can also show as an I/O error.
const mayBeFull = (error) => ['full', 'device'].includes(storageCauseOf(error));

/** Wraps `enqueue`, so that an I/O error on a full disk is given as what it is. */
export const namingFullDisk =
  (enqueue, { databaseFile }) =>
  (job) =>
    enqueue(job).catch(async (error) => {
      const isFull =
        storageCauseOf(error) === 'device' &&
        (await bestEffort('reserve', databaseFile.cannotGrow));
      throw isFull ? new Error('The disk is full') : error;
    });

export function createRoom(enqueue, { databaseFile, files }) {
  let refilling = Promise.resolve();
  let deletionsInReserve = 0;

  const run = (sql) => bestEffort('reserve', () => enqueue((db) => db.exec(sql)));
  const limitLog = (pages) => run(`PRAGMA wal_autocheckpoint = ${pages}`);
  const emptyLog = () => run('PRAGMA wal_checkpoint(TRUNCATE)');

  async function fillReserve() {
    if (deletionsInReserve > 0) return;
    const free = await files.freeBytes();
    let missing = RESERVE_BYTES - (await databaseFile.reservedBytes());
    await limitLog(free - missing < RESERVE_BYTES ? LOG_PAGES.least : LOG_PAGES.usual);
    const pace = createPacer();
    for (missing = Math.min(missing, free - LEFT_FOR_SCANS); missing > 0; missing -= MEGABYTE) {
      await databaseFile.reserveMore(Math.min(missing, MEGABYTE));
      await pace();
    }
  }

  /** Never fails. */
  const refill = () => (refilling = refilling.then(() => bestEffort('reserve', fillReserve)));

  async function inReserve(work) {
    deletionsInReserve += 1;
    try {
      await refilling;
      await bestEffort('reserve', databaseFile.releaseReserve);
      await emptyLog();
      await limitLog(LOG_PAGES.least);
      return await work();
    } finally {
      deletionsInReserve -= 1;
      await emptyLog();
      await refill();
    }
  }

  return {
    refill,

    /** Wraps a deletion, which must be safe to start again after a failure. */
    evenWhenFull:
      (remove) =>
      (...values) =>
        remove(...values).catch((error) =>
          mayBeFull(error) ? inReserve(() => remove(...values)) : Promise.reject(error),
        ),
  };
}
