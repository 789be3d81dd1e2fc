// A temporary file that is kept in parts. Removing a file blocks JavaScript for a time that grows
// with its size, so scratch files are removed a part at a time.
import { sleep } from '../utils/async';
import { MEGABYTE } from '../utils/fileSizes';

const PART_BYTES = 8 * MEGABYTE;

function createSplitFile(files, name) {
  const parts = [];
  let size = 0;
  const placeOf = (offset) => [Math.floor(offset / PART_BYTES), offset % PART_BYTES];

  async function read(offset, length) {
    const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
    for (let done = 0; done < bytes.length;) {
      const [index, start] = placeOf(offset + done);
      const count = Math.min(bytes.length - done, PART_BYTES - start);
      bytes.set(await parts[index].read(start, count), done);
      done += count;
    }
    return bytes;
  }

  async function append(bytes) {
    for (let rest = bytes; rest.length > 0;) {
      const [index, start] = placeOf(size);
      const some = rest.subarray(0, PART_BYTES - start);
      parts[index] ??= await files.createTemporary(`${name}.${index}`);
      await parts[index].append(some);
      size += some.length;
      rest = rest.subarray(some.length);
    }
  }

  async function remove() {
    while (parts.length > 0) {
      await parts.pop().remove();
      if (parts.length > 0) await sleep();
    }
  }

  return { read, append, remove };
}

/** Stands in for `files` where the file is never shared. */
export const splitFiles = (files) => ({ createTemporary: (name) => createSplitFile(files, name) });
