import { SECOND } from './rig';
import { MIDDLE, square, startAiming } from './shelves';

test('a second of only codes outside the aim says where to hold one, until one is', async () => {
  const { rig, look, hint } = await startAiming([square('high', 0, -250)]);
  await look(MIDDLE, 900);
  expect(hint()).toBeNull();
  await look(MIDDLE, 200);
  expect([hint(), rig.texts()]).toEqual([{ kind: 'aim' }, []]);
  await look({ y: -150 }, 50);
  expect(hint()).toBeNull();
});

test('it leaves with the code, and with a pause', async () => {
  const { rig, look, hint } = await startAiming([square('high', 0, -250)]);
  await look(MIDDLE, 2 * SECOND);
  await rig.wait(SECOND);
  expect(hint()).toBeNull();
  await look(MIDDLE, 2 * SECOND);
  rig.scanner.setPaused('dialog', true);
  expect(hint()).toBeNull();
});

test('none comes while a code is held in the aim, with neighbours, a shake and dropouts', async () => {
  const labels = [square('held', 0, 0), square('neighbour', 0, 200)];
  const { rig, look } = await startAiming(labels, { aim: 'crosshair' });
  const shown = jest.fn();
  rig.scanner.hints.subscribe(shown);
  await look(MIDDLE, 2 * SECOND);
  await look({ x: 45 }, 100);
  await look(MIDDLE, SECOND);
  await rig.wait(SECOND);
  await look(MIDDLE, SECOND);
  expect([rig.texts(), shown.mock.calls]).toEqual([['held'], []]);
});

test('a return to a counted code names its scan, until the aim moves on', async () => {
  const labels = [0, 1, 2].map((at) => square(`S${at}`, at * 110, 0));
  const { rig, look, hint } = await startAiming(labels);
  for (const at of [0, 1, 0]) await look(labels[at], 3 * SECOND);
  expect(hint()).toEqual({ kind: 'counted', scanId: rig.scans()[0].id });
  await look(labels[2], 100);
  expect([hint(), rig.texts()]).toEqual([null, ['S0', 'S1', 'S2']]);
});

test('a neighbour that was undone stays undone while held, and counts when its turn comes', async () => {
  const labels = [square('wanted', 0, 0), square('stray', 110, 0)];
  const { rig, look, hint } = await startAiming(labels);
  await look(labels[1], 100);
  await rig.scanner.undo(rig.state().lastScan);
  await look(labels[1], 2 * SECOND);
  expect(rig.texts()).toEqual([]);
  for (const label of labels) await look(label, 200);
  expect([rig.texts(), hint()]).toEqual([['wanted', 'stray'], null]);
});
