// Deleting takes records and files together, and holds up no scan.
import { numbered, qr, saveTexts, startRig } from './rig';
import { ROWS_PER_STEP } from '../../database/chores';
import { bulkHistory, CREATED_CODE } from '../support/bulkHistory';
import { faultsOf, filesHolding, withCore } from '../support/damage';
import { disk } from '../support/expoFileSystem';

const thumbnails = () => disk.files('documents/thumbnails');

test('40,000 selected scans all go, with their files, and a scan is saved meanwhile', async () => {
  await bulkHistory({ long: 40020 }, { photoEvery: 20 });
  await withCore({}, async ({ history, scanner, sql }) => {
    sql('PRAGMA journal_mode = MEMORY');
    sql('PRAGMA synchronous = OFF');
    const count = () => sql("SELECT count FROM sessions WHERE id = 'long'")[0].count;
    const seqs = sql('SELECT seq FROM scans WHERE seq > 20').map(({ seq }) => seq);
    let goneDuringSave;
    scanner.setCamera({});
    await history.removeScans({ seqs }, () => {
      const before = count();
      goneDuringSave ??= scanner.sight({ type: 'qr', data: 'new' }).then(() => before - count());
    });
    expect(await goneDuringSave).toBeLessThanOrEqual(2 * ROWS_PER_STEP);
    expect([count(), thumbnails().length, faultsOf(sql)]).toEqual([20, 1, []]);
  });
});

test('Delete all leaves no text in the database files and no scan image, and keeps created codes', async () => {
  const rig = await startRig();
  for (const text of numbered(30, 'SECRET'.repeat(300))) await rig.hold(qr(text));
  await rig.store.scans.edit(rig.state().toast.id, { text: 'SECRET edit', note: 'SECRET note' }, 0);
  await rig.store.sessions.rename(rig.sessions()[0].id, 'SECRET name', 0);
  await rig.exporter.scansCsv({});
  await rig.codes.save(CREATED_CODE, 'AAAA');
  expect(filesHolding('SECRET').length).toBeGreaterThan(31);

  await rig.finish(rig.history.removeAllHistory());
  expect([filesHolding('SECRET'), thumbnails(), rig.scans(), rig.sessions()]).toEqual([
    [],
    [],
    [],
    [],
  ]);
  expect(rig.state()).toMatchObject({ session: null, lastSession: null });
  expect([await rig.store.codes.list(), disk.files('documents/codes')]).toMatchObject([
    [CREATED_CODE],
    { length: 1 },
  ]);
});

test('after Delete all, scans are saved and counted as before', async () => {
  const rig = await startRig();
  await saveTexts(rig, ['gone']);
  await rig.finish(rig.history.removeAllHistory());
  const [first] = await saveTexts(rig, ['gone', 'new']);
  await rig.history.removeScans({ seqs: [first.seq] });
  expect(first).toMatchObject({ past: { earlier: null }, total: 1 });
  expect(rig.sessions()).toMatchObject([{ count: 1 }]);
  expect(rig.sql('PRAGMA secure_delete')).toEqual([{ secure_delete: 1 }]);
});

test('Delete all leaves no table with a row but created codes', async () => {
  await bulkHistory({ only: 300 });
  await withCore({}, async ({ history, sql }) => {
    sql(
      "INSERT INTO lists (id, name, usedOnce, createdAt, updatedAt) VALUES ('l', 'SECRET', 0, 0, 0)",
    );
    sql("INSERT INTO entries (listId, code, matchKey, searchKey) VALUES ('l', 'SECRET', '', '')");
    await history.removeScans({ seqs: [1] });
    await history.removeAllHistory();
    const tables = sql("SELECT name FROM sqlite_schema WHERE type = 'table'").map(
      ({ name }) => name,
    );
    expect(tables.filter((name) => sql(`SELECT 1 FROM ${name}`).length > 0)).toEqual([
      'createdCodes',
    ]);
  });
});
