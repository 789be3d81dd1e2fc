// Opens a picked file as sheets of rows. It goes by the content, since names mislead.
import { guessEncoding, startOfText } from './decoding';
import { guessSeparator, readSeparated } from './separatedText';
import { openWorkbook } from './workbook';
import { LIST } from '../../constants/listFiles';
import { checkFileSize, MEGABYTE } from '../../utils/fileSizes';
import { refusal } from '../refusal';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];
const OTHER_KINDS = {
  pdf: /^%PDF-/,
  markup: /^\s*(<\?xml|<!doctype|<html|<table|\{\\rtf|\[\s*\{|[[{]\s*\n)/i,
  // GS1 and other label standards use 04 and 1C to 1F.
  notText: /\0|[\x01-\x03\x05-\x08][^]*[\x0E-\x19]/,
};

const startsWith = (bytes, signature) => signature.every((byte, at) => bytes[at] === byte);

/** An .xls and a workbook with a password share one container, whose directory tells them apart. */
function isEncrypted(bytes) {
  const directory = (bytes[48] + (bytes[49] << 8) + (bytes[50] << 16) + 1) << bytes[30];
  const names = String.fromCharCode(...bytes.subarray(directory, directory + 1024));
  return /Encrypt|DataSpaces/.test(names.replaceAll('\0', ''));
}

/** The whole file, so that its copy can go at once and the preview can still read it again. */
export async function loadBytes(file, pace) {
  checkFileSize(file.size, LIST.fileBytes);
  const bytes = new Uint8Array(file.size);
  for (let offset = 0; offset < file.size; offset += MEGABYTE) {
    bytes.set(await file.read(offset, Math.min(MEGABYTE, file.size - offset)), offset);
    await pace();
  }
  return bytes;
}

async function openText(bytes, chosen, pace) {
  const encoding = chosen.encoding ?? (await guessEncoding(bytes, pace));
  const start = startOfText(bytes, encoding);
  const kind = Object.keys(OTHER_KINDS).find((name) => OTHER_KINDS[name].test(start));
  // A wrong choice of encoding is shown as it reads, so that it can be changed back.
  if (kind && !chosen.encoding) throw refusal(kind);

  const text = { encoding, separator: chosen.separator ?? (await guessSeparator(start, pace)) };
  const read = (onRow, work) => readSeparated(bytes, text, onRow, work);
  return { text, maxCodes: LIST.codes, sheets: [{ name: '', read }] };
}

/**
 * Resolves to `{ sheets, maxCodes, text }`. `text` is `{ encoding, separator }`, guessed unless
 * `chosen` gives them, or null for a workbook. A sheet's `read(onRow, { pace, onProgress })` gives
 * each row that is not blank as `{ number, cells }`, until `onRow` returns false.
 */
export async function openTable(bytes, chosen, pace) {
  if (startsWith(bytes, COMPOUND_FILE)) throw refusal(isEncrypted(bytes) ? 'password' : 'xls');
  if (!startsWith(bytes, ZIP)) return openText(bytes, chosen, pace);
  return { text: null, maxCodes: LIST.workbookCodes, sheets: await openWorkbook(bytes, pace) };
}
