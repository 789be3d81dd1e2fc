// A kill, a full disk or Cancel during an import: history is sound, and a second import completes it.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { Cancelled } from '../../utils/errors';
import { bundleForNode } from '../support/bundleForNode';
import { startPhone, stopPhones } from '../support/phones';

// KILLS=200 npx jest archiveInterruptions
const KILLS = Number(process.env.KILLS ?? 8);

let source, backup;

beforeAll(async () => {
  source = await startPhone();
  source.values.theme = 'dark';
  const codes = Array.from({ length: 600 }, (_, at) => [`N${at}`, `Item ${at}`, 2]);
  await source.list('Stock', codes);
  for (let session = 0; session < 6; session += 1) {
    const scans = codes
      .slice(session * 90, session * 90 + 100)
      .map(([code], at) => [code, { photo: at % 8 === 0 && `photo of ${code}` }]);
    await source.session(`Aisle ${session}`, scans);
  }
  await source.makeCode('made');
  backup = await source.exported('backup');
});
afterAll(stopPhones);

/** Everything that is there is whole: each count, each list that shows, and each image. */
function expectSound(phone) {
  expect(phone.sql('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  const [part, whole] = [phone.contents(), source.contents()];
  for (const { id, count } of part.sessions)
    expect(part.scans.filter((scan) => scan.sessionId === id)).toHaveLength(count);
  for (const list of part.lists.filter(({ ready }) => ready)) expect(list.size).toBe(600);
  for (const { photo, text } of part.scans) expect([null, `photo of ${text}`]).toContain(photo);
  expect(part.codes).toEqual(whole.codes.slice(0, part.codes.length));
}

async function expectCompleted(phone) {
  await phone.take(backup);
  expect(phone.contents()).toEqual(source.contents());
  expect(phone.filesIn('documents/thumbnails')).toEqual(source.filesIn('documents/thumbnails'));
}

test(
  `each of ${KILLS} kills, on real files`,
  async () => {
    const script = bundleForNode('tests/core/importUntilKilled.js');
    const archivePath = path.join(source.root, 'outside/backup.zip');
    fs.writeFileSync(archivePath, backup);
    async function importKilledAt(step) {
      const { root } = await startPhone();
      return { root, ...spawnSync(process.execPath, [script, root, archivePath, step]) };
    }

    const steps = Number((await importKilledAt(1e9)).stdout);
    expect(steps).toBeGreaterThan(200);
    for (let kill = 0; kill < KILLS; kill += 1) {
      const { root, signal } = await importKilledAt(Math.ceil((steps * (kill + 0.3)) / KILLS));
      expect(signal).toBe('SIGKILL');
      const phone = await startPhone({ root, onDisk: true });
      expectSound(phone);
      await expectCompleted(phone);
    }
  },
  60000 + KILLS * 10000,
);

test.each([5, 40, 80])('a database that is full after %i more pages', async (pages) => {
  const phone = await startPhone({ onDisk: true });
  const [{ page_count: used }] = phone.sql('PRAGMA page_count');
  phone.sql(`PRAGMA max_page_count = ${used + pages}`);
  await expect(phone.take(backup)).rejects.toThrow('full');
  expectSound(phone);
  phone.sql('PRAGMA max_page_count = 1000000');
  await expectCompleted(phone);
  expect(phone.values.theme).toBe('dark');
});

test('a disk that fills in the middle of a photo', async () => {
  const phone = await startPhone();
  const { writeBytes } = phone.files;
  let room = 60;
  phone.files.writeBytes = async (name, bytes) => {
    await writeBytes(name, (room -= 1) > 0 ? bytes : bytes.subarray(0, 2));
    if (room <= 0) throw new Error('No space left on device');
  };
  await expect(phone.take(backup)).rejects.toThrow('No space');
  expectSound(phone);
  const named = phone.contents().scans.filter((scan) => scan.photo);
  expect(phone.filesIn('documents/thumbnails')).toHaveLength(named.length);
  room = Infinity;
  await expectCompleted(phone);
});

test('Cancel', async () => {
  const phone = await startPhone();
  const control = new AbortController();
  const { merge } = await phone.open(backup);
  await expect(
    merge({}, { signal: control.signal, onProgress: () => control.abort() }),
  ).rejects.toThrow(Cancelled);
  expect(phone.texts().length).toBeLessThan(600);
  expectSound(phone);
  await expectCompleted(phone);
});

test('scans are saved between the steps of an import', async () => {
  const phone = await startPhone();
  phone.now = source.now;
  const { merge } = await phone.open(backup);
  const saves = [];
  await merge({}, { onProgress: () => saves.push(phone.scan('meanwhile')) });
  await Promise.all(saves);
  expect(saves.length).toBeGreaterThan(2);
  expect(phone.texts()).toEqual([...source.texts(), ...saves.map(() => 'meanwhile')]);
});
