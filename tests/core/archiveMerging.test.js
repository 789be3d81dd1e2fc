// Importing an archive: the merge by id, and its preview.
import { START, startPhone, stopPhones } from '../support/phones';

const [HOUR, YEAR] = [3600e3, 365 * 24 * 3600e3];
const place = { latitude: -33.86, longitude: 151.2093, accuracyM: 6 };

let [ours, theirs] = [];
beforeEach(async () => ([ours, theirs] = [await startPhone(), await startPhone()]));
afterEach(stopPhones);

const send = async (from, to, choices) => to.take(await from.exported('backup'), choices);
const sendSessions = async (from, to, choices) => {
  const sessionIds = from.sessions().map((session) => session.id);
  return to.take(await from.exported('withPhotos', { sessionIds }), choices);
};
const edit = (phone, { id }, change, at) => phone.store.scans.edit(id, change, START + at);

test('the preview says what is held, and a second import adds nothing', async () => {
  await theirs.list('Stock', [['A']]);
  await theirs.session('One', [['A', { photo: 'a' }], 'B']);
  await theirs.session('Two', ['C']);
  await theirs.makeCode('made');
  const holds = { scans: 3, sessions: 2, photos: 1, lists: 1, codes: 1, madeAt: theirs.now };

  expect(await send(theirs, ours)).toMatchObject({ ...holds, added: 3 });
  const [once, files] = [ours.contents(), ours.filesIn('documents')];
  expect(await send(theirs, ours)).toMatchObject({ ...holds, added: 0, edited: 0, deleted: 0 });
  expect([ours.contents(), ours.filesIn('documents')]).toEqual([once, files]);
});

test('two phones that each edited a shared scan end with the later edit, in time order', async () => {
  const { scans } = await ours.session(null, ['first', 'third']);
  theirs.now += 1500 - 1000;
  await theirs.session(null, ['second']);
  await send(ours, theirs);
  await edit(ours, scans[0], { note: 'earlier' }, HOUR);
  await edit(theirs, scans[0], { text: '1st', quantity: 4 }, 2 * HOUR);

  expect(await send(ours, theirs)).toMatchObject({ edited: 0 });
  expect(await send(theirs, ours)).toMatchObject({ edited: 1, added: 1 });
  expect(ours.texts()).toEqual(['1st', 'second', 'third']);
  expect(ours.contents().scans[0]).toMatchObject({ note: '', quantity: 4, rawText: 'first' });
  expect(ours.contents()).toEqual(theirs.contents());
});

test('scans of the same millisecond on two phones are all kept, each phone’s in its order', async () => {
  for (const [phone, prefix] of [
    [ours, 'o'],
    [theirs, 't'],
  ])
    for (let at = 0; at < 250; at += 1) {
      phone.now = START;
      await phone.scan(prefix + at);
    }
  const [ourTexts, theirTexts] = [ours.texts(), theirs.texts()];
  await send(theirs, ours);
  expect(ours.texts()).toEqual([...ourTexts, ...theirTexts]);
});

test('a position and a photo that came after the first archive arrive with the second', async () => {
  const { id } = await theirs.scan('A');
  await send(theirs, ours);
  await theirs.store.scans.attachPlace(id, { locationStatus: 'ok', ...place });
  await theirs.history.keepThumbnail(id, Buffer.from('late').toString('base64'));
  await send(theirs, ours);
  expect(ours.contents().scans).toMatchObject([{ ...place, photo: 'late' }]);
});

test('a lost photo comes back from a backup', async () => {
  await ours.scan('A', { photo: 'photo' });
  const backup = await ours.exported('backup');
  await ours.files.removeFolder('thumbnails');
  await ours.take(backup);
  expect(ours.contents().scans[0].photo).toBe('photo');
});

describe('deletions', () => {
  let [session, older] = [];
  beforeEach(async () => {
    session = await ours.session(null, ['right', ['miscount', { photo: 'photo' }]]);
    older = await ours.exported('backup');
  });
  const deleteMiscount = () => ours.history.removeScans({ seqs: [session.scans[1].seq] });

  test('a deleted scan stays deleted, and the preview says so', async () => {
    await deleteMiscount();
    expect(await ours.take(older)).toMatchObject({ added: 0, deleted: 1 });
    expect([ours.texts(), ours.filesIn('documents/thumbnails')]).toEqual([['right'], []]);
  });

  test('it comes back if the user asks, with a photo that the sweep then leaves', async () => {
    const [before, { remove }] = [ours.contents(), ours.files];
    ours.files.remove = () => Promise.reject(new Error('busy'));
    await deleteMiscount();
    ours.files.remove = remove;
    await ours.take(older, { restoreDeleted: true });
    await ours.history.sweep();
    expect(ours.contents()).toEqual(before);
    expect(await ours.take(older)).toMatchObject({ deleted: 0 });
  });

  test('a deleted session comes back whole', async () => {
    await deleteMiscount();
    await ours.history.removeScans({ seqs: [session.scans[0].seq] });
    expect(await ours.take(older)).toMatchObject({ added: 2, deleted: 0 });
    expect(ours.texts()).toEqual(['right', 'miscount']);
  });

  test('they do not travel', async () => {
    await theirs.take(older);
    await deleteMiscount();
    await send(ours, theirs);
    expect(theirs.texts()).toEqual(['right', 'miscount']);
  });
});

test('last year’s archive leaves the open session open and on top, and its scans earlier', async () => {
  theirs.now -= YEAR;
  await theirs.scan('A');
  await theirs.scan('B');
  const latest = await ours.scan('A');
  await send(theirs, ours);

  expect(ours.sessions()).toMatchObject([
    { count: 2, endedAt: theirs.now },
    { id: latest.session.id, endedAt: null },
  ]);
  expect((await ours.scan('A')).past.earlier.id).toBe(latest.id);
  expect(await ours.scan('B')).toMatchObject({ isDuplicate: true, session: { count: 3 } });
});

test('a session that is open here stays open when its own archive is imported', async () => {
  await ours.scan('A');
  await send(ours, ours);
  expect(ours.sessions()).toMatchObject([{ endedAt: null }]);
});

describe('two doors, each with its own copy of a list', () => {
  const guests = [
    ['T1', 'Guest one'],
    ['T2', 'Guest two'],
    ['T3', 'Guest three'],
  ];
  let [ourList, theirList] = [];
  beforeEach(async () => {
    [ourList, theirList] = [
      await ours.list('Gala', guests, 1),
      await theirs.list('Gala', guests, 1),
    ];
    await ours.scan('T1');
    await theirs.scan('t2', { format: 'typed' });
  });

  test.each([sendSessions, send])(
    'a guest who tries the other door is a duplicate (%#)',
    async (by) => {
      expect((await by(theirs, ours)).listOffer).toEqual({
        listId: ourList,
        name: 'Gala',
        sessions: 1,
      });
      await by(ours, theirs);
      expect((await by(theirs, ours)).listOffer).toBeNull();

      for (const [door, listId] of [
        [ours, ourList],
        [theirs, theirList],
      ]) {
        expect(door.sessions()).toMatchObject([{ listId }, { listId }]);
        expect(await door.store.lists.get(listId)).toMatchObject({ found: 2, inUse: 1 });
      }
      expect((await ours.scan('T2')).isDuplicate).toBe(true);
      expect((await theirs.scan('T1')).isDuplicate).toBe(true);
      expect((await ours.scan('T3')).isDuplicate).toBe(false);
    },
  );

  test('with the offer declined they are under no list, until more of their scans come', async () => {
    await sendSessions(theirs, ours, { listId: null });
    expect(await ours.store.lists.get(ourList)).toMatchObject({ found: 1 });
    await theirs.scan('T3');
    await sendSessions(theirs, ours);
    expect(await ours.store.lists.get(ourList)).toMatchObject({ found: 3 });
  });
});

test('putting a session under a list does not outrank a rename on the other phone', async () => {
  await theirs.session('Aisle', ['A']);
  await sendSessions(theirs, ours);
  const [{ id }] = ours.sessions();
  await theirs.store.sessions.rename(id, 'Aisle 3', START + HOUR);
  await ours.list('Stock', [['A']]);
  const [list] = await ours.store.lists.all();
  ours.now = START + 2 * HOUR;
  await ours.lists.assign(id, list.id);
  await sendSessions(theirs, ours);
  expect(ours.sessions()).toMatchObject([{ name: 'Aisle 3', listId: list.id }]);
});

test('a session whose own list was used here goes under that, and is not offered to the one in use', async () => {
  await theirs.list('Day 1', [['A']], 1);
  const [first] = await theirs.store.lists.all();
  await send(theirs, ours);
  await theirs.store.lists.use(first.id, START);
  await theirs.session('Door', ['A']);
  await ours.store.lists.use(first.id, START);
  await ours.session('Other door', ['B']);
  await ours.list('Day 2', [['A']], 1);
  const second = (await ours.store.lists.all()).find(({ id }) => id !== first.id);
  await ours.store.lists.use(second.id, START);
  expect((await sendSessions(theirs, ours, { listId: second.id })).listOffer).toBeNull();
  expect(ours.sessions()).toMatchObject([{ listId: first.id }, { listId: first.id }]);
});

test('a scan of a format that this version does not know comes back from a backup', async () => {
  await theirs.session('Odd', [['A', { format: 'maxicode' }]]);
  await send(theirs, ours);
  expect(ours.contents().scans).toMatchObject([{ format: 'maxicode' }]);
});

test('a deleted list comes back with its sessions under it', async () => {
  const listId = await ours.list('Stock', [['A', 'Bolts', 2]]);
  await ours.session(null, ['A']);
  const [before, backup] = [ours.contents(), await ours.exported('backup')];
  await ours.store.lists.remove(listId, ours.now);
  await ours.take(backup);
  expect(ours.contents()).toEqual(before);
});

test('the later edit of a created code wins, with its image', async () => {
  await ours.makeCode('first');
  const older = await ours.exported('backup');
  await theirs.take(older);
  theirs.now += HOUR;
  await theirs.makeCode('second', (await theirs.store.codes.list())[0]);
  await send(theirs, ours);
  await ours.take(older);
  await ours.history.sweep();
  expect(ours.contents().codes).toMatchObject([{ payload: 'second', image: 'picture of second' }]);
  expect(ours.filesIn('documents/codes')).toHaveLength(1);
});

test('settings are taken only by an app with no history', async () => {
  Object.assign(theirs.values, { theme: 'dark', lastBackupAt: START });
  await theirs.scan('A');
  expect(await send(theirs, ours)).toMatchObject({ takesSettings: true });
  expect(ours.values).toMatchObject({ theme: 'dark', lastBackupAt: null });

  theirs.values.theme = 'light';
  expect(await send(theirs, ours)).toMatchObject({ takesSettings: false });
  expect(ours.values.theme).toBe('dark');
});
