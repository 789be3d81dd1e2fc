import { readFile } from 'node:fs/promises';

import { bundleForNode } from '../support/bundleForNode';
import { expect, qr, test } from './support/fixtures';
import { databaseFilesHold, replaceDatabase, reservedBytes } from './support/storage';

const { seedDatabase } = require(bundleForNode('tests/support/workload.js'));
const { pagesOf, withPageLost } = require(bundleForNode('tests/support/damage.js'));

const SCANS = 1000;

/** A file with one page of scans zeroed, and how many were on it. */
async function withScansLost() {
  const path = test.info().outputPath('seeded.db');
  await seedDatabase(path, SCANS);
  const { page, rows } = (await pagesOf(path, 'scans'))[20];
  return { bytes: withPageLost(await readFile(path), page), lost: rows };
}

async function openWith(app, bytes, path) {
  await app.open();
  await replaceDatabase(app.page, bytes);
  await app.open(path);
}

async function deleteAll(app) {
  await app.button('Delete all history').click();
  await app.answer('Delete');
  await app.answer('Delete everything');
  await expect(app.text('History deleted')).toBeVisible();
  expect(await databaseFilesHold(app.page, 'example.org')).toBe(false);
}

test('an export that meets damage offers a rescue, after which everything works', async ({
  app,
}) => {
  const { bytes, lost } = await withScansLost();
  await openWith(app, bytes, '/settings');
  await app.button('Export all history').click();
  await expect(app.dialog).toContainText('The history file is damaged');
  await app.answer('Rescue history');
  await expect(app.dialog).toContainText(
    `${SCANS - lost} scans were kept. At least ${lost} scans could not be read.`,
  );
  await app.answer('OK');
  await app.goTo('Scan');
  await app.scan(qr('after the rescue'));

  await app.open();
  expect(await app.exportAll()).toHaveLength(SCANS - lost + 1);
  await deleteAll(app);
});

test('a version 1 file that is cut short is rescued at launch', async ({ app }) => {
  await openWith(app, (await readFile('tests/fixtures/version-1.db')).subarray(0, -5000));
  await expect(app.text(/The history file is damaged/)).toBeVisible();
  await app.button('Rescue history').click();
  await expect(app.dialog).toContainText('7 scans were kept');
  await app.answer('OK');
  expect(await app.exportAll()).toHaveLength(7);
});

test('Delete all history works on a damaged file', async ({ app }) => {
  await openWith(app, (await withScansLost()).bytes, '/settings');
  await deleteAll(app);
  await app.goTo('Scan');
  await app.scan(qr('goes on'));
});

test('a rescue that is cut off by a reload goes on by itself', async ({ app, page }) => {
  const { bytes, lost } = await withScansLost();
  await openWith(app, bytes, '/settings');
  // The copy stops for good at its tenth statement for scans.
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    window.inserts = 0;
    Worker.prototype.postMessage = function held(message, ...rest) {
      if (Object.values(message.data?.bindParams ?? {}).includes('off')) window.inserts += 1;
      if (window.inserts < 10) postMessage.call(this, message, ...rest);
    };
  });
  await app.button('Rescue history').click();
  await page.waitForFunction(() => window.inserts >= 10);
  await expect(app.text('Rescuing history')).toBeVisible();
  await page.reload();
  await expect(app.dialog).toContainText(`${SCANS - lost} scans were kept`);
});

test('with the browser’s storage used up, a save says so, and deleting still works', async ({
  app,
  page,
  baseURL: origin,
}) => {
  const path = test.info().outputPath('seeded.db');
  await seedDatabase(path, 600, { sessionSize: (session) => (session === 0 ? 100 : 500) });
  await openWith(app, path);
  const devTools = await page.context().newCDPSession(page);
  const usage = async () => (await devTools.send('Storage.getUsageAndQuota', { origin })).usage;
  await expect.poll(() => reservedBytes(page)).toBe(8 * 2 ** 20);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: await usage() });

  await app.loadCodes([qr('no room')]);
  await app.hold('no room');
  await expect(app.text('Device storage full — scan not saved')).toBeVisible();
  await app.open('/history');
  await app.sessionMenu(/^Delete/);
  await app.answer('Delete');
  await app.goTo('Settings');
  await expect(app.text('100 scans in 1 session')).toBeVisible();
  await deleteAll(app);
});
