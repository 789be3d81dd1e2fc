// Aiming among copies of one label and stacked barcodes, with slow frames, and after a block.
import { A, SECOND } from './rig';
import { bars, FRAME, MIDDLE, READERS, square, startAiming } from './shelves';

const AIMS = ['guide', 'crosshair', 'all'];
const SLOW = 7;

const everyNth = (nth, reader) => (inView, frame) =>
  frame % nth === 0 ? reader(inView, frame / nth) : [];

const ORDERS = Object.entries({
  'nearer first': READERS.Android,
  'farther first': (inView) => READERS.Android(inView).reverse(),
  'in changing order': (inView, frame) =>
    frame % 2 ? READERS.Android(inView) : READERS.Android(inView).reverse(),
});

describe.each(ORDERS)('%s', (_, inOrder) => {
  describe.each([FRAME, SLOW * FRAME])('a frame every %i ms', (period) => {
    const reader = everyNth(period / FRAME, inOrder);

    async function readOf(labels, aim) {
      const { rig, look, hint } = await startAiming(labels, { aim, reader });
      await look(MIDDLE, 5 * SECOND);
      expect(hint()).toBeNull();
      return rig.texts();
    }

    test.each([
      ['crosshair', 0],
      ['guide', 60],
    ])('%s: a label %i from the middle is read once beside its copy', async (aim, y) => {
      const copies = [bars(A.data, 0, y), bars(A.data, 0, y + 250)];
      expect(await readOf(copies, aim)).toEqual([A.data]);
    });

    test('a copy in the guide does not let a code between the two be read', async () => {
      const labels = [square('near', 60, 0), square('other', 0, 95), square('near', -125, 0)];
      expect(await readOf(labels, 'guide')).toEqual(['near']);
    });

    test('of two beside the middle, the nearer is read', async () => {
      const labels = [square('near', 70, 0), square('far', -110, 0)];
      expect(await readOf(labels, 'guide')).toEqual(['near']);
    });

    test.each([...AIMS.map((aim) => [aim, 34]), ['guide', 15], ['crosshair', 15]])(
      '%s: of two tilted barcodes %i apart, the aimed one is read',
      async (aim, apart) => {
        const tilted = (text, y) => ({ ...bars(text, 0, y, 'code128'), width: 260, height: 70 });
        const texts = await readOf([tilted('SERIAL', 0), tilted('IMEI', -apart)], aim);
        expect(texts.sort()).toEqual(aim === 'all' ? ['IMEI', 'SERIAL'] : ['SERIAL']);
      },
    );
  });
});

test.each(AIMS)('%s: of two lines that iOS gives in turn, the aimed one is read', async (aim) => {
  const line = (text, y) => ({ ...bars(text, 0, y, 'code128'), width: 260, height: 1 });
  const reader = (inView, frame) => READERS.Android([inView[frame % 2]]);
  const { rig, look } = await startAiming([line('SERIAL', 0), line('IMEI', -50)], { aim, reader });
  await look(MIDDLE, 3 * SECOND);
  expect(rig.texts().sort()).toEqual(aim === 'all' ? ['IMEI', 'SERIAL'] : ['SERIAL']);
});

test('a nearer code that is made out only every 400 ms is read', async () => {
  const labels = [square('far', -110, 0), square('near', 70, 0)];
  const reader = (inView, frame) => READERS.Android(frame % 8 === 1 ? inView : inView.slice(0, 1));
  const { rig, look } = await startAiming(labels, { reader });
  await look(MIDDLE, 3 * SECOND);
  expect(rig.texts()).toEqual(['near']);
});

test.each([
  ['guide', 60],
  ['crosshair', 10],
])('%s: a misread that recurred before the label was aimed at is not saved', async (aim, y) => {
  const misread = (label) => ({ ...label, text: '2011234557893', y: label.y - 2 });
  const reader = (inView, frame) => READERS.Android(frame % 4 ? inView : inView.map(misread));
  const { rig, look } = await startAiming([bars(A.data, 0, 0)], { aim, reader });
  await look({ y: -200 }, 2 * SECOND);
  await look({ y: -y }, 3 * SECOND);
  expect(rig.texts()).toEqual([A.data]);
});

test.each(['guide', 'crosshair'])(
  '%s: frames that queued while JavaScript was blocked add no neighbour and no repeat',
  async (aim) => {
    const labels = [bars('NEXT', 0, 90, 'code128'), bars(A.data, 0, 0), square('QR', -110, 0)];
    const { rig, look } = await startAiming(labels, { aim });
    await look(MIDDLE, SECOND);
    await rig.wait(5 * SECOND);
    for (let frame = 0; frame < 100; frame += 1) {
      const madeOut = frame < 20 ? labels.filter(({ text }) => text !== A.data) : labels;
      READERS.Android(madeOut).forEach((event) => rig.scanner.sight(event));
    }
    await look(MIDDLE, SECOND);
    expect(rig.texts()).toEqual([A.data]);
  },
);
