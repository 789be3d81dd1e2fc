// Where a list meets the toast, typed codes and search.
import { qr, startRig } from './rig';
import { pickedFile } from '../support/listFiles';

const GUESTS = 'Ticket,Name\nBOX-001,Guest One\n40000001232,Guest Two';
const importGuests = async ({ lists }) => lists.import(await lists.preview(pickedFile(GUESTS)));

async function withList() {
  const rig = await startRig({ inMemory: true });
  await rig.finish(importGuests(rig));
  return rig;
}

test('correcting a red scan to a listed code takes the warning away', async () => {
  const rig = await withList();
  await rig.hold(qr('BOX-OO1'));
  await rig.store.scans.edit(rig.state().toast.id, { text: 'BOX-001' }, 0);
  await rig.wait();
  expect(rig.state().toast).toMatchObject({ outcome: 'saved', entry: { name: 'Guest One' } });
});

test('a listed code that is read as Continue brings its list back is saved once', async () => {
  const rig = await withList();
  await rig.hold(qr('other'));
  await rig.finish(rig.lists.turnOff());
  rig.scanner.continueSession(rig.state().lastSession.id);
  await rig.hold(qr('BOX-001'));
  expect(rig.state()).toMatchObject({ failure: null, list: { found: 1 }, session: { count: 2 } });
});

test('a typed name takes its entry, and part of a name is queried', async () => {
  const { scanner } = await withList();
  const doubts = [];
  const type = (text) => scanner.typeCode(text, (doubt) => void doubts.push(doubt));
  expect(await type('guest one')).toMatchObject({ text: 'BOX-001', outcome: 'saved' });
  expect([await type('guest'), doubts]).toEqual([null, ['name']]);
  expect(await type('BOX-00')).toMatchObject({ outcome: 'notOnList' });
});

test('an entry that lost its leading zero is found as it is printed', async () => {
  const rig = await withList();
  const { lines } = await rig.store.listTotals.entries(rig.state().list.id, {
    query: '040000001232',
  });
  expect(lines).toMatchObject([{ name: 'Guest Two' }]);
});
