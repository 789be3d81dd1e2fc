// Private files. Paths are relative to the documents folder; images travel as base64 or as bytes.
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { sleep } from '../utils/async';

const EXPORTS = 'exports';
export const PICKED_FOLDER = 'picked';
// The camera and the manipulator write to these, and never clean up.
const TEMPORARY_FOLDERS = [EXPORTS, PICKED_FOLDER, 'Camera', 'ImageManipulator'];
// These calls block JavaScript, so long runs of them give way to scans.
const REMOVALS_PER_TURN = 50;
const NEARLY_FULL_BYTES = 1024 * 1024;

export function removeIfThere(entry) {
  if (entry.exists) entry.delete();
}

function createFile(...parts) {
  const file = new File(...parts);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export function withHandle(file, mode, work) {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

/** Gives fewer bytes at the end of the file. */
export const readPart = async (file, offset, length) =>
  withHandle(file, FileMode.ReadOnly, (handle) => {
    handle.offset = offset;
    return handle.readBytes(length);
  });

export const files = {
  write: async (path, base64) =>
    createFile(Paths.document, path).write(base64, { encoding: 'base64' }),

  writeBytes: async (path, bytes) => createFile(Paths.document, path).write(bytes),

  /** Null if the file is gone. */
  async readBytes(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.bytes() : null;
  },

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
      append: async (content) =>
        withHandle(file, FileMode.Append, (handle) =>
          handle.writeBytes(
            typeof content === 'string' ? new TextEncoder().encode(content) : content,
          ),
        ),

      read: (offset, length) => readPart(file, offset, length),
    };
  },

  /** Removes a file that a library made for us. */
  discard: async (uri) => removeIfThere(new File(uri)),

  clearTemporary: async () =>
    TEMPORARY_FOLDERS.forEach((folder) => removeIfThere(new Directory(Paths.cache, folder))),

  freeBytes: async () => Paths.availableDiskSpace,

  isNearlyFull: () => Paths.availableDiskSpace < NEARLY_FULL_BYTES,
};
