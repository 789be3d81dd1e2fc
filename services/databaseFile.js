// The database as files: the one in use, those set aside, and the space held back for deleting.
// All are inside expo-sqlite's folder, which is kept out of iCloud backup.
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { files, readPart, removeIfThere, withHandle } from './files';
import { DATABASE_NAME } from '../utils/filePaths';

// A set-aside database has a folder of its own, so that it is renamed together with its log.
const folderOf = (name) => new Directory(Paths.document, 'SQLite', ...(name ? [name] : []));
const partsIn = (folder) => ({
  main: new File(folder, DATABASE_NAME),
  log: new File(folder, `${DATABASE_NAME}-wal`),
  logIndex: new File(folder, `${DATABASE_NAME}-shm`),
});
const reserve = () => new File(folderOf(), 'reserve');

const sourceOf = (file) =>
  file.exists
    ? { size: file.size, read: (offset, length) => readPart(file, offset, length) }
    : null;

export const databaseFile = {
  /** `{ main, log }`, each `{ size, read(offset, length) }` or null. With no name, the one in use. */
  async read(name) {
    const { main, log } = partsIn(folderOf(name));
    return { main: sourceOf(main), log: sourceOf(log) };
  },

  /**
   * Sets the closed database aside, unless one has that name already, and leaves none in use.
   * After a kill at any point, a second call finishes the first.
   */
  async setAside(name) {
    if (!folderOf(name).exists) folderOf(name).create();
    const [from, to] = [() => partsIn(folderOf()), partsIn(folderOf(name))];
    if (!to.main.exists) await from().main.move(to.main);
    if (!from().main.exists && from().log.exists) await from().log.move(to.log);
    const { main, log, logIndex } = from();
    [log, logIndex, main].forEach(removeIfThere);
  },

  isSetAside: async (name) => folderOf(name).exists,

  listSetAside: async () =>
    (folderOf().exists ? folderOf().list() : [])
      .filter((entry) => entry instanceof Directory)
      .map((entry) => entry.name),

  renameSetAside: (name, to) => folderOf(name).move(folderOf(to)),

  removeSetAside: async (name) => removeIfThere(folderOf(name)),

  cannotGrow: async () => files.isNearlyFull(),

  reservedBytes: async () => (reserve().exists ? reserve().size : 0),

  async reserveMore(bytes) {
    if (!reserve().exists) reserve().create();
    withHandle(reserve(), FileMode.Append, (handle) => handle.writeBytes(new Uint8Array(bytes)));
  },

  releaseReserve: async () => removeIfThere(reserve()),
};
