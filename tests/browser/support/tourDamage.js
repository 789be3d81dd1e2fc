// The part of the tour with a damaged database. It replaces history, so it goes last.
import { readFile } from 'node:fs/promises';

import { replaceDatabase } from './storage';

export async function tourDamage(app, visit) {
  await replaceDatabase(app.page, (await readFile('tests/fixtures/version-1.db')).fill(0, 0, 4096));
  await app.open('/history');
  await app.text('History could not be opened').waitFor();
  await visit('startup-damaged');
  await app.button('Rescue history').click();
  await app.text('History rescued').waitFor();
  await visit('history-rescued');
  await app.answer('OK');
}
