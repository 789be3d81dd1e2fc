// The browser's private files: images as data addresses in IndexedDB, temporary files in memory.
import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';

const images = createStore('files', 'images');

const inside = (folder) => IDBKeyRange.bound(`${folder}/`, `${folder}/\uFFFF`);

function bytesOf(base64) {
  const binary = atob(base64);
  return new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
}

const typeOf = (path) => (path.endsWith('.png') ? 'image/png' : 'image/jpeg');

const addressOf = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

export const readPart = async (blob, offset, length) =>
  new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());

export const files = {
  write: (path, base64) => set(path, `data:${typeOf(path)};base64,${base64}`, images),

  writeBytes: async (path, bytes) =>
    set(path, await addressOf(new Blob([bytes], { type: typeOf(path) })), images),

  async readBytes(path) {
    const address = await get(path, images);
    return address ? bytesOf(address.slice(address.indexOf(',') + 1)) : null;
  },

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
      append: async (content) => parts.push(new Blob([content])),
      read: (offset, length) => readPart(new Blob(parts), offset, length),
    };
  },

  discard: async (uri) => URL.revokeObjectURL(uri),

  // Temporary files go with the last reference to them.
  clearTemporary: async () => {},

  async freeBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },

  // A browser does not tell at once; SQLite's own message does.
  isNearlyFull: () => false,
};
