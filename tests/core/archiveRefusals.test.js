// Archives that are refused whole, with their cause, and changed ones that are still sound.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { strToU8, zipSync } from 'fflate';

import { UserError } from '../../utils/errors';
import { rezipped, withContent, withManifest, withRecord } from '../support/archives';
import { Paths } from '../support/expoFileSystem';
import { startPhone, stopPhones } from '../support/phones';

const SCANS = 'data/scans.jsonl';
let [source, backup, listId] = [];

beforeAll(async () => {
  source = await startPhone();
  listId = await source.list('Stock', [['A', 'Bolts', 2], ['B']]);
  await source.session('Aisle 4', [
    ['A', { photo: 'first photo' }],
    ['B', { photo: 'second' }],
  ]);
  await source.makeCode('made');
  source.values.theme = 'dark';
  backup = await source.exported('backup');
});
afterAll(stopPhones);

async function expectRefused(bytes, cause) {
  const phone = await startPhone();
  const before = phone.contents();
  const error = await phone.take(bytes).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(UserError);
  expect(error.message).toMatch(cause);
  expect([phone.contents(), phone.filesIn('documents/thumbnails')]).toEqual([before, []]);
  expect(phone.values.theme).toBe('system');
}

async function expectAccepted(bytes) {
  const phone = await startPhone();
  await phone.take(bytes);
  expect(phone.contents()).toEqual(source.contents());
  return phone;
}

/** Unzips the backup into a folder, and zips that again with the desktop's own tool. */
function byDesktopTool(...flags) {
  const cwd = fs.mkdtempSync(path.join(source.root, 'outside/'));
  fs.writeFileSync(path.join(cwd, 'old.zip'), backup);
  execFileSync('unzip', ['-q', 'old.zip', '-d', 'Sauvegarde été'], { cwd });
  fs.writeFileSync(path.join(cwd, 'Sauvegarde été/photos/.DS_Store'), 'its own');
  execFileSync('zip', ['-qr', ...flags, 'new.zip', 'Sauvegarde été'], { cwd });
  return fs.readFileSync(path.join(cwd, 'new.zip'));
}

const photoIn = (files) => Object.keys(files).find((name) => name.startsWith('photos/'));

test.each([
  ['empty', () => '', 'not an archive'],
  ['a PDF', () => '%PDF-1.7 and so on, for some length', 'not an archive'],
  ['another ZIP', () => zipSync({ 'a.txt': strToU8('a') }), 'not an archive of this app'],
  ['cut in half', () => backup.subarray(0, backup.length / 2), 'cut short'],
  ['one byte short', () => backup.subarray(0, -1), 'cut short'],
  ['of a newer version', () => withManifest(backup, (m) => (m.version = 2)), 'newer version'],
  ['without a photo', () => rezipped(backup, (all) => delete all[photoIn(all)]), 'altered'],
  ['with another photo', () => rezipped(backup, (all) => all[photoIn(all)].reverse()), 'altered'],
  ['with an edited record', () => rezipped(backup, (all) => (all[SCANS][9] ^= 1)), 'altered'],
  ['without its scans', () => rezipped(backup, (all) => delete all[SCANS]), 'altered'],
  ['with a password', () => byDesktopTool('-P', 'secret'), 'password'],
  ['packed by bzip2', () => byDesktopTool('-Z', 'bzip2'), 'cannot read'],
])('a file that is %s is refused', (_, make, cause) => expectRefused(make(), cause));

test('a changed byte is refused, unless it is one that no reader uses', async () => {
  const phone = await startPhone();
  let accepted = 0;
  for (let at = 0; at < backup.length; at += 7) {
    const changed = Buffer.from(backup);
    changed[at] ^= 0x10;
    const error = await phone.open(changed).then(
      () => null,
      (thrown) => thrown,
    );
    if (error) expect(error).toBeInstanceOf(UserError);
    else await expectAccepted(changed);
    if (!error) accepted += 1;
  }
  // Only the times and attributes in the ZIP's own headers.
  expect(accepted * 7).toBeLessThan(backup.length / 10);
});

test.each([
  [SCANS, { id: '../../../outside/x' }],
  [SCANS, { sessionId: 'no-such-session' }],
  [SCANS, { seq: 1 }],
  [SCANS, { seq: 2 ** 53 }],
  [SCANS, { format: '../qr' }],
  [SCANS, { quantity: 0 }],
  [SCANS, { quantity: '2' }],
  [SCANS, { text: ' ' }],
  [SCANS, { text: 'x'.repeat(4097) }],
  [SCANS, { text: 'a\0b' }],
  [SCANS, { note: 'x'.repeat(1001) }],
  [SCANS, { latitude: 91, longitude: 0 }],
  [SCANS, { latitude: 5 }],
  [SCANS, { scannedAt: 1e16 }],
  ['data/sessions.jsonl', { name: 'x'.repeat(101) }],
  ['data/sessions.jsonl', { endedAt: 0 }],
  ['data/codes.jsonl', { type: 'constructor' }],
  ['data/codes.jsonl', { fgColor: 'url(x)' }],
  ['data/codes.jsonl', { payload: 'é'.repeat(1200) }],
  ['data/settings.jsonl', { name: 'formats', value: [] }],
])('a record in %s that the app would not make is refused (%#)', (file, change) =>
  expectRefused(withRecord(backup, file, change), `of ${file}`),
);

test('a list that has a code twice is refused', () =>
  expectRefused(withRecord(backup, `data/lists/${listId}.jsonl`, { code: 'A' }), 'line 2'));

describe('limits', () => {
  test('a line with no end is refused without being held whole', () =>
    expectRefused(
      withContent(backup, SCANS, () => 'x'.repeat(20e6)),
      'line 1',
    ));

  test('an image of 5 MB is refused', () =>
    expectRefused(
      rezipped(backup, (all) => (all[photoIn(all)] = new Uint8Array(5e6))),
      'limit of 4 MB',
    ));

  const withStatedSize = (size) => {
    const bytes = Buffer.from(rezipped(backup));
    bytes.writeUInt32LE(size, bytes.lastIndexOf('data/manifest.json') - 22);
    return bytes;
  };

  test('gigabytes are refused by their stated size', () =>
    expectRefused(withStatedSize(3e9), 'unpacks to more than'));

  test('an entry cannot unpack to more than it states', () =>
    expectRefused(withStatedSize(10), 'damaged'));

  test('an import that would not fit changes nothing', async () => {
    const phone = await startPhone();
    Paths.availableDiskSpace = 1e6;
    await expect(phone.take(backup)).rejects.toThrow('of free space');
    expect([phone.texts(), phone.values.theme]).toEqual([[], 'system']);
  });
});

describe('accepted', () => {
  test('zipped again by a desktop tool, inside a folder', () => expectAccepted(byDesktopTool()));

  test('zipped again as ZIP64', () => expectAccepted(byDesktopTool('-fz')));

  test('zipped again with backslashes', () =>
    expectAccepted(
      rezipped(backup, (all) => {
        for (const [name, bytes] of Object.entries(all)) {
          delete all[name];
          all[name.replaceAll('/', '\\')] = bytes;
        }
      }),
    ));

  test('with entries named as paths, of which none becomes a file', async () => {
    const names = ['../x', '/x', 'photos/../../x.jpg', 'photos/..', 'data/codes/../../../x.png'];
    const phone = await expectAccepted(
      rezipped(backup, (all) => names.forEach((name) => (all[name] = strToU8('x')))),
    );
    expect(phone.filesIn('.').filter((name) => !name.includes('SQLite'))).toEqual([
      expect.stringMatching(/^documents\/codes\/[\w-]+\.png$/),
      ...Array(2).fill(expect.stringMatching(/^documents\/thumbnails\/\w\w\/[\w-]+\.jpg$/)),
    ]);
  });
});
