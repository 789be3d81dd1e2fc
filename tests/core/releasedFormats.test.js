// What the app stored under each released format must open whole. The fixtures are never regenerated.
import fs from 'node:fs';

import { loadSettings } from '../../contexts/settingsStore';
import version1 from '../fixtures/version-1.json';
import version2 from '../fixtures/version-2.json';
import { unzipped } from '../support/archives';
import { startBareCore } from '../support/bareCore';
import { disk } from '../support/expoFileSystem';
import { startPhone, stopPhones } from '../support/phones';

afterAll(() => disk.erase());

/** Opens a fixture, and checks its records against the .json that was saved beside it. */
async function openWhole(version, stored) {
  disk.format();
  fs.copyFileSync(`tests/fixtures/version-${version}.db`, disk.path('history.db'));
  const core = await startBareCore(disk.path('history.db'));
  const { store } = core;
  const each = (records, read) => Promise.all(records.map(({ id }) => read(id)));
  const [ended, leftOpen] = stored.sessions;

  expect(await each(stored.scans, store.scans.get)).toMatchObject(stored.scans);
  expect(await each(stored.sessions, store.sessions.get)).toMatchObject([
    ended,
    { ...leftOpen, endedAt: stored.scans.at(-1).scannedAt },
  ]);
  expect(await store.codes.list()).toMatchObject(stored.codes);
  await core.scanner.continueSession(leftOpen.id);
  return core;
}

const settingsOf = async (stored) =>
  (
    await loadSettings({
      multiGet: async (keys) => keys.map((key) => [key, stored.settings[key] ?? null]),
    })
  ).getState();

test('a version 1 database opens whole, and goes on working', async () => {
  const { store, scanner, scan, connection } = await openWhole(1, version1);
  expect(await store.browse.size()).toEqual({ scans: 7, items: 7, sessions: 2 });
  expect((await store.browse.page({ filter: { query: 'arger' } })).rows).toHaveLength(2);
  await scan({ format: 'qr', rawText: 'TKT-0017' });
  expect(scanner.state.getState()).toMatchObject({ session: { count: 4 }, toast: { total: 3 } });
  await connection.closeAsync();
});

test('a version 2 database opens whole, with its list in use', async () => {
  const { store, scanner, connection } = await openWhole(2, version2);
  expect(await store.browse.size()).toEqual({ scans: 4, items: 10, sessions: 2 });
  expect(connection.native.sqlite.all('SELECT sessionId FROM deletedScans')).toEqual([
    { sessionId: version2.sessions[0].id },
  ]);
  expect(await scanner.typeCode('2001234567893')).toMatchObject({
    entry: { name: 'Green tea', expected: 12, counted: 9 },
  });
  expect(scanner.state.getState().list).toMatchObject({ name: 'Stock', size: 2, found: 1 });
  await connection.closeAsync();
});

test('the settings of each version are read', async () => {
  expect(await settingsOf(version1)).toMatchObject({
    problem: null,
    theme: 'dark',
    locationTagging: true,
    duplicateWindowSec: 60,
    formats: expect.not.arrayContaining(['itf14']),
  });
  expect(await settingsOf(version2)).toMatchObject({
    problem: null,
    aim: 'crosshair',
    duplicateFromNow: true,
    duplicateSince: expect.any(Number),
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
