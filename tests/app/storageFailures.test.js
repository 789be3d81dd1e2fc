// A failure of the database is told under its real cause.
import { Paths } from 'expo-file-system';

import { fillDisk } from '../support/connection';
import {
  camera,
  faults,
  hold,
  launch,
  phone,
  press,
  qr,
  relaunch,
  screen,
  shows,
  texts,
  wait,
} from './support/app';

const FULL = 'Device storage full — scan not saved';
const offersRescue = () => screen.queryByRole('button', { name: 'Rescue history' }) !== null;

function failSaves(message) {
  phone.database.beforeRun = (sql) =>
    sql.includes('INSERT INTO scans') &&
    new Promise((_, reject) => setTimeout(reject, 300, new Error(message)));
}

describe('a save', () => {
  test('on a full disk shows the message and no success, and works once there is room', async () => {
    const long = qr('7'.repeat(7089));
    await launch();
    const free = fillDisk(phone.database);
    await hold(long);
    expect([shows(FULL), offersRescue(), phone.buzzes, camera.mounts]).toEqual([
      true,
      false,
      [],
      1,
    ]);
    free();
    await press('Dismiss');
    await hold(long);
    expect([shows(FULL), texts()]).toEqual([false, [long.text]]);
  });

  // Android ends the code with a control character; iOS writes the number.
  test.each([
    ['Error code \n: disk I/O error', 2 ** 32, 'Scan not saved', /could not read or write/],
    ['Error code 10: disk I/O error', 0, FULL, /Free some space/],
    ['Error code 8: attempt to write a readonly database', 2 ** 32, 'Scan not saved', /read-only/],
    ['Error code 5: database is locked', 0, 'Scan not saved', /in use by something else/],
    ['database disk image is malformed', 0, 'History is damaged — scan not saved', /A rescue/],
    ['cannot store TICKET-17', 2 ** 32, 'Scan not saved', /Something unexpected/],
  ])('that fails with %j and %d bytes free names the cause', async (message, free, title, help) => {
    await launch();
    Paths.availableDiskSpace = free;
    failSaves(message);
    await hold(qr('one'), 100);
    await hold(qr('two'), 100);
    await wait(1000);
    expect([shows(title), shows(help), shows('2 scans were not saved.')]).toEqual([
      true,
      true,
      true,
    ]);
    expect([shows(/storage (is )?full|Free some space/), shows(/TICKET|Error code/)]).toEqual([
      title === FULL,
      false,
    ]);
    expect(offersRescue()).toBe(message.includes('malformed'));
  });
});

describe('opening the database', () => {
  test.each(['fail', 'hang'])('may %s: a message, a retry, and nothing lost', async (fault) => {
    await launch();
    await hold(qr('kept'));
    faults.database = fault;
    await relaunch();
    await wait(15000);
    expect([shows('History could not be opened'), offersRescue()]).toEqual([true, false]);
    delete faults.database;
    await press('Retry');
    expect(shows('Continue last session (1)')).toBe(true);
  });

  test('from a newer version asks for an update', async () => {
    await launch();
    phone.database.sqlite.exec('PRAGMA user_version = 99');
    await relaunch();
    expect([shows(/newer version of this app/), offersRescue()]).toEqual([true, false]);
  });
});
