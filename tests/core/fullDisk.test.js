// Deleting works with no free space at all, not even for the database's log.
import fs from 'node:fs';

import { databaseFile } from '../../services/databaseFile';
import { causeOf } from '../../services/failures';
import { bulkHistory } from '../support/bulkHistory';
import { fillDisk } from '../support/connection';
import { databasePath, faultsOf, filesHolding, withCore, withPageLost } from '../support/damage';
import { disk } from '../support/expoFileSystem';
import { eraseAnyhow } from '../support/rescueTrials';
import { fillWholeDisk, liftDiskLimit } from '../support/smallDisk';

const counts = (sql) => sql('SELECT id, count FROM sessions ORDER BY id');

async function scanOnce({ scanner }, data) {
  scanner.setCamera({});
  scanner.dismissFailure();
  await scanner.sight({ type: 'qr', data });
  const { failure } = scanner.state.getState();
  return failure ? causeOf(failure.error) : 'saved';
}

afterEach(() => liftDiskLimit());
afterAll(() => disk.erase());

test('a scan, a selection, a created code, a session of 50,000 and all, with the disk filled before each', async () => {
  await bulkHistory({ long: 50000, short: 1000 });
  await withCore({}, async (core) => {
    const { history, store, codes, sql } = core;
    sql('PRAGMA synchronous = OFF');
    const seqs = sql("SELECT seq FROM scans WHERE sessionId = 'short'").map(({ seq }) => seq);
    async function whenFull(remove) {
      liftDiskLimit();
      sql('PRAGMA wal_checkpoint(TRUNCATE)');
      fillWholeDisk();
      expect(await scanOnce(core, `${Math.random()}`)).toBe('full');
      await remove();
    }

    await whenFull(() => history.removeScans({ sessionId: 'long' }));
    await whenFull(() => history.removeScans({ seqs: seqs.slice(0, 1) }));
    await whenFull(() => history.removeScans({ seqs: seqs.slice(1, 600) }));
    await whenFull(async () => codes.remove((await store.codes.list())[0]));
    expect([counts(sql), faultsOf(sql)]).toEqual([[{ id: 'short', count: 400 }], []]);

    await whenFull(() => history.removeAllHistory());
    expect([counts(sql), filesHolding('SECRET')]).toEqual([[], []]);
    expect(await scanOnce(core, 'room again')).toBe('saved');
    expect(await databaseFile.reservedBytes()).toBe(8 * 2 ** 20);
  });
});

test('a launch on a full disk finishes a deletion, and scans can then be saved', async () => {
  await bulkHistory({ long: 2000, short: 1 }, { photoEvery: 50 });
  await withCore({}, ({ sql }) => {
    sql("UPDATE sessions SET deleting = 1 WHERE id = 'long'");
    sql("INSERT INTO chores (kind, target) VALUES ('deleteSession', 'long')");
  });
  fillWholeDisk();
  await withCore({}, async (core) => {
    expect([counts(core.sql), disk.files('documents/thumbnails')]).toEqual([
      [{ id: 'short', count: 1 }],
      [],
    ]);
    expect(await scanOnce(core, 'room again')).toBe('saved');
  });
});

test('all history goes from a file that is damaged as well', async () => {
  await bulkHistory({ long: 2000 }, { photoEvery: 50 });
  fs.writeFileSync(databasePath(), withPageLost(fs.readFileSync(databasePath()), 1));
  fillWholeDisk();
  await eraseAnyhow();
  expect([filesHolding('SECRET'), disk.files('documents/codes').length]).toEqual([[], 1]);
});

test('with the reserve used up too, a deletion fails under its real cause, and changes nothing', async () => {
  await bulkHistory({ only: 3 });
  await withCore({}, async ({ history, sql }) => {
    await databaseFile.releaseReserve();
    sql('PRAGMA wal_checkpoint(TRUNCATE)');
    fillWholeDisk();
    expect(await history.removeScans({ sessionId: 'only' }).catch(causeOf)).toBe('full');
    expect([counts(sql), faultsOf(sql)]).toEqual([[{ id: 'only', count: 3 }], []]);
  });
});

test('deleting a scan, a session or all needs no new page in the file', async () => {
  await bulkHistory({ long: 3000, short: 3 }, { photoEvery: 2 });
  let native;
  await withCore({ onOpen: (opened) => (native = opened) }, async ({ history, sql }) => {
    fillDisk(native);
    await history.removeScans({ seqs: [2] });
    await history.removeScans({ sessionId: 'long' });
    expect(counts(sql)).toEqual([{ id: 'short', count: 3 }]);
    await history.removeAllHistory();
    expect(filesHolding('SECRET')).toEqual([]);
  });
});
