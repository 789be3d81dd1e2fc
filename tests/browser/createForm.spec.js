// The Create form between one code and the next, and what it says when it refuses.
import { readQrPng } from './support/decoders';
import { expect, test } from './support/fixtures';

const TOO_MUCH = 'Too much content for one code';
const preview = (app) => app.page.getByRole('img', { name: 'QR code preview' });
const sharedText = async (app) =>
  readQrPng((await app.download(() => app.button('Share').click())).bytes).text;

test.beforeEach(({ app }) => app.open('/create'));

test('after Save the form is empty, in the same type and style', async ({ app }) => {
  const typed = {
    Company: 'Oak',
    'Phone number': '555 0100',
    'Email address': 'stores@example.org',
    'Label (optional)': 'Front desk',
  };
  await app.radio('Contact').click();
  for (const [name, value] of Object.entries(typed)) await app.field(name).fill(value);
  await app.radio('Foreground: blue').click();
  await app.radio('H').click();
  await app.button('Save').click();
  await expect(app.row('Front desk')).toBeVisible();

  for (const name of Object.keys(typed)) await expect(app.field(name)).toHaveValue('');
  for (const name of ['Contact', 'Foreground: blue', 'H'])
    await expect(app.radio(name)).toBeChecked();
  await expect(app.field('First name')).toBeInViewport();
  await app.field('Company').fill('Ash');
  expect(await sharedText(app)).not.toMatch(/Oak|TEL|EMAIL/);
});

test('a refusal brings its cause into view, with the limit', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.field('Text').fill('x'.repeat(700));
  await app.radio('Foreground: yellow').click();
  await app.radio('Text').scrollIntoViewIfNeeded();
  await expect(app.text(/at least 3:1/)).not.toBeInViewport();
  await app.button('Save').click();
  await expect(app.text(/at least 3:1/)).toBeInViewport({ ratio: 1 });

  await app.radio('Foreground: black').click();
  await app.radio('H').click();
  await app.text('Codes you make appear here').scrollIntoViewIfNeeded();
  await app.button('Share').click();
  await expect(app.text(TOO_MUCH)).toBeInViewport({ ratio: 1 });
  await expect(app.text(/holds up to 650 characters\. This has 700/)).toBeInViewport({ ratio: 1 });
});

test('a paste of 1 MB is refused with the limit, and the field keeps its text', async ({ app }) => {
  await app.field('Text').fill('Gate 4');
  await app.field('Text').fill('x'.repeat(2 ** 20));
  await expect(app.text(TOO_MUCH)).toBeVisible();
  await expect(app.text(/1,200/).first()).toBeVisible();
  expect(await app.field('Text').evaluate((input) => input.value.slice(0, 20))).toBe('Gate 4');
});

test('the preview follows the typing, and Share does not wait for it', async ({ app }) => {
  await app.field('Text').fill('Gate 4');
  await expect(preview(app)).toBeVisible();
  const drawn = () => preview(app).locator('path').getAttribute('d');
  const before = await drawn();
  const long = 'Gate 5 '.repeat(150);
  await app.field('Text').fill(long);
  expect(await sharedText(app)).toBe(long);
  await expect.poll(drawn).not.toBe(before);
});

test('a doubtful Wi-Fi password gets a hint, and the detail shows it unescaped', async ({
  app,
}) => {
  await app.radio('Wi-Fi').click();
  await app.field('Network name').fill('Yard:2');
  await app.field('Password').fill('a;b\\c');
  await expect(app.text(/at least 8 characters/)).toBeVisible();
  await app.button('Save').click();
  await app.row('Yard:2').click();
  await expect(app.text('a;b\\c')).toBeVisible();
  await expect(app.text(/WIFI:/)).toBeHidden();
});
