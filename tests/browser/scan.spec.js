import { expect, qr, test } from './support/fixtures';
import { tapIntoSqlite } from './support/storage';

test('check 1: five barcodes in a row give five records, without leaving the preview', async ({
  app,
}) => {
  const codes = [
    qr('first'),
    { format: 'ean13', text: '2001234567893' },
    { format: 'code128', text: 'BIN-A42' },
    { format: 'datamatrix', text: 'PUMP-7' },
    { format: 'pdf417', text: 'MANIFEST 7' },
  ];
  await app.open();
  await expect(app.counter(0)).toBeVisible();
  await app.scan(...codes);

  await expect(app.counter(5)).toBeVisible();
  expect(await app.cameraState()).toEqual({ opened: 1, live: 1 });
  expect(await app.exportAll()).toMatchObject(codes);
  expect(await app.cameraState()).toEqual({ opened: 1, live: 0 });
});

test('check 2: a code held for 3 s, and through a visit to its detail, gives one record', async ({
  app,
}) => {
  await app.open();
  await app.loadCodes([qr('held')]);
  await app.hold('held');
  await app.counter(1).waitFor();
  await app.show('held', 3000);
  await app.row(/held/).click();
  await app.button('Show as QR').waitFor();
  await app.page.waitForTimeout(2000);
  await app.button('Back').click();
  await app.show('held');
  expect(await app.exportAll()).toMatchObject([qr('held')]);
});

test('check 3: a ticket again within 60 s is a duplicate, with an amber toast and a long buzz', async ({
  app,
  page,
}) => {
  await app.open();
  await app.chooseOption('1 min');
  await app.scan(qr('TKT-0017'));
  await app.show(null, 3500);
  await app.scan(qr('TKT-0017'));

  await expect(app.toast).toContainText(/Duplicate.*×2.*TKT-0017/);
  await expect(app.toast).toHaveCSS('background-color', 'rgb(255, 159, 10)');
  expect((await page.evaluate(() => window.vibrations)).map((pattern) => pattern.length)).toEqual([
    1, 5,
  ]);
  await app.goTo('History');
  await expect(app.row(/TKT-0017, QR, Duplicate/)).toHaveCount(1);
  await expect(app.text('2 scans · 1 duplicate')).toBeVisible();
});

test('Undo acts on the scan shown when the finger went down', async ({ app, page }) => {
  await app.open();
  await app.scan(qr('stray'));
  await app.button('Undo').hover();
  await page.mouse.down();
  await app.scan(qr('wanted'));
  await page.mouse.up();
  await expect(app.counter(1)).toBeVisible();
  expect(await app.exportAll()).toMatchObject([qr('wanted')]);
});

test('a full disk pauses the scanner until dismissed', async ({ app, page }) => {
  const long = qr('7'.repeat(1500));
  const runSql = await tapIntoSqlite(page);
  await app.open();
  await app.loadCodes([long]);
  await runSql('VACUUM; PRAGMA max_page_count = 1');
  await app.hold(long.text);
  await expect(app.dialog).toContainText('Device storage full — scan not saved');
  await expect(app.dialog).not.toContainText('Cause');
  await runSql('PRAGMA max_page_count = 1000000');
  await app.answer('Dismiss');
  await expect(app.counter(1)).toBeVisible();
});

test('with no camera, the sample codes scan', async ({ app, page, context }) => {
  await context.clearPermissions();
  await app.open();
  await page.evaluate(() => (window.testCamera.fault = 'NotFoundError'));
  await app.button('Grant access').click();
  await app.button('Use sample codes').click();
  await expect(app.toast).toContainText(/Duplicate.*TICKET-0017/);
  await expect(app.toast).toContainText('example.org/manual', { timeout: 15000 });
  await expect(app.counter(7)).toBeVisible();
});
