import { pixelsOf, readQrPng, textsIn } from './support/decoders';
import { dataUri } from './support/driver';
import { expect, qr, test } from './support/fixtures';
import { MAX_PAYLOAD } from '../../constants/limits';
import { SWATCHES } from '../../constants/palette';
import { contrastRatio } from '../../creating/contrast';

const sharePng = async (app) => (await app.download(() => app.button('Share').click())).bytes;

// Each type's fields around a filler, and the payload that they must give.
const TYPES = {
  Text: (fill) => [{ Text: `a${fill}` }, `a${fill}`],
  URL: (fill) => [{ URL: ` https://example.org/${fill} ` }, `https://example.org/${fill}`],
  'Wi-Fi': (fill) => [
    { 'Network name': 'Yard:2', Password: `a;${fill}` },
    `WIFI:T:WPA;S:Yard\\:2;P:a\\;${fill};;`,
  ],
  Contact: (fill) => [
    { 'Last name': 'Stores', Company: `Oak, ${fill}` },
    `BEGIN:VCARD\r\nVERSION:3.0\r\nN:Stores;;;;\r\nFN:Stores\r\nORG:Oak\\, ${fill}\r\nEND:VCARD`,
  ],
  Email: (fill) => [{ 'Email address': `${fill}@example.org` }, `mailto:${fill}@example.org`],
  Phone: (fill) => [
    { 'Phone number': `+1 ${'5'.repeat(fill.length)}` },
    `tel:+1${'5'.repeat(fill.length)}`,
  ],
};

test.beforeEach(({ app }) => app.open('/create'));

test('checks 8 and 9: WPA needs a password; the saved code is listed, and shares a PNG of itself', async ({
  app,
  page,
}) => {
  await expect(app.text('Codes you make appear here')).toBeVisible();
  await app.radio('Wi-Fi').click();
  await app.field('Network name').fill('Yard');
  await app.button('Save').click();
  await expect(app.text(/^Password is required/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'QR code preview' })).toBeHidden();

  await app.field('Password').fill('gate-41');
  await expect(page.getByRole('img', { name: 'QR code preview' })).toBeInViewport();
  await app.button('Save').dblclick();
  await expect(app.row('Yard')).toHaveCount(1);
  await app.open('/create');
  await app.row('Yard').click();
  expect(readQrPng(await sharePng(app)).text).toBe('WIFI:T:WPA;S:Yard;P:gate-41;;');

  await app.button('View the code full screen').click();
  await expect(page.getByTestId('zoomed-image')).toBeVisible();
});

test('the PNG is 1024 px with a 4-module quiet zone, whatever the theme', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.field('Text').fill('Склад 5 €📦');
  const { text, width, height, pixel, modulePixels } = readQrPng(await sharePng(app));
  expect([text, width, height]).toEqual(['Склад 5 €📦', 1024, 1024]);
  const edge = Math.round(4 * modulePixels);
  expect([0, edge - 2, edge + 2].map((at) => pixel(at, at))).toEqual([
    '#FFFFFF',
    '#FFFFFF',
    '#000000',
  ]);
  expect([edge - 2, edge + 2].map((at) => pixel(1023 - at, edge + 2))).toEqual([
    '#FFFFFF',
    '#000000',
  ]);
});

for (const [type, describe] of Object.entries(TYPES)) {
  test(`${type} decodes to its payload when short, and at each level's limit`, async ({ app }) => {
    await app.radio(type).click();
    const overhead = describe('')[1].length;
    for (const [level, limit] of [['M', overhead + 3], ...Object.entries(MAX_PAYLOAD)]) {
      const [fields, payload] = describe('x'.repeat(limit - overhead));
      await app.radio(level).click();
      for (const [name, value] of Object.entries(fields)) await app.field(name).fill(value);
      expect(readQrPng(await sharePng(app)).text).toBe(payload);
    }
  });
}

test('every allowed pair of colours decodes, and the others are refused', async ({ app }) => {
  test.setTimeout(240 * 1000);
  await app.field('Text').fill('https://example.org/colours');
  for (const [front, ink] of Object.entries(SWATCHES)) {
    await app.radio(`Foreground: ${front}`).click();
    for (const [back, paper] of Object.entries(SWATCHES)) {
      await app.radio(`Background: ${back}`).click();
      if (contrastRatio(ink, paper) < 3) {
        await expect(app.text(/too alike/)).toBeVisible();
        continue;
      }
      // jsQR takes any large plain area for white, so it cannot judge a mid-tone background.
      const png = await sharePng(app);
      expect
        .soft(await textsIn(png), `${front} on ${back}`)
        .toEqual(['https://example.org/colours']);
      const pixel = pixelsOf(png);
      expect([pixel(125, 125), pixel(0, 0)]).toEqual([ink, paper]);
    }
  }
});

test('too much content is refused by its field', async ({ app }) => {
  for (const text of ['é'.repeat(1200), 'x'.repeat(200000)]) {
    await app.field('Text').fill(text);
    await expect(app.text('Too much content for one code')).toBeVisible();
  }
  await app.button('Save').click();
  await expect(app.text('Codes you make appear here')).toBeVisible();
});

test("a PNG made by the app, shown to the app's camera, is saved with the same text", async ({
  app,
}) => {
  await app.field('Text').fill('Склад 5 €📦');
  await app.toggle('Also add to photos').click();
  const { bytes } = await app.download(() => app.button('Save').click());
  await app.loadImage('made', dataUri(bytes));
  await app.goTo('Scan');
  await app.hold('made');
  await expect(app.counter(1)).toBeVisible();
  expect(await app.exportAll()).toMatchObject([qr('Склад 5 €📦')]);
});
