// Reaches the app's stored data from outside, so that the app needs no hooks for tests.
import { readFile } from 'node:fs/promises';

// expo-sqlite keeps each file in the browser's private folder, behind a header that names it.
const HEADER_BYTES = 4096;

/** Replaces the database with the file at a path, or with bytes. The app must have been opened once. */
export async function replaceDatabase(page, source) {
  // Leaves the app, which lets go of its files, for a page of the same origin.
  await page.goto(new URL('/metadata.json', page.url()).href);
  const base64 = (Buffer.isBuffer(source) ? source : await readFile(source)).toString('base64');
  await page.evaluate(
    async ([content, position]) => {
      const folder = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('expo-sqlite');
      for await (const handle of folder.values()) {
        const name = await (await handle.getFile()).slice(0, 512).text();
        if (!name.includes('history.db\0')) continue;
        const stream = await handle.createWritable({ keepExistingData: true });
        await stream.truncate(position);
        await stream.write({ type: 'write', position, data: Uint8Array.fromBase64(content) });
        await stream.close();
      }
    },
    [base64, HEADER_BYTES],
  );
}

/** Set-aside databases count too. */
export const databaseFilesHold = (page, text) =>
  page.evaluate(async (wanted) => {
    for (const name of ['expo-sqlite', 'setAside']) {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(name);
      for await (const handle of folder.values())
        if ((await (await handle.getFile()).text()).includes(wanted)) return true;
    }
    return false;
  }, text);

/** The space held back for deleting. */
export const reservedBytes = (page) =>
  page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('reserve');
    return (await (await folder.getFileHandle('reserve')).getFile()).size;
  });

/** The stored images, as `{ path: dataUri }`. */
export const storedImages = (page) =>
  page.evaluate(async () => {
    // Opening it before the app does would make it, with no store.
    if (!(await indexedDB.databases()).some(({ name }) => name === 'files')) return {};
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = (await done(indexedDB.open('files'))).transaction('images').objectStore('images');
    const [paths, images] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
    return Object.fromEntries(paths.map((path, at) => [path, images[at]]));
  });

/** Call before opening the app. Returns `runSql(sql)`, which runs on the app's own connection. */
export async function tapIntoSqlite(page) {
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function tapped(message, ...rest) {
      if (message.type === 'exec') {
        window.runSql = (source) =>
          postMessage.call(this, { ...message, id: -1, data: { ...message.data, source } });
      }
      postMessage.call(this, message, ...rest);
    };
  });
  return (sql) => page.evaluate((source) => window.runSql(source), sql);
}
