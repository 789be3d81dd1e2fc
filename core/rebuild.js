// Replaces a damaged database with a new one. The job is 'rescuing', or 'erasing' for Delete all
// history. The old file is set aside under the job's name until the new one is whole, so a launch
// that finds that name starts the copy again.
import { openPages } from '../database/filePages';
import { refuseIfNewer } from '../database/migrations';
import { copyReadable } from '../database/rescue';
import { bestEffort } from '../utils/bestEffort';
import { checkFreeSpace } from '../utils/fileSizes';

// A version 1 file grows as it is brought to the current format.
const ROOM_PER_BYTE = 2;

/** The job that a kill or a failure cut short, or null. */
export async function unfinishedRebuild({ databaseFile }) {
  // Every launch waits for this, so both are asked at once.
  const jobs = ['erasing', 'rescuing'];
  const setAside = await Promise.all(jobs.map((job) => databaseFile.isSetAside(job)));
  return jobs[setAside.indexOf(true)] ?? null;
}

/** Throws unless the job can start. It changes nothing, so the database may still be open. */
export async function checkRebuild(job, { databaseFile, files }) {
  if (await unfinishedRebuild({ databaseFile })) return;
  const inUse = await databaseFile.read();
  refuseIfNewer((await openPages(inUse)).version);
  if (job === 'rescuing') await checkFreeSpace(files, ROOM_PER_BYTE * inUse.main.size);
}

/** The database must be closed. Resolves to what copyReadable does. */
export async function rebuild(job, { databaseFile, openConnection, clock, newId, onProgress }) {
  await bestEffort('reserve', databaseFile.releaseReserve);
  // After a rescue that failed, the file in use is only a part of a copy.
  if (job === 'erasing' && (await databaseFile.isSetAside('rescuing')))
    await databaseFile.renameSetAside('rescuing', job);
  await databaseFile.setAside(job);

  const connection = await openConnection();
  let result;
  try {
    result = await copyReadable({
      damaged: await databaseFile.read(job),
      connection,
      erasing: job === 'erasing',
      at: clock.wall(),
      onProgress,
    });
  } finally {
    await connection.closeAsync();
  }
  await databaseFile.renameSetAside(job, `damaged-${newId()}`);
  return result;
}
