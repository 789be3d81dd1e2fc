// Where things are in an archive. docs/files.md describes the format; a released one never changes.
import { buf as crc32 } from 'crc-32';
import { strToU8 } from 'fflate';

export const FORMAT = 'offline-scanner-archive';
export const VERSION = 1;

export const MANIFEST = 'data/manifest.json';
export const SCANS_CSV = 'scans.csv';

/** One JSON object on each line. */
export const recordsPath = (kind) => `data/${kind}.jsonl`;
export const entriesPath = (listId) => `data/lists/${listId}.jsonl`;

export const photoName = (scanId) => `${scanId}.jpg`;
export const photoPath = (scanId) => `photos/${photoName(scanId)}`;
export const codeImagePath = (codeId) => `data/codes/${codeId}.png`;

// With no dot or slash, an id is safe in a file's name.
const ID = '[\\w-]{2,64}';
export const ID_PATTERN = new RegExp(`^${ID}$`);

const PHOTO = new RegExp(`^photos/(${ID})\\.jpg$`);
const CODE_IMAGE = new RegExp(`^data/codes/(${ID})\\.png$`);

export const scanIdOfPhoto = (path) => PHOTO.exec(path)?.[1];
export const codeIdOfImage = (path) => CODE_IMAGE.exec(path)?.[1];

export const NO_IMAGES = { count: 0, sum: 0 };

/** A checksum of all images with their names, the same in any order. */
export const withImage = ({ count, sum }, path, crc) => ({
  count: count + 1,
  sum: (sum + crc32(strToU8(path), crc)) >>> 0,
});
