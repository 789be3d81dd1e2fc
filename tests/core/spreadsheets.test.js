// The exported tables: spreadsheets through an independent reader, and what is new in the CSV.
import * as fc from 'fast-check';
import { strFromU8 } from 'fflate';
import { SaxesParser } from 'saxes';

import { TooManyRowsError } from '../../exchange/exporting';
import { storable } from '../../utils/text';
import { unzipped } from '../support/archives';
import { parseCsv } from '../support/csv';
import { startPhone, stopPhones } from '../support/phones';
import { parseXlsx } from '../support/xlsx';

let phone;
beforeEach(async () => (phone = await startPhone()));
afterEach(stopPhones);

const of = (...sessions) => ({ sessionIds: sessions.map((session) => session.id) });
const sheet = async (choice, scope) => parseXlsx(await phone.exported(choice, scope));
const table = async (scope) => {
  const { header, rows } = await sheet('totalsSheet', scope);
  return [header, ...rows.map(Object.values)];
};

describe('codes come back exactly', () => {
  test('those that a double-click on a CSV changes', async () => {
    const codes = [
      ...['040000001232', '000731', '1205E10', '00340123450000000018', '+E200PART19+', '=1+1'],
      ...['_x0041_', '_x0041\x1D', '_x005F_', ' both ends ', '10LOT7\x1D21S9', 'a\r\nb', '\t'],
      ...['TRUE', '1/2', "'7", '<&>', 'Склад 倉庫 مخزن 📦', '\uFFFF'],
    ];
    const session = await phone.session(
      null,
      codes.map((code) => [code, { note: '-3 bar' }]),
    );
    const scans = await sheet('scansSheet', of(session));
    const totals = await sheet('totalsSheet', of(session));
    expect(scans.rows.map((row) => [row.code, row.note])).toEqual(codes.map((c) => [c, '-3 bar']));
    expect(totals.rows.map((row) => [row.code, row.notes])).toEqual(
      codes.map((c) => [c, '-3 bar']),
    );
  });

  test('any text and note, in XML that a strict parser takes', async () => {
    const awkward = fc.constantFrom(
      ...'_x"\'<>& \r\n\t=\x01\x1D\uFFFE',
      '_x00',
      '41',
      '0D_',
      ']]>',
    );
    const text = fc
      .string({
        unit: fc.oneof(awkward, fc.string({ unit: 'binary', maxLength: 2 })),
        maxLength: 12,
      })
      .map(storable);
    const scans = fc.array(fc.tuple(text.filter(Boolean), text), { minLength: 1, maxLength: 60 });

    await fc.assert(
      fc.asyncProperty(scans, async (pairs) => {
        const session = await phone.session(
          null,
          pairs.map(([code, note]) => [code, { note }]),
        );
        const bytes = await phone.exported('scansSheet', of(session));
        new SaxesParser().write(strFromU8(unzipped(bytes)['xl/worksheets/sheet1.xml'])).close();
        const { rows } = await parseXlsx(bytes);
        expect(rows.map((row) => [row.code, row.note ?? ''])).toEqual(pairs);
      }),
      { seed: 11, numRuns: 40, size: 'max' },
    );
  });
});

test('the Scans spreadsheet has real times, numbers and flags', async () => {
  await phone.list('Stock', [['BOX-001', 'Bolts', 12]]);
  const place = { latitude: -33.86, longitude: 151.2093, accuracyM: 6 };
  const session = await phone.session('Aisle 4', [
    ['BOX-OO1', { text: 'BOX-001', quantity: 7, note: 'torn', place }],
    ['BOX-OO1', { format: 'code128' }],
  ]);
  const { header, rows } = await sheet('scansSheet', of(session));
  expect(header.join()).toBe(
    'scannedAt,code,format,quantity,name,session,duplicate,note,latitude,longitude,accuracyM,original',
  );
  expect(rows[0]).toMatchObject({ ...place, code: 'BOX-001', quantity: 7, name: 'Bolts' });
  expect(rows[0]).toMatchObject({ session: 'Aisle 4', duplicate: false, original: 'BOX-OO1' });
  expect(rows[0].scannedAt.getTime()).toBeCloseTo(Date.parse('2026-03-14T19:02:01Z'), -1);
  expect(rows[1]).toMatchObject({ format: 'code128', name: null, latitude: null, original: null });
});

test('the header is bold and frozen, and a column is wide enough for its codes', async () => {
  const session = await phone.session(null, ['W'.repeat(40)]);
  const parts = unzipped(await phone.exported('totalsSheet', of(session)));
  const [cells, styles] = ['worksheets/sheet1', 'styles'].map((name) =>
    strFromU8(parts[`xl/${name}.xml`]),
  );
  function isBold(cell) {
    const style = new RegExp(`<c r="${cell}"[^>]*? s="(\\d+)"`).exec(cells)?.[1] ?? 0;
    const font = [...styles.split('<cellXfs')[1].matchAll(/fontId="(\d+)"/g)][style][1];
    return styles.match(/<font>.*?<\/font>/g)[font].includes('<b/>');
  }
  expect(['A1', 'D1', 'A2', 'C2'].map(isBold)).toEqual([true, true, false, false]);
  expect(cells).toMatch(/<pane ySplit="1"[^>]*state="frozen"/);
  expect(Number(/<col [^>]*width="(\d+)"/.exec(cells)[1])).toBeGreaterThan(40);
});

describe('the Totals spreadsheet', () => {
  test('has a column for each session, shared by those of one name', async () => {
    const sessions = [
      await phone.session('Aisle 1', [['A', { quantity: 5, note: 'dented' }], 'B']),
      await phone.session('aisle 1', [['A', { format: 'code128', note: 'wet' }]]),
      await phone.session('Total', ['B']),
      await phone.session(null, ['C']),
    ];
    expect(await table(of(...sessions))).toEqual([
      ['code', 'format', 'total', 'Aisle 1', 'Total (2)', 'Sat 14 Mar 2026, 19:02:05', 'notes'],
      ['A', 'qr', 6, 6, 0, 0, 'dented; wet'],
      ['B', 'qr', 2, 1, 1, 0, null],
      ['C', 'qr', 1, 0, 0, 1, null],
    ]);
    expect((await table(of(sessions[0])))[0]).toEqual(['code', 'format', 'total', 'notes']);
  });

  test('has such columns for 50 sessions, and none for more', async () => {
    const sessions = [];
    while (sessions.length < 51) sessions.push(await phone.session(null, ['A']));
    expect((await table(of(...sessions.slice(1))))[0]).toHaveLength(54);
    expect(await table(of(...sessions))).toEqual([
      ['code', 'format', 'total', 'notes'],
      ['A', 'qr', 51, null],
    ]);
  });

  test('of a list has what was expected, never scanned or not on it', async () => {
    const listId = await phone.list('Stock', [['007', 'Bolts', 12], ['008', 'Nuts', 3], ['009']]);
    await phone.session(null, [['7', { quantity: 10 }], 'stray']);
    expect(await table({ listId })).toEqual([
      ['code', 'format', 'total', 'notes', 'name', 'expected', 'difference'],
      ['007', 'qr', 10, null, 'Bolts', 12, -2],
      ['008', null, 0, null, 'Nuts', 3, -3],
      ['009', null, 0, null, null, null, null],
      ['stray', 'qr', 1, null, null, null, null],
    ]);
    expect(parseCsv(await phone.exported('totalsCsv', { listId }))).toMatchObject([
      { text: '7', count: '10' },
      { text: 'stray', count: '1' },
    ]);
  });

  test('cuts notes that no cell could hold', async () => {
    const notes = Array.from({ length: 40 }, (_, at) => String(at).padEnd(1000, 'x'));
    const session = await phone.session(
      null,
      notes.map((note) => ['A', { note }]),
    );
    const [row] = (await sheet('totalsSheet', of(session))).rows;
    expect(row.notes).toHaveLength(32767);
    expect(row.notes.at(-1)).toBe('…');
  });
});

test('the Scans CSV has a quantity only if an exported scan has more than 1', async () => {
  const plain = await phone.session(null, ['A']);
  const counted = await phone.session(null, ['B', ['C', { quantity: 24 }]]);
  const quantities = async (scope) =>
    parseCsv(await phone.exported('scansCsv', scope)).map((row) => Object.values(row)[7]);
  const [one, many] = counted.scans.map((scan) => scan.seq);

  expect(await quantities(of(plain))).toEqual([undefined]);
  expect(await quantities({ seqs: [one] })).toEqual([undefined]);
  expect(await quantities({ seqs: [many] })).toEqual(['24']);
  expect(await quantities({})).toEqual(['1', '1', '24']);
});

test('past a sheet’s rows, the spreadsheet is refused before anything is written', async () => {
  const session = await phone.session(null, ['A']);
  phone.sql('UPDATE sessions SET count = 1048576');
  await expect(phone.exporter.scansSheet(of(session))).rejects.toThrow(TooManyRowsError);
  expect(phone.filesIn('cache')).toEqual([]);
});
