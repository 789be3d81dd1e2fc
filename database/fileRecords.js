// Decodes the records on one page of a database file. A record that does not add up is left out.
import { PAGE_BYTES, viewOf } from './filePages';

const MOST_RECORD_BYTES = 2 ** 20;
const inShare = (share) => Math.floor(((PAGE_BYTES - 12) * share) / 255) - 23;
const LEAST_IN_CELL = inShare(32);

// A table WITHOUT ROWID is kept as an index, whose inner pages hold records too.
const PAGE_KINDS = {
  2: { headerBytes: 12, childBytes: 4, hasRowid: false, mostInCell: inShare(64) },
  10: { headerBytes: 8, childBytes: 0, hasRowid: false, mostInCell: inShare(64) },
  13: { headerBytes: 8, childBytes: 0, hasRowid: true, mostInCell: PAGE_BYTES - 35 },
};
const NUMBER_BYTES = [0, 1, 2, 3, 4, 6, 8, 8, 0, 0];
const SERIAL = { null: 0, float: 7, zero: 8, firstText: 13 };

const utf8 = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });

function expectThat(holds) {
  if (!holds) throw new RangeError('Not a record');
}

/** Reads at `cursor.at`, and moves it on. The app stores no number that needs a ninth byte. */
function takeVarint(view, cursor) {
  for (let value = 0; ;) {
    const byte = view.getUint8(cursor.at++);
    value = value * 128 + (byte & 127);
    if (byte < 128) return value;
  }
}

function takeValue(view, cursor, serial) {
  const isText = serial >= SERIAL.firstText && serial % 2 === 1;
  const length = isText ? (serial - SERIAL.firstText) / 2 : NUMBER_BYTES[serial];
  const { at } = cursor;
  cursor.at += length;
  expectThat(cursor.at <= view.byteLength);

  if (isText) {
    const text = utf8.decode(new Uint8Array(view.buffer, view.byteOffset + at, length));
    // The app stores no NUL, so one is a sign of a zeroed block.
    expectThat(!text.includes('\0'));
    return text;
  }
  if (serial === SERIAL.null) return null;
  if (serial === SERIAL.float) return view.getFloat64(at);
  if (serial >= SERIAL.zero) return serial - SERIAL.zero;
  let value = view.getInt8(at);
  for (let byte = 1; byte < length; byte += 1) value = value * 256 + view.getUint8(at + byte);
  return value;
}

function valuesOf(bytes) {
  const view = viewOf(bytes);
  const header = { at: 0 };
  const headerBytes = takeVarint(view, header);
  const body = { at: headerBytes };
  const values = [];
  while (header.at < headerBytes) values.push(takeValue(view, body, takeVarint(view, header)));
  expectThat(body.at === bytes.length);
  return values;
}

/** A long record starts in its cell, and goes on in a chain of pages. Null if the chain is broken. */
async function wholeRecord(pages, { start, size, next }) {
  const bytes = new Uint8Array(size);
  bytes.set(start);
  for (let filled = start.length; filled < size; filled += PAGE_BYTES - 4) {
    if (!pages.has(next)) return null;
    const page = await pages.read(next);
    bytes.set(page.subarray(4, 4 + size - filled), filled);
    next = viewOf(page).getUint32(0);
  }
  return bytes;
}

function cellAt(view, pointer, { childBytes, hasRowid, mostInCell }) {
  const cursor = { at: view.getUint16(pointer) + childBytes };
  const size = takeVarint(view, cursor);
  const rowid = hasRowid ? takeVarint(view, cursor) : null;
  const filling = LEAST_IN_CELL + ((size - LEAST_IN_CELL) % (PAGE_BYTES - 4));
  const inCell = size <= mostInCell ? size : filling <= mostInCell ? filling : LEAST_IN_CELL;
  expectThat(size <= MOST_RECORD_BYTES && cursor.at + inCell <= PAGE_BYTES);
  const start = new Uint8Array(view.buffer, view.byteOffset + cursor.at, inCell);
  return { rowid, size, start, next: inCell < size ? view.getUint32(cursor.at + inCell) : null };
}

function unlessDamaged(decode) {
  try {
    return decode();
  } catch {
    return null;
  }
}

/** The first `most` sound records of a page, as `{ rowid, values }`. Page 1 is only schema. */
export async function recordsOn(pages, number, most = Infinity) {
  const view = viewOf(await pages.read(number));
  const kind = PAGE_KINDS[view.getUint8(0)];
  const cellCount = kind ? Math.min(view.getUint16(3), PAGE_BYTES / 4) : 0;
  const records = [];
  for (let index = 0; index < cellCount && records.length < most; index += 1) {
    const cell = unlessDamaged(() => cellAt(view, kind.headerBytes + 2 * index, kind));
    if (!cell) continue;
    const bytes = cell.next === null ? cell.start : await wholeRecord(pages, cell);
    const values = bytes && unlessDamaged(() => valuesOf(bytes));
    if (values) records.push({ rowid: cell.rowid, values });
  }
  return records;
}
