import { AxeBuilder } from '@axe-core/playwright';
import { PNG } from 'pngjs';

import { readQrPng } from './support/decoders';
import { createDriver } from './support/driver';
import { expect, qr, test } from './support/fixtures';
import { tourApp } from './support/tour';

// The camera and the image viewer are black in both themes.
const ALWAYS_DARK = /^(scan-|viewer)/;

/** What breaks the layout rules on the screen: small targets, and anything wider than the page. */
function findLayoutFaults() {
  const controls = document.querySelectorAll(
    'button, a, input, textarea, [role=radio], [role=checkbox], [role=switch]',
  );
  return [...controls].flatMap((control) => {
    if (!control.checkVisibility() || control.closest('[inert], [aria-hidden=true]')) return [];
    const { width, height, left, right } = control.getBoundingClientRect();
    const scrollsSideways = control.closest('[aria-label="Format filter"]');
    const outside = !scrollsSideways && (left < 0 || right > window.innerWidth);
    return Math.min(width, height) < 44 || outside
      ? [`${control.ariaLabel}: ${width}×${height} at ${left}`]
      : [];
  });
}

/** The themes of the page's ground, the tab bar and any dialog, by their colours. */
async function themesShown(page, name) {
  const { data, width } = PNG.sync.read(await page.screenshot());
  const themeOf = (red) => (red > 110 ? 'light' : 'dark');
  const dialog = page.getByRole('dialog');
  const parts =
    (await dialog.count()) > 0 ? [dialog] : await page.getByRole('tablist').locator('..').all();
  const colours = await Promise.all(
    parts.map((part) => part.evaluate((element) => getComputedStyle(element).backgroundColor)),
  );
  const themes = colours.map((colour) => themeOf(Number(colour.match(/\d+/)[0])));
  return ALWAYS_DARK.test(name) ? themes : [...themes, themeOf(data[(400 * width + 2) * 4])];
}

for (const { width, height, theme, device } of [
  { width: 390, height: 844, theme: 'Dark', device: 'light' },
  { width: 320, height: 568, theme: 'Light', device: 'dark' },
]) {
  test(`check 12, access and layout: every screen at ${width} wide in ${theme}, on a ${device} device`, async ({
    app,
    page,
  }) => {
    test.setTimeout(300 * 1000);
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme: device });
    async function chooseTheme() {
      await app.goTo('Settings');
      await app.radio(theme).click();
      await app.goTo('Scan');
    }

    await tourApp(
      app,
      async (name) => {
        await page.waitForTimeout(250);
        expect
          .soft(
            (await themesShown(page, name)).filter((shown) => shown !== theme.toLowerCase()),
            name,
          )
          .toEqual([]);
        expect.soft(await page.evaluate(findLayoutFaults), name).toEqual([]);
        const { violations } = await new AxeBuilder({ page })
          .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
          .analyze();
        expect
          .soft(
            violations.flatMap(({ id, nodes }) =>
              nodes.map((node) => `${id}: ${node.html.slice(0, 160)}`),
            ),
            name,
          )
          .toEqual([]);
      },
      chooseTheme,
    );
  });
}

test('check 12: System follows the device live', async ({ app, page }) => {
  await app.open('/settings');
  await app.button('Delete all history').click();
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expect.poll(() => themesShown(page, 'settings')).toEqual([colorScheme, colorScheme]);
  }
});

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
  await expect(app.text(/^1 scan ·/)).toBeVisible();
  await expect(app.row('read').locator('img')).toHaveCount(0);
});
