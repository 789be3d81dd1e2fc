import { existsSync, readFileSync } from 'node:fs';

import { bytesOf, textsIn } from './support/decoders';
import { dataUri } from './support/driver';
import { expect, qr, test } from './support/fixtures';
import { storedImages, tapIntoSqlite } from './support/storage';
import { FORMAT_NAMES } from '../../constants/formats';

const PHOTOS = '../shared/photos';
const camera = (page) =>
  page.evaluate(() => ({ opened: window.testCamera.opened, live: window.testCamera.live() }));

test('check 1: five barcodes in a row give five records, without leaving the preview', async ({
  app,
  page,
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
  await app.loadCodes(codes);
  await app.play(codes.map(({ text }) => [text, 600]));

  await expect(app.counter(5)).toBeVisible();
  expect(await camera(page)).toEqual({ opened: 1, live: 1 });
  expect(await app.exportAll()).toMatchObject(codes);
  expect(await camera(page)).toEqual({ opened: 1, live: 0 });
});

test('check 2: a code held for 3 s, and through a visit to its detail, gives one record', async ({
  app,
}) => {
  await app.open();
  await app.loadCodes([qr('held')]);
  await app.play([['held', 3000]]);
  await app.hold('held');
  await app.text('Saved').click();
  await app.button('Show as QR').waitFor();
  await app.page.waitForTimeout(2000);
  await app.button('Back').click();
  await app.play([['held', 1000]]);
  expect(await app.exportAll()).toMatchObject([qr('held')]);
});

test('check 3: a ticket again within 60 s is a duplicate, with an amber toast and a long buzz', async ({
  app,
  page,
}) => {
  await app.open();
  await app.chooseOption('1 min');
  await app.scan(qr('TKT-0017'));
  await app.play([[null, 3500]]);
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

test('each thumbnail decodes to its own code, and still shows after a reload', async ({
  app,
  page,
}) => {
  const codes = [qr('photo one'), { format: 'code128', text: 'PHOTO-2' }];
  await app.open();
  await app.scan(...codes);
  await expect.poll(async () => Object.keys(await storedImages(page)).length).toBe(2);
  await app.open('/history');

  for (const { text } of codes) {
    const image = app.row(text).locator('img');
    expect(await textsIn(bytesOf(await image.getAttribute('src')))).toEqual([text]);
    const longerSide = await image.evaluate((element) =>
      Math.max(element.naturalWidth, element.naturalHeight),
    );
    expect(longerSide).toBeLessThanOrEqual(480);
  }
});

test('a full disk pauses the scanner until dismissed', async ({ app, page }) => {
  const long = qr('7'.repeat(1500));
  const runSql = await tapIntoSqlite(page);
  await app.open();
  await app.loadCodes([long]);
  await runSql('PRAGMA max_page_count = 1');
  await app.hold(long.text);
  await expect(app.dialog).toContainText('Device storage full — scan not saved');
  await expect(app.dialog).not.toContainText('Cause');
  await runSql('PRAGMA max_page_count = 1000000');
  await app.answer('Dismiss');
  await expect(app.counter(1)).toBeVisible();
});

for (const fault of ['NotReadableError', 'hang']) {
  test(`a camera that gives ${fault} is unavailable, until a retry works`, async ({
    app,
    page,
  }) => {
    await app.open('/history');
    await page.evaluate((name) => (window.testCamera.fault = name), fault);
    await app.goTo('Scan');
    await expect(app.text('Camera unavailable')).toBeVisible();
    await page.evaluate(() => (window.testCamera.fault = null));
    await app.button('Retry').click();
    await app.scan(qr('works'));
    await expect(app.text('Camera unavailable')).toBeHidden();
  });
}

test('a camera that opens after Scan was left is switched off', async ({ app, page }) => {
  await app.open('/history');
  await page.evaluate(() => (window.testCamera.fault = 'slow'));
  await app.goTo('Scan');
  await page.locator('video').waitFor();
  await app.goTo('History');
  await expect.poll(() => camera(page)).toEqual({ opened: 1, live: 0 });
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

test('at least 53 of 55 photographed codes are saved, in all 13 formats, and nothing wrong', async ({
  app,
}) => {
  if (!existsSync(PHOTOS)) console.log(`The photo test did not run: ${PHOTOS} is absent.`);
  test.skip(!existsSync(PHOTOS), `${PHOTOS} is absent`);
  test.setTimeout(180 * 1000);
  const photos = JSON.parse(readFileSync(`${PHOTOS}/manifest.json`));
  await app.open();
  for (const { file } of photos)
    await app.loadImage(file, dataUri(readFileSync(`${PHOTOS}/${file}`)));
  await app.play(photos.map(({ file }) => [file, 800]));

  const rows = await app.exportAll();
  const sources = rows.map(({ format, text }) =>
    photos.find(
      (photo) =>
        photo.format === format &&
        [photo.text, ...(photo.alsoAccept ?? [])].includes(text.replace(/^'(?=[-+=@])/, '')),
    ),
  );
  const missed = photos.filter((photo) => photo.text && !sources.includes(photo));
  console.log(`${rows.length} saved; missed: ${missed.map((photo) => photo.file).join(', ')}`);
  expect(rows.filter((_, at) => !sources[at])).toEqual([]);
  expect(new Set(sources).size).toBe(rows.length);
  expect(rows.length).toBeGreaterThanOrEqual(53);
  expect(new Set(rows.map((row) => row.format))).toEqual(new Set(FORMAT_NAMES));
});
