// Which session is open, offered and ended, across restarts, undos and clock changes.
import { HOUR, MINUTE, qr, saveTexts, SECOND, startRig } from './rig';

async function twoEndedSessions() {
  const rig = await startRig();
  for (const text of ['older', 'newer']) {
    await rig.hold(qr(text));
    await rig.scanner.endSession();
    await rig.wait(MINUTE);
  }
  return { rig, older: rig.sessions()[0] };
}

test('after a restart, Continue offers the session that was last open', async () => {
  const { rig, older } = await twoEndedSessions();
  await rig.scanner.continueSession(older.id);
  await rig.restart();
  expect(rig.state().lastSession.id).toBe(older.id);
});

test('undoing a stray read after a restart leaves no session open', async () => {
  const rig = await startRig();
  await saveTexts(rig, ['one', 'two']);
  await rig.restart();
  await rig.hold(qr('stray'));
  await rig.scanner.undo(rig.state().toast);
  await rig.wait();
  expect(rig.sessions()).toMatchObject([{ count: 2, endedAt: expect.any(Number) }]);
  expect(rig.state().lastSession.count).toBe(2);
});

test('a session that is continued and ended with no scan keeps its end', async () => {
  const { rig, older } = await twoEndedSessions();
  await rig.scanner.continueSession(older.id);
  await rig.scanner.endSession();
  expect(rig.sessions()[0].endedAt).toBe(older.endedAt);
});

test('the open session goes with its last scan, and lends its name to no other', async () => {
  const rig = await startRig();
  const saved = await saveTexts(rig, ['one', 'two']);
  await rig.store.sessions.rename(rig.sessions()[0].id, 'Aisle 4', 0);
  await rig.history.removeScans({ seqs: saved.map((scan) => scan.seq) });
  await saveTexts(rig, ['next']);
  expect(rig.sessions()).toMatchObject([{ name: null, count: 1 }]);
});

test('a session does not end before it started when the clock is set back', async () => {
  const rig = await startRig();
  await rig.hold(qr('one'));
  rig.shiftWallClock(-HOUR);
  await rig.scanner.endSession();
  const [{ startedAt, endedAt }] = rig.sessions();
  expect(endedAt).toBe(startedAt);
});

test('a warning stays for 2 s, while the next ticket is saved', async () => {
  const rig = await startRig({ settings: { duplicateAnyTime: true } });
  await rig.hold(qr('used'));
  await rig.wait(10 * SECOND);
  await rig.hold(qr('used'));
  await rig.hold(qr('new'), 1800);
  expect(rig.state().toast).toMatchObject({ outcome: 'duplicate', rawText: 'used' });
  expect(rig.texts()).toEqual(['used', 'used', 'new']);
  await rig.wait(200);
  expect(rig.state().toast).toMatchObject({ outcome: 'saved', rawText: 'new' });
});

test('a Codabar label stored with its start and stop letters is an earlier scan', async () => {
  const rig = await startRig();
  await saveTexts(rig, ['A21234000567890B'], 'codabar');
  await rig.hold({ type: 'codabar', data: '21234000567890' });
  expect([rig.signals, rig.texts()[0]]).toEqual([['duplicate'], 'A21234000567890B']);
});

test.each([
  ['9781861978769', '978-1-86197-876-9'],
  ['9781861978769', '9 781861 978769'],
  ['712345678904', '0712345678904'],
  ['0109506000134352', '(01)09506000134352'],
  ['010950600013435210LOT7\x1D21S42', '(01) 09506000134352 (10) lot7 (21) S42'],
])('%j is found as it is printed, %s', async (text, query) => {
  const rig = await startRig({ inMemory: true });
  await saveTexts(rig, [text, '978']);
  expect((await rig.store.browse.page({ filter: { query } })).rows).toMatchObject([{ text }]);
});
