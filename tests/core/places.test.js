import { delay, MINUTE, numbered, qr, SECOND, startRig } from './rig';
import { failedExtras } from '../../utils/bestEffort';
import { disk } from '../support/expoFileSystem';

const never = () => new Promise(() => {});
const HERE = { latitude: -33.86, longitude: 151.2, accuracyM: 8 };
const EARLIER = { latitude: -33.87, longitude: 151.21, accuracyM: 20 };
const fixAged =
  (age, fix) =>
  async (maxAge = Infinity) =>
    age <= maxAge ? fix : null;
const tagging = () => startRig({ settings: { locationTagging: true } });

test('a recent fix is used, and no new one asked for', async () => {
  const rig = await tagging();
  Object.assign(rig.position, { lastKnown: fixAged(4 * SECOND, HERE), current: jest.fn() });
  await rig.hold(qr('asset'));
  expect(rig.scans()).toMatchObject([{ ...HERE, locationStatus: 'ok' }]);
  expect(rig.position.current).not.toHaveBeenCalled();
});

test('an older fix is used at once, and a fresh one replaces it', async () => {
  const rig = await tagging();
  rig.position.lastKnown = fixAged(6 * SECOND, EARLIER);
  rig.position.current = () => delay(2 * SECOND).then(() => HERE);
  await rig.hold(qr('asset'));
  expect(rig.scans()).toMatchObject([{ ...EARLIER, locationStatus: 'ok' }]);
  await rig.wait(2 * SECOND);
  expect(rig.scans()).toMatchObject([HERE]);
});

test.each([
  [59 * SECOND, { ...EARLIER, locationStatus: 'ok' }],
  [61 * SECOND, { latitude: null, locationStatus: 'unavailable' }],
])('when the fresh fix is too late, one %i ms old gives %j', async (age, place) => {
  const rig = await tagging();
  rig.position.lastKnown = fixAged(age, EARLIER);
  rig.position.current = () => delay(6 * SECOND).then(() => HERE);
  await rig.hold(qr('asset'));
  await rig.wait(MINUTE);
  expect(rig.scans()).toMatchObject([place]);
});

test.each([
  ['fails', () => Promise.reject(new Error('off'))],
  ['is empty', async () => null],
  ['never comes', never],
])('a fix that %s three times in a row gives one notice', async (_, current) => {
  const rig = await tagging();
  failedExtras.setState(failedExtras.getInitialState());
  const notices = [];
  for (const [at, text] of numbered(7).entries()) {
    rig.position.current = at === 2 ? async () => HERE : current;
    await rig.hold(qr(text), 6 * SECOND, 500);
    notices.push(failedExtras.getState().untold.join());
  }
  expect(notices).toEqual(['', '', '', '', '', 'position', 'position']);
});

test.each(['isAllowed', 'lastKnown', 'current'])(
  '%s never answers: saved at once, unavailable',
  async (call) => {
    const rig = await tagging();
    rig.position[call] = never;
    await rig.hold(qr('asset'));
    expect(rig.state().session.count).toBe(1);
    await rig.wait(MINUTE);
    Object.assign(rig.position, {
      isAllowed: async () => true,
      lastKnown: async () => null,
      current: async () => HERE,
    });
    await rig.hold(qr('next'));
    expect(rig.scans()).toMatchObject([{ locationStatus: 'unavailable', latitude: null }, HERE]);
  },
);

test('with tagging off, the position is never touched', async () => {
  const rig = await startRig();
  rig.position.isAllowed = jest.fn();
  await rig.hold(qr('asset'));
  expect(rig.scans()).toMatchObject([{ locationStatus: 'off' }]);
  expect(rig.position.isAllowed).not.toHaveBeenCalled();
});

test('a scan deleted or edited before its photo and fix arrive leaves no orphan, and the edit stands', async () => {
  const rig = await tagging();
  rig.stillDelay = SECOND;
  rig.position.current = () => delay(SECOND).then(() => HERE);
  await rig.hold(qr('deleted'));
  await rig.scanner.undo(rig.state().toast);
  await rig.hold(qr('deleted'), 2 * SECOND);
  await rig.hold(qr('edited'));
  await rig.store.scans.edit(rig.state().toast.id, { text: 'fixed', note: 'worn' }, 5);
  await rig.hold(qr('edited'), 2 * SECOND);

  const [scan, ...others] = rig.scans();
  expect(others).toEqual([]);
  expect(scan).toMatchObject({
    ...HERE,
    rawText: 'edited',
    text: 'fixed',
    note: 'worn',
    edited: 1,
  });
  expect(disk.files('documents/thumbnails').map((name) => `thumbnails/${name}`)).toEqual([
    scan.thumbnailPath,
  ]);
});
