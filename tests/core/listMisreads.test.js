// Files that are easy to misread: each gives the right list, or says what is in doubt.
import { codesIn, preview, read } from '../support/listReading';

const EANS = ['2001234567893', '2011234557893', '4006381333931', '5901234123457'];
const lines = (...rows) => `${rows.join('\r\n')}\r\n`;
const quantitiesOf = ({ entries }) => entries.map(({ expected }) => expected);

describe('three digits after a comma or a point', () => {
  test.each([
    ['5,000 12,000', [5, 12], { asDecimals: [2, 3] }],
    ['5.000 0 12.000', [5, 0, 12], { asDecimals: [2, 4] }],
    ['5,000 1,500 0,000', [5, null, 0], { noQuantity: [3] }],
    ['5,000 1.200,000 7', [5, 1200, 7], {}],
    ['5.000 1200.000', [5, 1200], {}],
    ['12 1,200 5,000', [12, 1200, 5000], {}],
    ['1,200 5,000', [1200, 5000], { asThousands: [2, 3] }],
    ['3 2,5 1,125', [3, null, 1125], { noQuantity: [3], asThousands: [4] }],
    ['1.200 2.500', [null, null], { noQuantity: [2, 3] }],
    ['2,5 -3', [null, null], { noQuantity: [2, 3] }],
    ['n/a n/a', [null, null], { noQuantity: [2, 3] }],
  ])('a stock column of %s', async (cells, quantities, kept) => {
    const rows = cells.split(' ').map((cell, at) => `${EANS[at]};Tee;${cell}`);
    const found = await preview(lines('EAN;Bezeichnung;Bestand', ...rows));
    expect(quantitiesOf(found)).toEqual(quantities);
    expect(found.kept).toEqual(kept);
    expect(found.usedOnce).toBe(false);
  });

  test('where commas separate the cells, round thousands stay thousands', async () => {
    const found = await preview(lines('Code,Qty', 'A1,"1,000"', 'B2,"2,000"'));
    expect(quantitiesOf(found)).toEqual([1000, 2000]);
    expect(found.kept).toEqual({ asThousands: [2, 3] });
  });
});

describe('quotation marks', () => {
  test.each([
    ['\t', ['Tea', '"Best mug', 'Plate', 'pipe 12"']],
    [',', ['Tea', '"Best mug', 'Plate', 'pipe 12"']],
    ['\t', ['Tea', '"', '"', 'Plate']],
  ])('two stray ones never swallow rows: %j %j', async (separator, names) => {
    const rows = [['EAN', 'Name', 'Qty'], ...names.map((name, at) => [EANS[at], name, at])];
    for (const table of [rows, rows.map(([code, name]) => [name, code])]) {
      const content = lines(...table.map((cells) => cells.join(separator)));
      await expect(preview(content)).rejects.toThrow('Row 3 has a quotation mark');
    }
  });

  test.each([
    '<p>Soft, warm, light</p>\n<ul>\n<li>S, M, L</li>\n<li>40, 42, 44</li>\n</ul>',
    '12 High Street, Flat 2\nLeeds, LS1',
    'Say, ""when"", please\nor, ""stop""',
  ])('a real cell of several lines is read: %j', async (text) => {
    const content = lines('EAN,Body,Qty', `${EANS[0]},"${text}",1`, `${EANS[1]},Tea,2`);
    expect(await codesIn(content)).toEqual(EANS.slice(0, 2));
  });

  test('a space may stand before one', async () => {
    const count = 500;
    const rows = Array.from({ length: count }, (_, at) => `"A${at}", "Mug, ""XL"", red", "2"`);
    expect(await read(lines('"Code", "Name", "Qty"', ...rows, 'B1, "Best" mug, 3'))).toEqual([
      ...rows.map((_, at) => [`A${at}`, 'Mug, "XL", red', 2]),
      ['B1', '"Best" mug', 3],
    ]);
  });
});

describe('the quantity column', () => {
  test.each([
    ['In stock?', 'Stock'],
    ['Quantity of included item', 'In stock [Shop]'],
    ['Qty per case', 'In stock'],
    ['Case Qty', 'In stock'],
    ['Qty Committed', 'Qty Available'],
    ['Low Stock Level', 'Stock Level'],
    ['Safety Stock', 'Current Stock'],
    ['Stock mini', 'Stock réel'],
  ])('is not %s, but %s', async (wrong, right) => {
    const found = await preview(lines(`EAN,${wrong},${right}`, `${EANS[0]},1,7`, `${EANS[1]},1,9`));
    expect(quantitiesOf(found)).toEqual([7, 9]);
  });

  test.each([
    lines('Code,Name,Tisch', 'K3J4H5,Guest A,5', 'P0O9I8,Guest B,6'),
    lines('Asset Tag,Name,Warranty months', 'A0011,Laptop,36', 'A0021,Laptop,36'),
    lines('Asset Tag,Name,Available', 'A0011,Laptop,Y', 'A0021,Laptop,N'),
  ])('is not just any column: %j', async (content) => {
    expect(await preview(content)).toMatchObject({ choices: { quantity: null }, usedOnce: true });
  });

  test.each([
    ['on each of its barcodes', '1,4,T1 1,4,T2 1,4,T3 1,4,T4 2,1,T5', Array(5).fill(null)],
    ['on its one barcode', '1,4,T1 2,4,T2', [4, 4]],
    ['that differs by barcode', '1,4,T1 1,2,T2', [4, 2]],
    ['on two rows of one barcode', '1,2,T1 1,2,T1', [4]],
  ])("an order's quantity %s", async (_, rows, quantities) => {
    const body = rows.split(' ').map((row) => `Guest,${row}`);
    const found = await preview(lines('First Name,Order #,Quantity,Barcode #', ...body));
    expect(quantitiesOf(found)).toEqual(quantities);
    expect(found.usedOnce).toBe(true);
  });
});

describe('a file of one row', () => {
  test.each([EANS.join(','), EANS.slice(0, 2).join('; '), 'T-8,T-9,T-10'])(
    'is refused if its codes stand side by side: %s',
    (content) => expect(preview(content)).rejects.toThrow('side by side'),
  );

  test.each([`${EANS[0]},Tea,4`, `${EANS[0]},SKU-1001,12,3`])('is one entry: %s', async (content) =>
    expect(await codesIn(content)).toEqual([EANS[0]]),
  );
});
