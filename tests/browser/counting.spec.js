import { expect, qr, test } from './support/fixtures';

const boxesOf = (app, names) => Promise.all(names.map((name) => app.button(name).boundingBox()));

/** Two taps on one point of a control, as a finger makes them. */
async function doubleTap(app, control, { x = 0.5, y = 0.5, gap = 120 } = {}) {
  await control.hover();
  const box = await control.boundingBox();
  const tap = () => app.page.mouse.click(box.x + box.width * x, box.y + box.height * y);
  // The second is sent by the clock, without waiting for the app to answer the first.
  await Promise.all([tap(), new Promise((resolve) => setTimeout(resolve, gap)).then(tap)]);
}

test('a carton, a note and a torn label end in the right totals, with no camera needed', async ({
  app,
  page,
}) => {
  await app.open();
  await app.scan({ format: 'ean13', text: '2001234567893' });
  await app.button('Quantity').click();
  await expect(app.field('Quantity')).toBeFocused();
  // The old value is selected, so typing replaces it.
  await expect
    .poll(() =>
      app.field('Quantity').evaluate((input) => input.selectionEnd - input.selectionStart),
    )
    .toBe(1);
  await page.keyboard.type('144');
  await app.answer('Save');
  await app.button('Add one').dblclick();
  await app.enter('Note', 'Dented');
  await expect(app.text('146 items')).toBeVisible();

  await app.goTo('History');
  await page.evaluate(() => (window.testCamera.fault = 'NotReadableError'));
  await app.goTo('Scan');
  await app.text('Camera unavailable').waitFor();
  await app.enter('Type a code', '2 001234 567893');
  await app.openTotals();
  await expect(app.row('2001234567893, ×147, EAN-13')).toBeVisible();
  await app.button('Back').click();
  expect(await app.exportAll()).toMatchObject([
    { quantity: '146', note: 'Dented' },
    { quantity: '1', format: 'typed' },
  ]);
});

test('no control moves when a toast comes or goes, and none covers the guide', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open();
  await app.scan(qr('first'));
  await app.button('End session').click();
  const fixed = ['Type a code', 'Scan options', 'End session', 'Zoom in'];
  const [offer, ...before] = await boxesOf(app, ['Continue last session (1)', ...fixed]);

  await app.scan(qr('short'));
  const [addOne] = await boxesOf(app, ['Add one']);
  await app.scan(qr(`https://example.org/tickets/${'9'.repeat(60)}`));
  expect(await boxesOf(app, ['Add one', ...fixed])).toEqual([addOne, ...before]);
  expect(addOne.y).toBeGreaterThanOrEqual(offer.y + offer.height);

  const guide = await page.getByTestId('guide').locator('svg').boundingBox();
  const video = await page.locator('video').boundingBox();
  expect(guide.y + guide.height / 2).toBeCloseTo(video.y + video.height / 2, 0);
  const strip = page.getByTestId('toast');
  expect((await strip.boundingBox()).y).toBeGreaterThanOrEqual(guide.y + guide.height - 2);
});

test('a double tap answers one question, and presses nothing in the menu that it opens', async ({
  app,
}) => {
  await app.open();
  await app.scan(qr('kept'));
  await app.button('End session').click();
  await app.goTo('History');
  await doubleTap(app, app.button(/^Session actions/));
  await expect(app.dialog).toBeVisible();
  await app.answer('Close');

  await app.goTo('Settings');
  for (const y of [0.05, 0.5, 0.95]) {
    await app.button('Delete all history').click();
    await doubleTap(app, app.dialog.getByRole('button', { name: 'Delete' }), { y });
    await expect(app.dialog).toContainText('Delete for good?');
    await app.answer('Cancel');
  }
  expect(await app.exportAll()).toMatchObject([qr('kept')]);
});

test('links that differ only at the end can be told apart, and two sessions total together', async ({
  app,
}) => {
  const link = (end) => `https://tickets.example.org/events/spring-fair/2027/admit?ticket=${end}`;
  await app.open();
  for (const end of ['AAAA0001', 'AAAA0002']) {
    await app.enter('Type a code', link(end));
    await app.button('End session').click();
  }
  await app.goTo('History');
  await expect(app.text('AAAA0001')).toBeInViewport({ ratio: 1 });
  await app.button('Select').click();
  for (const session of await app.checkbox(/^Select all in/).all()) await session.click();
  await app.button('Totals').click();
  await expect(app.text('2 codes · 2 scans')).toBeVisible();
  await app.field('Search totals').fill('aaaa0002');
  await expect(app.text('AAAA0001')).toBeHidden();
  await expect(app.text('AAAA0002')).toBeInViewport({ ratio: 1 });
});
