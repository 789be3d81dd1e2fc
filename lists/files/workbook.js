// An .xlsx as its visible sheets. Its parts are streamed, so that reading can give way and stop.
import { readNumberFormats } from './numberFormats';
import { readSharedTexts, readWorksheet } from './worksheet';
import { readElements, unescapeXml } from './xml';
import { LIST } from '../../constants/listFiles';
import { formatBytes, MEGABYTE } from '../../utils/fileSizes';
import { openZip, ZipError } from '../../utils/zipReader';
import { refusal } from '../refusal';

const MAX_PARTS = 5000;
const MAX_SHEETS = 100;
// Real workbooks unpack to 10 to 30 times their size.
const MAX_GROWTH = 200;

async function namingZipFaults(work) {
  try {
    return await work();
  } catch (error) {
    if (!(error instanceof ZipError)) throw error;
    throw refusal(error.reason === 'encrypted' ? 'password' : 'damaged');
  }
}

/** The parts that the one at `path` refers to, as `{ id, kind, path }`. */
async function linksOf(zip, path, pace) {
  const folder = path.slice(0, path.lastIndexOf('/') + 1);
  const listing = `${folder}_rels/${path.slice(folder.length)}.rels`;
  if (!zip.parts.has(listing.toLowerCase())) return [];
  const links = await readElements(zip, listing, 'Relationship', pace);
  return links.map(({ Id, Type = '', Target = '' }) => ({
    id: Id,
    kind: Type.slice(Type.lastIndexOf('/') + 1),
    path: Target.startsWith('/') ? Target.slice(1) : folder + Target,
  }));
}

/** The workbook's XML parts by name, which a workbook writes in any letter case. */
async function openParts(bytes, pace) {
  const read = async (offset, length) => bytes.subarray(offset, offset + length);
  const { count, entries, chunks } = await openZip({ size: bytes.length, read });
  if (count > MAX_PARTS) throw refusal('otherZip');
  const parts = new Map();
  let size = 0;
  for await (const entry of entries()) {
    if (!/\.(xml|rels)$/i.test(entry.name)) continue;
    parts.set(entry.name.toLowerCase(), entry);
    size += entry.size;
    await pace();
  }
  const limit = Math.min(LIST.unpackedBytes, Math.max(10 * MEGABYTE, MAX_GROWTH * bytes.length));
  if (size <= limit) return { parts, chunks };
  throw refusal('inflates', { size: formatBytes(size) });
}

async function readSheets(zip, pace) {
  const main = (await linksOf(zip, '', pace)).find(({ kind }) => kind === 'officeDocument');
  if (!main?.path.endsWith('.xml')) throw refusal('otherZip');
  const links = (await linksOf(zip, main.path, pace)).filter(({ path }) => path.endsWith('.xml'));
  const pathOf = (kind) => links.find((link) => link.kind === kind)?.path;

  const sheets = (await readElements(zip, main.path, 'sheet', pace))
    .filter(({ state = 'visible' }) => state === 'visible')
    .slice(0, MAX_SHEETS)
    .flatMap((sheet) => {
      const id = sheet[Object.keys(sheet).find((key) => key.endsWith(':id'))];
      const link = links.find((each) => each.id === id && each.kind === 'worksheet');
      return link ? [{ name: unescapeXml(sheet.name ?? ''), path: link.path }] : [];
    });
  if (sheets.length === 0) throw refusal('otherZip');

  const [textsPath, stylesPath] = [pathOf('sharedStrings'), pathOf('styles')];
  const shared = {
    texts: textsPath ? await readSharedTexts(zip, textsPath, pace) : [],
    formats: stylesPath ? await readNumberFormats(zip, stylesPath, pace) : [],
  };
  return sheets.map(({ name, path }) => ({
    name,
    read: (onRow, work) => namingZipFaults(() => readWorksheet(zip, path, shared, onRow, work)),
  }));
}

export const openWorkbook = (bytes, pace) =>
  namingZipFaults(async () => readSheets(await openParts(bytes, pace), pace));
