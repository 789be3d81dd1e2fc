// What is started at launch, and lives as long as JavaScript does.
import {
  faults,
  hold,
  launch,
  phone,
  press,
  qr,
  remountRoot,
  screen,
  setAppState,
  shows,
  texts,
  wait,
} from './support/app';

describe('when the root is mounted again', () => {
  test('there is one connection, the same session is open, and saving goes on', async () => {
    await launch();
    await hold(qr('before'));
    await remountRoot();
    await hold(qr('after'));
    expect([phone.opened.length, shows('2 in this session')]).toEqual([1, true]);
    expect(texts()).toEqual(['before', 'after']);
  });

  test('a setting that could not be stored still applies', async () => {
    await launch();
    faults.settings = 'fail';
    await press('Duplicate alert', 'switch');
    await remountRoot();
    expect(screen.getByRole('switch', { name: 'Duplicate alert' })).not.toBeChecked();
  });

  test('a long absence with no root still ends the session', async () => {
    await launch();
    await hold(qr('before'));
    await setAppState('background');
    screen.unmount();
    await wait(11 * 60 * 1000);
    await setAppState('active');
    await launch();
    expect(shows('0 in this session')).toBe(true);
  });
});

test('deleted text is overwritten, and commits are durable', async () => {
  await launch();
  const setting = (name) => phone.database.sqlite.get(`PRAGMA ${name}`)[name];
  expect(['secure_delete', 'foreign_keys', 'journal_mode', 'synchronous'].map(setting)).toEqual([
    1,
    1,
    'wal',
    2,
  ]);
});
