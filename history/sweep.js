// Removes what a kill or a failure left behind: temporary files, and images with no record.
import { SWEEP } from '../constants/durations';
import { sleep } from '../utils/async';
import { bestEffort } from '../utils/bestEffort';
import { CODES_FOLDER, scanIdOfThumbnail, THUMBNAILS_FOLDER } from '../utils/filePaths';

async function sweepCodes({ store, files }) {
  const paths = (await files.list(CODES_FOLDER)).map((name) => `${CODES_FOLDER}/${name}`);
  if (paths.length === 0) return;
  const inUse = new Set((await store.codes.list()).map((code) => code.imagePath));
  await files.remove(paths.filter((path) => !inUse.has(path)));
}

async function sweepThumbnails({ store, files }) {
  const settledSeq = await store.batches.latestSeq();
  await sleep(SWEEP.delay);
  for (const shard of await files.list(THUMBNAILS_FOLDER)) {
    const folder = `${THUMBNAILS_FOLDER}/${shard}`;
    const names = new Map(
      (await files.list(folder)).map((name) => [scanIdOfThumbnail(name), name]),
    );
    const orphans = await store.batches.withoutThumbnail([...names.keys()], settledSeq);
    await files.remove(orphans.map((id) => `${folder}/${names.get(id)}`));
    await sleep(SWEEP.pause);
  }
}

/**
 * Call at launch, without waiting. The two small folders are swept before anything can be using
 * them; thumbnails later and slowly, away from the first scan.
 */
export const sweepLeftovers = (parts) =>
  Promise.all([
    bestEffort('temporaryFiles', () => parts.files.clearTemporary()),
    bestEffort('fileRemoval', () => sweepCodes(parts)),
    bestEffort('fileRemoval', () => sweepThumbnails(parts)),
  ]);
