import { bundleForNode } from '../support/bundleForNode';
import { expect, qr, test } from './support/fixtures';
import { databaseFilesHold, replaceDatabase, storedImages, tapIntoSqlite } from './support/storage';

const { seedDatabase } = require(bundleForNode('tests/support/workload.js'));

/** Opens History on sessions of these sizes, oldest first. */
async function openHistory(app, ...sizes) {
  const path = test.info().outputPath('seeded.db');
  const total = sizes.reduce((sum, size) => sum + size);
  await seedDatabase(path, total, { sessionSize: (session) => sizes[session] });
  await app.open();
  await replaceDatabase(app.page, path);
  await app.open('/history');
}

const rows = (app) => app.row(/\d\d:\d\d:\d\d/);

test('search and format chips narrow the list, which stays current', async ({ app }) => {
  await app.open('/history');
  await app.button('Start scanning').click();
  await app.scan(qr('Ärger'), { format: 'code128', text: 'AX1' });
  await app.goTo('History');
  await expect(rows(app)).toHaveText([/AX1/, /Ärger/]);
  await app.field('Search scans').fill(' ärger ');
  await expect(rows(app)).toHaveText([/Ärger/]);
  await app.field('Search scans').fill('A_1');
  await app.button('Show all scans').click();
  await expect(app.field('Search scans')).toHaveValue('');
  await app.radio('Code 128').click();
  await expect(rows(app)).toHaveText([/AX1/]);

  await app.row('AX1').click();
  await app.button('Edit').click();
  await app.field('Note').fill('dented');
  await app.button('Save').click();
  await app.button('Back').click();
  await expect(app.row(/AX1.*has a note/)).toBeVisible();
});

test('a long list pages in, recycles its rows, and keeps its place on return from a detail', async ({
  app,
  page,
}) => {
  await openHistory(app, 5, 2000);
  const list = page.getByTestId('history-list');
  await page.mouse.move(195, 500);
  await expect
    .poll(
      async () => (await page.mouse.wheel(0, 3000), list.evaluate((element) => element.scrollTop)),
      { intervals: [50], timeout: 30000 },
    )
    .toBeGreaterThan(25000);
  await page.waitForTimeout(500);
  expect(await rows(app).count()).toBeLessThan(60);

  const inMiddle = () =>
    page.evaluate(() => document.elementFromPoint(195, 500).closest('[aria-label]')?.ariaLabel);
  if (!(await inMiddle())) await list.evaluate((element) => element.scrollBy(0, 30));
  const before = await inMiddle();
  await page.mouse.click(195, 500);
  await app.button('Back').click();
  await page.waitForTimeout(500);
  expect(await inMiddle()).toBe(before);

  await app.button('Collapse all sessions').click();
  await app.button(/ 5 scans/).click();
  await expect(rows(app)).toHaveCount(5);
  await app.field('Search scans').fill('manifest');
  await expect(app.row(/^MANIFEST/).first()).toBeVisible();
});

test('a session is renamed, totalled, shared, continued, and deleted after a prompt', async ({
  app,
}) => {
  await openHistory(app, 3, 212);
  await app.sessionMenu('Rename');
  await app.field('Session name').fill('  Aisle 4 ');
  await app.answer('Save');
  await app.text('Aisle 4').waitFor();

  const share = (choice) => () => app.sessionMenu('Share').then(() => app.answer(choice));
  const scans = await app.downloadCsv(share('Scans CSV'));
  const totals = await app.downloadCsv(share('Totals CSV'));
  const { bytes } = await app.download(share('Text'));
  expect(scans).toHaveLength(212);
  expect(totals.reduce((sum, { count }) => sum + Number(count), 0)).toBe(212);
  expect(bytes.toString().split('\n')).toEqual(scans.map((scan) => scan.text));
  await app.sessionMenu('Totals');
  await expect(app.text(`×${totals[0].count}`)).toBeVisible();
  await app.button('Back').click();

  await app.sessionMenu('Continue');
  await expect(app.counter(212)).toBeVisible();
  await app.goTo('History');
  await app.sessionMenu('Delete');
  await expect(app.dialog).toContainText(/Aisle 4.*212 scans/);
  await app.answer('Cancel');
  await expect(app.text(/^212 scans/)).toBeVisible();
  await app.sessionMenu('Delete');
  await app.answer('Delete');
  await expect(rows(app)).toHaveCount(3);
  await app.goTo('Scan');
  await expect(app.counter(0)).toBeVisible();
});

test('select-all reaches rows that are not loaded, for a session and for a search', async ({
  app,
}) => {
  await openHistory(app, 500, 1500);
  const all = await app.exportAll();
  const bins = all.filter((row) => row.text.startsWith('BIN-'));
  await app.goTo('History');
  await app.button('Select').click();
  await app.checkbox(/^Select all in/).click();
  await expect(app.text('1,500 selected')).toBeVisible();
  await app
    .checkbox(/\d\d:\d\d:\d\d/)
    .first()
    .click();
  expect(await app.downloadCsv(() => app.button('Share selected').click())).toEqual(
    all.slice(500, -1),
  );

  await app.field('Search scans').fill('bin-');
  await expect(app.text('0 selected')).toBeVisible();
  await app.button('Select all').click();
  await app.button('Delete selected').click();
  await expect(app.dialog).toContainText(`Delete ${bins.length} scans?`);
  await app.answer('Delete');
  await expect(app.text('No matching scans')).toBeVisible();
  expect(await app.exportAll()).toEqual(all.filter((row) => !bins.includes(row)));
});

test('a long export shows its progress, and a cancelled one shares nothing', async ({
  app,
  page,
}) => {
  const runSql = await tapIntoSqlite(page);
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await openHistory(app, 3);
  await app.goTo('Settings');
  await app.text('3 scans in 1 session').waitFor();
  // Keeps the database busy for some seconds.
  await runSql(
    'WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n LIMIT 1e7) SELECT count(*) FROM n',
  );
  await app.button('Export all history').click();
  await expect(app.text(/^Exporting/)).toBeVisible();
  await app.button('Cancel').click();
  await expect(app.text(/^Exporting/)).toBeHidden({ timeout: 60000 });
  expect(downloads).toEqual([]);
  await expect(app.dialog).toBeHidden();
});

test('Delete all history asks twice, and leaves no text and no scan image', async ({
  app,
  page,
}) => {
  await app.open();
  await app.scan(qr('SECRET-1'), qr('SECRET-2'));
  await expect.poll(async () => Object.keys(await storedImages(page)).length).toBe(2);
  expect(await databaseFilesHold(page, 'SECRET')).toBe(true);

  await app.goTo('Settings');
  await app.button('Delete all history').click();
  await expect(app.dialog).toContainText(/2 scans in 1 session.*Created codes and settings stay/);
  await app.answer('Delete');
  await app.answer('Delete everything');
  await expect(app.text('History deleted')).toBeVisible();
  expect([await databaseFilesHold(page, 'SECRET'), await storedImages(page)]).toEqual([false, {}]);
  await app.goTo('History');
  await expect(app.text('No scans yet')).toBeVisible();
});
