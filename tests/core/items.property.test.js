// After any mix of counting actions, every place that shows items agrees with a plain tally.
import * as fc from 'fast-check';

import { qr, startRig } from './rig';

const TEXTS = ['bolt', 'nut', 'washer', '=odd'];
const action = (kind, fields) => fc.record({ kind: fc.constant(kind), pick: fc.nat(), ...fields });
const text = fc.constantFrom(...TEXTS);
const quantity = fc.constantFrom(1, 2, 12, 144);

const ACTION = fc.oneof(
  { weight: 3, arbitrary: action('scan', { text }) },
  action('type', { text }),
  action('addOne'),
  action('quantity', { quantity }),
  action('undo'),
  action('edit', { text, quantity }),
  action('delete'),
);

async function play(rig, actions) {
  // Each scan as `{ id, seq, text, quantity, undos }`, where undos are `[from, to]`.
  let tally = [];
  const add = ({ id, seq, text }) => tally.push({ id, seq, text, quantity: 1, undos: [] });
  const drop = (scan) => (tally = tally.filter((other) => other !== scan));
  function setQuantity(scan, to) {
    if (to !== scan.quantity) scan.undos.push([scan.quantity, to]);
    scan.quantity = to;
  }

  for (const { kind, pick, ...values } of actions) {
    const scan = tally[pick % tally.length];
    if (kind === 'scan') {
      await rig.wait(2000);
      add(await rig.scanner.sight(qr(values.text)).then(() => rig.state().lastScan));
    } else if (kind === 'type') add(await rig.scanner.typeCode(values.text));
    else if (!scan) continue;
    else if (kind === 'addOne')
      await rig.scanner.addOne(scan).then(() => setQuantity(scan, scan.quantity + 1));
    else if (kind === 'quantity') {
      await rig.scanner.setQuantity(scan, values.quantity);
      setQuantity(scan, values.quantity);
    } else if (kind === 'edit') {
      await rig.store.scans.edit(scan.id, values, 0);
      Object.assign(scan, values);
    } else if (kind === 'delete') {
      await rig.finish(rig.history.removeScans({ seqs: [scan.seq] }));
      drop(scan);
    } else {
      await rig.finish(rig.scanner.undo(scan));
      if (scan.undos.at(-1)?.[1] === scan.quantity) [scan.quantity] = scan.undos.pop();
      else drop(scan);
    }
  }
  await rig.wait();
  return tally;
}

function sumByText(rows, amount) {
  const sums = {};
  for (const row of rows) {
    const key = row.text.replace(/^'/, '');
    sums[key] = (sums[key] ?? 0) + Number(row[amount] ?? 1);
  }
  return sums;
}

test('Scan, the header, Totals and both CSVs agree', async () => {
  let checked = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(ACTION, { minLength: 10, maxLength: 50, size: 'max' }),
      async (actions) => {
        const rig = await startRig({ inMemory: true, settings: { saveThumbnails: false } });
        const tally = await play(rig, actions);
        const { session, toast } = rig.state();
        if (tally.length === 0) return expect(session).toBeNull();

        const truth = sumByText(tally, 'quantity');
        const size = { count: tally.length, items: Object.values(truth).reduce((a, b) => a + b) };
        const scope = { sessionIds: [session.id] };
        expect([session, (await rig.store.browse.page()).rows[0]]).toMatchObject([size, size]);
        expect(toast?.total).toBe(truth[toast?.text]);
        expect([
          sumByText(await rig.history.totals(scope), 'total'),
          sumByText(await rig.exported(rig.exporter.totalsCsv(scope)), 'count'),
          sumByText(await rig.exported(rig.exporter.scansCsv(scope)), 'quantity'),
        ]).toEqual([truth, truth, truth]);
        return void (checked += 1);
      },
    ),
    { seed: 9, numRuns: 60 },
  );
  expect(checked).toBeGreaterThan(50);
});
