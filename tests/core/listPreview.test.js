// Correcting a preview, refusing a file, and reading files with only what a phone has.
import * as fc from 'fast-check';

import { previewFile } from '../../lists/preview';
import { Cancelled, UserError } from '../../utils/errors';
import { loadAsOnHermes } from '../support/hermes';
import { listFixture, pickedFile, rowXml, withSheetSize, workbookOf } from '../support/listFiles';
import { preview } from '../support/listReading';

const codesOf = ({ entries }) => entries.map(({ code }) => code);
const times = (count, make) => Array.from({ length: count }, (_, at) => make(at)).join('');

describe('each guess can be changed', () => {
  test('the columns, one after another', async () => {
    const guessed = await preview('SKU,EAN,Name,Qty\nS-1,2001234567893,Tea,4');
    const revised = await (await guessed.revise({ code: 0 })).revise({ quantity: null });
    expect(revised.entries).toEqual([{ code: 'S-1', name: 'Tea', expected: null }]);
  });

  test('the sheet, of those that are not hidden', async () => {
    const guessed = await preview(listFixture('cover.xlsx'));
    expect(guessed).toMatchObject({ sheetNames: ['Cover', 'Stock'], choices: { sheet: 1 } });
    expect(codesOf(await guessed.revise({ sheet: 0 }))).toContain('SC-2026');
  });

  test('whether the first row is headings', async () => {
    const guessed = await preview('Backstage\nT-1\nT-2');
    expect(codesOf(await guessed.revise({ hasHeadings: false }))).toEqual([
      'Backstage',
      'T-1',
      'T-2',
    ]);
  });

  test('the separator and the encoding', async () => {
    const guessed = await preview(Buffer.from('A1,\xA3ucja\nB2,x', 'latin1'));
    const polish = await guessed.revise({ encoding: 'windows-1250' });
    expect(codesOf(await polish.revise({ separator: 'none' }))).toEqual(['A1,Łucja', 'B2,x']);
  });
});

describe('refusals name their cause', () => {
  const small = workbookOf(rowXml('Code') + rowXml('A1'));

  test.each([
    ['an empty file', () => '', 'is empty'],
    ['blank lines', () => '\uFEFF \r\n,,\r\n', 'is empty'],
    ['an empty workbook', () => workbookOf(''), 'is empty'],
    ['headings alone', () => 'EAN;Name;Qty\r\n', 'no rows'],
    ['one heading alone', () => 'Barcode', 'no rows'],
    ['a PDF', () => listFixture('stock.pdf'), 'is a PDF'],
    ['an .xls', () => listFixture('stock.xls'), '.xls workbook'],
    ['an .ods', () => listFixture('stock.ods'), '.ods'],
    ['a password', () => listFixture('password.xlsx'), 'has a password'],
    ['a picture', () => listFixture('../../../assets/samples/qr.png'), 'not a table'],
    ['a web page', () => '<html><table><tr><td>A1', 'web page'],
    ['half a workbook', () => listFixture('stock.xlsx').subarray(0, 3000), 'damaged'],
    ['an open quote', () => 'Code,Name\nA1,Tea\nB2,"Mug\nC3,Pot', 'Row 3 has a quotation mark'],
    ['a row with no end', () => `Code\nA1\n"${'x\n'.repeat(200000)}`, 'Row 3 does not end'],
    ['100,001 codes', () => times(100001, (at) => `C${at}\n`), '100,000 codes'],
    ['one code without end', () => 'A1\n'.repeat(300001), '300,000 rows'],
    [
      '20,001 codes in a workbook',
      () => workbookOf(times(20001, (at) => rowXml(`C${at}`))),
      '20,000 codes',
    ],
    ['gigabytes inside', () => withSheetSize(small, 4e9), 'unpacks to 3.8 GB'],
    [
      'more inside than it admits',
      () => withSheetSize(workbookOf(' '.repeat(2e7)), 900),
      'damaged',
    ],
    ['a cell with no end', () => workbookOf(rowXml('x'.repeat(2e6))), 'damaged'],
    ['elements nested without end', () => workbookOf('<a>'.repeat(1e6)), 'damaged'],
    ['a tiny file with 30 MB inside', () => withSheetSize(small, 3e7), 'unpacks to 28.7 MB'],
  ])('%s', async (_, make, message) => {
    const error = await preview(make()).catch((thrown) => thrown);
    expect(error).toBeInstanceOf(UserError);
    expect(error.message).toContain(message);
  });

  test('a file past 20 MB is not read', async () => {
    const file = { name: 'big.csv', size: 20 * 2 ** 20 + 1, read: jest.fn() };
    await expect(previewFile(file)).rejects.toThrow('20 MB');
    expect(file.read).not.toHaveBeenCalled();
  });

  test('reading stops as the codes pass the limit, and not at it', async () => {
    const onProgress = jest.fn();
    const lines = (count) => times(count, (at) => `C${at + 100000}\n`);
    await expect(preview(lines(400000), { onProgress })).rejects.toThrow('100,000');
    const { done, total } = onProgress.mock.lastCall[0];
    expect(done / total).toBeCloseTo(0.25, 1);
    expect((await preview(`Code\n${lines(100000)}`)).entries).toHaveLength(100000);
  });
});

test('Cancel stops the reading', async () => {
  const cancel = new AbortController();
  const onProgress = jest.fn(() => cancel.abort());
  const reading = preview(
    times(9000, (at) => `C${at}\n`),
    { signal: cancel.signal, onProgress },
  );
  await expect(reading).rejects.toThrow(Cancelled);
  expect(onProgress).toHaveBeenCalledTimes(1);
});

const FIXTURES = [
  'stock.xlsx',
  'cells.xlsx',
  'stock-utf-8.csv',
  'stock-utf-16.txt',
  'stock-windows-1252.csv',
];

test('the libraries give the same lists with only what Hermes has', async () => {
  const onHermes = loadAsOnHermes('lists/preview.js');
  for (const name of FIXTURES) {
    const { entries } = await onHermes.previewFile(pickedFile(listFixture(name)));
    expect(entries).toEqual((await preview(listFixture(name))).entries);
  }
});

describe('a mangled file gives a list or a named refusal', () => {
  const PIECES = [
    '',
    '"',
    ',',
    ';',
    '\n',
    '\r',
    '\0',
    '\xFF',
    '<',
    '>',
    '&',
    '</c>',
    '<row>',
    '9',
    '&#9999999;',
  ];
  const cuts = fc.array(fc.tuple(fc.nat(9999), fc.nat(6), fc.constantFrom(...PIECES)), {
    minLength: 1,
    maxLength: 5,
  });
  const mangled = (bytes, changes) =>
    changes.reduce((each, [place, length, piece]) => {
      const at = place % (each.length + 1);
      return Buffer.concat([
        each.subarray(0, at),
        Buffer.from(piece, 'latin1'),
        each.subarray(at + length),
      ]);
    }, bytes);

  async function entriesOrNull(bytes) {
    const found = await preview(bytes).catch((error) => {
      if (!(error instanceof UserError)) throw error;
      return null;
    });
    if (found) expect(new Set(codesOf(found).filter(Boolean)).size).toBe(found.entries.length);
    return found?.entries ?? null;
  }
  const check = (...parts) => fc.assert(fc.asyncProperty(...parts), { seed: 10, numRuns: 300 });

  test('cut and patched anywhere', () =>
    check(fc.constantFrom(...FIXTURES), cuts, async (name, changes) => {
      await entriesOrNull(mangled(listFixture(name), changes));
    }));

  test('with broken XML in a sound ZIP', () => {
    const xml = Buffer.from(
      `${rowXml('Code', 'Qty')}<row r="2"><c r="A2" t="s"><v>0</v></c><c r="B2" s="1"><v>4</v></c></row>`,
    );
    return check(cuts, async (changes) => {
      await entriesOrNull(workbookOf(mangled(xml, changes).toString(), '<si><t>A1</t></si>'));
    });
  });

  test('a workbook with one changed bit is never another list', async () => {
    const sound = await entriesOrNull(listFixture('stock.xlsx'));
    await check(fc.nat(99999), fc.nat(7), async (place, bit) => {
      const bytes = listFixture('stock.xlsx');
      bytes[place % bytes.length] ^= 1 << bit;
      expect([null, sound]).toContainEqual(await entriesOrNull(bytes));
    });
  });
});
