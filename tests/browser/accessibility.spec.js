// Every screen's theme, layout and access, with ordinary and with the largest text.
import { AxeBuilder } from '@axe-core/playwright';
import { PNG } from 'pngjs';

import { expect, test } from './support/fixtures';
import { settle, withLargeText } from './support/largeText';
import { findLayoutFaults } from './support/layoutFaults';
import { tourApp } from './support/tour';

// The camera and the image viewer are black in both themes.
const ALWAYS_DARK = /^(scan-|viewer)/;
// A folder for a picture of each screen.
const SCREENSHOTS = process.env.SCREENSHOTS;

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

async function accessFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, so axe needs no second page to gather their results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`),
  );
}

// A theme changes only colours, and a width only the layout, so two tours cover both of each.
for (const { width, height, theme, device } of [
  { width: 390, height: 844, theme: 'Dark', device: 'light' },
  { width: 320, height: 568, theme: 'Light', device: 'dark' },
]) {
  test(`check 12, access and layout: every screen at ${width} wide in ${theme}, on a ${device} device`, async ({
    app,
    page,
  }) => {
    test.setTimeout(600 * 1000);
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme: device });
    const faults = [];

    async function layoutFaults(name) {
      if (SCREENSHOTS) await page.screenshot({ path: `${SCREENSHOTS}/${width}-${name}.png` });
      return page.evaluate(findLayoutFaults);
    }

    async function visit(name) {
      const note = (found, where = name) =>
        faults.push(...found.map((fault) => `${where}: ${fault}`));
      await settle(page);
      note(await layoutFaults(name));
      note(await withLargeText(page, () => layoutFaults(`${name}-large`)), `${name}, large text`);
      note(
        (await themesShown(page, name))
          .filter((shown) => shown !== theme.toLowerCase())
          .map((shown) => `a part is ${shown}`),
      );
      note(await accessFaults(page));
    }

    async function chooseTheme() {
      await app.goTo('Settings');
      await app.radio(theme).click();
      await app.goTo('Scan');
    }

    try {
      await tourApp(app, visit, chooseTheme);
    } finally {
      expect.soft(faults).toEqual([]);
    }
  });
}

test('large text stops at each text’s own limit, and the layout check sees what it breaks', async ({
  app,
  page,
}) => {
  await app.open('/settings');
  const texts = [
    page.getByRole('heading', { name: 'Settings' }),
    app.text('Vibration'),
    app.text('Create'),
  ];
  const sizes = () =>
    Promise.all(
      texts.map((text) => text.evaluate((element) => getComputedStyle(element).fontSize)),
    );
  const ordinary = await sizes();
  const large = await withLargeText(page, sizes);
  expect(large.map((size, at) => (parseFloat(size) / parseFloat(ordinary[at])).toFixed(1))).toEqual(
    ['1.3', '2.0', '1.0'],
  );
  expect(await sizes()).toEqual(ordinary);

  await app.text('Vibration').evaluate((text) => (text.style.width = '100px'));
  await app.text('Theme').evaluate((text) => (text.style.marginBottom = '-30px'));
  await app.radio('Dark').evaluate((radio) => (radio.style.left = '200px'));
  expect(await withLargeText(page, () => page.evaluate(findLayoutFaults))).toEqual(
    expect.arrayContaining([
      '"Vibration" breaks inside "Vibration"',
      '"System" overlaps "Theme"',
      '"Dark" is cut off',
    ]),
  );
});

test('check 12: System follows the device live', async ({ app, page }) => {
  await app.open('/settings');
  await app.button('Delete all history').click();
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expect.poll(() => themesShown(page, 'settings')).toEqual([colorScheme, colorScheme]);
  }
});
