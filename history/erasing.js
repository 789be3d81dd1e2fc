// Delete all history: the records, then the files, then the text left in the database's file.
import { t } from '../locales';
import { withoutScan } from './thumbnails';
import { withTimeout } from '../utils/async';
import { THUMBNAILS_FOLDER } from '../utils/filePaths';
import { isDamage, UnfinishedError } from '../utils/storageErrors';

async function pathsIn(files, folder) {
  const names = await withTimeout(() => files.list(folder));
  return names.map((name) => `${folder}/${name}`);
}

async function removeSetAside({ store, devices: { databaseFile } }) {
  for (const name of await databaseFile.listSetAside()) await databaseFile.removeSetAside(name);
  await store.erasure.markDone('setAside');
}

// The thumbnails folder itself stays, since it carries iOS's no-backup mark.
async function removeFiles({ store, files }, onProgress) {
  await withTimeout(() => files.clearTemporary());

  const folders = await pathsIn(files, THUMBNAILS_FOLDER);
  for (const [done, folder] of folders.entries()) {
    onProgress?.({ done, total: folders.length });
    // If an earlier try failed, there may be new scans by now.
    const photos = await pathsIn(files, folder);
    const unwanted = await withoutScan(store, photos);
    await withTimeout(() =>
      unwanted.length === photos.length ? files.removeFolder(folder) : files.remove(unwanted),
    );
  }
  await store.erasure.markDone('files');
}

/** Does what is left of a Delete all history, if anything. One part's failure stops no other. */
export async function finishErasing(parts, onProgress) {
  const { erasure } = parts.store;
  const unfinished = await erasure.unfinished();
  try {
    if (unfinished.setAside) await removeSetAside(parts);
    if (unfinished.files) await removeFiles(parts, onProgress);
  } finally {
    if (unfinished.text) await erasure.removeText();
  }
}

export async function removeAllHistory(parts, onProgress) {
  await parts.store.erasure.begin();
  try {
    await finishErasing(parts, onProgress);
  } catch (cause) {
    throw isDamage(cause) ? cause : new UnfinishedError(t('storage.eraseUnfinished'), cause);
  }
  await parts.store.refillReserve();
}

/** Whether Delete all history would remove anything that the user could miss. */
export async function hasHistory({ store, files, devices: { databaseFile } }) {
  if (await store.erasure.hasRecords()) return true;
  if ((await databaseFile.listSetAside()).length > 0) return true;
  for (const folder of await pathsIn(files, THUMBNAILS_FOLDER))
    if ((await pathsIn(files, folder)).length > 0) return true;
  return false;
}
