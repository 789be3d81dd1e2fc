// expo-file-system's classes on a real folder. Like the library, they throw on a missing parent or file.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { mayFail } from './faults';

export const disk = {
  root: null,

  /** A new, empty device. */
  format() {
    disk.erase();
    Paths.availableDiskSpace = 2 ** 32;
    Object.assign(picker, { file: null, folder: null });
    disk.root = fs.mkdtempSync(path.join(os.tmpdir(), 'scanner-'));
    for (const folder of ['documents/SQLite', 'cache', 'tmp', 'outside'])
      fs.mkdirSync(disk.path(folder), { recursive: true });
  },

  erase: () => disk.root && fs.rmSync(disk.root, { recursive: true, force: true }),

  /** iOS moves the app's folders on an update. */
  move() {
    fs.renameSync(disk.root, `${disk.root}-moved`);
    disk.root += '-moved';
  },

  path: (...parts) => path.join(disk.root, ...parts),

  /** The files under a folder, at any depth. */
  files: (folder) =>
    fs.existsSync(disk.path(folder))
      ? fs
          .readdirSync(disk.path(folder), { recursive: true })
          .filter((name) => fs.statSync(disk.path(folder, name)).isFile())
      : [],

  read: (uri) => fs.readFileSync(fileURLToPath(uri)),
};

/** What the user chooses in the system's pickers. With nothing chosen, they cancel. */
export const picker = {
  file: null,
  folder: null,

  /** iOS hands over a copy in its tmp folder; Android, a content:// address with no name in it. */
  chooseFile(name, content, platform = 'ios') {
    const place = disk.path(platform === 'ios' ? 'tmp' : 'outside', name);
    fs.writeFileSync(place, content);
    picker.file = new File(pathToFileURL(place));
    if (platform === 'android')
      Object.assign(picker.file, { uri: 'content://downloads/document/msf%3A41', name: 'msf:41' });
  },

  /** The folder is `outside` on the disk. */
  chooseFolder: () => (picker.folder = new Directory(pathToFileURL(disk.path('outside')))),
};

export const FileMode = { ReadWrite: 'rw', ReadOnly: 'r', Append: 'wa' };

class Entry {
  constructor(base, ...parts) {
    this.moveTo(path.join(base.path ?? fileURLToPath(base), ...parts));
  }

  moveTo(place) {
    this.path = place;
    this.uri = pathToFileURL(this.path).href;
    this.name = path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  async move(target) {
    mayFail('files');
    const into = target instanceof Directory && (this instanceof File || target.exists);
    const place = into ? path.join(target.path, this.name) : target.path;
    if (fs.existsSync(place)) throw new Error('Destination already exists');
    fs.renameSync(this.path, place);
    this.moveTo(place);
  }

  delete() {
    mayFail('files');
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  create({ intermediates, overwrite } = {}) {
    mayFail('files');
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(content, { encoding } = {}) {
    mayFail('files');
    fs.writeFileSync(this.path, content, { encoding });
  }

  // The library reports every error as cancelled.
  static async pickFileAsync() {
    const result = picker.file;
    picker.file = null;
    return { result, canceled: !result };
  }

  get size() {
    return this.exists ? fs.statSync(this.path).size : null;
  }

  async bytes() {
    mayFail('files');
    return new Uint8Array(fs.readFileSync(this.path));
  }

  /** Into a folder, under the file's real name. */
  async copy(folder) {
    mayFail('files');
    const target = path.join(folder.path, path.basename(this.path));
    fs.copyFileSync(this.path, target, fs.constants.COPYFILE_EXCL);
  }

  open(mode = FileMode.ReadWrite) {
    if (this.uri.startsWith('content:')) throw new Error('Bad file descriptor');
    const descriptor = fs.openSync(this.path, mode === FileMode.ReadOnly ? 'r' : 'r+');
    const { size } = fs.fstatSync(descriptor);
    return {
      offset: mode === FileMode.Append ? size : 0,
      size,
      readBytes(length) {
        mayFail('files');
        const bytes = new Uint8Array(Math.max(0, Math.min(length, size - this.offset)));
        this.offset += fs.readSync(descriptor, bytes, 0, bytes.length, this.offset);
        return bytes;
      },
      writeBytes(bytes) {
        mayFail('files');
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (picker.folder) return picker.folder;
    throw Object.assign(new Error('The file picker was cancelled by the user'), {
      code: 'ERR_PICKER_CANCELLED',
    });
  }

  create({ intermediates } = {}) {
    mayFail('files');
    fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list() {
    mayFail('files');
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export const Paths = {
  availableDiskSpace: 2 ** 32,
  get document() {
    return { path: disk.path('documents') };
  },
  get cache() {
    return { path: disk.path('cache') };
  },
};
