// A door and a stock count against a list, from the file to the report, on the real core.
import { MINUTE, qr, SECOND, startRig } from './rig';
import { suggestCodes } from '../../scanning/typedCode';
import { importList } from '../support/listReading';
import { ean13, seededRandom } from '../support/workload';

async function reportOf(rig, listId) {
  const codesUnder = async (filter) =>
    (await rig.store.listTotals.entries(listId, { filter, limit: 9999 })).lines.map(
      ({ text }) => text,
    );
  const lines = await rig.finish(rig.history.totals({ listId }));
  return {
    lines: lines.map(({ text, name, expected, total }) => [text, name, expected ?? null, total]),
    missing: await codesUnder('missing'),
    different: await codesUnder('different'),
  };
}

/** `unlisted` is in the report's order: largest first, then as they were scanned. */
const truthOf = (listed, unlisted) => ({
  lines: [
    ...listed.map(({ code, name, expected, count }) => [code, name, expected, count]),
    ...unlisted.map(([code, count]) => [code, null, null, count]),
  ],
  missing: listed.filter((each) => each.count === 0 && each.expected > 0).map(({ code }) => code),
  different: listed
    .filter((each) => each.count > 0 && each.count !== each.expected)
    .map(({ code }) => code),
});

test('a door of 2,000 guests, with forgeries, reuses, typed names and a restart', async () => {
  const rig = await startRig({ inMemory: true, settings: { saveThumbnails: false } });
  const random = seededRandom(10);
  const secret = () => random().toString(36).slice(2, 10) + random().toString(36).slice(2, 10);
  const guests = Array.from({ length: 2000 }, (_, at) => ({
    code: secret(),
    name: `Gäst No${1000 + at}`,
    expected: 1,
    count: 0,
  }));
  const rows = guests.map(({ code, name }, at) => `O${at >> 1};${name};Day pass;23,00;No;${code}`);
  const file = ['Order code;Attendee name;Product;Price;Checked in;Secret', ...rows].join('\r\n');
  const listId = await importList(rig, Buffer.from(file, 'latin1'));

  const [due, admitted, forgeries] = [[], [], []];
  async function show(text, outcome) {
    await rig.wait(2 * SECOND);
    await rig.hold(qr(text));
    due.push(outcome);
  }
  async function findByName({ name }, outcome) {
    const [offer] = await suggestCodes(rig.store, {
      query: name.replace('Gä', 'ga'),
      listId,
      limit: 1,
    });
    await rig.scanner.typeCode(offer.text);
    due.push(outcome);
  }

  for (const [at, guest] of guests.entries()) {
    if (at === 1200) await rig.restart(30 * MINUTE);
    if (at % 20 === 7) continue;
    await (at % 50 === 3 ? findByName(guest, 'saved') : show(guest.code, 'saved'));
    guest.count += 1;
    admitted.push(guest);

    if (at % 40 === 11) {
      const again = admitted[Math.floor(random() * admitted.length)];
      await (at % 80 === 11 ? findByName(again, 'duplicate') : show(again.code, 'duplicate'));
      again.count += 1;
    }
    if (at % 60 === 29) {
      forgeries.push([at % 120 === 29 ? guest.code.slice(0, -1) : `${guest.code}0`, 1]);
      await show(forgeries.at(-1)[0], 'notOnList');
    }
  }

  expect(rig.signals).toEqual(due);
  expect(rig.sessions()).toHaveLength(2);
  expect(rig.state().list).toMatchObject({ found: 1900, size: 2000 });
  expect(await reportOf(rig, listId)).toEqual(truthOf(guests, forgeries));
});

test('a count of 500 products, with quantities, undos, strays and a second session', async () => {
  const rig = await startRig({ inMemory: true, settings: { saveThumbnails: false } });
  const random = seededRandom(11);
  const upTo = (limit) => Math.floor(random() * limit);
  const products = Array.from({ length: 500 }, (_, at) => {
    const expected = upTo(30);
    const count = random() < 0.8 ? expected : upTo(3) * upTo(15);
    return { code: ean13(at), name: `Product ${at}`, expected, count };
  });
  // Every tenth product is on two rows, one for each shelf.
  const rows = products.flatMap(({ code, name, expected }, at) =>
    (at % 10 ? [expected] : [expected >> 1, expected - (expected >> 1)]).map(
      (quantity) => `${name},'${code},${quantity}.0`,
    ),
  );
  const listId = await importList(rig, ['Stock', '', 'Item,EAN,On hand', ...rows].join('\n'));

  async function scan(event) {
    await rig.wait(4 * SECOND);
    await rig.hold(event, 200);
    return rig.state().lastScan;
  }
  const strays = [];
  for (const [at, { code, count }] of products.entries()) {
    if (at === 250) await rig.scanner.endSession();
    const label = { type: 'ean13', data: code };
    if (at % 25 === 0) await rig.scanner.undo(await scan(label));
    if (at % 100 === 1) strays.push([(await scan(qr(`SHELF-${at}`))).text, 1]);
    if (count === 0) continue;

    // A case carries the number in a GS1 code.
    const saved = await scan(at % 7 ? label : { type: 'datamatrix', data: `010${code}10LOT${at}` });
    if (count > 3) await rig.scanner.setQuantity(saved, count);
    else for (let more = 1; more < count; more += 1) await rig.scanner.addOne(saved);
  }

  const truth = truthOf(products, strays);
  expect(Math.min(truth.missing.length, truth.different.length)).toBeGreaterThan(10);
  expect(await reportOf(rig, listId)).toEqual(truth);
});
