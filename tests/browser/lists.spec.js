// Lists in the browser: from the picked file to the door and the stock report.
import { expect, qr, test } from './support/fixtures';
import { chooseListAction, chooseListFile, openLists } from './support/tourLists';
import { previewFile } from '../../lists/preview';
import { listFixture, pickedFile } from '../support/listFiles';

const GUESTS = `Order code;Attendee name;Product;Price;Checked in;Secret;E-mail
AB3XK;Guest Müller;Day pass;23,00;No;k3j4h5g6f7d8;a@example.org
AB3XK;Guest Two;Day pass;23,00;No;zz4qmwnebrvt;a@example.org
Q9PLM;Guest Three;Weekend;40,00;No;1a2b3c4d5e6f;c@example.org`;

test('a door: a name, a forgery, a second use after a restart, and the next day', async ({
  app,
}) => {
  await app.open();
  await openLists(app);
  await chooseListFile(app, 'Friday.csv', Buffer.from(GUESTS, 'latin1'));
  await expect(app.toggle('Each code is used once')).toBeChecked();
  await app.button('Use this list').click();

  await app.scan(qr('k3j4h5g6f7d8'));
  await expect(app.toast).toContainText(/Saved.*Guest Müller|Guest Müller.*Saved/);
  await app.scan(qr('k3j4h5g6f7d9'));
  await expect(app.toast).toContainText('Not on list');

  await app.open();
  await app.scan(qr('k3j4h5g6f7d8'));
  await expect(app.toast).toContainText('Duplicate');

  await app.goTo('History');
  await app.button('Lists').click();
  await expect(app.text('1 of 3 found')).toBeVisible();
  await chooseListAction(app, 'Friday', 'Use again');
  await expect(app.counter(0)).toBeVisible();
  await app.enter('Type a code', 'K3J4H5G6F7D8');
  await expect(app.toast).toContainText('Guest Müller');
  await expect(app.toast).not.toContainText('Duplicate');
});

test('check 11 with a list: a workbook is imported, counted and shared offline', async ({
  app,
  page,
  context,
}) => {
  await app.open('/settings');
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await app.goTo('Scan');
  await openLists(app);

  await chooseListFile(app, 'Old.xls', listFixture('stock.xls'));
  await expect(app.dialog).toContainText('.xls workbook');
  await app.answer('OK');
  await chooseListFile(app, 'Spring.xlsx', listFixture('cover.xlsx'));
  await expect(app.button('Sheet')).toContainText('Stock');
  await expect(app.toggle('Each code is used once')).not.toBeChecked();
  await expect(app.text('2 rows left out')).toBeVisible();
  await expect(app.text('Row 8')).toBeVisible();
  await app.button('Use this list').click();

  await app.scan({ format: 'ean13', text: '0040000001232' });
  await app.enter('Quantity', '7');
  await expect(app.text('7 of 12')).toBeVisible();
  await app.openTotals();
  await app.radio('Missing').click();
  await expect(app.text('Bolts, M6 "long"')).toBeVisible();
  await app.button('Share').click();
  const { bytes } = await app.download(() => app.answer('Totals spreadsheet'));
  const { entries } = await previewFile(pickedFile(bytes));
  expect(entries.map(({ expected }) => expected)).toEqual([7, 0, 0]);
});

test('the sample list shows a name, a forgery and a missing item', async ({
  app,
  page,
  context,
}) => {
  await context.clearPermissions();
  await app.open();
  await page.evaluate(() => (window.testCamera.fault = 'NotFoundError'));
  await app.button('Grant access').click();
  await openLists(app);
  await app.button('Try the sample list').click();
  await app.button('Use this list').click();
  await app.button('Use sample codes').click();
  await expect(app.toast).toContainText('Green tea', { timeout: 30000 });
  await expect(app.toast).toContainText(/Not on list.*TICKET-0071/, { timeout: 45000 });
  await app.openTotals();
  await app.radio('Missing').click();
  await expect(app.text('First-aid kit')).toBeVisible();
});
