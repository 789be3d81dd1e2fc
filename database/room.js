// Room to delete in on a full disk. SQLite must write a deletion to its log first, so some space
// is held back in a file, and given up when a deletion needs it.
import { bestEffort } from '../utils/bestEffort';
import { MEGABYTE } from '../utils/fileSizes';
import { createPacer } from '../utils/pacer';
import { storageCauseOf } from '../utils/storageErrors';

const RESERVE_BYTES = 8 * MEGABYTE;
const USUAL_LOG_PAGES = 1000;

// A full disk can also show as an I/O error.
const mayBeFull = (error) => ['full', 'device'].includes(storageCauseOf(error));

export function createRoom(enqueue, { databaseFile, files }) {
  let refilling = Promise.resolve();
  let deletionsInReserve = 0;

  const limitLog = (pages) =>
    enqueue((db) => db.exec(`PRAGMA wal_autocheckpoint = ${pages}; PRAGMA wal_checkpoint`));

  // It takes half of the space at most, so that there is some left for scans.
  async function fillReserve() {
    const pace = createPacer();
    let reserved = await databaseFile.reservedBytes();
    if (reserved >= RESERVE_BYTES) return;
    const wanted = Math.min(RESERVE_BYTES, (reserved + (await files.freeBytes())) / 2);
    for (; reserved + MEGABYTE <= wanted && deletionsInReserve === 0; reserved += MEGABYTE) {
      await databaseFile.reserveMore(MEGABYTE);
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
      // Each commit then reuses the log of the one before.
      await bestEffort('afterFailure', () => limitLog(1));
      return await work();
    } finally {
      deletionsInReserve -= 1;
      if (deletionsInReserve === 0) {
        await bestEffort('afterFailure', () => limitLog(USUAL_LOG_PAGES));
        await refill();
      }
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
