// Reads a ZIP or ZIP64 file by its directory, a part at a time, and checks what it gives.
import { buf as crc32 } from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';

import {
  DIRECTORY_ENTRY,
  END,
  END_64,
  END_64_LOCATOR,
  LOCAL_HEADER,
  MAX_16,
  MAX_32,
  METHODS,
  readNumber,
  ZIP64_EXTRA,
} from './zipFormat';

const READ_AHEAD = 256 * 1024;
const CHUNK = 32 * 1024;
// Deflate expands up to 1,032 times, so this bounds the work and the memory of one step.
const PACKED_CHUNK = 4 * 1024;
const ENCRYPTED_FLAG = 1;
const LATE_SIZES_FLAG = 8;

/** `reason` is notZip, cutShort, damaged, encrypted or unsupported. */
export class ZipError extends Error {
  constructor(reason) {
    super(reason);
    this.reason = reason;
  }
}

function sound(value) {
  if (!value) throw new ZipError('damaged');
  return value;
}

/** Reads ahead, since most reads are small and follow each other. */
function bufferedReader(file) {
  let [start, buffer] = [0, new Uint8Array(0)];
  return async (offset, length) => {
    sound(offset >= 0 && offset + length <= file.size);
    if (offset < start || offset + length > start + buffer.length)
      [start, buffer] = [offset, await file.read(offset, Math.max(length, READ_AHEAD))];
    return buffer.subarray(offset - start, offset - start + length);
  };
}

async function readEnd(file, read) {
  const tailLength = Math.min(file.size, END_64_LOCATOR.size + END.size + MAX_16);
  const tail = await read(file.size - tailLength, tailLength);
  for (let at = tail.length - END.size; at >= 0; at -= 1) {
    const end = END.read(tail, at);
    if (!end) continue;
    const locator = END_64_LOCATOR.read(tail, at - END_64_LOCATOR.size);
    return locator ? sound(END_64.read(await read(locator.offset, END_64.size))) : end;
  }
  const start = await read(0, Math.min(file.size, LOCAL_HEADER.size));
  throw new ZipError(LOCAL_HEADER.read(start) ? 'cutShort' : 'notZip');
}

/** Takes the values that did not fit their fields from the entry's ZIP64 extra. */
function widen(entry, extras) {
  for (let at = 0; at + 4 <= extras.length; at += 4 + readNumber(extras, at + 2, 2)) {
    if (readNumber(extras, at, 2) !== ZIP64_EXTRA) continue;
    ['size', 'packedSize', 'offset']
      .filter((field) => entry[field] === MAX_32)
      .forEach((field, index) => (entry[field] = readNumber(extras, at + 4 + 8 * index, 8)));
  }
}

function agrees(local, entry) {
  const isSame = (field) => local[field] === entry[field];
  // A writer of streams gives these only after the content, and one of ZIP64 in an extra.
  const isLeftOut = (field) => local.flags & LATE_SIZES_FLAG || local[field] === MAX_32;
  return (
    ['flags', 'method'].every(isSame) &&
    ['crc', 'size', 'packedSize'].every((field) => isSame(field) || isLeftOut(field))
  );
}

// Byte for byte, whatever the encoding. Some Windows tools write backslashes.
const nameOf = (bytes) => strFromU8(bytes, true).replaceAll('\\', '/');

function createInflater() {
  let output;
  const inflate = new Inflate((bytes) => output.push(bytes));
  return (packed, isLast) => {
    output = [];
    try {
      inflate.push(packed, isLast);
    } catch {
      throw new ZipError('damaged');
    }
    return output;
  };
}

/** `file` has `size` and `read(offset, length)`. Check `count` and each entry's `size` first. */
export async function openZip(file) {
  const [readDirectory, readData] = [bufferedReader(file), bufferedReader(file)];
  const { count, directoryOffset } = await readEnd(file, readDirectory);

  /** Each has `name`, `size` and `crc`. None is kept, so a directory of any length can be read. */
  async function* entries() {
    for (let index = 0, at = directoryOffset; index < count; index += 1) {
      const entry = sound(DIRECTORY_ENTRY.read(await readDirectory(at, DIRECTORY_ENTRY.size)));
      at += DIRECTORY_ENTRY.size;
      const rest = await readDirectory(at, entry.nameLength + entry.extraLength);
      at += rest.length + entry.commentLength;
      entry.name = nameOf(rest.subarray(0, entry.nameLength));
      widen(entry, rest.subarray(entry.nameLength));
      yield entry;
    }
  }

  async function startOfData(entry) {
    const local = sound(LOCAL_HEADER.read(await readData(entry.offset, LOCAL_HEADER.size)));
    const nameStart = entry.offset + LOCAL_HEADER.size;
    sound(nameOf(await readData(nameStart, local.nameLength)) === entry.name);
    sound(agrees(local, entry));
    if (entry.flags & ENCRYPTED_FLAG) throw new ZipError('encrypted');
    if (!Object.values(METHODS).includes(entry.method)) throw new ZipError('unsupported');
    return nameStart + local.nameLength + local.extraLength;
  }

  /** An entry's content: never more than its `size`. Its checksum is checked after the last chunk. */
  async function* chunks(entry) {
    const start = await startOfData(entry);
    const isStored = entry.method === METHODS.stored;
    const [step, unpack] = isStored
      ? [CHUNK, (bytes) => [bytes]]
      : [PACKED_CHUNK, createInflater()];
    let [size, crc] = [0, 0];
    for (let done = 0; done < entry.packedSize; done += step) {
      const left = entry.packedSize - done;
      const packed = await readData(start + done, Math.min(step, left));
      for (const bytes of unpack(packed, left <= step)) {
        size += bytes.length;
        sound(size <= entry.size);
        for (let at = 0; at < bytes.length; at += CHUNK) {
          const chunk = bytes.subarray(at, at + CHUNK);
          crc = crc32(chunk, crc);
          yield chunk;
        }
      }
    }
    sound(size === entry.size && crc >>> 0 === entry.crc);
  }

  /** An entry's whole content, for small ones. */
  async function bytesOf(entry) {
    const bytes = new Uint8Array(entry.size);
    let at = 0;
    for await (const chunk of chunks(entry)) {
      bytes.set(chunk, at);
      at += chunk.length;
    }
    return bytes;
  }

  return { count, entries, chunks, bytesOf };
}
