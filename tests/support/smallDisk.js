// A disk that really runs out: a write that needs more room than is left fails, whoever makes it.
import fs from 'node:fs';

import { disk, Paths } from './expoFileSystem';

const BLOCK_BYTES = 4096;
const inBlocks = (bytes) => Math.ceil(bytes / BLOCK_BYTES) * BLOCK_BYTES;

const { writeSync, writeFileSync, ftruncateSync, rmSync, unlinkSync } = fs;

export const liftDiskLimit = () =>
  Object.assign(fs, { writeSync, writeFileSync, ftruncateSync, rmSync, unlinkSync });

/** Leaves no free space. Only what is removed from then on can be written again. */
export function fillWholeDisk() {
  const used = () =>
    disk.files('.').reduce((sum, name) => sum + inBlocks(fs.statSync(disk.path(name)).size), 0);
  const capacity = used();
  const measure = () => (Paths.availableDiskSpace = capacity - used());
  measure();

  function take(bytes) {
    if (bytes > Paths.availableDiskSpace)
      throw Object.assign(new Error('ENOSPC: no space left on device'), { code: 'ENOSPC' });
    Paths.availableDiskSpace -= Math.max(0, bytes);
  }
  const freeing =
    (call) =>
    (...values) => {
      call(...values);
      measure();
    };

  Object.assign(fs, {
    writeSync(descriptor, bytes, offset, length, position) {
      if (position !== undefined)
        take(inBlocks(Number(position) + length) - inBlocks(fs.fstatSync(descriptor).size));
      return writeSync(descriptor, bytes, offset, length, position);
    },
    writeFileSync(path, content, options) {
      take(inBlocks(content.length));
      writeFileSync(path, content, options);
    },
    ftruncateSync: freeing(ftruncateSync),
    rmSync: freeing(rmSync),
    unlinkSync: freeing(unlinkSync),
  });
}
