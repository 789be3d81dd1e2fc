// Merges a checked archive into history, in steps. Each step is whole and can be done again, so
// after a kill or a failure a second import does what is left.
import { codeIdOfImage, entriesPath, recordsPath, scanIdOfPhoto } from './format';
import { ARCHIVED_SETTINGS } from './records';
import { withTimeout } from '../../utils/async';
import { CODES_FOLDER, thumbnailPathOf } from '../../utils/filePaths';
import { checkFreeSpace, MEGABYTE } from '../../utils/fileSizes';
import { discardImage } from '../../utils/storedImages';
import { countUpTo, inSteps } from '../pacing';

// With their indexes. The spare is for the database's log.
const BYTES = { scan: 900, entry: 250, spare: 8 * MEGABYTE };
const PHOTOS_PER_STEP = 50;

function neededBytes({ contents, preview }) {
  const newShare = preview.scans > 0 ? preview.added / preview.scans : 1;
  const rest = contents.imageBytes + contents.entries * BYTES.entry;
  return BYTES.spare + preview.added * BYTES.scan + rest * newShare;
}

async function* recordsAt({ archive, files }, path) {
  if (files.has(path)) yield* archive.records(files.get(path));
}

async function mergeLists({ store, contents, pace }) {
  for (const list of contents.lists) {
    if (await store.merge.updateList(list)) continue;
    await store.lists.add(list, async (addEntries) => {
      for await (const entries of recordsAt(contents, entriesPath(list.id))) {
        await addEntries(entries);
        await pace();
      }
    });
  }
}

/** `images` are `{ entry, path }`. `claim()` writes the records, and gives the paths left over. */
async function storeImages({ files, contents, pace }, images, claim) {
  let unclaimed = images.map((image) => image.path);
  try {
    for (const { entry, path } of images) {
      const bytes = await contents.archive.bytesOf(entry);
      await withTimeout(() => files.writeBytes(path, bytes));
      await pace();
    }
    unclaimed = await claim();
  } finally {
    for (const path of unclaimed) await discardImage(files, path);
  }
}

async function mergeCodes(job) {
  const { store, contents, newId, pace } = job;
  const entries = new Map(contents.codes.map((code) => [code.id, null]));
  if (entries.size === 0) return;
  for await (const entry of contents.archive.entries()) {
    const id = codeIdOfImage(entry.path);
    if (entries.has(id)) entries.set(id, entry);
    await pace();
  }
  for (const code of contents.codes) {
    if (!(await store.merge.wantsCode(code))) continue;
    const [entry, path] = [entries.get(code.id), `${CODES_FOLDER}/${newId()}.png`];
    await storeImages(job, entry ? [{ entry, path }] : [], async () => {
      await store.merge.putCode({ ...code, imagePath: path });
      return [];
    });
  }
}

async function mergeScans({ store, contents, pace, advance }, choices) {
  const { sessions } = contents;
  const scans = recordsAt(contents, recordsPath('scans'));
  const added = await store.merge.addScans(scans, { ...choices, sessions }, advance);
  await inSteps([...sessions.values()], pace, store.merge.updateSessions);
  return added;
}

/** A photo is stored only for a scan that is here and has none, under a name made from its id. */
async function mergePhotos(job) {
  const { store, files, contents, advance } = job;
  const entries = new Map();

  async function storeThese() {
    const photos = [];
    for (const { id, thumbnailPath } of await store.merge.photosOf([...entries.keys()])) {
      if (thumbnailPath && (await withTimeout(() => files.uriOf(thumbnailPath)))) continue;
      photos.push({ id, entry: entries.get(id), path: thumbnailPathOf(id) });
    }
    if (photos.length > 0) await storeImages(job, photos, () => store.merge.attachPhotos(photos));
    await advance(entries.size);
    entries.clear();
  }

  for await (const entry of contents.archive.entries()) {
    const id = scanIdOfPhoto(entry.path);
    if (id) entries.set(id, entry);
    await (entries.size === PHOTOS_PER_STEP ? storeThese() : job.pace());
  }
  await storeThese();
}

/**
 * `choices` are `listId`, to put arriving sessions under, and `restoreDeleted`. Resolves to the
 * number of scans added.
 */
export async function mergeArchive(parts, checked, choices, pace) {
  const { store, files, settings } = parts;
  const { contents, preview } = checked;
  const advance = countUpTo(preview.scans + preview.photos, pace);
  const job = { ...parts, contents, pace, advance };

  await checkFreeSpace(files, neededBytes(checked));
  await store.chores.finish();
  // First, since a second try finds an app that has history.
  if (preview.takesSettings) {
    const taken = contents.settings.filter(({ name }) => ARCHIVED_SETTINGS.includes(name));
    await settings.change(Object.fromEntries(taken.map(({ name, value }) => [name, value])));
  }
  try {
    await mergeLists(job);
    await mergeCodes(job);
    const added = await mergeScans(job, choices);
    await mergePhotos(job);
    return added;
  } finally {
    await store.merge.finish();
  }
}
