// The toast and its actions, typed codes, and From now on.
import { A, HOUR, MINUTE, qr, saveTexts, SECOND, startRig } from './rig';
import { suggestCodes } from '../../scanning/typedCode';
import { fillDisk } from '../support/connection';

const quantities = (rig) => rig.scans().map((scan) => scan.quantity);

async function withToast(settings) {
  const rig = await startRig({ inMemory: true, settings });
  await rig.hold(A);
  return { rig, scanner: rig.scanner, scan: rig.state().toast };
}

describe('the toast', () => {
  test('Undo reverses Add one, then a quantity, then the scan', async () => {
    const { rig, scanner, scan } = await withToast();
    await scanner.setQuantity(scan, 144);
    await scanner.addOne(scan);
    await rig.wait();
    expect(rig.state()).toMatchObject({
      session: { count: 1, items: 145 },
      toast: { quantity: 145, total: 145 },
    });
    const steps = [];
    for (let undos = 0; undos < 4; undos += 1)
      steps.push([await scanner.undo(scan), ...quantities(rig)]);
    expect(steps).toEqual([['quantity', 144], ['quantity', 1], ['scan'], [null]]);
  });

  test('taps that come before their commits are all counted, in order', async () => {
    const { rig, scanner, scan } = await withToast();
    await Promise.all([scanner.addOne(scan), scanner.addOne(scan), scanner.undo(scan)]);
    expect(quantities(rig)).toEqual([2]);
  });

  test('Undo does not put back a quantity that was edited elsewhere, and a refusal keeps the scan', async () => {
    const { rig, scanner, scan } = await withToast();
    await scanner.addOne(scan);
    await rig.store.scans.edit(scan.id, { quantity: 30 }, 0);
    expect([await scanner.undo(scan, () => false), quantities(rig)]).toEqual([null, [30]]);
  });

  test('Add one stops at the limit, and gives no success signal', async () => {
    const { rig, scanner, scan } = await withToast();
    await scanner.setQuantity(scan, 99999);
    await expect(scanner.addOne(scan)).rejects.toThrow('from 1 to 99,999');
    expect([quantities(rig), rig.signals]).toEqual([[99999], ['saved']]);
  });

  test('it holds for 1 s after Add one, and goes quiet after 5 s', async () => {
    const { rig, scanner, scan } = await withToast();
    await scanner.addOne(scan);
    await rig.hold(qr('next'), 900);
    expect([rig.state().toast.id, rig.texts().length]).toEqual([scan.id, 2]);
    await rig.wait(5 * SECOND);
    expect(rig.state()).toMatchObject({ toast: { text: 'next' }, toastFresh: true });
    await rig.wait(200);
    expect(rig.state()).toMatchObject({ toast: { text: 'next' }, toastFresh: false });
  });

  test('warnings that come during a hold are each shown before the scans after it', async () => {
    const rig = await startRig({ inMemory: true, settings: { duplicateAnyTime: true } });
    await saveTexts(rig, ['used 1', 'used 2', 'used 3']);
    const shown = new Set();
    rig.scanner.state.subscribe(({ toast }) => toast && shown.add(toast.text));
    for (const text of ['used 1', 'used 2', 'new 1', 'used 3', 'new 2']) await rig.hold(qr(text));
    await rig.wait(7 * SECOND);
    expect([...shown]).toEqual(['used 1', 'used 2', 'used 3', 'new 2']);
  });

  test('Add one at the end of a warning still holds the toast for 1 s', async () => {
    const rig = await startRig({ inMemory: true });
    await saveTexts(rig, ['amber']);
    await rig.hold(qr('amber'));
    await rig.hold(qr('next'), 1750);
    await rig.scanner.addOne(rig.state().toast);
    await rig.wait(900);
    expect(rig.state().toast).toMatchObject({ text: 'amber', quantity: 2 });
  });

  test('it follows an edit, and goes with its scan', async () => {
    const { rig, scan } = await withToast();
    await rig.store.scans.edit(scan.id, { text: 'fixed' }, 0);
    await rig.wait();
    expect(rig.state().toast.text).toBe('fixed');
    await saveTexts(rig, ['keeps the session open']);
    await rig.history.removeScans({ seqs: [scan.seq] });
    await rig.wait();
    expect(rig.state().toast).toBeNull();
  });

  test('a repeat says how long ago the code was last in view', async () => {
    const { rig } = await withToast();
    await rig.hold(A, MINUTE);
    await rig.wait(4 * SECOND);
    await rig.hold(A);
    expect(Math.round(rig.state().toast.lastSeen.ago / SECOND)).toBe(4);
  });

  test('after a correction, its total, Also scanned and Totals agree', async () => {
    const rig = await startRig({ inMemory: true });
    const [typo] = await saveTexts(rig, ['BOX-OO1']);
    await rig.store.scans.edit(typo.id, { text: 'BOX-001' }, 0);
    await rig.hold(qr('BOX-001'));
    expect(rig.state().toast).toMatchObject({ outcome: 'seenBefore', total: 2 });
    expect(await rig.store.texts.count('BOX-001')).toBe(2);
    expect(await rig.history.totals({})).toMatchObject([{ text: 'BOX-001', total: 2 }]);
  });
});

describe('a typed code', () => {
  test.each([
    ['  BIN-A42\n', 'BIN-A42'],
    ['2 001234 567893', A.data],
    ['978-1-86197-876-9', '9781861978769'],
    ['0 040000 001232', '040000001232'],
    ['٢٠٠١٢٣٤٥٦٧٨٩٣', A.data],
    ['2026-0002', '2026-0002'],
    ['Bay 4 top', 'Bay 4 top'],
  ])('%j is recorded as %j', async (typed, text) => {
    const rig = await startRig({ inMemory: true });
    await rig.scanner.typeCode(typed, () => false);
    expect(rig.scans()).toMatchObject([{ format: 'typed', text, thumbnailPath: null }]);
  });

  test.each([
    [['TKT-0017'], 'tkt-0017', 'TKT-0017'],
    [['000731'], '731', '000731'],
    [['042', '42'], '42', '42'],
    [['042', '42'], '0042', '0042'],
    [['TKT-0017'], 'TKT-001', 'TKT-001'],
    [['042100005264'], '04252614', '042100005264'],
    [['04252614'], '042100005264', '04252614'],
    [['010950600013435221S42'], '9506000134352', '9506000134352'],
  ])('after %j, %j takes the text %j', async (earlier, typed, text) => {
    const rig = await startRig({ inMemory: true });
    await saveTexts(rig, earlier);
    expect((await rig.scanner.typeCode(typed)).text).toBe(text);
  });

  test('a wrong check digit is queried, unless that number was scanned before', async () => {
    const { scanner } = await startRig({ inMemory: true });
    const type = (answer) => scanner.typeCode('2001234567890', () => answer);
    expect([await type(false), await type(true), await type(false)]).toMatchObject([null, {}, {}]);
  });

  test('it repeats a scan of any format, both ways, and a line takes the scanned format', async () => {
    const rig = await startRig({ inMemory: true, settings: { duplicateAnyTime: true } });
    await rig.scanner.typeCode('TKT-1');
    await rig.hold(qr('TKT-1'));
    await rig.hold(A);
    await rig.scanner.typeCode(A.data);
    await rig.scanner.typeCode('only typed');
    expect(rig.signals).toEqual(['saved', 'duplicate', 'saved', 'duplicate', 'saved']);
    expect((await rig.history.totals({})).map((line) => line.format)).toEqual([
      'qr',
      'ean13',
      'typed',
    ]);
  });

  test('a typed retail number is an earlier scan of its GS1 code', async () => {
    const rig = await startRig({ inMemory: true });
    await rig.scanner.typeCode('9506000134352');
    await rig.hold(qr('0109506000134352'));
    expect(rig.signals).toEqual(['saved', 'duplicate']);
  });

  test('a chosen suggestion is recorded exactly', async () => {
    const rig = await startRig({ inMemory: true });
    await saveTexts(rig, ['TKT-9\n']);
    expect(await rig.scanner.recordChosen('TKT-9\n')).toMatchObject({ text: 'TKT-9\n', total: 2 });
  });

  test('a failed write shows no success, and does not pause the camera', async () => {
    const rig = await startRig();
    fillDisk(rig.connection.native);
    await expect(rig.scanner.typeCode('x'.repeat(4000))).rejects.toThrow('disk is full');
    expect([rig.state().toast, rig.state().failure, rig.signals]).toEqual([null, null, []]);
  });

  test('suggestions are the latest different texts that match', async () => {
    const rig = await startRig({ inMemory: true });
    await saveTexts(rig, ['BIN-1', 'BIN-2', 'other', 'BIN-1', 'BIN-3']);
    const found = await suggestCodes(rig.store, { query: 'bin', limit: 2 });
    expect(found.map(({ text }) => text)).toEqual(['BIN-3', 'BIN-1']);
  });
});

test('From now on lets yesterday through once, and then flags it across a restart', async () => {
  const rig = await startRig();
  await rig.hold(qr('TKT'));
  await rig.restart(20 * HOUR);
  rig.settings.change({ duplicateFromNow: true, duplicateSince: rig.clock.wall() });
  await rig.hold(qr('TKT'));
  await rig.restart(6 * HOUR);
  await rig.hold(qr('TKT'));
  expect(rig.signals).toEqual(['saved', 'seenBefore', 'duplicate']);
});
