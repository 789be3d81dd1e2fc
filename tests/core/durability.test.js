import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';

import { openStore } from '../../database';
import { bundleForNode } from '../support/bundleForNode';
import { openTestConnection } from '../support/connection';
import { disk } from '../support/expoFileSystem';
import { seededRandom } from '../support/workload';

// KILLS=200 npx jest durability
const KILLS = Number(process.env.KILLS ?? 8);

beforeEach(() => disk.format());
afterAll(() => disk.erase());

async function withStore(path, work) {
  const connection = await openTestConnection(path);
  try {
    return await work(await openStore(connection, { newId: randomUUID, devices: {} }), (sql) =>
      connection.native.sqlite.all(sql),
    );
  } finally {
    await connection.closeAsync();
  }
}

async function scanAndKill(script, path, round, lifetime) {
  const child = spawn(process.execPath, [script, path, round], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  child.stdout.on('data', (data) => (output += data));
  // The first output is the first save.
  child.stdout.once('data', () => setTimeout(() => child.kill('SIGKILL'), lifetime));
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return output.split('\n').slice(0, -1);
}

test(
  `after each of ${KILLS} kills, the database is intact and holds every scan shown as saved`,
  async () => {
    const script = bundleForNode('tests/core/scanUntilKilled.js');
    const path = disk.path('history.db');
    const random = seededRandom(4);
    const shown = [];

    for (let round = 0; round < KILLS; round += 1) {
      shown.push(...(await scanAndKill(script, path, round, random() * 400)));
      await withStore(path, (_, sql) => {
        expect(sql('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
        const stored = new Set(sql('SELECT id FROM scans').map((scan) => scan.id));
        expect(shown.filter((id) => !stored.has(id))).toEqual([]);
        expect(
          sql(
            'SELECT id FROM sessions WHERE count <> (SELECT count(*) FROM scans WHERE sessionId = sessions.id)',
          ),
        ).toEqual([]);
      });
    }
  },
  KILLS * 15 * 1000,
);

test('a database from a newer version, or a damaged one, is refused and left as it is', async () => {
  const [newer, damaged] = [disk.path('newer.db'), disk.path('damaged.db')];
  await withStore(newer, (_, sql) => sql('PRAGMA user_version = 99'));
  fs.writeFileSync(damaged, 'not a database '.repeat(500));
  const before = [newer, damaged].map((path) => fs.readFileSync(path));

  await expect(withStore(newer, () => {})).rejects.toThrow('newer version');
  await expect(withStore(damaged, () => {})).rejects.toThrow('not a database');
  expect([newer, damaged].map((path) => fs.readFileSync(path))).toEqual(before);
});
