// A busy decoder hands over several frames at once, so their sightings come with no time between.
import { A, qr, startRig } from './rig';

const around = (x, width, height) => ({
  origin: { x: x - width / 2, y: 400 - height / 2 },
  size: { width, height },
});

test('a code that replaces another is read, even if their frames arrive together', async () => {
  const rig = await startRig({ inMemory: true });
  rig.scanner.setView({ width: 400, height: 800 });
  const next = { ...A, bounds: around(204, 220, 90) };
  rig.scanner.sight({ ...qr('before'), bounds: around(200, 180, 180) });
  await rig.hold(next, 66, 33);
  expect(rig.texts()).toEqual(['before', A.data]);
});
