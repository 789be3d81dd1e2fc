// A day's work for each of the three scanning users, on the real core and a real database file.
import { delay, HOUR, MINUTE, qr, SECOND, startRig } from './rig';
import { ean13, seededRandom } from '../support/workload';

const FRAME = 33;

/** Holds a code at frame rate, with focus dropouts under 1.5 s and, if linear, one-frame misreads. */
function handOf(rig, random) {
  let misreads = 0;
  return async function present(event, milliseconds) {
    await rig.hold(event, 2 * FRAME, FRAME);
    for (let held = 0; held < milliseconds; held += 100) {
      const luck = random();
      if (luck < 0.05) await rig.wait(200 + Math.floor(random() * 1200));
      else if (luck < 0.1 && event.type === 'ean13') {
        rig.scanner.sight({ type: 'ean13', data: ean13(1e9 + (misreads += 1)) });
      }
      await rig.hold(event, 3 * FRAME, FRAME);
    }
  };
}

test('a stocktake of 3,000 items is one session whose exported totals are the truth', async () => {
  const rig = await startRig({ startAt: '2026-03-14T08:00:00' });
  const random = seededRandom(1);
  const present = handOf(rig, random);
  const continueLast = () => rig.scanner.continueSession(rig.state().lastSession.id);
  const truth = {};
  const recent = [];
  let undos = 0;

  for (let counted = 0, shelf = 0; counted < 3000; shelf += 1) {
    const code = ean13(shelf < 400 ? shelf : Math.floor(random() * 400));
    // The same product again needs the debounce to run out first.
    await rig.wait(recent.includes(code) ? 1600 : 300);
    recent.splice(0, recent.length - 4);
    recent.push(code);
    await present({ type: 'ean13', data: code }, 200);
    const quantity = Math.min(random() < 0.15 ? 2 + Math.floor(random() * 4) : 1, 3000 - counted);
    for (let more = 1; more < quantity; more += 1) await rig.scanner.addOne(rig.state().lastScan);
    // The toast holds its place for a second after Add one.
    if (quantity > 1) await rig.wait(SECOND);
    truth[code] = (truth[code] ?? 0) + quantity;
    counted += quantity;

    if (shelf % 90 === 45 && undos < 20) {
      const stray = qr(`SHELF-LABEL-${(undos += 1)}`);
      await present(stray, 100);
      await rig.scanner.undo(rig.state().lastScan);
      await present(stray, 500);
    }
    if (shelf === 700) await rig.lock(45 * MINUTE).then(continueLast);
    if (shelf === 1400) await rig.restart(20 * SECOND).then(continueLast);
  }

  expect([undos, Object.keys(truth).length, rig.state().session.items]).toEqual([20, 400, 3000]);
  expect(rig.sessions()).toMatchObject([{ items: 3000 }]);
  const totals = await rig.exported(rig.exporter.totalsCsv({ sessionIds: [rig.sessions()[0].id] }));
  expect(Object.fromEntries(totals.map(({ text, count }) => [text, Number(count)]))).toEqual(truth);
});

describe('a door with 1,500 tickets in 4 hours, 30 of them reused', () => {
  async function workTheDoor(settings) {
    const rig = await startRig({ settings, startAt: '2026-03-14T18:00:00' });
    const random = seededRandom(2);
    const present = handOf(rig, random);
    const ticket = (number) => qr(`TKT-${number}`);
    const isReuse = [];

    for (let guest = 0; guest < 1500; guest += 1) {
      await present(ticket(guest), guest % 40 === 0 ? 10 * SECOND : 300);
      isReuse.push(false);
      await rig.wait(7500);
      if (guest % 50 === 49) {
        // Alternately from a few minutes ago, and from the start of the evening.
        await present(ticket(guest % 100 === 49 ? guest - 20 : Math.floor(guest / 100)), 300);
        isReuse.push(true);
      }
      if (guest === 510) await rig.lock(15 * MINUTE);
      if (guest === 1010) await rig.restart(MINUTE);
    }

    expect(isReuse.filter(Boolean)).toHaveLength(30);
    expect(rig.scans()).toHaveLength(1530);
    expect((rig.clock.wall() - rig.scans()[0].scannedAt) / HOUR).toBeCloseTo(4, 0);
    return { signals: rig.signals, isReuse };
  }

  test('with Any time: 30 alerts and no false one', async () => {
    const { signals, isReuse } = await workTheDoor({ duplicateAnyTime: true });
    expect(signals).toEqual(isReuse.map((reused) => (reused ? 'duplicate' : 'saved')));
  });

  test('with the defaults: none of the 30 shows as a first scan', async () => {
    const { signals, isReuse } = await workTheDoor({});
    expect(signals).toEqual(isReuse.map((reused) => (reused ? 'seenBefore' : 'saved')));
  });
});

test("of 200 assets in the field, none has another's position or photo", async () => {
  const rig = await startRig({
    settings: { locationTagging: true },
    startAt: '2026-03-14T07:00:00',
  });
  const random = seededRandom(3);
  const present = handOf(rig, random);
  const STATUS = {
    quick: 'ok',
    slow: 'ok',
    late: 'unavailable',
    missing: 'unavailable',
    denied: 'denied',
  };
  const DELAY = { quick: 300, slow: 4500, late: 200 * SECOND, missing: 9 * HOUR };
  const skies = [];
  let lastFix = null;

  // A fix tells where the phone is when it arrives. Each asset's latitude is its number.
  Object.assign(rig.position, {
    isAllowed: async () => skies.at(-1) !== 'denied',
    lastKnown: async (maxAge) => (rig.clock.wall() - lastFix?.at <= maxAge ? lastFix.fix : null),
    async current() {
      await delay(DELAY[skies.at(-1)]);
      lastFix = {
        at: rig.clock.wall(),
        fix: { latitude: skies.length - 1, longitude: 1, accuracyM: 5 },
      };
      return lastFix.fix;
    },
  });

  for (let asset = 0; asset < 200; asset += 1) {
    skies.push(Object.keys(STATUS)[Math.floor(random() * 5)]);
    rig.stillDelay = 250 + Math.floor(random() * 2250);
    await present(qr(`ASSET-${asset}`), random() < 0.3 ? 100 : 2500);
    // Some assets carry a second plate, which comes into view while the still is being taken.
    if (asset % 4 === 0) await present(qr(`PLATE-${asset}`), 2500);
    await rig.wait(10 * SECOND);
    await rig.lock(2 * MINUTE + Math.floor(random() * 15 * MINUTE));
  }

  const scans = rig.scans();
  expect(scans).toHaveLength(250);
  let photos = 0;
  for (const scan of scans) {
    const asset = Number(scan.text.split('-')[1]);
    const photo = await rig.photoOf(scan);
    if (photo) photos += 1;
    expect([null, '', scan.text]).toContain(photo);
    expect(scan.latitude).toBe(scan.locationStatus === 'ok' ? asset : null);
    // A late fix for an earlier asset can serve this one, if it arrives here.
    if (scan.locationStatus !== 'ok') expect(scan.locationStatus).toBe(STATUS[skies[asset]]);
    if (skies[asset] === 'denied') expect(scan.locationStatus).toBe('denied');
  }
  expect(photos).toBeGreaterThan(120);
  expect(new Set(scans.map((scan) => scan.locationStatus))).toEqual(
    new Set(['ok', 'unavailable', 'denied']),
  );
});
