// The browser's private files: images as data addresses in IndexedDB, temporary files in memory.
import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';

const images = createStore('files', 'images');

const inside = (folder) => IDBKeyRange.bound(`${folder}/`, `${folder}/\uFFFF`);
const bytesOf = (base64) => Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));

export const files = {
  write: (path, base64) =>
    set(path, `data:image/${path.endsWith('.png') ? 'png' : 'jpeg'};base64,${base64}`, images),

  uriOf: async (path) => (await get(path, images)) ?? null,

  async list(folder) {
    const paths = await images('readonly', (store) =>
      promisifyRequest(store.getAllKeys(inside(folder))),
    );
    return [...new Set(paths.map((path) => path.slice(folder.length + 1).split('/')[0]))];
  },

  remove: (paths) => delMany(paths, images),

  removeFolder: (folder) => delMany([inside(folder)], images),

  async createTemporary(name, base64) {
    const parts = base64 ? [bytesOf(base64)] : [];
    return {
      name,
      parts,
      remove: async () => parts.splice(0),
      append: async (text) => parts.push(new Blob([text])),
    };
  },

  discard: async (uri) => URL.revokeObjectURL(uri),

  // Temporary files go with the last reference to them.
  clearTemporary: async () => {},

  // A browser does not tell; SQLite's own message does.
  isNearlyFull: () => false,
};
