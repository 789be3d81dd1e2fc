// Backing up and importing as a person would, and those screens' part of the tour.
import { createDriver } from './driver';

/** A second phone is a browser context of its own. */
export async function otherPhone(browser, baseURL) {
  const context = await browser.newContext({ permissions: ['camera'] });
  const app = await createDriver(await context.newPage(), baseURL);
  await app.open();
  return app;
}

export async function backUp(app) {
  await app.goTo('Settings');
  await app.button('Back up everything').click();
  return app.download(() => app.answer('Share'));
}

async function pickArchive(app, { name, bytes }) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.button('Import an archive').click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/zip', buffer: bytes });
}

/** From Settings. `archive` is `{ name, bytes }`. */
export async function importArchive(app, archive) {
  await pickArchive(app, archive);
  const added = await app.dialog.getByText(/^[\d,]+ scans?$/).textContent();
  await app.answer('Import');
  await app.text(`Imported, with ${added.replace(' ', ' new ')}`).waitFor();
}

export async function tourExchange(app, visit) {
  await app.goTo('Settings');
  await app.button('Back up everything').click();
  await visit('backup');
  const backup = await app.download(() => app.answer('Share'));

  await app.goTo('History');
  await app.field('Search scans').fill('');
  await app.sessionMenu('Share');
  await app.button('With photos').waitFor();
  await visit('share');
  await app.answer('Close');
  await app.row('BIN-A42, Code 128').click();
  await app.button('Delete').click();
  await app.answer('Delete');

  await app.goTo('Settings');
  await pickArchive(app, backup);
  await app.toggle('Bring back 1 deleted scan').click();
  await visit('archive-preview');
  await app.answer('Import');
  await app.text('Imported, with 1 new scan').waitFor();
  await pickArchive(app, { ...backup, bytes: backup.bytes.subarray(0, 500) });
  await app.text(/cut short/).waitFor();
  await visit('archive-refused');
  await app.answer('OK');
}
