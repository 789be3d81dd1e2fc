import { HOUR, MINUTE, numbered, qr, saveTexts, startRig } from './rig';

const counts = (rig) => rig.sessions().map((session) => session.count);

test('9 minutes in the background keep the session; 11 end it when the app left', async () => {
  const rig = await startRig();
  await rig.hold(qr('1'));
  await rig.lock(9 * MINUTE);
  await rig.hold(qr('2'));
  const leftAt = rig.clock.wall();
  await rig.lock(11 * MINUTE);
  expect(rig.state()).toMatchObject({ session: null, lastSession: { count: 2 } });
  await rig.hold(qr('3'));
  expect(rig.sessions()).toMatchObject([
    { count: 2, endedAt: leftAt },
    { count: 1, endedAt: null },
  ]);
});

test('after a kill, the open session ends at its last scan', async () => {
  const rig = await startRig();
  await rig.hold(qr('1'));
  await rig.hold(qr('2'), MINUTE);
  await rig.restart(HOUR);
  expect(rig.sessions()).toMatchObject([{ count: 2, endedAt: rig.scans()[1].scannedAt }]);
  expect(rig.state()).toMatchObject({ session: null, lastSession: { count: 2 } });
});

test('an expiry that cannot be written still keeps the next scan out of the old session', async () => {
  const rig = await startRig();
  await rig.hold(qr('1'));
  rig.connection.native.beforeRun = (sql) =>
    sql.includes('UPDATE') && Promise.reject(new Error('full'));
  await rig.lock(HOUR);
  expect(rig.state().session).toBeNull();
  rig.connection.native.beforeRun = null;
  await rig.hold(qr('2'));
  expect(counts(rig)).toEqual([1, 1]);
});

test('End session clears the toast, and Continue ends the open session first', async () => {
  const rig = await startRig();
  await rig.hold(qr('1'));
  await rig.scanner.endSession();
  await rig.wait();
  expect(rig.state().toast).toBeNull();
  await rig.hold(qr('2'));
  const [first, second] = rig.sessions();
  await rig.scanner.continueSession(first.id);
  await rig.hold(qr('3'));
  expect(rig.sessions()).toMatchObject([
    { id: second.id, count: 1, endedAt: expect.any(Number) },
    { id: first.id, count: 2, endedAt: null },
  ]);
});

test('deleting 2 of 37 scans leaves 35 in the counter and the header', async () => {
  const rig = await startRig();
  const saved = await saveTexts(rig, numbered(37));
  await rig.history.removeScans({ seqs: [saved[3].seq, saved[36].seq] });
  await rig.wait();
  expect(rig.state().session.count).toBe(35);
  expect((await rig.store.browse.page()).rows[0]).toMatchObject({ count: 35, text: 'N35' });
});

test('a deleted open session does not lend its name to the next scan', async () => {
  const rig = await startRig();
  await saveTexts(rig, ['old']);
  const [{ id }] = rig.sessions();
  await rig.store.sessions.rename(id, 'Aisle 4', 0);
  await rig.history.removeScans({ sessionId: id });
  await saveTexts(rig, ['new']);
  expect(rig.sessions()).toMatchObject([{ name: null, count: 1 }]);
});

test('an ended session goes with its last record, and order follows the latest scan left', async () => {
  const rig = await startRig();
  await saveTexts(rig, ['old']);
  await rig.scanner.endSession();
  const [middle] = await saveTexts(rig, ['middle']);
  await rig.scanner.continueSession(rig.sessions()[0].id);
  const [latest] = await saveTexts(rig, ['latest']);
  const order = async () => (await rig.store.browse.page()).rows.map((row) => row.text);
  expect(await order()).toEqual(['latest', 'old', 'middle']);
  await rig.history.removeScans({ seqs: [latest.seq] });
  expect(await order()).toEqual(['middle', 'old']);
  await rig.history.removeScans({ seqs: [middle.seq] });
  expect(counts(rig)).toEqual([1]);
});
