// Writes an archive in one pass over its scans, so that its table, records and photos agree.
import {
  codeImagePath,
  entriesPath,
  FORMAT,
  MANIFEST,
  NO_IMAGES,
  photoName,
  photoPath,
  recordsPath,
  SCANS_CSV,
  VERSION,
  withImage,
} from './format';
import { ARCHIVED_SETTINGS, encodeRecords, fieldNames } from './records';
import { withTimeout } from '../../utils/async';
import { checkFreeSpace, MEGABYTE } from '../../utils/fileSizes';
import { csvHeader, csvRows } from '../csv';
import { inSteps } from '../pacing';
import { archiveCsvColumns, fieldsOf } from '../tables';
import { writeZip } from '../zipWriter';

// A record is in a scratch file before it is in the archive, and a scan is in the table too.
const BYTES = { scan: 1500, entry: 300, photoEntry: 300, spare: 2 * MEGABYTE };
const PHOTO_MARGIN = 1.15;

const readImage = (files, path) => path && withTimeout(() => files.readBytes(path));

/** From one photo of each chunk of scans. */
async function estimateBytes({ files, scans, pace }, { store, scope }, lists) {
  let bytes = BYTES.spare + scans * BYTES.scan;
  for (const list of lists) bytes += list.size * BYTES.entry;
  await store.batches.read(scope, ['thumbnailPath'], async (rows) => {
    const withPhoto = rows.filter((row) => row.thumbnailPath);
    const sample = await readImage(files, withPhoto[0]?.thumbnailPath);
    bytes += withPhoto.length * ((sample?.length ?? 0) * PHOTO_MARGIN + BYTES.photoEntry);
    await pace();
  });
  return bytes;
}

/** Adds to the ZIP, and notes for the manifest what was added. */
function createContents(zip, { files, pace }) {
  const checks = { scans: 0, files: {}, images: NO_IMAGES };

  async function start(path) {
    const part = await zip.start(path);
    return { write: part.write, end: async () => (checks.files[path] = await part.end()) };
  }

  return {
    checks,
    start,

    /** `fill(add)` gives the records in chunks. */
    async addRecords(kind, fill, path = recordsPath(kind)) {
      const part = await start(path);
      await fill((records) =>
        inSteps(records, pace, (some) => part.write(encodeRecords(kind, some))),
      );
      await part.end();
    },

    /** False if there is no such image. */
    async addImage(path, storedPath) {
      const bytes = await readImage(files, storedPath);
      if (!bytes) return false;
      checks.images = withImage(checks.images, path, (await zip.add(path, bytes)).crc);
      await pace();
      return true;
    },
  };
}

async function addScans(contents, { sessions, pace }, { store, scope }) {
  const known = new Set(sessions.map((session) => session.id));
  const lastTimes = new Map();
  const columns = archiveCsvColumns(sessions, (scan) => scan.hasPhoto && photoName(scan.id));
  const fields = new Set([...fieldNames('scans'), ...fieldsOf(columns), 'thumbnailPath']);
  const table = await contents.start(SCANS_CSV);
  await table.write(csvHeader(columns));

  await contents.addRecords('scans', (addRecords) =>
    store.batches.read(scope, [...fields], async (rows, progress) => {
      // A session may have begun since the sessions were read.
      const scans = rows.filter((scan) => known.has(scan.sessionId));
      for (const scan of scans) {
        lastTimes.set(scan.sessionId, scan.scannedAt);
        const added =
          scan.thumbnailPath && (await contents.addImage(photoPath(scan.id), scan.thumbnailPath));
        scan.hasPhoto = added || null;
      }
      await inSteps(scans, pace, (some) => table.write(csvRows(columns, some)));
      await addRecords(scans);
      contents.checks.scans += scans.length;
      await pace(progress);
    }),
  );
  await table.end();

  // An open session is written as ended at its last scan.
  const ended = sessions
    .filter((session) => lastTimes.has(session.id))
    .map((session) => ({
      ...session,
      endedAt: Math.max(
        session.startedAt,
        session.endedAt ?? session.previousEnd ?? lastTimes.get(session.id),
      ),
    }));
  await contents.addRecords('sessions', (add) => add(ended));
}

async function addTheRest(contents, { store, settings }, lists) {
  await contents.addRecords('lists', (add) => add(lists));
  for (const { id } of lists)
    await contents.addRecords(
      'entries',
      (add) => store.lists.readEntries(id, add),
      entriesPath(id),
    );
  const codes = (await store.codes.list()).reverse();
  for (const code of codes) await contents.addImage(codeImagePath(code.id), code.imagePath);
  await contents.addRecords('codes', (add) => add(codes));
  await contents.addRecords('settings', (add) =>
    add(ARCHIVED_SETTINGS.map((name) => ({ name, value: settings[name] }))),
  );
}

/** `source` is `{ store, scope }`. With `settings` too, it is a backup of everything. */
export async function writeArchive(job, source) {
  const lists = source.settings ? (await source.store.lists.all()).reverse() : [];
  await checkFreeSpace(job.files, await estimateBytes(job, source, lists));

  return writeZip({ ...job, name: `${job.name}.zip` }, async (zip) => {
    const contents = createContents(zip, job);
    await addScans(contents, job, source);
    if (source.settings) await addTheRest(contents, source, lists);
    const manifest = { format: FORMAT, version: VERSION, madeAt: job.time, ...contents.checks };
    await zip.add(MANIFEST, new TextEncoder().encode(JSON.stringify(manifest, null, 2)));
  });
}
