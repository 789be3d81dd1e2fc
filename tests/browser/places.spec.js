// The browser's own position, as someone walks from one asset to the next.
import { expect, qr, test } from './support/fixtures';

test('each scan gets the place where it was made, also after a visit to another tab', async ({
  app,
  context,
}) => {
  const latitudes = [-33.86, -33.8612, -33.8624];
  const walkTo = (latitude) => context.setGeolocation({ latitude, longitude: 151.2, accuracy: 6 });
  await context.grantPermissions(['geolocation']);
  await walkTo(latitudes[0]);
  await app.open('/settings');
  await app.toggle('Save location on scans').click();
  await app.goTo('Scan');
  for (const latitude of latitudes) {
    await walkTo(latitude);
    await app.scan(qr(`asset ${latitude}`));
    await expect(app.toast).toContainText('±6 m');
  }
  await app.goTo('History');
  await app.goTo('Scan');
  await app.scan(qr('standing still'));
  await expect(app.toast).toContainText('±6 m');
  const rows = await app.exportAll();
  expect(rows.map((row) => Number(row.latitude))).toEqual([...latitudes, latitudes[2]]);
});
