// Importing a list as a person would, and the tour of the list screens.
const STOCK = `Stock list, March

Item,Barcode,On hand
"Green tea, loose leaf, in a tin of 250 g",2001234567893,"1,200"
Box of wristbands,BIN-A42,n/a
Mug,2.00123E+12,4
Total,,1204`;

export async function openLists(app) {
  await app.button('Scan options').click();
  await app.button('Check against a list').click();
  await app.button('Import a list').waitFor();
}

export async function chooseListFile(app, name, content) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.button('Import a list').click(),
  ]);
  await chooser.setFiles({ name, mimeType: '', buffer: Buffer.from(content) });
}

export async function chooseListAction(app, listName, action) {
  await app.button(`List actions: ${listName}`).click();
  await app.answer(action);
}

/** It starts and ends on Scan, with no list. */
export async function tourLists(app, visit) {
  await app.goTo('Scan');
  await openLists(app);
  await app.text('No lists yet').waitFor();
  await visit('lists-empty');
  await chooseListFile(app, 'Back room.csv', STOCK);
  await app.text('2 codes').waitFor();
  await visit('list-preview');
  await app.button('Code').click();
  await visit('list-column');
  await app.answer('Close');
  await app.button('Text encoding').scrollIntoViewIfNeeded();
  await visit('list-preview-end');
  await app.button('Use this list').click();

  await app.enter('Type a code', '2001234567893');
  await app.text('1 of 1,200').waitFor();
  await visit('scan-listed');
  await app.enter('Type a code', 'FORGED-1');
  await app.text('Not on list').waitFor();
  await visit('scan-not-on-list');
  await app.openTotals();
  await app.text('Box of wristbands').waitFor();
  await visit('list-totals');
  await app.button('Back').click();

  await openLists(app);
  await app.text('In use').waitFor();
  await visit('lists');
  await app.button('List actions: Back room').click();
  await visit('list-menu');
  await app.answer('Delete');
  await app.text('Delete “Back room”?').waitFor();
  await app.answer('Delete');
  await app.text('No lists yet').waitFor();
  await app.button('Back').click();
}
