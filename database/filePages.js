// Reads a database file's pages without SQLite, which gives up at the first bad one.
// The layout is that of https://www.sqlite.org/fileformat2.html.

export const PAGE_BYTES = 4096;
const PAGES_PER_READ = 64;
const MAGIC = 'SQLite format 3\0';
const HEADER = { firstFreeList: 32, userVersion: 60 };
const LOG = { headerBytes: 32, salt: 16 };
const FRAME = { headerBytes: 24, pagesAfterCommit: 4, salt: 8 };
const FRAME_BYTES = FRAME.headerBytes + PAGE_BYTES;
const MOST_FREE_PAGES_LISTED = PAGE_BYTES / 4 - 2;

export const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** Where the write-ahead log holds the committed copy of each page, and the file's length by it. */
async function indexLog(log) {
  const index = { offsets: new Map(), pageCount: null };
  if (!log || log.size < LOG.headerBytes) return index;
  const saltAt = (view, at) => `${view.getUint32(at)} ${view.getUint32(at + 4)}`;
  const salt = saltAt(viewOf(await log.read(0, LOG.headerBytes)), LOG.salt);
  const uncommitted = [];
  for (let at = LOG.headerBytes; at + FRAME_BYTES <= log.size; at += FRAME_BYTES) {
    const frame = viewOf(await log.read(at, FRAME.headerBytes));
    // The log is reused from its start, and frames with another salt are left from before.
    if (saltAt(frame, FRAME.salt) !== salt) break;
    uncommitted.push([frame.getUint32(0), at + FRAME.headerBytes]);
    if (frame.getUint32(FRAME.pagesAfterCommit) === 0) continue;
    index.pageCount = frame.getUint32(FRAME.pagesAfterCommit);
    for (const [number, offset] of uncommitted.splice(0)) index.offsets.set(number, offset);
  }
  return index;
}

/**
 * `main` and its `log`, if any, are `{ size, read(offset, length) }`. Pages count from 1, and
 * what is missing of one reads as zeros. `version` is null when the header is damaged.
 */
export async function openPages({ main, log }) {
  const logged = await indexLog(log);
  const count = logged.pageCount ?? Math.ceil(main.size / PAGE_BYTES);
  let run = { start: -1, bytes: null };

  async function fromMain(number) {
    const start = (number - 1 - ((number - 1) % PAGES_PER_READ)) * PAGE_BYTES;
    if (run.start !== start) {
      const bytes = new Uint8Array(PAGES_PER_READ * PAGE_BYTES);
      if (start < main.size) bytes.set(await main.read(start, bytes.length));
      run = { start, bytes };
    }
    const at = (number - 1) * PAGE_BYTES - start;
    return run.bytes.subarray(at, at + PAGE_BYTES);
  }

  const has = (number) => number >= 1 && number <= count;
  const read = (number) =>
    logged.offsets.has(number)
      ? log.read(logged.offsets.get(number), PAGE_BYTES)
      : fromMain(number);

  const first = await read(1);
  const header =
    String.fromCharCode(...first.subarray(0, MAGIC.length)) === MAGIC ? viewOf(first) : null;

  /** They may still hold deleted records, which must not come back. */
  async function freePages() {
    const free = new Set();
    let next = header?.getUint32(HEADER.firstFreeList);
    while (has(next) && !free.has(next)) {
      const list = viewOf(await read(next));
      const length = list.getUint32(4);
      if (length > MOST_FREE_PAGES_LISTED) break;
      free.add(next);
      for (let at = 0; at < length; at += 1) free.add(list.getUint32(8 + 4 * at));
      next = list.getUint32(0);
    }
    return free;
  }

  return { count, has, read, freePages, version: header?.getInt32(HEADER.userVersion) ?? null };
}
