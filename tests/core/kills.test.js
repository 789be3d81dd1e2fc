// A real kill at any step leaves history as it was, or the next launch finishes the work.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';

import { isDamage } from '../../utils/storageErrors';
import { bulkHistory, bulkHistoryOfVersion1 } from '../support/bulkHistory';
import { bundleForNode } from '../support/bundleForNode';
import { databasePath, faultsOf, filesHolding, withCore, withPageLost } from '../support/damage';
import { disk } from '../support/expoFileSystem';

// KILLS=1000 npx jest kills tries every step.
const KILLS = Number(process.env.KILLS ?? 4);
const SIZES = { long: 600, short: 20 };
const WHOLE = { scans: 620, photos: 62, codes: 1, faults: [], holdsText: true };
const ERASED = { ...WHOLE, scans: 0, photos: 0, holdsText: false };
let script;

beforeAll(() => (script = bundleForNode('tests/core/workUntilKilled.js')));
afterAll(() => disk.erase());

const sound = () => bulkHistory(SIZES, { photoEvery: 10 });

// As on a phone, the latest commit is only in the log.
async function damaged() {
  await sound();
  const [main, log] = await withCore({}, ({ sql }) => {
    sql("UPDATE sessions SET name = 'in the log' WHERE id = 'short'");
    return ['', '-wal'].map((suffix) => fs.readFileSync(databasePath() + suffix));
  });
  fs.writeFileSync(databasePath(), withPageLost(main, 1));
  fs.writeFileSync(`${databasePath()}-wal`, log);
}

const afterLaunch = () =>
  withCore({}, ({ sql }) => ({
    scans: sql('SELECT id FROM scans').length,
    photos: disk.files('documents/thumbnails').length,
    codes: sql('SELECT id FROM createdCodes').length,
    faults: faultsOf(sql),
    holdsText: filesHolding('SECRET').length > 0,
    ...sql('SELECT name FROM sessions WHERE name NOT NULL')[0],
  })).catch((error) => (isDamage(error) ? 'still damaged' : Promise.reject(error)));

const MIGRATED = { ...WHOLE, photos: 0, codes: 0 };

test.each([
  ['the migration', 'open', () => bulkHistoryOfVersion1(SIZES), MIGRATED, MIGRATED],
  ['deleting a session', 'session', sound, WHOLE, { ...WHOLE, scans: 20, photos: 2 }],
  ['deleting a selection', 'selection', sound, WHOLE, { ...WHOLE, scans: 310, photos: 0 }],
  ['Delete all history', 'all', sound, WHOLE, ERASED],
  ['Delete all history on a damaged file', 'erasing', damaged, 'still damaged', ERASED],
  ['Rescue history', 'rescuing', damaged, 'still damaged', { ...WHOLE, name: 'in the log' }],
])(
  'kills during %s',
  async (_, job, prepare, untouched, finished) => {
    await prepare();
    const original = `${disk.root}-original`;
    fs.renameSync(disk.root, original);
    function run(fatalStep) {
      disk.erase();
      fs.cpSync(original, disk.root, { recursive: true });
      return spawnSync(process.execPath, [script, disk.root, job, fatalStep]);
    }

    const steps = Number(run(0).stdout);
    const kills = Math.min(KILLS, steps);
    const outcomes = [];
    for (let kill = 0; kill < kills; kill += 1) {
      // Closer together at the start, where the work is decided.
      const step = 1 + kill + Math.floor((steps - kills) * ((kill + 0.5) / kills) ** 2);
      expect(run(step).signal).toBe('SIGKILL');
      outcomes.push(await afterLaunch());
      expect([untouched, finished]).toContainEqual(outcomes.at(-1));
    }
    fs.rmSync(original, { recursive: true });
    expect(outcomes.at(-1)).toEqual(finished);
  },
  KILLS * 30 * 1000,
);
