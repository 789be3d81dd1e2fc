// Codes and quantities as spreadsheets spell them, and the rows that are left out.
import { listFixture, rowXml, workbookOf } from '../support/listFiles';
import { codesIn, preview, read, rowsOf } from '../support/listReading';

test.each([
  ['40000001232', '40000001232'],
  ['040000001232.0', '040000001232'],
  ['="040000001232"', '040000001232'],
  ["'040000001232", '040000001232'],
  ['2,001,234,567,893.00', '2001234567893'],
  ['\u200B2001234567893\u00A0', '2001234567893'],
  ['*RK00451*', 'RK00451'],
  ['1205E10', '1205E10'],
  ['+E200PART19+', '+E200PART19+'],
  ['192.168.100.200', '192.168.100.200'],
  ["'; DROP TABLE entries; --", '; DROP TABLE entries; --'],
])('the code %j is %j', async (cell, code) => {
  expect(await codesIn(`Code\tName\n${cell}\tTea`)).toEqual([code]);
});

test('codes with real decimals keep them', async () => {
  expect(await codesIn('Code\n4711.0\n4711.1')).toEqual(['4711.0', '4711.1']);
});

test('quantities', async () => {
  const whole = {
    '12.0': 12,
    '1,200': 1200,
    '1 200': 1200,
    '1\u202F200': 1200,
    "1'200": 1200,
    '1.200,00': 1200,
    '12,00': 12,
    '5 pcs': 5,
    0: 0,
  };
  const unclear = ['', 'n/a', '-3', '2.5', '2,5', '1.200', '12.000', '1e3', '99999999999'];
  const cells = [...Object.keys(whole), ...unclear];
  const found = await preview(`Code;Qty\n${cells.map((cell, at) => `C${at};${cell}`).join('\n')}`);
  expect(found.entries.map(({ expected }) => expected)).toEqual([
    ...Object.values(whole),
    ...unclear.map(() => null),
  ]);
  expect(found.kept.noQuantity).toHaveLength(unclear.length);
});

test('a code on two rows is one entry, and the repeat is counted', async () => {
  expect(await read('Code,Name,Qty\nA1,,2\nB2,Nut,1\nA1,Bolt,3')).toEqual([
    ['A1', 'Bolt', 5],
    ['B2', 'Nut', 1],
  ]);
  expect(await preview('Code\nA1\nB2\nA1')).toMatchObject({
    entries: [{ code: 'A1', expected: null }, { code: 'B2' }],
    kept: { repeat: [4] },
    usedOnce: true,
  });
});

test('rounded codes are left out, even when every one is', async () => {
  const found = await preview('SKU;Barcode\nS-1;2.00123E+12\nS-2;2,00123E+12\n');
  expect(found).toMatchObject({ entries: [], leftOut: { rounded: [2, 3] } });
});

test('a row that an unquoted comma has shifted is never misread', async () => {
  expect(await preview('Name,Code,Qty\nNut,A1,2\nBolt, long,B2,3\nPin,C3,1')).toMatchObject({
    entries: [{ code: 'A1' }, { code: 'C3' }],
    leftOut: { shifted: [3] },
  });
  expect((await read('Code,Qty\nA1,2\nB2,1,200\nC3,1'))[1]).toEqual(['B2', '', null]);
});

test('a product called Total stays', async () => {
  expect(await codesIn('Name,EAN\nTea,2001234567893\nTotal,2011234557893\nTotal,2')).toEqual([
    '2001234567893',
    '2011234557893',
  ]);
});

test("a workbook's numbers, masks, formulas and escapes", async () => {
  const found = await preview(listFixture('cells.xlsx'));
  expect(rowsOf(found)).toEqual([
    ['40000001232', 'Number', 1],
    ['000731', 'Padded', null],
    ['TKT-0017', 'Masked', 12],
    ['A-1', 'Formula', 6],
    ['12345678901234567890', 'Long text', 1],
    ['011200123456789010LOT7\x1D21S42', '<Tea> & 📦', 1],
    ['_x0041_', 'Escape', 1],
    ['999999999999999', 'Fifteen', 1],
  ]);
  expect(found.leftOut).toEqual({ rounded: [5], date: [6], noCode: [8] });
});

test('styled runs, phonetic guides, prefixes and numbers with an exponent', async () => {
  const rows =
    '<x:row r="5"><x:c r="A5"><x:v>2.001234567893E12</x:v></x:c><x:c r="B5" t="s"><x:v>0</x:v></x:c></x:row>';
  const texts = '<si><r><t>Te</t></r><r><t>a &#128230;</t></r><rPh><t>guide</t></rPh></si>';
  expect(await read(workbookOf(rowXml('Code', 'Name') + rows, texts))).toEqual([
    ['2001234567893', 'Tea 📦', null],
  ]);
});
