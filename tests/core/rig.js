// The real core on a real database file, with a simulated clock, camera and position.
import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { createCore } from '../../core/index';
import { databaseFile } from '../../services/databaseFile';
import { files } from '../../services/files';
import { DEFAULT_SETTINGS } from '../../utils/settings';
import { openTestConnection } from '../support/connection';
import { parseCsv } from '../support/csv';
import { disk } from '../support/expoFileSystem';
import { clearFaults } from '../support/faults';

export const A = { type: 'ean13', data: '2001234567893' };
export const qr = (data) => ({ type: 'qr', data });
export const [SECOND, MINUTE, HOUR] = [1000, 60 * 1000, 60 * 60 * 1000];
export const delay = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

const FRAME = 50;
let current = null;

afterEach(() => current?.close());
afterAll(() => disk.erase());

/** `settings` differ from the defaults. `inMemory` is quicker, and survives `restart` all the same. */
export async function startRig({
  settings: chosen,
  inMemory,
  startAt = '2026-03-14T19:02:00',
} = {}) {
  await current?.close();
  disk.format();
  clearFaults();
  jest.useFakeTimers({ now: new Date(startAt), doNotFake: ['nextTick', 'setImmediate'] });
  const values = { ...DEFAULT_SETTINGS, ...chosen };
  let wallShift = 0;

  const rig = {
    settings: { getState: () => values, change: (change) => Object.assign(values, change) },
    clock: { wall: () => Date.now() + wallShift, monotonic: () => performance.now() },
    files: { ...files },
    signals: [],
    /** Each scan that was reported as saved. */
    announced: [],
    /** What the lens sees; a still holds this text. */
    inView: null,
    stillDelay: 0,
    position: {
      isAllowed: async () => true,
      lastKnown: async () => null,
      current: async () => null,
    },
    camera: {
      async takeStill() {
        // The exposure comes at the end of the delay, which is the worst case.
        if (rig.stillDelay) await delay(rig.stillDelay);
        return { content: rig.inView ?? '', release() {} };
      },
    },

    state: () => rig.scanner.state.getState(),
    sql: (query, parameters) => rig.connection.native.sqlite.all(query, parameters),
    scans: () => rig.sql('SELECT * FROM scans ORDER BY seq'),
    texts: () => rig.scans().map((scan) => scan.rawText),
    sessions: () => rig.sql('SELECT * FROM sessions ORDER BY lastSeq'),
    photoOf: async (scan) =>
      scan.thumbnailPath && disk.read(await files.uriOf(scan.thumbnailPath)).toString(),
    shiftWallClock: (milliseconds) => (wallShift += milliseconds),

    async wait(milliseconds = 0) {
      await nextTurn();
      for (let left = milliseconds; left > 0;) {
        const step = jest.getTimerCount() > 0 ? Math.min(left, FRAME) : left;
        jest.advanceTimersByTime(step);
        left -= step;
        await nextTurn();
      }
    },

    /** Lets time pass until a promise settles. */
    async finish(promise) {
      let settled = false;
      const watched = promise.finally(() => (settled = true));
      watched.catch(() => {});
      for (await rig.wait(); !settled;) await rig.wait(FRAME);
      return watched;
    },

    /** Holds a code in view, with a sighting at the start of each frame. */
    async hold(event, milliseconds = 2 * FRAME, frame = FRAME) {
      rig.inView = event.data;
      for (let elapsed = 0; elapsed < milliseconds; elapsed += frame) {
        rig.scanner.sight(event);
        await rig.wait(frame);
      }
      rig.inView = null;
    },

    /** The app is in the background. Android's monotonic clock stands still meanwhile. */
    async lock(milliseconds) {
      rig.scanner.setCamera(null);
      rig.scanner.leaveApp();
      wallShift += milliseconds;
      rig.scanner.returnToApp();
      rig.scanner.setCamera(rig.camera);
      await rig.wait();
    },

    /** Runs before each write of a scan; it may wait or throw. */
    onInsert(hook) {
      rig.connection.native.beforeRun =
        hook && ((sql) => sql.includes('INSERT INTO scans') && hook());
    },

    exported: async (writing) => parseCsv(disk.read((await rig.finish(writing)).uri)),

    /** A kill: work in progress is dropped, and nothing in memory survives. */
    async restart(downFor = SECOND) {
      // Clearing the timers also winds the fake clock back.
      const killedAt = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(killedAt);
      rig.onInsert(null);
      if (!inMemory) await rig.connection.closeAsync();
      else if (rig.connection.native.sqlite.inTransaction)
        await rig.connection.execAsync('ROLLBACK');
      await rig.wait(downFor);
      await launch();
    },

    async close() {
      current = null;
      jest.clearAllTimers();
      await rig.connection.closeAsync();
    },
  };

  async function launch() {
    if (!inMemory || !rig.connection) {
      rig.connection = await openTestConnection(
        inMemory ? ':memory:' : disk.path('documents/SQLite/history.db'),
      );
    }
    const devices = {
      files: rig.files,
      databaseFile,
      position: rig.position,
      signal: (outcome) => rig.signals.push(outcome),
      makeThumbnail: async (still) => Buffer.from(still.content).toString('base64'),
    };
    const { connection, settings, clock } = rig;
    Object.assign(
      rig,
      await createCore({ connection, settings, devices, clock, newId: randomUUID }),
    );
    rig.scanner.state.subscribe(
      ({ lastScan }, before) => lastScan !== before.lastScan && rig.announced.push(lastScan),
    );
    rig.scanner.setCamera(rig.camera);
  }

  await launch();
  current = rig;
  return rig;
}

/** Saves texts as QR scans straight through the store, for tests that are not about reading. */
export async function saveTexts(rig, texts, format = 'qr') {
  const saved = [];
  for (const rawText of texts) {
    const scan = {
      id: randomUUID(),
      format,
      rawText,
      scannedAt: rig.clock.wall(),
      locationStatus: 'off',
    };
    saved.push({ ...scan, ...(await rig.store.scans.save(scan, () => false)) });
  }
  return saved;
}

export const numbered = (count, prefix = 'N') =>
  Array.from({ length: count }, (_, at) => `${prefix}${at}`);
