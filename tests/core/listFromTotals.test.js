// Today's Totals are tomorrow's list.
import { saveTexts, startRig } from './rig';
import { disk } from '../support/expoFileSystem';
import { importList, preview } from '../support/listReading';

const TEXTS = [
  'Total',
  'text',
  'n/a',
  '000731',
  '12.0',
  '1205E10',
  '12345678901234567890',
  '=1+1',
  '+E200PART19+',
  "'quoted'",
  '*A1*',
  ' padded ',
  '011200123456789010LOT7\x1D21S42',
  'BEGIN:VCARD\r\nN:Müller;A\r\nEND:VCARD',
  'Bay 4, "top"',
  '_x0041_',
];
const totalsIn = ({ entries }) =>
  Object.fromEntries(entries.map((entry) => [entry.code, entry.expected]));

async function readBack(rig, writing) {
  const { uri } = await rig.finish(writing);
  return rig.finish(preview(disk.read(uri)));
}

test.each(['totalsCsv', 'totalsSheet'])('%s: every code exactly, with its total', async (kind) => {
  const rig = await startRig({ inMemory: true });
  await saveTexts(rig, TEXTS);
  await rig.scanner.endSession();
  await saveTexts(rig, ['000731', '000731']);
  const sessionIds = rig.sessions().map(({ id }) => id);
  await rig.store.sessions.rename(sessionIds[0], 'Barcode', 1);
  await rig.store.sessions.rename(sessionIds[1], 'On hand', 1);

  const found = await readBack(rig, rig.exporter[kind]({ sessionIds }, {}));
  expect(totalsIn(found)).toEqual({
    ...Object.fromEntries(TEXTS.map((text) => [text, 1])),
    '000731': 3,
  });
  expect(found).toMatchObject({ usedOnce: false, leftOut: {} });
});

test("a list's spreadsheet gives its names, and what was counted rather than expected", async () => {
  const rig = await startRig({ inMemory: true });
  const listId = await importList(rig, 'Code,Name,Qty\nA1,Tea,5\nB2,Mug,2');
  await saveTexts(rig, ['A1']);
  expect((await readBack(rig, rig.exporter.totalsSheet({ listId }, {}))).entries).toEqual([
    { code: 'A1', name: 'Tea', expected: 1 },
    { code: 'B2', name: 'Mug', expected: 0 },
  ]);
});
