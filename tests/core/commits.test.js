import { numbered, saveTexts, startRig } from './rig';
import { Paths } from '../support/expoFileSystem';

const STEPS = 10;

/** Stores a list of ten steps, and gives the commits between its first step and its last. */
async function commitsOfImport(rig, atStep = () => {}) {
  const log = [];
  let inserts = 0;
  rig.connection.native.beforeRun = (sql) => {
    if (sql === 'COMMIT') log.push('|');
    if (sql.includes('INSERT INTO scans')) log.push('save');
    // A step is two statements.
    if (sql.includes('INSERT INTO entries') && (inserts += 1) % 2) atStep(log.push('s'));
  };
  const entries = numbered(STEPS * 100).map((code) => ({ code }));
  await rig.finish(rig.lists.import({ name: 'Stock', usedOnce: 0, entries }));
  return log.slice(0, log.lastIndexOf('s') + 1).join('');
}

async function rigWithCameraOff() {
  const rig = await startRig({ inMemory: true });
  rig.scanner.setCamera(null);
  return rig;
}

const ONE_BY_ONE = Array(STEPS).fill('s').join('|');

test('with the camera on, each step is a commit', async () => {
  expect(await commitsOfImport(await startRig({ inMemory: true }))).toBe(ONE_BY_ONE);
});

test('with the camera off, steps share a commit', async () => {
  expect(await commitsOfImport(await rigWithCameraOff())).toBe('ssssssssss');
});

test('on a nearly full disk, each step is a commit', async () => {
  const rig = await rigWithCameraOff();
  Paths.availableDiskSpace = 50e6;
  expect(await commitsOfImport(rig)).toBe(ONE_BY_ONE);
});

test('turning the camera on ends the shared commit', async () => {
  const rig = await rigWithCameraOff();
  const turnOn = (step) => step === 7 && rig.scanner.setCamera(rig.camera);
  expect(await commitsOfImport(rig, turnOn)).toBe('sssssss|s|s|s');
});

test('a typed code goes in after the current step', async () => {
  const rig = await rigWithCameraOff();
  await saveTexts(rig, ['first']);
  const save = (step) => step === 3 && saveTexts(rig, ['typed'], 'typed');
  expect(await commitsOfImport(rig, save)).toBe('sss|savesssssss');
});

test('a deletion that fails in a shared commit is finished at the next launch', async () => {
  const rig = await rigWithCameraOff();
  const [{ session }] = await saveTexts(rig, numbered(450));
  let steps = 0;
  rig.connection.native.beforeRun = (sql) => {
    if (sql.includes('DELETE FROM scans') && (steps += 1) === 4) throw new Error('Interrupted');
  };
  await expect(rig.finish(rig.history.removeScans({ sessionId: session.id }))).rejects.toThrow();
  expect(await rig.store.browse.size()).toMatchObject({ scans: 0 });
  await rig.restart();
  expect([rig.scans(), rig.sessions(), rig.sql('SELECT * FROM totals')]).toEqual([[], [], []]);
});
