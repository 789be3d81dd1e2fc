// Several codes in view of the browser's camera. A frame's pixel is 0.6 of the view's unit.
import { expect, qr, test } from './support/fixtures';

const EAN = { format: 'ean13', text: '2001234567893', drawing: { height: 12 } };
const exportedTexts = async (app) => (await app.exportAll()).map(({ text }) => text);

test('on shelves of three spacings, a slide to the next label and back gives two records', async ({
  app,
}) => {
  const spacings = [160, 200, 260];
  await app.open();
  for (const apart of spacings) {
    const names = ['left', 'middle', 'right'].map((name) => `${name} ${apart}`);
    const shelf = (slid) =>
      names.map((name, at) => ({ name, x: (at - 1 - slid) * apart, width: 150 }));
    await app.loadCodes(names.map(qr));
    for (const slid of [0, 0.3, 0.7]) await app.show(shelf(slid));
    await app.show(shelf(1), 1000);
    await app.show(shelf(0));
    await expect(app.text(/counted/i).first()).toBeVisible();
  }
  expect(await exportedTexts(app)).toEqual(
    spacings.flatMap((apart) => [`middle ${apart}`, `right ${apart}`]),
  );
});

for (const aim of ['In the guide', 'On the crosshair']) {
  test(`${aim}: of a label with an EAN and a serial, only the one aimed at`, async ({ app }) => {
    const serial = { format: 'code128', text: 'SN-0042', drawing: { height: 6 } };
    const label = (y) => [
      { name: EAN.text, y, width: 360 },
      { name: serial.text, y: y + 140, width: 380 },
    ];
    await app.open();
    await app.chooseOption(new RegExp(`^${aim}`));
    await app.loadCodes([EAN, serial]);
    await app.show(label(0), 2000);
    await expect(app.counter(1)).toBeVisible();
    await expect(app.toast).toContainText(EAN.text);
    await app.show(label(-140), 500);
    await expect(app.counter(2)).toBeVisible();
    expect(await exportedTexts(app)).toEqual([EAN.text, serial.text]);
  });
}

test('a code outside the guide is not read, and a hint says where to hold it', async ({ app }) => {
  await app.open();
  await app.loadCodes([qr('high')]);
  await app.hold([{ name: 'high', y: -420, width: 200 }]);
  await expect(app.text(/^Hold .* guide/)).toBeVisible();
  await expect(app.counter(0)).toBeVisible();
  await app.hold('high');
  await expect(app.counter(1)).toBeVisible();
  await expect(app.text(/^Hold .* guide/)).toBeHidden();
});

test('Everything in view reads a sheet of twelve, once each', async ({ app }) => {
  const codes = Array.from({ length: 12 }, (_, at) =>
    at % 4 === 3 ? { format: 'code128', text: `L${at}`, drawing: { height: 10 } } : qr(`L${at}`),
  );
  const sheet = codes.map(({ text }, at) => ({
    name: text,
    x: ((at % 3) - 1) * 215,
    y: (Math.floor(at / 3) - 1.5) * 280,
    width: 200,
  }));
  await app.open();
  await app.chooseOption(/^Everything in view/);
  await app.loadCodes(codes);
  await app.hold(sheet);
  await app.counter(12).waitFor();
  await app.show(sheet, 2000);
  expect((await exportedTexts(app)).sort()).toEqual(codes.map(({ text }) => text).sort());
});

test('Everything in view: a code at the top stays one read while another is in the middle', async ({
  app,
}) => {
  const top = { name: 'top', y: -520, width: 200 };
  await app.open();
  await app.chooseOption(/^Everything in view/);
  await app.loadCodes([qr('top'), qr('middle')]);
  await app.hold([top]);
  await app.counter(1).waitFor();
  await app.show([top, { name: 'middle', width: 250 }], 2500);
  await app.show([top], 500);
  expect(await exportedTexts(app)).toEqual(['top', 'middle']);
});
