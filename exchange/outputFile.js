// A temporary file that is written in large appends, and removed if the writing fails.
import { withTimeout } from '../utils/async';
import { bestEffort } from '../utils/bestEffort';

const BUFFER_BYTES = 256 * 1024;

export const removeOutput = (file) =>
  bestEffort('temporaryFiles', () => withTimeout(() => file.remove()));

/** `size` counts the bytes written so far. They are all in `file` after `flush`. */
export async function openOutput(files, name) {
  const file = await withTimeout(() => files.createTemporary(name));
  const buffer = new Uint8Array(BUFFER_BYTES);
  let filled = 0;

  const output = {
    file,
    size: 0,

    async write(...pieces) {
      for (const bytes of pieces) {
        for (let at = 0; at < bytes.length;) {
          const part = bytes.subarray(at, at + BUFFER_BYTES - filled);
          buffer.set(part, filled);
          at += part.length;
          filled += part.length;
          if (filled === BUFFER_BYTES) await output.flush();
        }
        output.size += bytes.length;
      }
    },

    async flush() {
      await withTimeout(() => file.append(buffer.subarray(0, filled)));
      filled = 0;
    },

    async *readBack() {
      await output.flush();
      for (let at = 0; at < output.size; at += BUFFER_BYTES)
        yield await withTimeout(() => file.read(at, BUFFER_BYTES));
    },
  };
  return output;
}

/** Resolves to the file that `fill(output)` wrote. */
export async function writeOutput(files, name, fill) {
  const output = await openOutput(files, name);
  try {
    await fill(output);
    await output.flush();
    return { ...output.file, size: output.size };
  } catch (error) {
    await removeOutput(output.file);
    throw error;
  }
}
