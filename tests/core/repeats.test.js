import { A, delay, HOUR, MINUTE, numbered, qr, SECOND, startRig } from './rig';
import { fillDisk } from '../support/connection';

const flags = (rig) => rig.scans().map((scan) => scan.isDuplicate);

describe('debounce', () => {
  test('three codes in turn every 100 ms for 10 s give three records', async () => {
    const rig = await startRig();
    for (let turn = 0; turn < 100; turn += 1) await rig.hold(qr(`P${(turn % 3) + 1}`), 100, 100);
    expect(rig.texts()).toEqual(['P1', 'P2', 'P3']);
  });

  test('a dropout of 0.4 s is the same read', async () => {
    const rig = await startRig();
    await rig.hold(A, SECOND);
    await rig.wait(400);
    await rig.hold(A, SECOND);
    expect(rig.texts()).toEqual([A.data]);
  });

  test('five codes 200 ms apart are saved in order', async () => {
    const rig = await startRig();
    for (const text of numbered(5)) await rig.hold(qr(text), 200, 200);
    expect(rig.texts()).toEqual(numbered(5));
  });

  test('the same text in two formats is two codes', async () => {
    const rig = await startRig();
    await rig.hold(A);
    await rig.hold(qr(A.data));
    expect(rig.signals).toEqual(['saved', 'saved']);
  });

  test.each([
    [10 * SECOND, 1],
    [31 * SECOND, 1],
    [32 * SECOND, 2],
  ])('a code in view across %i ms with the camera off gives %i', async (pause, records) => {
    const rig = await startRig();
    await rig.hold(A);
    rig.scanner.setCamera(null);
    await rig.hold(qr('while off'));
    await rig.wait(pause - 100);
    rig.scanner.setCamera(rig.camera);
    await rig.hold(A);
    expect(rig.texts()).toEqual(Array(records).fill(A.data));
  });

  test('Undo and End session do not reset it', async () => {
    const rig = await startRig();
    await rig.hold(A);
    await rig.scanner.undo(rig.state().toast);
    await rig.hold(A, 2 * SECOND);
    expect(rig.state()).toMatchObject({ session: null, toast: null });
    await rig.scanner.endSession();
    await rig.hold(A, 2 * SECOND);
    expect([rig.scans(), rig.sessions()]).toEqual([[], []]);
  });
});

describe('misreads', () => {
  const ean13 = (data) => ({ type: 'ean13', data });
  const code39 = (data) => ({ type: 'code39', data });

  test.each([
    ['a wrong number with a valid check digit', [A, ean13('2011234557893'), A, A], [A.data]],
    [
      'three numbers, once each',
      ['2001234567893', '2011234557893', '4006381333931'].map(ean13),
      [],
    ],
    ['dropped characters', ['K00451', 'RK00451', 'RK0451', 'RK00451'].map(code39), ['RK00451']],
    ['a stray EAN-8', [A, A, { type: 'ean8', data: '20012342' }, A], [A.data]],
  ])('%s', async (_, sightings, saved) => {
    const rig = await startRig();
    for (const event of sightings) await rig.hold(event, 33, 33);
    expect(rig.texts()).toEqual(saved);
  });

  test('two sightings more than a debounce apart confirm nothing', async () => {
    const rig = await startRig();
    await rig.hold(A, 4 * SECOND, 1600);
    expect(rig.texts()).toEqual([]);
  });

  test("Code 39 at iOS's pace, with no bounds, gives one record", async () => {
    const rig = await startRig();
    await rig.hold({ type: 'org.iso.Code39', data: 'RK00451' }, 4 * SECOND, 650);
    expect(rig.scans()).toMatchObject([{ format: 'code39', rawText: 'RK00451' }]);
  });
});

describe('duplicates', () => {
  async function twice(gap, settings) {
    const rig = await startRig({ settings });
    await rig.hold(A, 5 * SECOND);
    await rig.wait(gap);
    await rig.hold(A);
    return rig;
  }

  test.each([
    [2 * SECOND, {}, 1, 'duplicate'],
    [20 * SECOND, {}, 0, 'seenBefore'],
    [2 * SECOND, { duplicateAlert: false }, 1, 'seenBefore'],
    [2 * SECOND, { duplicateWindowSec: 0 }, 0, 'seenBefore'],
    [HOUR - SECOND, { duplicateWindowSec: 3600 }, 1, 'duplicate'],
    [HOUR + SECOND, { duplicateWindowSec: 3600 }, 0, 'seenBefore'],
    [9 * HOUR, { duplicateAnyTime: true, duplicateWindowSec: 0 }, 1, 'duplicate'],
  ])(
    'after %i ms with %j, the flag is %i and the toast %s',
    async (gap, settings, flag, outcome) => {
      const rig = await twice(gap, settings);
      expect(flags(rig)).toEqual([0, flag]);
      expect(rig.signals).toEqual(['saved', outcome]);
      expect(rig.state().toast).toMatchObject({ outcome, total: 2 });
    },
  );

  test('Any time reaches across a kill, and knows the earlier time', async () => {
    const rig = await startRig({ settings: { duplicateAnyTime: true } });
    await rig.hold(qr('TKT-0017'));
    await rig.restart(2 * HOUR);
    await rig.hold(qr('TKT-0017'));
    expect(rig.state().toast).toMatchObject({
      outcome: 'duplicate',
      total: 1,
      scannedAt: new Date('2026-03-14T21:02:00.100').getTime(),
      lastSeen: { at: new Date('2026-03-14T19:02:00').getTime() },
    });
  });

  test.each([-HOUR, HOUR])(
    'changing the clock by %i ms does not hide a duplicate',
    async (shift) => {
      const rig = await startRig({ settings: { duplicateWindowSec: 60 } });
      await rig.hold(qr('TKT'));
      rig.shiftWallClock(shift);
      await rig.wait(10 * SECOND);
      await rig.hold(qr('TKT'));
      expect(flags(rig)).toEqual([0, 1]);
    },
  );

  test('setting the clock back does not make an old scan a duplicate', async () => {
    const rig = await startRig();
    await rig.hold(qr('TKT'));
    await rig.wait(2 * HOUR);
    await rig.hold(qr('other'));
    rig.shiftWallClock(-3 * HOUR);
    await rig.hold(qr('TKT'));
    expect(rig.signals).toEqual(['saved', 'saved', 'seenBefore']);
  });

  test('a ticket seen first thing after 2 h locked is a second record', async () => {
    const rig = await startRig();
    await rig.hold(qr('TKT'));
    await rig.lock(2 * HOUR);
    await rig.hold(qr('TKT'));
    expect(rig.signals).toEqual(['saved', 'seenBefore']);
  });

  test('an undone scan does not count, and an edited one does', async () => {
    const rig = await startRig({ settings: { duplicateAnyTime: true } });
    await rig.hold(qr('undone'));
    await rig.scanner.undo(rig.state().toast);
    await rig.hold(qr('edited'));
    await rig.store.scans.edit(rig.state().toast.id, { text: 'changed', note: '' }, 0);
    await rig.wait(2 * SECOND);
    await rig.hold(qr('undone'));
    await rig.hold(qr('edited'));
    expect(rig.signals.slice(2)).toEqual(['saved', 'duplicate']);
  });
});

describe('saving', () => {
  test('50 codes 250 ms apart survive writes of 400 ms, in order and in one session', async () => {
    const rig = await startRig();
    rig.onInsert(() => delay(400));
    await rig.hold(qr('N0'), 250, 250);
    expect(rig.state()).toMatchObject({ session: null, toast: null });
    for (const text of numbered(50).slice(1)) await rig.hold(qr(text), 250, 250);
    await rig.wait(MINUTE);
    expect(rig.texts()).toEqual(numbered(50));
    expect(rig.sessions()).toMatchObject([{ count: 50 }]);
  });

  test('a full disk pauses the scanner; once dismissed, the code still in view is saved', async () => {
    const rig = await startRig();
    const long = qr('7'.repeat(7089));
    await rig.hold(qr('before'));
    const free = fillDisk(rig.connection.native);
    await rig.hold(long, SECOND);
    await rig.hold(qr('while paused'));
    expect(rig.state()).toMatchObject({
      session: { count: 1 },
      toastFresh: false,
      failure: { unsaved: 1 },
    });
    expect(rig.state().failure.error.message).toMatch('database or disk is full');
    expect(rig.signals).toEqual(['saved']);

    free();
    rig.scanner.dismissFailure();
    await rig.hold(long);
    expect(rig.texts()).toEqual(['before', long.data]);
  });

  test('a failed first scan leaves no session, and keeps its cause', async () => {
    const rig = await startRig();
    fillDisk(rig.connection.native);
    await rig.hold(qr('7'.repeat(7089)));
    expect(rig.state().failure.error.message).toMatch('database or disk is full');
    expect(rig.sessions()).toEqual([]);
  });

  test('a format that is turned off is not saved', async () => {
    const rig = await startRig({ settings: { formats: ['upc_a'] } });
    for (const event of [A, qr('label'), { type: 'ean13', data: '040000001232' }])
      await rig.hold(event);
    expect(rig.texts()).toEqual(['040000001232']);
  });
});
