// Opens an archive: finds its manifest, and gives its records and images a few at a time.
import { utf8toString } from '@exodus/bytes/utf8.js';
import * as v from 'valibot';

import { FORMAT, MANIFEST, VERSION } from './format';
import { ARCHIVE } from '../../constants/exchange';
import { t } from '../../locales';
import { UserError } from '../../utils/errors';
import { formatBytes } from '../../utils/fileSizes';
import { LATEST_TIME } from '../../utils/settings';
import { openZip, ZipError } from '../../utils/zipReader';

const NEWLINE = 10;
const RECORDS_PER_STEP = 100;

const MANIFEST_FIELDS = v.object({
  version: v.literal(VERSION),
  madeAt: v.pipe(v.number(), v.minValue(0), v.maxValue(LATEST_TIME)),
  scans: v.number(),
  files: v.record(v.string(), v.object({ size: v.number(), crc: v.number() })),
  images: v.object({ count: v.number(), sum: v.number() }),
});

export const refusal = (cause, values) => new UserError(t(`archive.refused.${cause}`, values));

/** Runs `work`, and puts what is wrong with the ZIP itself into words. */
export async function explainingZip(work) {
  try {
    return await work();
  } catch (error) {
    throw error instanceof ZipError ? refusal(error.reason) : error;
  }
}

/** Undefined if the bytes are not JSON. */
function parseJson(bytes) {
  try {
    return JSON.parse(utf8toString(bytes));
  } catch {
    return undefined;
  }
}

function joined(first, second) {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

// A desktop's tool may have put everything inside a folder, and added files of its own.
async function findManifest(zip, file, pace) {
  const mostBytes = file.size * ARCHIVE.inflation.times + ARCHIVE.inflation.plusBytes;
  let [found, bytes] = [null, 0];
  for await (const entry of zip.entries()) {
    if ((bytes += entry.size) > mostBytes)
      throw refusal('inflates', { limit: formatBytes(mostBytes) });
    const isManifest = entry.name === MANIFEST || entry.name.endsWith(`/${MANIFEST}`);
    if (isManifest && (!found || entry.name.length < found.name.length)) found = entry;
    await pace();
  }
  if (!found || found.size > ARCHIVE.manifestBytes) throw refusal('notOurs');
  return found;
}

/** Throws a UserError for a file that is no archive of this version, or is past a limit. */
export async function openArchive(file, pace) {
  const zip = await openZip(file);
  if (zip.count > ARCHIVE.files) throw refusal('tooMany.files', { limit: ARCHIVE.files });
  const manifestEntry = await findManifest(zip, file, pace);
  const root = manifestEntry.name.slice(0, -MANIFEST.length);
  const manifest = parseJson(await zip.bytesOf(manifestEntry));
  if (manifest?.format !== FORMAT) throw refusal('notOurs');
  if (manifest.version > VERSION) throw refusal('newer');
  if (!v.is(MANIFEST_FIELDS, manifest)) throw refusal('altered');

  return {
    manifest,
    chunks: zip.chunks,
    bytesOf: zip.bytesOf,

    /** Each has its `path` inside the archive. It is only ever compared, never opened. */
    async *entries() {
      for await (const entry of zip.entries()) {
        if (!entry.name.startsWith(root)) continue;
        entry.path = entry.name.slice(root.length);
        yield entry;
      }
    },

    /** Arrays of an entry's lines, parsed. One that is not JSON is undefined. */
    async *records(entry) {
      let rest = new Uint8Array(0);
      for await (const chunk of zip.chunks(entry)) {
        const bytes = joined(rest, chunk);
        let [start, records] = [0, []];
        for (let end; (end = bytes.indexOf(NEWLINE, start)) >= 0; start = end + 1) {
          if (records.length === RECORDS_PER_STEP) yield records.splice(0);
          records.push(parseJson(bytes.subarray(start, end)));
        }
        if (records.length > 0) yield records;
        rest = bytes.subarray(start);
        if (rest.length > ARCHIVE.recordBytes) break;
      }
      if (rest.length > 0) yield [undefined];
    },
  };
}
