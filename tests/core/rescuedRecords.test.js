// What a rescue does with each kind of record.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';

import * as fc from 'fast-check';

import { shapesOf } from '../../database/fileTables';
import { VERSION_1 } from '../../database/schema1';
import { databaseFile } from '../../services/databaseFile';
import { storable } from '../../utils/text';
import { CREATED_CODE } from '../support/bulkHistory';
import { openTestConnection } from '../support/connection';
import {
  databasePath,
  faultsOf,
  installDatabase,
  pagesOf,
  withCore,
  withPageLost,
} from '../support/damage';
import { disk } from '../support/expoFileSystem';
import { eraseAnyhow } from '../support/rescueTrials';

const TABLES = ['scans', 'sessions', 'lists', 'entries', 'totals', 'deletedScans', 'createdCodes'];

const contents = ({ sql }) => TABLES.map((table) => sql(`SELECT * FROM ${table} ORDER BY 1, 2`));
const rescue = (work) => withCore({ job: 'rescuing' }, work);

async function save({ store }, rawText) {
  const scan = {
    id: randomUUID(),
    format: 'qr',
    rawText,
    scannedAt: Date.now(),
    locationStatus: 'off',
  };
  return { ...scan, ...(await store.scans.save(scan, () => false)) };
}

/** A list of 400 codes, 300 scans under it, of which 150 are deleted, and a created code. */
async function fill(core) {
  core.sql(
    "INSERT INTO lists (id, name, usedOnce, createdAt, updatedAt, ready) VALUES ('l', 'Guests', 1, 1, 1, 1)",
  );
  core.sql(`WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n LIMIT 400)
    INSERT INTO entries (listId, code, name, matchKey, searchKey) SELECT 'l', '' || i, 'Guest ' || i, '' || i, '' FROM n`);
  core.sql('PRAGMA synchronous = OFF');
  await core.store.lists.use('l', 1);
  const scans = [];
  for (let code = 1; code <= 300; code += 1) scans.push(await save(core, `${code}`));
  await core.history.removeScans({ seqs: scans.slice(150).map(({ seq }) => seq) });
  await core.store.sessions.rename(core.sql('SELECT id FROM sessions')[0].id, 'Door 1', 2);
  await core.store.sessions.end(Date.now());
  await core.codes.save(CREATED_CODE, 'AAAA');
  return contents(core);
}

async function losePage(page) {
  fs.writeFileSync(databasePath(), withPageLost(fs.readFileSync(databasePath()), page));
}

beforeEach(() => disk.format());
afterAll(() => disk.erase());

test('with the schema lost, every table comes out as it was, and deleted scans stay deleted', async () => {
  const before = await withCore({}, fill);
  await losePage(1);
  await rescue((core) => {
    expect(contents(core)).toEqual(before);
    expect(core.rebuilt).toEqual({
      job: 'rescuing',
      scans: 150,
      lostScans: 0,
      remadeSessions: 0,
      incompleteLists: 0,
      codes: 1,
    });
  });
});

test('any text and position come out exactly, long ones too', async () => {
  const texts = fc.sample(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 4000, size: 'max' }),
    { seed: 5, numRuns: 30 },
  );
  const numbers = fc.sample(fc.double({ min: -90, max: 90, noNaN: true }), {
    seed: 5,
    numRuns: 40,
  });
  const before = await withCore({}, async (core) => {
    for (const [at, text] of [...texts, '\uFEFFmark', '007', '7'.repeat(7089)].entries()) {
      const { id } = await save(core, storable(text));
      const place = {
        latitude: numbers[at],
        longitude: -at,
        accuracyM: 2 ** at,
        locationStatus: 'ok',
      };
      await core.store.scans.attachPlace(id, place);
    }
    return contents(core)[0];
  });
  await losePage(1);
  expect(await rescue((core) => contents(core)[0])).toEqual(before);
});

test('a long scan with a part of its text lost is left out, not kept altered', async () => {
  await withCore({}, async (core) => {
    await save(core, 'short');
    await save(core, 'L'.repeat(7000));
  });
  const bytes = fs.readFileSync(databasePath());
  for (let at = 0; (at = bytes.indexOf('L'.repeat(600), at)) >= 0; at += 4096)
    bytes.fill(0, at, at + 512);
  installDatabase(bytes);
  await rescue(({ sql, rebuilt }) => {
    expect([sql('SELECT text FROM scans'), rebuilt.lostScans]).toEqual([[{ text: 'short' }], 1]);
  });
});

test.each(['entries', 'lists'])(
  'a list that lost a page of %s keeps the rest, and is named as incomplete',
  async (table) => {
    await withCore({}, fill);
    const { page, rows } = (await pagesOf(databasePath(), table)).at(-1);
    await losePage(page);
    await rescue(async ({ store, rebuilt, sql }) => {
      expect(await store.lists.all()).toMatchObject([
        { size: table === 'lists' ? 400 : 400 - rows, found: 150 },
      ]);
      expect([rebuilt.incompleteLists, faultsOf(sql)]).toEqual([1, []]);
    });
  },
);

test('scans that are only in the log are kept, and a commit that was not finished is not', async () => {
  await withCore({}, fill);
  const [main, log] = await withCore({}, async (core) => {
    await save(core, 'only in the log');
    const { size } = fs.statSync(`${databasePath()}-wal`);
    await save(core, 'half written');
    const logged = fs.readFileSync(`${databasePath()}-wal`);
    const cut = logged.lastIndexOf('half written', size + 5 * 4096) + 4096;
    expect(cut).toBeGreaterThan(size);
    return [fs.readFileSync(databasePath()), logged.subarray(0, cut)];
  });
  installDatabase(withPageLost(main, 1));
  fs.writeFileSync(`${databasePath()}-wal`, log);
  const latest = await rescue(({ sql }) => sql('SELECT text FROM scans ORDER BY seq DESC LIMIT 2'));
  expect(latest).toEqual([{ text: 'only in the log' }, { text: '150' }]);
});

test('a deletion that was under way is finished, not undone', async () => {
  await withCore({}, async (core) => {
    await fill(core);
    await save(core, 'kept');
    core.sql("UPDATE sessions SET deleting = 1 WHERE name = 'Door 1'");
  });
  await rescue(({ sql, rebuilt }) => {
    expect([sql('SELECT text FROM scans'), faultsOf(sql)]).toEqual([[{ text: 'kept' }], []]);
    expect(rebuilt).toMatchObject({ scans: 1, lostScans: 0 });
  });
});

test('an earlier Delete all that is not finished does not remove the file set aside now', async () => {
  await withCore({}, async (core) => {
    await core.store.erasure.begin();
    await save(core, 'scanned since');
  });
  await rescue(() => {});
  expect(await databaseFile.listSetAside()).toHaveLength(1);
});

test('records on pages that were freed do not come back', async () => {
  await withCore({}, async (core) => {
    await fill(core);
    await core.store.erasure.begin();
  });
  expect(await rescue(({ rebuilt }) => rebuilt)).toMatchObject({ scans: 0, codes: 1 });
});

test('Delete all history on a damaged file keeps created codes, even after a rescue that failed', async () => {
  const before = await withCore({}, fill);
  await losePage(1);
  const onOpen = (native) =>
    (native.beforeRun = (sql) =>
      sql.includes('INTO scans') && Promise.reject(new Error('disk is full')));
  await expect(withCore({ job: 'rescuing', onOpen }, () => {})).rejects.toThrow('disk is full');
  const emptied = [...before.slice(0, -1).map(() => []), before.at(-1)];
  expect(await withCore({ job: 'erasing' }, contents)).toEqual(emptied);

  await losePage(1);
  expect([await eraseAnyhow(), await withCore({}, contents)]).toEqual([true, emptied]);
  expect(disk.files('documents/codes')).toHaveLength(1);
});

test('no row of one table could pass for a row of another', async () => {
  const old = await openTestConnection();
  await old.execAsync(VERSION_1);
  const shapes = [
    ...(await shapesOf({ all: (query) => old.native.sqlite.all(query) })),
    ...(await withCore({}, ({ sql }) => shapesOf({ all: sql }))),
  ];
  await old.closeAsync();
  const storedTypes = ({ type, required, isRowid }) =>
    isRowid ? ['null'] : [type, ...(required ? [] : ['null'])];
  const alike = (a, b) =>
    a.table < b.table &&
    a.hasRowid === b.hasRowid &&
    a.columns.length === b.columns.length &&
    a.columns.every((column, at) =>
      storedTypes(column).some((type) => storedTypes(b.columns[at]).includes(type)),
    );
  expect(shapes.length).toBeGreaterThan(TABLES.length);
  expect(shapes.filter((a) => shapes.some((b) => alike(a, b)))).toEqual([]);
});
