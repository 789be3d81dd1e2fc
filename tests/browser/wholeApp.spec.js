import { readQrPng } from './support/decoders';
import { createDriver } from './support/driver';
import { expect, qr, test } from './support/fixtures';

test('check 11: offline after loading, scanning, editing, creating and exporting all work', async ({
  app,
  page,
  context,
}) => {
  await app.open('/settings');
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await app.goTo('Scan');
  await app.scan(qr('offline'));
  await app.text('Saved').click();
  await app.button('Edit').click();
  await app.field('Note').fill('no signal');
  await app.button('Save').click();
  await app.button('Back').click();
  await app.goTo('History');
  await expect(app.row('offline').locator('img')).toHaveCount(1);

  await app.goTo('Create');
  await app.field('Text').fill('made offline');
  await app.button('Save').click();
  await app.row('made offline').click();
  await app.button('Save to photos').waitFor();
  expect(readQrPng((await app.download(() => app.button('Share').click())).bytes).text).toBe(
    'made offline',
  );
  await app.button('Back').click();
  expect(await app.exportAll()).toMatchObject([{ text: 'offline', note: 'no signal' }]);
});

test('a second tab says that history could not be opened, and opens it once the first has gone', async ({
  app,
  context,
  baseURL,
}) => {
  await app.open();
  await app.scan(qr('kept'));
  const second = await createDriver(await context.newPage(), baseURL);
  await second.open();
  await expect(second.text(/open in another tab/)).toBeVisible();
  await app.page.close();
  await second.button('Retry').click();
  await expect(second.button('Continue last session (1)')).toBeVisible();
});

test('settings take effect at once and survive a reload', async ({ app, page }) => {
  const switches = {
    'Duplicate alert': false,
    Vibration: false,
    Sound: true,
    'Save thumbnails': false,
  };
  await app.open('/settings');
  for (const name of Object.keys(switches)) await app.toggle(name).click();
  await app.radio('Any time').click();
  await app.checkbox('Code 128').click();
  await app.goTo('Scan');
  await app.loadCodes([{ format: 'code128', text: 'IGNORED' }]);
  await app.play([['IGNORED', 600]]);
  await app.scan(qr('read'));
  expect(await page.evaluate(() => window.vibrations)).toEqual([]);

  await app.open('/settings');
  for (const [name, checked] of Object.entries(switches))
    await expect(app.toggle(name)).toBeChecked({ checked });
  await expect(app.radio('Any time')).toBeChecked();
  await app.goTo('History');
  await expect(app.text('1 scan')).toBeVisible();
  await expect(app.row('read').locator('img')).toHaveCount(0);
});
