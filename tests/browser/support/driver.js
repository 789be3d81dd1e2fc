// Uses the app in a page as a person would.
import { readFile } from 'node:fs/promises';

import bwip from 'bwip-js';

import { installTestCamera } from './testCamera';
import { parseCsv } from '../../support/csv';

const SYMBOLOGIES = { qr: 'qrcode', codabar: 'rationalizedCodabar' };

export const qr = (text) => ({ format: 'qr', text });

export const dataUri = (bytes) => `data:image/png;base64,${bytes.toString('base64')}`;

export async function createDriver(page, address) {
  await page.addInitScript(installTestCamera);
  const role = (kind, name) => page.getByRole(kind, { name, exact: typeof name === 'string' });
  const visible = (text) =>
    page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });

  const app = {
    page,
    text: visible,
    button: (name) => role('button', name),
    radio: (name) => role('radio', name),
    checkbox: (name) => role('checkbox', name),
    toggle: (name) => role('switch', name),
    field: (name) => role('textbox', name),
    row: (text) => page.getByRole('button', { name: text }),
    toast: page.getByRole('alert'),
    dialog: page.getByRole('dialog'),
    counter: (count) => visible(`${count} in this session`),
    goTo: (tab) => role('tab', tab).click(),
    answer: (name) => app.dialog.getByRole('button', { name, exact: true }).click(),

    async open(path = '/') {
      await page.goto(address + path);
      await page.getByRole('button').first().waitFor();
    },

    cameraReady: () =>
      page.waitForFunction(() => document.querySelector('video')?.readyState === 4),

    cameraState: () =>
      page.evaluate(() => ({ opened: window.testCamera.opened, live: window.testCamera.live() })),

    count: async () => parseInt(await visible(/^\d+ in this session$/).textContent(), 10),

    loadImage: (name, source) =>
      page.evaluate((picture) => window.testCamera.load(...picture), [name, source]),

    /** Draws codes, each under its text. `drawing` holds further options for bwip-js. */
    async loadCodes(codes) {
      for (const { format, text, drawing } of codes) {
        const bcid = SYMBOLOGIES[format] ?? format;
        const png = await bwip.toBuffer({
          bcid,
          text,
          scale: 4,
          padding: 14,
          backgroundcolor: 'FFFFFF',
          ...drawing,
        });
        await app.loadImage(text, dataUri(png));
      }
    },

    hold: (name) => page.evaluate((held) => window.testCamera.hold(held), name),

    show: (...step) => page.evaluate((all) => window.testCamera.show(...all), step),

    async play(steps) {
      await app.cameraReady();
      await page.evaluate((all) => window.testCamera.play(all), steps);
    },

    /** Holds each code up until the counter moves, and some frames longer for its photo. */
    async scan(...codes) {
      await app.loadCodes(codes);
      for (const { text } of codes) {
        const before = await app.count();
        await app.hold(text);
        await app.counter(before + 1).waitFor();
        await app.show(text);
      }
      await app.hold(null);
    },

    async download(action) {
      const [download] = await Promise.all([
        page.waitForEvent('download', { timeout: 120000 }),
        action(),
      ]);
      return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
    },

    downloadCsv: async (action) => parseCsv((await app.download(action)).bytes),

    async exportAll() {
      await app.goTo('Settings');
      return app.downloadCsv(() => app.button('Export all history').click());
    },

    async chooseOption(name) {
      await app.button('Scan options').click();
      await app.radio(name).click();
      await app.answer('Close');
    },

    /** Fills in one of Scan's sheets: 'Quantity', 'Note' or 'Type a code'. */
    async enter(sheet, text) {
      await app.button(sheet).click();
      await app.dialog.getByRole('textbox').fill(text);
      await app.answer('Save');
    },

    openTotals: () => app.button(/ in this session/).click(),

    async sessionMenu(choice) {
      await app
        .button(/^Session actions/)
        .first()
        .click();
      await app.answer(choice);
    },
  };
  return app;
}
