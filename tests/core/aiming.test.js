import { A, qr, SECOND } from './rig';
import { bars, MIDDLE, READERS, square, startAiming, VIEW } from './shelves';
import { guideRect } from '../../scanning/aim';
import { ean13 } from '../support/workload';

const between = (from, to) => (share) => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

test.each([
  [VIEW, { x: 65, y: 264, width: 260, height: 260 }],
  [
    { width: 320, height: 512 },
    { x: 30, y: 150, width: 260, height: 212 },
  ],
])('the guide of %j is centred', (view, guide) => {
  expect(guideRect(view)).toEqual(guide);
});

describe.each(Object.entries(READERS))('%s', (name, reader) => {
  test.each([
    ['guide', 95],
    ['guide', 125],
    ['guide', 170],
    ['crosshair', 95],
  ])(
    '%s: three labels %i apart; a slide to the next and back gives two records',
    async (aim, apart) => {
      const labels = [-1, 0, 1].map((at) => square(`S${at}`, at * apart, 0));
      const { rig, look } = await startAiming(labels, { aim, reader });
      await look(labels[1], SECOND);
      expect(rig.texts()).toEqual(['S0']);
      await look(between(labels[1], labels[2]), 400);
      await look(labels[2], 2 * SECOND);
      await look(between(labels[2], labels[1]), 400);
      await look(labels[1], SECOND);
      expect(rig.texts()).toEqual(['S0', 'S1']);
    },
  );

  test.each(['guide', 'crosshair'])(
    '%s: of an EAN and the serial under it, only the EAN',
    async (aim) => {
      const serial = { ...bars('SN-0042', 0, 45, 'code128'), width: 200, height: 24 };
      const { rig, look } = await startAiming([serial, bars(A.data, 0, 0)], { aim, reader });
      await look(MIDDLE, 3 * SECOND);
      expect(rig.texts()).toEqual([A.data]);
    },
  );

  test.each(['guide', 'crosshair', 'all'])(
    '%s: a lone code of each kind is read once',
    async (aim) => {
      const formats = ['qr', 'ean13', 'code39', 'pdf417', 'codabar'];
      const labels = formats.map((format, at) => bars(ean13(at), at * 1000, 0, format));
      const { rig, look, hint } = await startAiming(labels, { aim, reader });
      for (const label of labels) {
        await look({ x: label.x + 20, y: 5 }, 3 * SECOND);
        expect(hint()).toBeNull();
      }
      expect(rig.scans().map((scan) => scan.format)).toEqual(formats);
    },
  );

  test('Everything in view reads a sheet of twelve, once each', async () => {
    const sheet = Array.from({ length: 12 }, (_, at) =>
      square(`L${at}`, ((at % 3) - 1) * 120, (Math.floor(at / 3) - 1.5) * 150),
    );
    const { rig, look } = await startAiming(sheet, { aim: 'all', reader });
    // iOS gives only the four nearest, so the sheet is passed over.
    if (name !== 'iOS') await look(MIDDLE, 5 * SECOND);
    else for (const label of [0, 2, 11, 9]) await look(sheet[label], 350);
    expect(rig.texts().sort()).toEqual(sheet.map((label) => label.text).sort());
  });
});

describe('In the guide', () => {
  test('a code over the middle is read at once, and one beside it after 300 ms', async () => {
    const { rig, look } = await startAiming([square('over', 30, 30), square('beside', 1100, 0)]);
    await look(MIDDLE, 50);
    await rig.wait(SECOND);
    await look({ x: 1000 }, 300);
    expect(rig.texts()).toEqual(['over']);
    await look({ x: 1000 }, 50);
    expect(rig.texts()).toEqual(['over', 'beside']);
  });

  test('of two beside the middle only the nearer is read, however long they stay', async () => {
    const { rig, look } = await startAiming([square('far', -110, 0), square('near', 70, 0)]);
    await look(MIDDLE, 5 * SECOND);
    expect(rig.texts()).toEqual(['near']);
  });

  test('of two whose boxes both cover the middle, only the nearer is read', async () => {
    const { rig, look } = await startAiming([
      bars('TILTED', 50, 22, 'code128'),
      bars(A.data, -5, -5),
    ]);
    await look(MIDDLE, 2 * SECOND);
    expect(rig.texts()).toEqual([A.data]);
  });

  test('a neighbour is not read because the frames around two of its sightings were blurred', async () => {
    const labels = [square('neighbour', 110, 0), square('wanted', 0, 0)];
    const reader = (inView, frame) => READERS.Android(frame === 1 ? inView.slice(0, 1) : inView);
    const { rig, look } = await startAiming(labels, { reader });
    await look(MIDDLE, 50);
    await rig.wait(350);
    await look(MIDDLE, SECOND);
    expect(rig.texts()).toEqual(['wanted']);
  });

  test('a phone that gives two frames a second still reads a code beside the middle', async () => {
    const reader = (inView, frame) => (frame % 10 === 1 ? READERS.Android(inView) : []);
    const { rig, look } = await startAiming([square('beside', 100, 0)], { reader });
    await look(MIDDLE, 1100);
    expect(rig.texts()).toEqual(['beside']);
  });

  test('a code so large that its middle is outside the guide is read', async () => {
    const { rig, look } = await startAiming([square('poster', 0, 150, 340)]);
    await look(MIDDLE, 50);
    expect(rig.texts()).toEqual(['poster']);
  });

  test('codes that replace each other every two frames are all read', async () => {
    const labels = [0, 1, 2, 3, 4, 5].map((at) =>
      at % 2 ? square(`Q${at}`, at * 1000, 0) : bars(ean13(at), at * 1000, 0),
    );
    const { rig, look } = await startAiming(labels);
    for (const [at, { x }] of labels.entries()) await look({ x: x + 3 * at }, 100);
    expect(rig.texts()).toEqual(labels.map((label) => label.text));
  });
});

test('On the crosshair: a code must cover the middle, for 250 ms', async () => {
  const { rig, look } = await startAiming([square('code', 0, 0)], { aim: 'crosshair' });
  await look(MIDDLE, 250);
  await look({ x: 45 }, 2 * SECOND);
  await look(MIDDLE, 250);
  expect(rig.texts()).toEqual([]);
  await look(MIDDLE, 50);
  expect(rig.texts()).toEqual(['code']);
});

describe.each(['guide', 'crosshair'])('%s: bounds that cannot be trusted', (aim) => {
  const at = (x, y, width, height) => ({ origin: { x, y }, size: { width, height } });
  test.each([
    ['absent', undefined, VIEW],
    ['empty', {}, VIEW],
    ['zero', at(0, 0, 0, 0), VIEW],
    ['not numbers', at(NaN, 0, 50, 50), VIEW],
    ['in pixels of the frame', at(1400, 1900, 200, 200), VIEW],
    ['for a view that is not laid out', at(0, 0, 50, 50), null],
    ['for a view with no size', at(0, 0, 50, 50), { width: 0, height: 0 }],
  ])('%s: the code is read', async (_, bounds, view) => {
    const { rig } = await startAiming([], { aim });
    rig.scanner.setView(view);
    await rig.hold({ ...qr('code'), bounds });
    expect(rig.texts()).toEqual(['code']);
  });
});
