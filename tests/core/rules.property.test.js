// Random use of the scanner, against a plain statement of its rules.
import * as fc from 'fast-check';

import { delay, startRig } from './rig';

const CODES = [
  { type: 'qr', data: 'one' },
  { type: 'qr', data: 'two' },
  { type: 'code128', data: 'three' },
  { type: 'ean13', data: '2001234567893' },
];
const step = (kind, weight, fields) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});
const lengths = (...milliseconds) => ({ length: fc.constantFrom(...milliseconds) });

const STEP = fc.oneof(
  step('sight', 24, { code: fc.constantFrom(...CODES) }),
  step('wait', 10, lengths(50, 700, 1450, 1550, 2900, 3100, 70000)),
  step('pause', 2, lengths(1000, 29000, 31000, 40000)),
  step('lock', 1, lengths(5000, 45000, 700000)),
  step('writes', 3, { mode: fc.constantFrom('quick', 'quick', 'slow', 'failing') }),
  step('undo', 2),
  step('dismiss', 4),
  step('endSession', 1),
  step('continue', 1),
  step('restart', 1),
);

/** The rules: which reads there are. It keeps every sighting, and knows nothing of queues. */
function createRules() {
  const rules = { time: 0, lookingTime: 0, stoppedAt: null, reads: [] };
  rules.pass = (length) => {
    const stoppedFor = rules.stoppedAt === null ? Infinity : rules.time - rules.stoppedAt;
    rules.lookingTime += Math.max(0, length - Math.max(0, 30000 - stoppedFor));
    rules.time += length;
  };
  /** Returns the read, if this sighting is the one that accepts it. */
  rules.sight = (code) => {
    let read = rules.reads.findLast((other) => other.code === code && !other.forgotten);
    if (!read || rules.lookingTime - read.lookingTime > 1500) {
      rules.reads.push((read = { code, first: rules.time, sightings: 0 }));
    }
    Object.assign(read, {
      last: rules.time,
      lookingTime: rules.lookingTime,
      sightings: read.sightings + 1,
    });
    return read.sightings === (code.type === 'qr' ? 1 : 2) ? read : null;
  };
  /** While paused, a sighting only keeps a counted read alive. */
  rules.sightPaused = (code) => {
    const read = rules.reads.findLast((other) => other.code === code && !other.forgotten);
    const counted = read?.sightings >= (code.type === 'qr' ? 1 : 2);
    if (counted && rules.lookingTime - read.lookingTime <= 1500) {
      Object.assign(read, { last: rules.time, lookingTime: rules.lookingTime });
    }
  };
  return rules;
}

async function play(steps, duplicateWindowSec) {
  const rig = await startRig({
    inMemory: true,
    settings: { duplicateWindowSec, saveThumbnails: false },
  });
  const rules = createRules();
  const queued = [];
  let expected = [];
  let mode = 'quick';
  let cameraOff = false;
  let paused = false;

  function follow() {
    rules.stoppedAt = paused || cameraOff ? (rules.stoppedAt ?? rules.time) : null;
  }

  function write() {
    const { read } = queued.shift();
    if (mode === 'failing') {
      read.forgotten = true;
      paused = true;
      follow();
      throw new Error('write failed');
    }
    const earlier = expected.findLast((record) => record.read.code === read.code);
    const gap = earlier && read.first - (earlier.beforeRestart ? earlier.at : earlier.read.last);
    const isDuplicate = earlier && duplicateWindowSec > 0 && gap <= duplicateWindowSec * 1000;
    return { read, isDuplicate: isDuplicate ? 1 : 0, repeat: Boolean(earlier) };
  }

  async function insertHook() {
    const [{ at }] = queued;
    if (mode === 'slow') await delay(400);
    expected.push({ ...write(), at });
  }

  async function wait(length) {
    for (let left = length; left > 0;) {
      const slice = queued.length > 0 ? 50 : left;
      rules.pass(slice);
      await rig.wait(slice);
      left -= slice;
    }
  }

  async function drain() {
    for (await rig.wait(); queued.length > 0;) await wait(50);
  }

  async function withCameraOff(action) {
    cameraOff = true;
    follow();
    await action();
    cameraOff = false;
    follow();
  }

  const actions = {
    sight({ code }) {
      const read = paused ? rules.sightPaused(code) : rules.sight(code);
      if (read) queued.push({ read, at: rules.time });
      rig.scanner.sight(code);
    },
    wait: ({ length }) => wait(length),
    pause: ({ length }) =>
      withCameraOff(async () => {
        rig.scanner.setCamera(null);
        await wait(length);
        rig.scanner.setCamera(rig.camera);
      }),
    async lock({ length }) {
      await drain();
      await withCameraOff(() => (rules.pass(length), rig.lock(length)));
    },
    writes: (chosen) => (mode = chosen.mode),
    async undo() {
      await drain();
      if (!(await rig.scanner.undo(rig.state().lastScan ?? {}))) return;
      expected.pop();
      rig.announced.pop();
    },
    dismiss() {
      rig.scanner.dismissFailure();
      paused = false;
      follow();
    },
    endSession: () => drain().then(rig.scanner.endSession),
    async continue() {
      await drain();
      if (rig.state().lastSession) await rig.scanner.continueSession(rig.state().lastSession.id);
    },
    async restart() {
      // Scans still in the queue are lost, and were never shown as saved.
      queued.length = 0;
      paused = false;
      follow();
      rules.pass(1000);
      rules.reads = [];
      expected = expected.map((record) => ({ ...record, beforeRestart: true }));
      await rig.restart(1000);
      rig.onInsert(insertHook);
    },
  };

  rig.onInsert(insertHook);
  for (const next of steps) {
    await actions[next.kind](next);
    await rig.wait();
  }
  await drain();
  return { rig, expected };
}

test('nothing shown as saved is missing, nothing is saved twice, and counts equal records', async () => {
  const seen = { records: 0, duplicates: 0 };
  const steps = fc.array(STEP, { minLength: 30, maxLength: 150, size: 'max' });

  await fc.assert(
    fc.asyncProperty(steps, fc.constantFrom(0, 3, 60), async (someSteps, window) => {
      const { rig, expected } = await play(someSteps, window);
      const scans = rig.scans();

      expect(scans.map(({ rawText, isDuplicate }) => [rawText, isDuplicate])).toEqual(
        expected.map(({ read, isDuplicate }) => [read.code.data, isDuplicate]),
      );
      expect(rig.announced.map((toast) => toast.id)).toEqual(scans.map((scan) => scan.id));
      expect(rig.announced.map((toast) => toast.outcome !== 'saved')).toEqual(
        expected.map((record) => record.repeat),
      );

      const sessions = rig.sessions();
      for (const session of sessions) {
        const own = scans.filter((scan) => scan.sessionId === session.id);
        expect(session.count).toBe(own.length);
        expect(session.duplicates).toBe(own.filter((scan) => scan.isDuplicate).length);
        expect(own.length).toBeGreaterThan(0);
      }
      expect(rig.state().session?.count ?? 0).toBe(
        sessions.find((session) => session.endedAt === null)?.count ?? 0,
      );
      expect(rig.sql('SELECT sessionId, text, items FROM totals ORDER BY 1, 2')).toEqual(
        rig.sql('SELECT sessionId, text, count(*) AS items FROM scans GROUP BY 1, 2'),
      );
      seen.records += scans.length;
      seen.duplicates += scans.filter((scan) => scan.isDuplicate).length;
    }),
    { seed: 20260314, numRuns: 300 },
  );
  // The runs must reach what they are meant to check.
  expect(seen.records).toBeGreaterThan(3000);
  expect(seen.duplicates).toBeGreaterThan(300);
});
