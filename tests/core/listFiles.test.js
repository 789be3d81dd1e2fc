// A file as people save or type it gives the same list as a clean one.
import { listFixture } from '../support/listFiles';
import { codesIn, preview, read, rowsOf } from '../support/listReading';

const STOCK = [
  ['040000001232', 'Müller yoghurt', 12],
  ['2001234567893', 'Green tea', 1200],
  ['BIN-A42', 'Bolts', 0],
];
const table = (separator, rows, newline = '\n') =>
  rows.map((cells) => cells.join(separator)).join(newline);
const stock = (separator = ',', newline) =>
  table(separator, [['EAN', 'Name', 'Qty'], ...STOCK], newline);
const utf16 = (text) => Buffer.from(text, 'utf16le');

describe('the same list', () => {
  test.each(
    Object.entries({
      commas: stock(),
      semicolons: stock(';'),
      tabs: stock('\t'),
      bars: stock('|'),
      CRLF: `${stock(',', '\r\n')}\r\n`,
      CR: stock(',', '\r'),
      'mixed line ends': stock().replace('\n', '\r\n'),
      'a sep= line': `sep=;\r\n${stock(';')}`,
      'stray spaces': stock(' ,\u00A0', ' \n '),
      'every cell quoted': `"${stock('","', '"\r\n"')}"`,
      'a title and empty rows': `Stock list, March\n\n;;\nPrinted;2026-03-04\n\n${stock(';')}`,
      'a totals row': `${stock()}\n,,\nTotal,,1212`,
      'a totals row with no code': `${stock()}\n,Grand total:,1212`,
      'a footer': `${stock()}\n\nPrinted on 4 March by the back office`,
      'headings again on each page': stock().replace('BIN', 'EAN,Name,Qty\nBIN'),
      'another order and case': table(',', [
        ['ON HAND', 'item_name', 'barCode'],
        ...STOCK.map((row) => row.toReversed()),
      ]),
      'German headings': table(';', [['Artikelnummer', 'Bezeichnung', 'Bestand'], ...STOCK]),
      'unknown headings': table(';', [['Viivakoodi', 'Tuote', 'Määrä'], ...STOCK]),
      'no headings': table(',', STOCK),
      'a title and no headings': `Stock\n${table(',', STOCK)}`,
      'row numbers': table(',', [
        ['#', 'EAN', 'Name', 'Qty'],
        ...STOCK.map((row, at) => [at + 1, ...row]),
      ]),
      'an empty first column': `,${stock(',', '\n,')}`,
      'UTF-8 with its mark': `\uFEFF${stock()}`,
      'UTF-16 with its mark': utf16(`\uFEFF${stock('\t')}`),
      'UTF-16 without it': utf16(stock('\t')),
      'big-endian UTF-16': utf16(`\uFEFF${stock('\t')}`).swap16(),
      'Windows-1252': Buffer.from(stock(';'), 'latin1'),
    }),
  )('%s', async (_, content) => {
    const found = await preview(content);
    expect(rowsOf(found)).toEqual(STOCK);
    expect(found.usedOnce).toBe(false);
  });

  test.each([
    'stock.xlsx',
    'cover.xlsx',
    'stock-utf-8.csv',
    'stock-utf-16.txt',
    'stock-windows-1252.csv',
  ])('%s, from LibreOffice', async (name) => {
    const found = await preview(listFixture(name));
    expect(rowsOf(found)).toEqual([
      ['040000001232', 'Müller yoghurt', 12],
      ['2001234567893', 'Bolts, M6 "long"', 1200],
      ['BIN-A42', 'Café crème – 3 €', 0],
    ]);
    expect(found.leftOut).toEqual({ title: [1], total: [8] });
  });

  test.each([
    ['T-1\nT-2\nT-3', ['T-1', 'T-2', 'T-3']],
    ['Tickets\n\nCode\nT-1\nT-2', ['T-1', 'T-2']],
    ['Guest list for Friday\nT-1\nT-2', ['T-1', 'T-2']],
    ['TICKET-0017\nTICKET-0018', ['TICKET-0017', 'TICKET-0018']],
    ['SKU-A1\nB7', ['SKU-A1', 'B7']],
    ['SKU-RED\nSKU-BLUE\nSKU-TAN', ['SKU-RED', 'SKU-BLUE', 'SKU-TAN']],
    ['Code\nSKU-RED\nSKU-BLUE', ['SKU-RED', 'SKU-BLUE']],
    ['Asset Tag 1\nAsset Tag 2', ['Asset Tag 1', 'Asset Tag 2']],
    ['PUMP 7\nT-1\nT-2', ['PUMP 7', 'T-1', 'T-2']],
    ['TICKET1\nTICKET2', ['TICKET1', 'TICKET2']],
    ['ALPHA\nBRAVO\nCHARLIE', ['ALPHA', 'BRAVO', 'CHARLIE']],
    ['KXWPQ\nA7B2C\n9ZZ1M', ['KXWPQ', 'A7B2C', '9ZZ1M']],
    ['2001234567893', ['2001234567893']],
    ['Code\nWIFI:S:a1;P:b;;\nWIFI:S:c2;P:d;;', ['WIFI:S:a1;P:b;;', 'WIFI:S:c2;P:d;;']],
    ['A1\nB2,x\nC3\nD4', ['A1', 'B2,x', 'C3', 'D4']],
    [
      'https://example.org/ticket/abc\nhttps://example.org/ticket/xyz',
      ['https://example.org/ticket/abc', 'https://example.org/ticket/xyz'],
    ],
    ['A1,Guest,Ticket\nA2,Guest,Ticket', ['A1', 'A2']],
  ])('bare codes: %j', async (content, codes) => {
    expect(await codesIn(content)).toEqual(codes);
  });

  const NAMES = [
    'Müller',
    'Niccolò',
    'Zoë',
    'Åke',
    'José Muñoz',
    'Søren',
    'Gonçalves',
    'Weiß',
    'Ève',
    'Ísa',
  ];
  test.each(['utf8', 'latin1'])(
    'one accented name, first or last of many, in %s',
    async (encoding) => {
      const plain = 'T-0,The best of the season and the rest\n'.repeat(2000);
      for (const name of NAMES) {
        for (const before of ['', 'Code,Name\n', `Code,Name\n${plain}`]) {
          const rows = await read(Buffer.from(`${before}T-1,${name}\n`, encoding));
          expect(rows.at(-1)).toEqual(['T-1', name, null]);
        }
      }
    },
  );

  test('quoted line breaks and characters of several bytes, across the steps of reading', async () => {
    const codes = Array.from({ length: 3000 }, (_, at) => `€${at},\r\n"📦${'é'.repeat(at % 7)}`);
    const rows = codes.map((code) => `"${code.replace('"', '""')}",1\r\n`);
    expect(await codesIn(`Code,Qty\r\n${rows.join('')}`)).toEqual(codes);
  });
});

describe('the exports of other systems', () => {
  test('a ticket shop: the code is Secret', async () => {
    const found = await preview(
      'Order code,Attendee name,Product,Price,Checked in,Secret,E-mail\n' +
        'AB3XK,Guest A,Day pass,23.00,No,k3j4h5g6f7d8,a@example.org\n' +
        'Q9PLM,Guest B,Weekend,40.00,No,zzpqmwnebrvt,b@example.org\n',
    );
    expect(rowsOf(found)).toEqual([
      ['k3j4h5g6f7d8', 'Guest A', null],
      ['zzpqmwnebrvt', 'Guest B', null],
    ]);
    expect(found.usedOnce).toBe(true);
  });

  test('first and last name together, and tickets with a quantity are still used once', async () => {
    const found = await preview(
      'Order #,First Name,Last Name,Email,Quantity,Barcode #\n' +
        '9100234,Guest,One,a@example.org,2,910023411223344001\n',
    );
    expect(rowsOf(found)).toEqual([['910023411223344001', 'Guest One', 2]]);
    expect(found.usedOnce).toBe(true);
  });

  test('a web shop: the apostrophe goes, and picture rows are counted', async () => {
    const found = await preview(
      'Handle,Title,Variant SKU,Variant Grams,Variant Inventory Qty,Variant Price,Variant Barcode\n' +
        "tea,Green tea,TEA-100,250,7,4.50,'040000001232\ntea,,,,,,\ntea,,,,,,\n" +
        "mug,Mug,MUG-200,400,3,9.00,'2001234567893\n",
    );
    expect(rowsOf(found)).toEqual([
      ['040000001232', 'Green tea', 7],
      ['2001234567893', 'Mug', 3],
    ]);
    expect(found.leftOut).toEqual({ noCode: [3, 4] });
  });

  test('a register: the code is Asset Tag', async () => {
    expect(
      await read(
        'Item Name,Category,Serial number,Asset Tag,Location\nPump,Plant,SN-99812,A-17,Shed 2\n',
      ),
    ).toEqual([['A-17', 'Pump', null]]);
  });

  test('values decide where headings mislead', async () => {
    expect(
      await read('Ticket,Holder,Ref\nVIP,Guest A,X81K2\nVIP,Guest B,P02M7\nStandard,Guest C,Z55Q1'),
    ).toEqual([
      ['X81K2', 'Guest A', null],
      ['P02M7', 'Guest B', null],
      ['Z55Q1', 'Guest C', null],
    ]);
    expect(await read('SKU,Barcode,Stock value,Stock\nS-1,,40,4\nS-2,,50,5')).toEqual([
      ['S-1', '', 4],
      ['S-2', '', 5],
    ]);
    expect(await codesIn('SKU,Nummer 2\nS-1,2001234567893\nS-2,2011234557893')).toEqual([
      '2001234567893',
      '2011234557893',
    ]);
  });
});
