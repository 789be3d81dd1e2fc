// Misreads, and time in which the scanner is not looking.
import { A, qr, SECOND, startRig } from './rig';
import { VIEW } from './shelves';

const MISREAD = { type: 'ean13', data: '2011234557893' };
const placed = (event, y = 360) => ({
  ...event,
  bounds: { origin: { x: 100, y }, size: { width: 190, height: 70 } },
});

async function start(settings) {
  const rig = await startRig({ inMemory: true, settings });
  rig.scanner.setView(VIEW);
  return rig;
}

describe('misreads', () => {
  test.each([
    ['guide', 'over the middle', placed(A), placed(MISREAD, 362)],
    ['guide', 'beside the middle', placed(A, 420), placed(MISREAD, 418)],
    ['crosshair', 'over the middle', placed(A, 365), placed(MISREAD)],
    ['all', 'at the top', placed(A, 20), placed(MISREAD, 25)],
    ['all', 'in another format', placed(A), placed({ type: 'ean8', data: '20012342' })],
    ['guide', 'with no bounds', A, MISREAD],
  ])(
    '%s: A held %s, with a wrong frame every 200 or 400 ms, gives only A',
    async (aim, _, held, wrong) => {
      for (const every of [200, 400]) {
        const rig = await start({ aim });
        for (let elapsed = 0; elapsed < 3 * SECOND; elapsed += every) {
          await rig.hold(held, every - 50);
          await rig.hold(wrong, 50);
        }
        expect(rig.texts()).toEqual([A.data]);
      }
    },
  );

  test.each([
    ['in another place', placed(A), placed(MISREAD, 100)],
    ['with no bounds, in another format', A, { type: 'code128', data: 'SN-1' }],
  ])('a second code %s is confirmed between sightings of the first', async (_, first, second) => {
    const rig = await start({ aim: 'all' });
    for (const event of [first, first, second, first, second]) await rig.hold(event, 50);
    expect(rig.texts()).toEqual([first.data, second.data]);
  });
});

describe('not looking', () => {
  async function watch(rig, event, milliseconds) {
    for (let elapsed = 0; elapsed < milliseconds; elapsed += 100) {
      rig.scanner.noteLooking();
      await (event ? rig.hold(event, 100) : rig.wait(100));
    }
  }

  test.each([
    [1700, 1],
    [30 * SECOND, 1],
    [32 * SECOND, 2],
  ])('a code in view while JavaScript is blocked for %i ms gives %i', async (blocked, records) => {
    const rig = await start();
    await watch(rig, A, SECOND);
    await rig.wait(blocked);
    // Events that waited can come before the next sign of life.
    await rig.hold(A);
    await watch(rig, A, SECOND);
    expect(rig.texts()).toHaveLength(records);
  });

  test('a code that is away for 1.7 s while the camera looks gives two', async () => {
    const rig = await start();
    await watch(rig, A, SECOND);
    await watch(rig, null, 1700);
    await watch(rig, A, SECOND);
    expect(rig.signals).toEqual(['saved', 'duplicate']);
  });

  test('behind a dialog no code is read, and the counted one stays counted for minutes', async () => {
    const rig = await start();
    await rig.hold(A);
    rig.scanner.setPaused('dialog', true);
    await rig.hold(qr('passing'), SECOND);
    await rig.hold(A, 120 * SECOND, 500);
    rig.scanner.setPaused('dialog', false);
    await rig.hold(A, SECOND);
    expect(rig.texts()).toEqual([A.data]);
  });
});
