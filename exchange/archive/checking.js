// Checks a whole archive before anything is changed, and finds what an import would do.
import {
  codeIdOfImage,
  entriesPath,
  NO_IMAGES,
  recordsPath,
  scanIdOfPhoto,
  withImage,
} from './format';
import { openArchive, refusal } from './reading';
import { isSoundRecord } from './records';
import { ARCHIVE } from '../../constants/exchange';
import { formatBytes } from '../../utils/fileSizes';
import { countUpTo } from '../pacing';

const isImage = ({ path }) => Boolean(scanIdOfPhoto(path) ?? codeIdOfImage(path));

/** Holds the ZIP's directory against the manifest. Files that it does not name are never read. */
async function findFiles(archive, pace) {
  const wanted = new Map(Object.entries(archive.manifest.files));
  const found = { files: new Map(), photos: 0, imageBytes: 0 };
  let images = NO_IMAGES;
  for await (const entry of archive.entries()) {
    const checks = wanted.get(entry.path);
    if (checks?.size === entry.size && checks.crc === entry.crc) found.files.set(entry.path, entry);
    if (isImage(entry)) {
      if (entry.size > ARCHIVE.imageBytes)
        throw refusal('largeImage', { limit: formatBytes(ARCHIVE.imageBytes) });
      images = withImage(images, entry.path, entry.crc);
      found.imageBytes += entry.size;
      if (scanIdOfPhoto(entry.path)) found.photos += 1;
    }
    await pace();
  }
  const { count, sum } = archive.manifest.images;
  if (found.files.size !== wanted.size || images.count !== count || images.sum !== sum)
    throw refusal('altered');
  return found;
}

/** Reading an entry to its end checks it against its checksum. */
async function readThrough(archive, files, { pace, advance }) {
  for await (const entry of archive.entries()) {
    if (files.has(entry.path) || isImage(entry))
      for (const chunks = archive.chunks(entry); !(await chunks.next()).done;) await pace();
    await advance(isImage(entry) ? 1 : 0);
  }
}

/** Returns `read(kind, { path, accept })`, which gives sound records, or refuses the archive. */
const recordReader = (archive, files, pace) =>
  async function* read(kind, { path = recordsPath(kind), accept = () => true } = {}) {
    if (!files.has(path)) return;
    let line = 0;
    for await (const records of archive.records(files.get(path))) {
      for (const record of records) {
        if ((line += 1) > ARCHIVE.records[kind])
          throw refusal(`tooMany.${kind}`, { limit: ARCHIVE.records[kind] });
        if (!isSoundRecord(kind, record) || !accept(record))
          throw refusal('badRecord', { line, path });
        // Drawing a code is the slowest check.
        if (kind === 'codes') await pace();
      }
      yield records;
      await pace();
    }
  };

async function allOf(chunks) {
  const all = [];
  for await (const records of chunks) all.push(...records);
  return all;
}

/** Accepts a record whose `field` it has not met before. */
function eachOnce(field) {
  const seen = new Set();
  return (record) => !seen.has(record[field]) && seen.add(record[field]);
}

async function compareScans(store, read, { sessions, advance }) {
  const counts = { scans: 0, added: 0, edited: 0, deleted: 0 };
  const gaining = new Set();
  let lastSeq = -1;
  function accept(scan) {
    const inOrder = scan.seq > lastSeq;
    lastSeq = scan.seq;
    return inOrder && sessions.has(scan.sessionId);
  }
  for await (const scans of read('scans', { accept })) {
    const plan = await store.merge.plan(scans);
    counts.scans += scans.length;
    for (const kind of ['added', 'edited', 'deleted']) counts[kind] += plan[kind].length;
    for (const scan of plan.added) gaining.add(scan.sessionId);
    await advance(scans.length);
  }
  return { counts, gaining: [...gaining] };
}

/**
 * Resolves to the archive's checked contents, and the `preview` of what it holds and would change.
 * `isSoundCode(code)` is the QR maker's own check.
 */
export async function checkArchive({ store, isSoundCode }, file, pace) {
  const archive = await openArchive(file, pace);
  const { files, photos, imageBytes } = await findFiles(archive, pace);
  const advance = countUpTo(archive.manifest.images.count + archive.manifest.scans, pace);
  await readThrough(archive, files, { pace, advance });

  const read = recordReader(archive, files, pace);
  const settings = await allOf(read('settings'));
  const codes = await allOf(read('codes', { accept: isSoundCode }));
  const lists = await allOf(read('lists', { accept: eachOnce('id') }));
  let entries = 0;
  for (const { id } of lists) {
    const chunks = read('entries', { path: entriesPath(id), accept: eachOnce('code') });
    for await (const some of chunks) entries += some.length;
  }
  const sessions = new Map();
  for await (const some of read('sessions')) some.forEach((one) => sessions.set(one.id, one));

  // Deletions that are decided count as made.
  await store.chores.finish();
  const { counts, gaining } = await compareScans(store, read, { sessions, advance });
  const { list } = await store.sessions.summary();
  const joining = list ? await store.merge.countUnlisted(gaining.map((id) => sessions.get(id))) : 0;
  return {
    contents: { archive, files, settings, codes, lists, entries, sessions, imageBytes },
    preview: {
      ...counts,
      madeAt: archive.manifest.madeAt,
      sessions: sessions.size,
      photos,
      lists: lists.length,
      codes: codes.length,
      hasSettings: settings.length > 0,
      takesSettings: settings.length > 0 && (await store.merge.isEmpty()),
      listOffer: joining > 0 ? { listId: list.id, name: list.name, sessions: joining } : null,
    },
  };
}
