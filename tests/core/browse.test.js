import * as fc from 'fast-check';

import { numbered, saveTexts, startRig } from './rig';
import { listItems } from '../../components/history/listItems';

async function allPages(store, options) {
  const pages = [];
  for (let cursor = null; pages.length === 0 || cursor; cursor = pages.at(-1).next) {
    pages.push({ ...options, ...(await store.browse.page({ ...options, cursor })) });
  }
  return pages;
}

test.each([
  ['Ärger', 'ärger', true],
  ['Ärger', '  ARGER ', true],
  ['A\u0308rger', 'ärger', true],
  ['Straße', 'STRASSE', true],
  ['Склад Ёлки', 'склад елки', true],
  ['ΟΔΌΣ 4', 'οδοσ', true],
  ['İzmir ılık', 'izmir ilik', true],
  ['Łódź', 'lodz', true],
  ['ﾃﾞｻﾞｲﾝ', 'デザイン', true],
  ['مَخْزَن', 'مخزن', true],
  ['4006381', '٤٠٠٦', true],
  ["Bay's", 'bay’s', true],
  ['Bay 4\r\ntop', 'bay 4 top', true],
  ['AX1', 'A_1', false],
  ['A_1', 'a_1', true],
  ['100 boxes', '100%', false],
  ['किताब', 'कुताब', false],
])('with %j saved, a search for %j finds it: %s', async (text, query, found) => {
  const rig = await startRig({ inMemory: true });
  await saveTexts(rig, [text]);
  expect((await rig.store.browse.page({ filter: { query } })).rows).toHaveLength(found ? 1 : 0);
});

test('search follows an edit, and covers the original and the note', async () => {
  const rig = await startRig({ inMemory: true });
  const [{ id }] = await saveTexts(rig, ['before']);
  await rig.store.scans.edit(id, { text: 'after', note: 'Dénted lid' }, 0);
  const hits = async (query) => (await rig.store.browse.page({ filter: { query } })).rows.length;
  expect([await hits('before'), await hits('after'), await hits('dented')]).toEqual([1, 1, 1]);
});

test('pages, under any filter and folding, add up to the whole list; select-all agrees', async () => {
  const rig = await startRig({ inMemory: true });
  for (const size of [1, 130, 2100, 60, 59, ...Array(70).fill(2), 200]) {
    await saveTexts(rig, numbered(size), size % 2 ? 'code39' : 'qr');
    await rig.scanner.endSession();
  }
  await rig.scanner.continueSession(rig.sessions()[1].id);
  await saveTexts(rig, numbered(7, 'late'), 'code39');
  const sessions = rig.sessions().reverse();
  const scans = rig.scans().reverse();

  const filters = fc.record({
    query: fc.constantFrom('', 'n1', '9', 'late', 'none'),
    format: fc.constantFrom(null, 'qr', 'code39'),
  });
  const foldings = fc.record({
    all: fc.boolean(),
    except: fc.subarray(sessions.map(({ id }) => id)),
  });
  await fc.assert(
    fc.asyncProperty(filters, foldings, async (filter, folding) => {
      const matches = scans.filter(
        ({ text, format }) =>
          text.toLowerCase().includes(filter.query) && format === (filter.format ?? format),
      );
      const expected = sessions.flatMap(({ id }) => {
        const own = matches.filter((scan) => scan.sessionId === id).map((scan) => scan.id);
        if (own.length === 0) return [];
        return folding.all === folding.except.includes(id) ? [id, ...own] : [id];
      });
      expect(
        listItems(await allPages(rig.store, { filter, folding })).map((item) => item.id),
      ).toEqual(expected);

      const selected = [...(await rig.store.browse.matches(filter)).values()].flatMap((group) => [
        ...group.quantities.keys(),
      ]);
      expect(new Set(selected)).toEqual(new Set(matches.map((scan) => scan.seq)));
    }),
    { seed: 3, numRuns: 30 },
  );
});

test('a save and a page use indexes: no table is scanned and nothing is sorted', async () => {
  const rig = await startRig({ inMemory: true });
  const statements = new Set();
  rig.connection.native.beforeRun = (sql) => statements.add(sql);
  await saveTexts(rig, ['one', 'two']);
  await rig.store.browse.page();

  const plans = [...statements]
    .filter((sql) => /^\s*SELECT/.test(sql))
    .flatMap((sql) => rig.sql(`EXPLAIN QUERY PLAN ${sql}`));
  expect(plans.length).toBeGreaterThan(5);
  expect(
    plans.filter(({ detail }) =>
      /TEMP B-TREE|SCAN (scans|sessions|earlier|totals|entries|lists)/.test(detail),
    ),
  ).toEqual([]);
});
