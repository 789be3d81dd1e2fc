// Limits on exported and imported files.
import { LIST } from './listFiles';

const MEGABYTE = 1024 * 1024;
const GIGABYTE = 1024 * MEGABYTE;

/** A sheet has 1,048,576 rows, and the first is the header. */
export const MAX_SHEET_ROWS = 1048575;

export const ARCHIVE = {
  fileBytes: 128 * GIGABYTE,
  files: 5100000,
  imageBytes: 4 * MEGABYTE,
  manifestBytes: MEGABYTE,
  recordBytes: 256 * 1024,
  // Zipped again by another tool, an archive unpacks to at most about 30 times its size.
  inflation: { times: 200, plusBytes: 64 * MEGABYTE },
  records: {
    scans: 5000000,
    sessions: 100000,
    lists: 5000,
    entries: LIST.codes,
    codes: 10000,
    settings: 1000,
  },
};
