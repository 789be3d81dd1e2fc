// What the app stored under each released format must open whole. The fixtures are never regenerated.
import fs from 'node:fs';

import { loadSettings } from '../../contexts/settingsStore';
import stored from '../fixtures/version-1.json';
import { unzipped } from '../support/archives';
import { startBareCore } from '../support/bareCore';
import { disk } from '../support/expoFileSystem';
import { startPhone, stopPhones } from '../support/phones';

afterAll(() => disk.erase());

test('a version 1 database opens whole, and goes on working', async () => {
  disk.format();
  fs.copyFileSync('tests/fixtures/version-1.db', disk.path('history.db'));
  const { store, scanner, scan, connection } = await startBareCore(disk.path('history.db'));
  const each = (records, read) => Promise.all(records.map(({ id }) => read(id)));
  const [ended, leftOpen] = stored.sessions;

  expect(await store.browse.size()).toEqual({ scans: 7, items: 7, sessions: 2 });
  expect(await each(stored.scans, store.scans.get)).toMatchObject(stored.scans);
  expect(await each(stored.sessions, store.sessions.get)).toMatchObject([
    ended,
    { ...leftOpen, endedAt: stored.scans.at(-1).scannedAt },
  ]);
  expect(await store.codes.list()).toMatchObject(stored.codes);
  expect((await store.browse.page({ filter: { query: 'arger' } })).rows).toHaveLength(2);

  await scanner.continueSession(leftOpen.id);
  await scan({ format: 'qr', rawText: 'TKT-0017' });
  expect(scanner.state.getState()).toMatchObject({ session: { count: 4 }, toast: { total: 3 } });
  await connection.closeAsync();
});

test('version 1 settings are read', async () => {
  const settings = await loadSettings({
    multiGet: async (keys) => keys.map((key) => [key, stored.settings[key] ?? null]),
  });
  expect(settings.getState()).toMatchObject({
    problem: null,
    theme: 'dark',
    locationTagging: true,
    duplicateWindowSec: 60,
    formats: expect.not.arrayContaining(['itf14']),
  });
});

test('a version 1 archive is imported whole', async () => {
  const archive = fs.readFileSync('tests/fixtures/archive-version-1.zip');
  const files = unzipped(archive);
  const imageAt = (path) => Buffer.from(files[path]).toString('latin1');
  disk.erase();
  const phone = await startPhone();
  await phone.take(archive);
  const { scans, sessions, lists, entries, codes } = phone.contents();
  await stopPhones();

  expect(scans).toMatchObject([
    { text: 'Ärger 📦', scannedAt: 1799248116027, latitude: -33.8688, accuracyM: 8 },
    { text: 'BOX-001', rawText: 'BOX-OO1', edited: 1, note: 'Bay 4, "top"' },
    { format: 'ean13', quantity: 7 },
    { format: 'typed', isDuplicate: 1, photo: null },
  ]);
  for (const { id, photo } of scans.slice(0, 3)) expect(photo).toBe(imageAt(`photos/${id}.jpg`));
  expect(sessions).toMatchObject([
    { name: 'Aisle 4', listId: lists[0].id, count: 2, items: 8 },
    { name: null, listId: null, endedAt: 1799248119020 },
  ]);
  expect(entries).toMatchObject([
    { name: 'Green tea', expected: 12, counted: 8 },
    { code: '000731', expected: 3, counted: 0 },
  ]);
  expect(codes).toMatchObject([
    {
      fields: expect.stringMatching('"ssid":"Yard"'),
      image: imageAt(`data/codes/${codes[0].id}.png`),
    },
  ]);
  expect(phone.values).toMatchObject({ theme: 'dark', duplicateWindowSec: 60 });
});
