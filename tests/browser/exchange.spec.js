// Handing work over between phones, each of which is a browser context of its own.
import { unzipped } from '../support/archives';
import { parseXlsx } from '../support/xlsx';
import { backUp, importArchive, otherPhone } from './support/archives';
import { expect, qr, test } from './support/fixtures';
import { storedImages } from './support/storage';

const UPC = { format: 'upca', text: '040000001232' };
const BIN = { format: 'code128', text: '000731' };

/** Names the one session that has no name yet, and shares it With photos. */
async function handOver(app, name) {
  await app.goTo('History');
  await app.button(/^Session actions(?!.*Aisle)/).click();
  await app.answer('Rename');
  await app.field('Session name').fill(name);
  await app.answer('Save');
  await app.button(new RegExp(`^Session actions.*${name}`)).click();
  await app.answer('Share');
  return app.download(() => app.answer('With photos'));
}

test('two counters’ archives are pooled into one Totals spreadsheet, offline', async ({
  app,
  browser,
  baseURL,
}) => {
  const other = await otherPhone(browser, baseURL);
  await other.scan(UPC);
  await other.enter('Quantity', '12');
  await other.scan(BIN);
  const first = await handOver(other, 'Aisle 1');
  await other.goTo('Scan');
  await other.button('End session').click();
  await other.enter('Type a code', UPC.text);
  const second = await handOver(other, 'Aisle 2');
  await other.page.context().close();

  await app.open('/settings');
  await app.page.context().setOffline(true);
  for (const archive of [first, second]) await importArchive(app, archive);
  await app.goTo('History');
  await app.button('Select').click();
  await app.button('Select all').click();
  await app.button('Totals').click();
  await app.button('Share').click();
  const { name, bytes } = await app.download(() => app.answer('Totals spreadsheet'));

  expect(name).toMatch(/^totals-.*\.xlsx$/);
  expect((await parseXlsx(bytes)).rows).toEqual([
    { code: UPC.text, format: 'upc_a', total: 13, 'Aisle 1': 12, 'Aisle 2': 1, notes: null },
    { code: BIN.text, format: 'code128', total: 1, 'Aisle 1': 1, 'Aisle 2': 0, notes: null },
  ]);
});

test('a whole history moves to an empty app, with its photos', async ({
  app,
  browser,
  baseURL,
}) => {
  const old = await otherPhone(browser, baseURL);
  const photosOf = async ({ page }) => Object.keys(await storedImages(page));
  for (const [at, code] of [qr('Склад 5'), BIN].entries()) {
    await old.scan(code);
    await expect.poll(() => photosOf(old)).toHaveLength(at + 1);
  }
  await old.enter('Note', 'Seal is worn');
  await old.goTo('Create');
  await old.field('Text').fill('Gate 4');
  await old.button('Save').click();
  await old.row('Gate 4').waitFor();
  await old.goTo('Settings');
  await old.radio('Dark').click();
  const [backup, scans] = [await backUp(old), await old.exportAll()];
  await old.page.context().close();

  await app.open('/settings');
  await importArchive(app, backup);
  await expect(app.radio('Dark')).toBeChecked();
  await app.open('/settings');
  expect(await app.exportAll()).toEqual(scans);
  await app.goTo('Create');
  await expect(app.row('Gate 4')).toBeVisible();
  await app.goTo('History');
  await app.row('Склад 5').click();
  const photo = app.button('Photo of the code').locator('img');
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(100);

  await app.button('Back').click();
  const imagesIn = ({ bytes }) =>
    Object.entries(unzipped(bytes)).filter(([path]) => /\.(jpg|png)$/.test(path));
  expect(imagesIn(backup)).toHaveLength(3);
  expect(imagesIn(await backUp(app))).toEqual(imagesIn(backup));
});
