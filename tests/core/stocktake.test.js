// A seeded count of crowded shelves by a shaky hand, for each platform's events. The counter
// corrects only their own slips, so anything else that is read or missed spoils the totals.
import { SECOND, startRig } from './rig';
import { pointAt, READERS } from './shelves';
import { ean13, seededRandom } from '../support/workload';

const [SHELVES, ROWS, COLUMNS] = [3, 4, 8];
const SHAKE = 12;

/** Labels in the order of counting: along one row, and back along the next. */
function shelfOf(random, { rowsApart }) {
  const apart = 115 + Math.floor(random() * 40);
  const products = new Set();
  while (products.size < ROWS * COLUMNS) products.add(Math.floor(random() * 60));
  return [...products].map((product, at) => {
    const row = Math.floor(at / COLUMNS);
    const column = row % 2 ? COLUMNS - 1 - (at % COLUMNS) : at % COLUMNS;
    const code =
      product % 3
        ? { format: 'ean13', text: ean13(product), width: 100, height: 50 }
        : { format: 'qr', text: `BIN-${product}`, width: 70, height: 70 };
    const quantity = random() < 0.2 ? 6 * Math.ceil(random() * 24) : 1;
    return { ...code, x: column * apart, y: row * rowsApart, quantity, torn: random() < 0.08 };
  });
}

/** Some frames are blurred, and a linear code is now and then misread, never twice running. */
function unsteady(reader, random) {
  let blurredUntil = 0;
  return (labels, frame) => {
    if (random() < 0.03) blurredUntil = frame + Math.floor(random() * 8);
    if (frame < blurredUntil) return [];
    const readable = labels.filter((label) => !label.torn && random() > 0.05);
    const misread = (label) =>
      label.format === 'ean13' && frame % 5 === 0 && random() < 0.2
        ? { ...label, text: ean13(Math.floor(random() * 1e9)) }
        : label;
    return reader(readable.map(misread), frame);
  };
}

async function countShelves(reader, { aim, seed, rowsApart }) {
  const rig = await startRig({ inMemory: true, settings: { aim, saveThumbnails: false } });
  const random = seededRandom(seed);
  const truth = {};
  const done = { cartons: 0, typed: 0, undos: 0 };
  const lastScan = () => rig.state().lastScan;
  let labels, look;

  const shaken = ({ x, y }) => ({
    x: x + (random() - 0.5) * SHAKE,
    y: y + (random() - 0.5) * SHAKE,
  });
  const slide = (from, to) =>
    look(
      (share) =>
        shaken({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share }),
      300,
    );

  async function aimUntilRead(label, before = lastScan()) {
    for (let waited = 0; lastScan() === before && waited < 5 * SECOND; waited += 100) {
      await look(() => shaken(label), 100);
    }
    await look(() => shaken(label), 200);
    expect(lastScan().text).toBe(label.text);
  }

  async function inSheet(label, action) {
    rig.scanner.setPaused('sheet', true);
    await look(() => shaken(label), SECOND);
    await action();
    rig.scanner.setPaused('sheet', false);
  }

  async function count(label, from, next) {
    const before = lastScan();
    if (label.torn) {
      await inSheet(label, () => rig.scanner.typeCode(` ${label.text} `));
      done.typed += 1;
    } else if (next && !next.torn && random() < 0.1) {
      await aimUntilRead(next);
      await rig.scanner.undo(lastScan());
      await aimUntilRead(label);
      done.undos += 1;
    } else {
      if (from && !from.torn) await slide(from, label);
      await aimUntilRead(label, before);
    }
    if (label.quantity > 1) {
      await inSheet(label, () => rig.scanner.setQuantity(lastScan(), label.quantity));
      done.cartons += 1;
    }
    truth[label.text] = (truth[label.text] ?? 0) + label.quantity;
  }

  for (let shelf = 0; shelf < SHELVES; shelf += 1) {
    labels = shelfOf(random, { rowsApart });
    look = pointAt(rig, unsteady(reader, random), labels);
    for (const [at, label] of labels.entries()) {
      if (shelf === 1 && at === 12) {
        await rig.restart();
        await rig.scanner.continueSession(rig.state().lastSession.id);
        look = pointAt(rig, unsteady(reader, random), labels);
      }
      await count(label, at % COLUMNS && at !== 12 ? labels[at - 1] : null, labels[at + 1]);
    }
    await look({ x: -5000 }, 5 * SECOND);
  }
  return { rig, truth, done };
}

describe.each(Object.entries(READERS))('%s', (name, reader) => {
  // With one code a frame, whole rows of neighbours would hide the label, so the phone is held closer.
  const rowsApart = name.includes('without the patch') ? 500 : 110;

  test.each(['guide', 'crosshair'])('%s: the totals are the truth', async (aim) => {
    const { rig, truth, done } = await countShelves(reader, {
      aim,
      seed: 3,
      rowsApart,
    });
    const totals = rig.sql('SELECT text, items FROM totals');
    expect(Object.fromEntries(totals.map(({ text, items }) => [text, items]))).toEqual(truth);
    expect(rig.sessions()).toMatchObject([{ count: SHELVES * ROWS * COLUMNS }]);
    expect(Math.min(...Object.values(done))).toBeGreaterThan(2);
  });
});
