import { readQrPng } from './support/decoders';
import { expect, qr, test } from './support/fixtures';

async function openDetail(app, text) {
  await app.open();
  await app.scan(qr(text));
  await app.text('Saved').click();
}

async function scanWithTagging(app, ...texts) {
  await app.open('/settings');
  await app.toggle('Save location on scans').click();
  await app.goTo('Scan');
  await app.scan(...texts.map(qr));
}

test('check 4: with location allowed, the detail shows coordinates and accuracy', async ({
  app,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -33.86, longitude: 151.2093, accuracy: 12 });
  await scanWithTagging(app, 'asset');
  await app.text('Saved').click();
  await expect(app.text('-33.860000, 151.209300 ±12 m')).toBeVisible();
  await app.button('Back').click();
  expect(await app.exportAll()).toMatchObject([{ latitude: '-33.86', longitude: '151.2093' }]);
});

test('check 5: with location denied, the scan is saved as denied and the banner shows once', async ({
  app,
}) => {
  const banner = app.text(/saved without a place/);
  await scanWithTagging(app, 'first');
  await expect(banner).toBeVisible();
  await app.button('Dismiss').click();
  await app.scan(qr('second'));
  await expect(banner).toBeHidden();
  await app.text('Saved').click();
  await expect(app.text('Permission denied')).toBeVisible();
});

test('check 6: an edit shows the new text, the note and the original, and Share sends both', async ({
  app,
}) => {
  await openDetail(app, 'BIN-A42');
  await app.button('Edit').click();
  await app.field('Text').fill('BIN-A43');
  await app.field('Note').fill('Label is torn');
  await app.button('Save').click();
  for (const text of ['BIN-A43', 'Label is torn', 'Edited', 'BIN-A42'])
    await expect(app.text(text)).toBeVisible();
  const { bytes } = await app.download(() => app.button('Share').click());
  expect(bytes.toString()).toBe('BIN-A43\nLabel is torn');
});

test('check 7: empty text is refused, and the record stays as it was', async ({ app }) => {
  await openDetail(app, 'unchanged');
  await app.button('Edit').click();
  await app.field('Text').fill('  ');
  await app.button('Save').click();
  await expect(app.text('Text cannot be empty')).toBeVisible();
  await app.button('Cancel').click();
  await app.button('Back').click();
  expect(await app.exportAll()).toMatchObject([{ text: 'unchanged', edited: 'false' }]);
});

test('Copy, Show as QR, the other scans of a code, and Delete', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open();
  await app.scan(qr('Tür 3'));
  await app.enter('Type a code', 'Tür 3');
  await app.text(/^(Seen before|Duplicate)$/).click();
  await expect(app.text('Also scanned 1 other time')).toBeVisible();
  await app.button('Copy').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Tür 3');

  await app.button('Show as QR').click();
  expect(
    readQrPng(await app.dialog.getByRole('img', { name: 'QR code preview' }).screenshot()).text,
  ).toBe('Tür 3');
  await app.answer('Close');
  await app.button('Delete').click();
  await app.answer('Delete');
  await expect(app.counter(1)).toBeVisible();
});

test("the browser's Back takes a question away with its screen", async ({ app, page }) => {
  await openDetail(app, 'kept');
  await app.button('Delete').click();
  await page.goBack();
  await expect(app.dialog).toBeHidden();
  await expect(app.counter(1)).toBeVisible();
});
