// Storing lists, and matching scans against them, through the real store.
import * as fc from 'fast-check';

import { MINUTE, numbered, qr, saveTexts, startRig } from './rig';
import { Cancelled } from '../../utils/errors';
import { fillDisk } from '../support/connection';
import { importList } from '../support/listReading';

const entriesOf = (codes) =>
  codes.map((code) => ({ code, name: `Name of ${code}`, expected: null }));
const add = (rig, codes, work) =>
  rig.finish(rig.lists.import({ name: 'Stock', usedOnce: true, entries: entriesOf(codes) }, work));
const leftOver = (rig) =>
  rig.sql('SELECT (SELECT count(*) FROM lists) + (SELECT count(*) FROM entries) AS rows')[0].rows;
const progress = async (rig) =>
  (await rig.store.lists.all()).map(({ name, found, size, inUse }) => [name, found, size, inUse]);
const matchOf = async (rig, text) => (await saveTexts(rig, [text]))[0].past.entry?.name ?? null;

describe('an import is whole or absent', () => {
  const CODES = numbered(3000);

  test('Cancel', async () => {
    const rig = await startRig();
    const cancel = new AbortController();
    const onProgress = ({ done }) => done >= 1000 && cancel.abort();
    await expect(add(rig, CODES, { signal: cancel.signal, onProgress })).rejects.toThrow(Cancelled);
    expect(leftOver(rig)).toBe(0);
  });

  test('a full disk, and then another try', async () => {
    const rig = await startRig();
    let free;
    const onProgress = () => (free ??= fillDisk(rig.connection.native));
    await expect(add(rig, CODES, { onProgress })).rejects.toThrow('full');
    expect(leftOver(rig)).toBe(0);
    free();
    await add(rig, CODES);
    expect(await progress(rig)).toEqual([['Stock', 0, 3000, 1]]);
  });

  test('a kill; meanwhile the list is hidden and scans are saved', async () => {
    const rig = await startRig();
    const list = { id: 'a', name: 'Half', usedOnce: true, createdAt: 1, updatedAt: 1 };
    await rig.finish(
      new Promise((resolve) => {
        rig.store.lists.add(list, async (addEntries) => {
          resolve(await addEntries(entriesOf(CODES)));
          await new Promise(() => {});
        });
      }),
    );
    await rig.hold(qr('N1'));
    expect([rig.announced[0].outcome, await progress(rig), leftOver(rig)]).toEqual([
      'saved',
      [],
      3001,
    ]);
    await rig.restart();
    expect([leftOver(rig), rig.texts()]).toEqual([0, ['N1']]);
  });
});

test('Use again starts a fresh copy, and leaves the first count as it was', async () => {
  const rig = await startRig();
  const id = await add(rig, numbered(600));
  await rig.hold(qr('N599'));
  await rig.finish(rig.lists.startAgain(await rig.store.lists.get(id)));
  expect(await progress(rig)).toEqual([
    ['Stock (2)', 0, 600, 1],
    ['Stock', 1, 600, 0],
  ]);

  await rig.wait(MINUTE);
  await rig.hold(qr('N599'));
  expect(rig.announced[1]).toMatchObject({ entry: { name: 'Name of N599', counted: 1 } });
  expect(rig.sessions()).toHaveLength(2);
});

test('a list takes in the open session, and an ended one when asked', async () => {
  const rig = await startRig();
  await saveTexts(rig, ['N0', 'N1']);
  await rig.scanner.endSession();
  await saveTexts(rig, ['N2']);
  const id = await add(rig, numbered(5));
  expect(await progress(rig)).toEqual([['Stock', 1, 5, 1]]);

  const [ended] = rig.sessions();
  await rig.lists.assign(ended.id, id);
  await rig.lists.rename(id, ' Hall ');
  await rig.lists.turnOff();
  expect(await progress(rig)).toEqual([['Hall', 3, 5, 0]]);
  expect(rig.sessions().every(({ endedAt }) => endedAt !== null)).toBe(true);

  await rig.lists.assign(ended.id, null);
  expect(await progress(rig)).toEqual([['Hall', 1, 5, 0]]);
});

test('deleting a list keeps its scans', async () => {
  const rig = await startRig();
  const id = await add(rig, numbered(600));
  await saveTexts(rig, ['N1', 'other']);
  await rig.lists.remove(id);
  expect([leftOver(rig), rig.texts(), rig.sessions()[0].listId]).toEqual([
    0,
    ['N1', 'other'],
    null,
  ]);
});

describe('matching', () => {
  test.each(['40000001232', '040000001232.0', '="040000001232"', '0 40000 00123 2'])(
    'a UPC listed as %s',
    async (cell) => {
      const rig = await startRig({ inMemory: true });
      await importList(rig, `Code\tName\n${cell}\tTea`);
      expect(await matchOf(rig, '040000001232')).toBe('Tea');
    },
  );

  test.each([
    ['42', 'Name of 42'],
    ['042', 'Name of 042'],
    ['0042', null],
    ['ab-1', 'Name of AB-1'],
    ['AB1', null],
    ['04252614', 'Name of 042100005264'],
    ['010004210000526410LOT7', 'Name of 042100005264'],
  ])('%s', async (text, name) => {
    const rig = await startRig({ inMemory: true });
    await add(rig, ['042', '42', 'AB-1', '042100005264']);
    expect(await matchOf(rig, text)).toBe(name);
  });

  test('it never picks one of two candidates, nor matches part of a text', async () => {
    const rig = await startRig({ inMemory: true });
    const spelled = (letters) =>
      fc.string({ unit: fc.constantFrom(...letters), minLength: 1, maxLength: 4 });
    const code = fc
      .oneof(spelled('aAb1-'), spelled('0012 -'))
      .filter((text) => /^\w(.*\w)?$/.test(text));
    const isNumber = (text) => /^[\d -]+$/.test(text);
    const valueOf = (text) => Number(text.replace(/[ -]/g, ''));
    const isAlike = (a, b) =>
      isNumber(a) && isNumber(b) ? valueOf(a) === valueOf(b) : a.toLowerCase() === b.toLowerCase();
    const met = new Set();

    await fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(code, { minLength: 5, maxLength: 25 }),
        fc.array(code, { minLength: 8 }),
        async (codes, scanned) => {
          await add(rig, codes);
          for (const text of scanned) {
            const candidates = codes.includes(text)
              ? [text]
              : codes.filter((each) => isAlike(each, text));
            met.add(Math.min(candidates.length, 2));
            expect(await matchOf(rig, text)).toBe(
              candidates.length === 1 ? `Name of ${candidates[0]}` : null,
            );
          }
        },
      ),
      { seed: 10, numRuns: 100 },
    );
    expect(met).toEqual(new Set([0, 1, 2]));
  });
});
