// The tour's part for Scan's sheets and the toast's other states. TICKET-0017 was just scanned.
export async function tourCounting(app, visit) {
  await app.button('Quantity').click();
  await app.field('Quantity').fill('0');
  await app.answer('Save');
  await visit('scan-quantity');
  await app.field('Quantity').fill('144');
  await app.answer('Save');
  await app.text('Last scan').waitFor();
  await visit('scan-quiet');
  await app.button('Note').click();
  await visit('scan-note');
  await app.answer('Close');

  await app.button('Type a code').click();
  await app.field('Code').fill('ti');
  await app.button('TICKET-0017').waitFor();
  await visit('scan-type');
  await app.answer('TICKET-0017');
  await app.text('Duplicate').waitFor();
  await visit('scan-duplicate');

  await app.button('Scan options').click();
  await app.radio('Off').click();
  await app.radio('On the crosshair').click();
  await visit('scan-options');
  await app.answer('Close');
  await app.enter('Type a code', 'bin-a42');
  await app.text('Seen before').waitFor();
  await visit('scan-seen-before');
  await app.chooseOption('In the guide');
  await app.hold([{ name: 'BIN-A42', y: 330, width: 400 }]);
  await app.text('Hold the code inside the guide').waitFor();
  await visit('scan-hint');
  await app.hold(null);
}
