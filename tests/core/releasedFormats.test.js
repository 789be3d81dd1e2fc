// What the app stored under each released format must open whole. The fixtures are never regenerated.
import fs from 'node:fs';

import { loadSettings } from '../../contexts/settingsStore';
import stored from '../fixtures/version-1.json';
import { startBareCore } from '../support/bareCore';
import { disk } from '../support/expoFileSystem';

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
