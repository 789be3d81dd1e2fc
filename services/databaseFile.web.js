// The browser's database as files. expo-sqlite can neither rename one there nor give its bytes,
// so they are read from its pool, and a database is set aside by copying it out.
import { deleteDatabaseAsync } from 'expo-sqlite';

import { readPart } from './files';
import { DATABASE_NAME } from '../utils/filePaths';
import { MEGABYTE } from '../utils/fileSizes';

// Each file of the pool has a random name, and a header that starts with the real one.
const POOL = 'expo-sqlite';
const POOL_HEADER_BYTES = 4096;
const POOL_LABEL = `/${DATABASE_NAME}\0`;
const SET_ASIDE = 'setAside';
const RESERVE = 'reserve';

const folderOf = async (name) =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
const handleOf = async (folder, name) =>
  (await folderOf(folder)).getFileHandle(name, { create: true });
const fileOf = async (folder, name) => (await handleOf(folder, name)).getFile();

async function write(handle, change) {
  const stream = await handle.createWritable();
  await stream.write(change);
  await stream.close();
}

async function fileInUse() {
  for await (const handle of (await folderOf(POOL)).values()) {
    const file = await handle.getFile();
    if ((await file.slice(0, POOL_LABEL.length).text()) === POOL_LABEL)
      return file.slice(POOL_HEADER_BYTES);
  }
  return new Blob();
}

async function listSetAside() {
  const names = [];
  for await (const name of (await folderOf(SET_ASIDE)).keys()) names.push(name);
  return names;
}

const isSetAside = async (name) => (await listSetAside()).includes(name);
const reservedBytes = async () => (await fileOf(RESERVE, RESERVE)).size;
const resizeReserve = async (size) =>
  write(await handleOf(RESERVE, RESERVE), { type: 'truncate', size });

export const databaseFile = {
  async read(name) {
    const blob = await (name ? fileOf(SET_ASIDE, name) : fileInUse());
    const main = { size: blob.size, read: (offset, length) => readPart(blob, offset, length) };
    return { main, log: null };
  },

  async setAside(name) {
    if (!(await isSetAside(name))) {
      // It gets its name only once it is whole.
      const copy = await handleOf(SET_ASIDE, 'partial');
      await write(copy, await fileInUse());
      await copy.move(name);
    }
    await deleteDatabaseAsync(`${DATABASE_NAME}-journal`);
    await deleteDatabaseAsync(DATABASE_NAME);
  },

  isSetAside,
  listSetAside,
  renameSetAside: async (name, to) => (await handleOf(SET_ASIDE, name)).move(to),
  removeSetAside: async (name) => (await folderOf(SET_ASIDE)).removeEntry(name),

  // A browser does not give its true free space, and grants room for a file by doubling it.
  async cannotGrow() {
    try {
      const stream = await (await handleOf(RESERVE, 'probe')).createWritable();
      await stream.truncate((await fileInUse()).size + MEGABYTE).finally(() => stream.abort());
      return false;
    } catch (error) {
      return error.name === 'QuotaExceededError';
    }
  },

  reservedBytes,
  reserveMore: async (bytes) => resizeReserve((await reservedBytes()) + bytes),
  releaseReserve: async () => (await folderOf(RESERVE)).removeEntry(RESERVE),
};
