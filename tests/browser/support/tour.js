// Walks through every screen and dialog, calling `visit(name)` at each.
import { tourExchange } from './archives';
import { qr } from './driver';
import { tapIntoSqlite } from './storage';
import { tourCounting } from './tourCounting';
import { tourDamage } from './tourDamage';
import { tourLists } from './tourLists';

const LONG_TEXT = `https://example.org/assets/${'pump-station-'.repeat(12)}7`;
const RIGHT_TO_LEFT = 'مخزن ٥، الرف العلوي: صندوق قطع الغيار الكبيرة';

async function tourEmptyApp(app, visit) {
  await app.cameraReady();
  await visit('scan-idle');
  await app.goTo('History');
  await app.text('No scans yet').waitFor();
  await visit('history-empty');
  await app.goTo('Settings');
  await app.toggle('Save location on scans').click();
  await app.radio('1 min').click();
  await app.goTo('Scan');
}

async function tourScanning(app, visit, runSql) {
  await app.scan({ format: 'ean13', text: '2001234567893' }, qr(RIGHT_TO_LEFT));
  await app.button('End session').click();
  await app.button('Continue last session (2)').waitFor();
  await visit('scan-ended');
  await app.scan({ format: 'code128', text: 'BIN-A42' }, qr(LONG_TEXT), qr('TICKET-0017'));
  await app.hold('TICKET-0017');
  await visit('scan-saved');
  await tourCounting(app, visit);

  await runSql('PRAGMA max_page_count = 1');
  await app.loadCodes([qr('9'.repeat(1500))]);
  await app.hold('9'.repeat(1500));
  await app.dialog.waitFor();
  await visit('scan-storage-full');
  await app.hold(null);
  await runSql('PRAGMA max_page_count = 1000000');
  await app.page.waitForTimeout(300);
  await app.answer('Dismiss');
}

async function tourHistory(app, visit) {
  await app.goTo('History');
  await app.sessionMenu('Rename');
  await app.field('Session name').fill('North door');
  await visit('history-rename');
  await app.answer('Save');
  await app.row('example.org').click();
  await app.button('Edit').click();
  await app.field('Text').fill('');
  await app.button('Save').click();
  await visit('edit-scan');
  await app.field('Text').fill('https://example.org/pump/7');
  await app.field('Note').fill('Seal is worn. Replace before spring.');
  await app.button('Save').click();
  await app.text('Edited').waitFor();
  await visit('detail');
  await app.button('Show as QR').click();
  await visit('detail-qr');
  await app.answer('Close');
  await app.button('Photo of the code').click();
  await app.page.getByTestId('zoomed-image').waitFor();
  await visit('viewer');
  await app.button('Close').click();
  await app.button('Back').click();
  await visit('history');

  await app
    .button(/^Session actions/)
    .first()
    .click();
  await visit('history-menu');
  await app.answer('Totals');
  await app.row(/^TICKET-0017/).waitFor();
  await visit('totals');
  await app.row(/^TICKET-0017/).click();
  await app.button('Quantity 144').waitFor();
  await visit('totals-line');
  await app.answer('Close');
  await app.button('Back').click();
  await app.button('Select').click();
  await app.checkbox(/BIN-A42, Code 128/).click();
  await visit('history-select');
  await app.button('Delete selected').click();
  await visit('history-delete');
  await app.answer('Cancel');
  await app.button('Cancel').click();
  await app.field('Search scans').fill('nothing like this');
  await app.text('No matching scans').waitFor();
  await visit('history-no-match');
}

async function tourCreate(app, visit) {
  await app.goTo('Create');
  await visit('create-empty');
  await app.field('Text').fill('é'.repeat(1200));
  await app.radio('Foreground: yellow').click();
  await app.text('Too much content for one code').waitFor();
  await visit('create-refused');
  await app.radio('Foreground: black').click();
  await app.radio('Wi-Fi').click();
  await app.field('Network name').fill('Yard');
  await app.button('Save').click();
  await visit('create-problem');
  await app.field('Password').fill('green-gate-41');
  await visit('create');
  await app.button('Save').click();
  await app.row('Yard').scrollIntoViewIfNeeded();
  await visit('create-list');
  await app.row('Yard').click();
  await app.button('Save to photos').waitFor();
  await visit('code-detail');
  await app.button('Edit').click();
  await app.field('Password').waitFor();
  await visit('edit-code');
  await app.button('Cancel').click();
  await app.button('Back').click();
}

async function tourSettings(app, visit) {
  await app.goTo('Settings');
  await app.radio('System').scrollIntoViewIfNeeded();
  await visit('settings');
  await app.checkbox('ITF').scrollIntoViewIfNeeded();
  await visit('settings-middle');
  await app.text(/^Offline Scanner \d/).scrollIntoViewIfNeeded();
  await visit('settings-end');
  await app.button('Delete all history').click();
  await app.answer('Delete');
  await visit('settings-delete');
  await app.answer('Cancel');
}

async function tourTroubles(app, visit) {
  await app.page.context().clearPermissions();
  await app.page.evaluate(() => (window.testCamera.ground = '#101010'));
  await app.page.context().grantPermissions(['camera']);
  await app.goTo('Scan');
  await app.scan(qr(RIGHT_TO_LEFT.repeat(2)));
  await app.text(/saved without a place/).waitFor();
  await visit('scan-dark-no-location');
  await app.goTo('Settings');
  await app.page.evaluate(() => (window.testCamera.fault = 'NotReadableError'));
  await app.goTo('Scan');
  await app.text('Camera unavailable').waitFor();
  await visit('scan-unavailable');
  await app.page.context().clearPermissions();
  await app.open();
  await app.button('Grant access').waitFor();
  await visit('scan-permission');
  await app.open('/scan/unknown');
  await app.text('Scan not found').waitFor();
  await visit('not-found');
}

/** `prepare` runs once the app is open, to choose a theme, say. */
export async function tourApp(app, visit, prepare) {
  const context = app.page.context();
  await context.grantPermissions(['camera', 'geolocation']);
  await context.setGeolocation({ latitude: -33.8688, longitude: 151.2093, accuracy: 8 });
  const runSql = await tapIntoSqlite(app.page);
  await app.open();
  await prepare?.();
  for (const part of [
    tourEmptyApp,
    tourScanning,
    tourHistory,
    tourCreate,
    tourSettings,
    tourExchange,
    tourLists,
    tourTroubles,
    tourDamage,
  ]) {
    await part(app, visit, runSql);
  }
}
