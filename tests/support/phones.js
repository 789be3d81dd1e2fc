// Several phones at once, each with the real core on a folder of its own, for exchanging files.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { openTestConnection } from './connection';
import { disk } from './expoFileSystem';
import { pickedFile } from './listFiles';
import { createCore } from '../../core/index';
import { checkDraft, EMPTY_DRAFT } from '../../creating/draft';
import { databaseFile } from '../../services/databaseFile';
import { files } from '../../services/files';
import { DEFAULT_SETTINGS } from '../../utils/settings';

export const START = new Date('2026-03-14T19:02:00').getTime();

const running = [];

export async function stopPhones() {
  for (const phone of running.splice(0)) {
    await phone.connection.closeAsync().catch(() => {});
    fs.rmSync(phone.root, { recursive: true, force: true });
  }
}

function newFolder() {
  disk.root = null;
  disk.format();
  return disk.root;
}

// The stand-in file system has one root, so each call first points it at its own phone.
const on = (root, service) =>
  Object.fromEntries(
    Object.entries(service).map(([name, call]) => [
      name,
      (...values) => {
        disk.root = root;
        return call(...values);
      },
    ]),
  );

const base64 = (content) => Buffer.from(content).toString('base64');

/** `onDisk` puts the database in a file. `makeCore` may be one that runs as on Hermes. */
export async function startPhone({ root = newFolder(), onDisk, makeCore = createCore } = {}) {
  const values = { ...DEFAULT_SETTINGS };
  const phone = { root, now: START, values, files: on(root, files) };
  const connection = await openTestConnection(
    onDisk ? path.join(root, 'documents/SQLite/history.db') : ':memory:',
  );
  const core = await makeCore({
    connection,
    newId: randomUUID,
    clock: { wall: () => phone.now, monotonic: () => phone.now },
    settings: { getState: () => values, change: (change) => Object.assign(values, change) },
    devices: { files: phone.files, databaseFile: on(root, databaseFile), signal() {} },
  });
  const { store } = core;
  const sql = (query, parameters) => connection.native.sqlite.all(query, parameters);
  const imageAt = (stored) =>
    stored && fs.readFileSync(path.join(root, 'documents', stored), 'latin1');

  running.push(phone);
  return Object.assign(phone, core, {
    connection,
    sql,
    texts: () => sql('SELECT text FROM scans ORDER BY seq').map((scan) => scan.text),
    sessions: () => sql('SELECT * FROM sessions ORDER BY lastSeq'),
    filesIn: (folder) => on(root, disk).files(folder),

    /** Saves a scan a second after the last. `more` is `format`, `photo`, `place`, or an edit. */
    async scan(rawText, { format = 'qr', photo, place, ...edit } = {}) {
      const [id, scannedAt] = [randomUUID(), (phone.now += 1000)];
      const saved = await store.scans.save(
        { id, format, rawText, scannedAt, locationStatus: 'off' },
        ({ earlier, entry }) => (entry?.usedOnce ? entry.counted > 0 : Boolean(earlier)),
      );
      if (photo) await core.history.keepThumbnail(id, base64(photo));
      if (place) await store.scans.attachPlace(id, { locationStatus: 'ok', ...place });
      await store.scans.edit(id, edit, scannedAt);
      return { id, ...saved };
    },

    /** A whole, ended session. Each scan is its text, or the arguments of `scan`. */
    async session(name, scans) {
      const saved = [];
      for (const scan of scans) saved.push(await phone.scan(...[scan].flat()));
      const { id } = saved[0].session;
      if (name) await store.sessions.rename(id, name, phone.now);
      await store.sessions.end(phone.now);
      return { id, scans: saved };
    },

    /** Adds a list and puts it in use. Each entry is `[code, name, expected]`. */
    async list(name, entries, usedOnce = 0) {
      const list = { id: randomUUID(), name, usedOnce, createdAt: phone.now, updatedAt: phone.now };
      await store.lists.add(list, (add) =>
        add(entries.map(([code, title, expected]) => ({ code, name: title, expected }))),
      );
      await store.lists.use(list.id, phone.now);
      return list.id;
    },

    makeCode: (text, previous) =>
      core.codes.save(
        checkDraft({ ...EMPTY_DRAFT, fields: { text } }).code,
        base64(`picture of ${text}`),
        previous,
      ),

    /** The bytes of what the exporter's `choice` writes. */
    exported: async (choice, ...values) => disk.read((await core.exporter[choice](...values)).uri),

    open: (bytes, options) => core.importer.open(pickedFile(bytes, 'archive.zip'), options),

    /** Imports with the preview's own defaults, unless `choices` differ. Resolves to the preview. */
    async take(bytes, choices) {
      const { preview, merge } = await phone.open(bytes);
      await merge({ listId: preview.listOffer?.listId, ...choices });
      return preview;
    },

    /** All that a user could see, with images as their content, and nothing that is one phone's own. */
    contents: () => ({
      scans: sql('SELECT * FROM scans ORDER BY scannedAt, id').map(
        ({ seq, thumbnailPath, ...scan }) => ({ ...scan, photo: imageAt(thumbnailPath) }),
      ),
      sessions: sql(
        'SELECT id, name, listId, startedAt, endedAt, count, items, duplicates FROM sessions ORDER BY id',
      ),
      totals: sql('SELECT sessionId, text, items FROM totals ORDER BY sessionId, text'),
      lists: sql('SELECT id, name, usedOnce, createdAt, ready, size, found FROM lists ORDER BY id'),
      entries: sql('SELECT listId, code, name, expected, counted FROM entries ORDER BY listId, id'),
      codes: sql('SELECT * FROM createdCodes ORDER BY id').map(({ seq, imagePath, ...code }) => ({
        ...code,
        image: imageAt(imagePath),
      })),
    }),
  });
}
