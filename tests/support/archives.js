// Opening, changing and zipping archives again, with a library that is independent of the app's writer.
import { crc32 } from 'node:zlib';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

const MANIFEST = 'data/manifest.json';

export const unzipped = (bytes) => unzipSync(new Uint8Array(bytes));

/** `change(files)` edits the files in place. */
export function rezipped(bytes, change = () => {}) {
  const files = unzipped(bytes);
  change(files);
  return zipSync(files, { level: 1 });
}

export const withManifest = (bytes, change) =>
  rezipped(bytes, (files) => {
    const manifest = JSON.parse(strFromU8(files[MANIFEST]));
    change(manifest, files);
    files[MANIFEST] = strToU8(JSON.stringify(manifest));
  });

/** An archive with other content at `path`, and a manifest that vouches for it. */
export const withContent = (bytes, path, contentFrom) =>
  withManifest(bytes, (manifest, files) => {
    files[path] = strToU8(contentFrom(strFromU8(files[path])));
    manifest.files[path] = { size: files[path].length, crc: crc32(files[path]) };
  });

/** The same, with the last record of a file changed. */
export const withRecord = (bytes, path, change) =>
  withContent(bytes, path, (content) =>
    content.replace(/.+(?=\n$)/, (line) => JSON.stringify({ ...JSON.parse(line), ...change })),
  );
