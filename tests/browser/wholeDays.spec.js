// Three jobs, each from an empty app to the file that someone else opens.
import { unzipped } from '../support/archives';
import { parseCsv } from '../support/csv';
import { listFixture } from '../support/listFiles';
import { parseXlsx } from '../support/xlsx';
import { importArchive, otherPhone } from './support/archives';
import { textsIn } from './support/decoders';
import { expect, qr, test } from './support/fixtures';
import { storedImages } from './support/storage';
import { chooseListAction, chooseListFile, openLists } from './support/tourLists';

const ean = (text) => ({ format: 'ean13', text });

async function importList(app, name, content) {
  await openLists(app);
  await chooseListFile(app, name, content);
  await app.button('Use this list').click();
}

async function nameSession(app, name) {
  await app.openTotals();
  await app.button('Rename').click();
  await app.field('Session name').fill(name);
  await app.answer('Save');
  await app.button('Back').click();
}

/** From Scan, through the counter, and back. */
async function share(app, choice) {
  await app.openTotals();
  await app.button('Share').click();
  const file = await app.download(() => app.answer(choice));
  await app.button('Back').click();
  return file;
}

async function receive(app, archive) {
  await app.goTo('Settings');
  await importArchive(app, archive);
  await app.goTo('Scan');
}

test('a stocktake against a workbook, by two counters, over a break', async ({
  app,
  browser,
  baseURL,
}) => {
  const other = await otherPhone(browser, baseURL);
  await importList(other, 'Shop.xlsx', listFixture('shop.xlsx'));
  await other.scan(ean('4006381333931'));
  await other.enter('Quantity', '10');
  await other.scan(ean('0040000001232'));
  await other.enter('Quantity', '6');
  await nameSession(other, 'Back room');
  const theirs = await share(other, 'With photos');
  await other.page.context().close();

  await app.open();
  await importList(app, 'Shop.xlsx', listFixture('shop.xlsx'));
  await app.scan(ean('2001234567893'));
  await app.enter('Quantity', '144');
  await expect(app.text('144 of 144')).toBeVisible();
  await nameSession(app, 'Shelf 1');
  await app.open();
  await app.button('Continue last session (1)').click();
  await app.enter('Type a code', '978-1-86197-876-9');
  await app.button('Add one').click();
  await app.button('End session').click();
  await app.counter(0).waitFor();
  await app.scan(ean('4006381333931'));
  await app.button('Add one').click();
  await app.scan({ format: 'code128', text: '000731' });
  await expect(app.toast).toContainText('Not on list');
  await app.enter('Note', '-3 damaged');
  await nameSession(app, 'Shelf 2');
  await receive(app, theirs);
  await expect(app.text(/^4 of 5/)).toBeVisible();

  const { rows } = await parseXlsx((await share(app, 'Totals spreadsheet')).bytes);
  expect(rows).toMatchObject([
    { code: '2001234567893', name: 'Green tea 250 g', total: 144, difference: 0, 'Shelf 1': 144 },
    { code: '4006381333931', total: 12, difference: 0, 'Shelf 2': 2, 'Back room': 10 },
    { code: '9781861978769', format: 'typed', total: 2, difference: -1 },
    { name: 'Packing tape', total: 6, difference: 0 },
    { name: 'Candles', total: 0, difference: -20 },
    { code: '000731', total: 1, notes: '-3 damaged' },
  ]);
});

test('a two-day event with two doors', async ({ app: north, browser, baseURL }) => {
  const guests = `Order #,First Name,Last Name,Email,Quantity,Barcode #
7001,Guest,One,a@example.org,1,48213390017
7001,Guest,Two,a@example.org,1,48213390025
7002,Guest,Three,b@example.org,1,48213390033`;
  const [one, two] = [qr('48213390017'), qr('48213390025')];
  const south = await otherPhone(browser, baseURL);
  await north.open();
  for (const door of [north, south]) await importList(door, 'Fair.csv', guests);
  await south.scan(one);
  await receive(north, await share(south, 'With photos'));
  await north.scan(one);
  await expect(north.toast).toContainText(/Duplicate.*Guest One/);

  for (const door of [north, south]) {
    await door.open();
    await openLists(door);
    await chooseListAction(door, 'Fair', 'Use again');
  }
  await south.scan(two);
  await receive(north, await share(south, 'With photos'));
  await south.page.context().close();
  await north.scan(one);
  await expect(north.toast).toContainText(/Seen before.*Guest One/);
  await north.button('Type a code').click();
  await north.field('Code').fill('guest t');
  await north.button(/^Guest Two/).click();
  await expect(north.toast).toContainText(/Duplicate.*Guest Two/);

  const { rows } = await parseXlsx((await share(north, 'Totals spreadsheet')).bytes);
  expect(rows.map(({ name, total }) => [name, total])).toEqual([
    ['Guest One', 1],
    ['Guest Two', 2],
    ['Guest Three', 0],
  ]);
});

test('a survey with places, photos and notes, for a colleague', async ({ app, page, context }) => {
  await context.grantPermissions(['camera', 'geolocation']);
  await context.setGeolocation({ latitude: -33.86, longitude: 151.2, accuracy: 6 });
  await app.open('/settings');
  await app.toggle('Save location on scans').click();
  await app.goTo('Scan');
  await app.scan(qr('PUMP-7'));
  await expect(app.text(/±6 m/)).toBeVisible();
  await app.enter('Note', 'Seal is worn');

  // Leaving Scan ends the watch, as pocketing the phone for the walk would.
  await app.goTo('History');
  await context.setGeolocation({ latitude: -33.87, longitude: 151.21, accuracy: 9 });
  await app.goTo('Scan');
  await app.scan(qr('VALVE-2'));
  await expect(app.text(/±9 m/)).toBeVisible();
  await expect.poll(async () => Object.keys(await storedImages(page))).toHaveLength(2);

  const files = unzipped((await share(app, 'With photos')).bytes);
  const rows = parseCsv(Buffer.from(files['scans.csv']));
  expect(rows).toMatchObject([
    { text: 'PUMP-7', note: 'Seal is worn', latitude: '-33.86', accuracyM: '6' },
    { text: 'VALVE-2', note: '', latitude: '-33.87', accuracyM: '9' },
  ]);
  for (const { text, photo } of rows)
    expect(await textsIn(Buffer.from(files[`photos/${photo}`]))).toEqual([text]);
});
