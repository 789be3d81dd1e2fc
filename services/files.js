// Private files. Paths are relative to the documents folder; images travel as base64.
import { Directory, File, Paths } from 'expo-file-system';

import { sleep } from '../utils/async';

const EXPORTS = 'exports';
// The camera and the manipulator write to these, and never clean up.
const TEMPORARY_FOLDERS = [EXPORTS, 'Camera', 'ImageManipulator'];
// These calls block JavaScript, so long runs of them give way to scans.
const REMOVALS_PER_TURN = 50;
const NEARLY_FULL_BYTES = 1024 * 1024;

function removeIfThere(entry) {
  if (entry.exists) entry.delete();
}

function createFile(...parts) {
  const file = new File(...parts);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export const files = {
  write: async (path, base64) =>
    createFile(Paths.document, path).write(base64, { encoding: 'base64' }),

  /** Null if the file is gone. */
  async uriOf(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async remove(paths) {
    for (const [index, path] of paths.entries()) {
      removeIfThere(new File(Paths.document, path));
      if ((index + 1) % REMOVALS_PER_TURN === 0) await sleep();
    }
  },

  async removeFolder(folder) {
    removeIfThere(new Directory(Paths.document, folder));
    await sleep();
  },

  /** A file to share. It stays until the next launch, as a receiver may read it late. */
  async createTemporary(name, base64) {
    const file = createFile(Paths.cache, EXPORTS, name);
    if (base64) file.write(base64, { encoding: 'base64' });
    return {
      name,
      uri: file.uri,
      remove: async () => removeIfThere(file),

      // On iOS, write() with `append` uses a call that raises a native exception on a full disk.
      async append(text) {
        const handle = file.open();
        try {
          handle.offset = handle.size;
          handle.writeBytes(new TextEncoder().encode(text));
        } finally {
          handle.close();
        }
      },
    };
  },

  /** Removes a file that a library made for us. */
  discard: async (uri) => removeIfThere(new File(uri)),

  clearTemporary: async () =>
    TEMPORARY_FOLDERS.forEach((folder) => removeIfThere(new Directory(Paths.cache, folder))),

  isNearlyFull: () => Paths.availableDiskSpace < NEARLY_FULL_BYTES,
};
