// What the browser's decoder makes of a code, and the camera's stills, zoom and faults.
import { existsSync, readFileSync } from 'node:fs';

import { bytesOf, textsIn } from './support/decoders';
import { dataUri } from './support/driver';
import { expect, qr, test } from './support/fixtures';
import { storedImages } from './support/storage';
import { FORMAT_NAMES } from '../../constants/formats';

const PHOTOS = '../shared/photos';

async function holdForPhoto(app, scene, count) {
  await app.hold(scene);
  await expect.poll(async () => Object.keys(await storedImages(app.page)).length).toBe(count);
}

test('Code 39 is saved exactly, and Codabar without its start and stop letters', async ({
  app,
}) => {
  const tags = ['4410/F2', '+H12345', '100209'].map((text) => ({ format: 'code39', text }));
  await app.open();
  await app.scan(...tags, { format: 'codabar', text: 'A21234000567890B' });
  const rows = await app.exportAll();
  expect(rows.map(({ text }) => text)).toEqual(['4410/F2', "'+H12345", '100209', '21234000567890']);
});

test('binary tickets that differ in one byte are two codes, shown as binary', async ({ app }) => {
  const ticket = (last) => ({ ...qr(`TKT^255^254^001^${last}`), drawing: { parse: true } });
  await app.open();
  await app.scan(ticket(200), ticket(201));
  await expect(app.toast).toContainText('Saved');
  await app.text('Saved').click();
  await expect(app.text(/holds binary data/)).toBeVisible();
  await expect(app.button('Show as QR')).toBeHidden();
});

test('a code held while the page is blocked for 1.7 s gives one record', async ({ app, page }) => {
  await app.open();
  await app.loadCodes([qr('held')]);
  await app.show('held');
  await page.evaluate(() => {
    for (const end = performance.now() + 1700; performance.now() < end;);
  });
  await app.show('held');
  expect(await app.exportAll()).toMatchObject([qr('held')]);
});

test('a browser that gives no frames of a track reads those that it shows', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => delete window.MediaStreamTrackProcessor);
  await app.open();
  await app.scan({ format: 'ean13', text: '2001234567893' });
  await expect(app.toast).toContainText('2001234567893');
});

test('each thumbnail decodes to its own code, and still shows after a reload', async ({ app }) => {
  const codes = [qr('photo one'), { format: 'code128', text: 'PHOTO-2' }];
  await app.open();
  await app.loadCodes(codes);
  for (const [at, { text }] of codes.entries()) await holdForPhoto(app, text, at + 1);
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

test('zoom magnifies the preview, the aim and the photo alike, with no restart', async ({
  app,
  page,
}) => {
  const videoWidth = async () => (await page.locator('video').boundingBox()).width;
  await app.open();
  await app.loadCodes([qr('pushed out'), qr('small')]);
  await app.button('Zoom in').click();
  await expect.poll(videoWidth).toBeCloseTo(780, 0);
  // In the guide with no zoom, and outside it at twice the size.
  await app.show([{ name: 'pushed out', y: -160, width: 120 }], 700);
  await holdForPhoto(app, [{ name: 'small', x: 50, y: 70, width: 110 }], 1);
  await app.hold(null);
  await app.button('Zoom out').click();
  await expect.poll(videoWidth).toBe(390);

  const device = await page.context().newCDPSession(page);
  const touch = (type, ...xs) =>
    device.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xs.map((x, id) => ({ id, x, y: 400 })),
    });
  await touch('touchStart', 175, 215);
  for (let spread = 25; spread <= 150; spread += 5)
    await touch('touchMove', 195 - spread, 195 + spread);
  await touch('touchEnd');
  await expect.poll(videoWidth).toBeGreaterThan(780);
  expect(await app.cameraState()).toEqual({ opened: 1, live: 1 });

  await app.goTo('History');
  await expect(app.row('pushed out')).toBeHidden();
  const photo = await app.row('small').locator('img').getAttribute('src');
  expect(await textsIn(bytesOf(photo))).toEqual(['small']);
});

test('a track that ends with a code in view stays unavailable, until a retry', async ({
  app,
  page,
}) => {
  await app.open();
  await app.loadCodes([qr('in view')]);
  await app.show('in view');
  await page.evaluate(() => {
    const [track] = document.querySelector('video').srcObject.getVideoTracks();
    track.dispatchEvent(new Event('ended'));
  });
  await app.text('Camera unavailable').waitFor();
  await page.waitForTimeout(1500);
  await app.button('Retry').click();
  await app.scan(qr('works'));
  expect(await app.cameraState()).toEqual({ opened: 2, live: 1 });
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
  await expect.poll(() => app.cameraState()).toEqual({ opened: 1, live: 0 });
});

test('at least 53 of 55 photographed codes are saved, in all 13 formats, and nothing wrong', async ({
  app,
}) => {
  if (!existsSync(PHOTOS)) console.log(`The photo test did not run: ${PHOTOS} is absent.`);
  test.skip(!existsSync(PHOTOS), `${PHOTOS} is absent`);
  test.setTimeout(300 * 1000);
  const photos = JSON.parse(readFileSync(`${PHOTOS}/manifest.json`));
  await app.open();
  await app.chooseOption(/^Everything in view/);
  for (const { file } of photos)
    await app.loadImage(file, dataUri(readFileSync(`${PHOTOS}/${file}`)));
  for (const { file } of photos) {
    const before = await app.count();
    for (let turn = 0; turn < 3 && (await app.count()) === before; turn += 1) await app.show(file);
  }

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
