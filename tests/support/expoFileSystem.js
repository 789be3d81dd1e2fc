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
    disk.root = fs.mkdtempSync(path.join(os.tmpdir(), 'scanner-'));
    for (const folder of ['documents/SQLite', 'cache'])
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

class Entry {
  constructor(base, ...parts) {
    this.path = path.join(base.path ?? fileURLToPath(base), ...parts);
    this.uri = pathToFileURL(this.path).href;
    this.name = path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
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

  open() {
    const descriptor = fs.openSync(this.path, 'r+');
    return {
      offset: 0,
      size: fs.fstatSync(descriptor).size,
      writeBytes(bytes) {
        mayFail('files');
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export class Directory extends Entry {
  list() {
    mayFail('files');
    return fs.readdirSync(this.path).map((name) => new Entry(this, name));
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
