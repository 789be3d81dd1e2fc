// What an archive holds, and that a failed or cancelled export leaves nothing.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { followProgress } from '../../exchange/pacing';
import { writeZip } from '../../exchange/zipWriter';
import { Cancelled } from '../../utils/errors';
import { openZip } from '../../utils/zipReader';
import { rezipped, unzipped } from '../support/archives';
import { parseCsv } from '../support/csv';
import { Paths } from '../support/expoFileSystem';
import { loadAsOnHermes } from '../support/hermes';
import { START, startPhone, stopPhones } from '../support/phones';
import { parseXlsx } from '../support/xlsx';

afterEach(stopPhones);

const unzip = (...values) => execFileSync('unzip', values, { encoding: 'utf8' });
const place = { latitude: -33.86, longitude: 151.2093, accuracyM: 6 };

test('unzip reads an archive, with each row’s photo under its name', async () => {
  const phone = await startPhone();
  await phone.session('Elsewhere', [['other', { photo: 'not shared' }]]);
  const { id } = await phone.session('Pumps', [
    ['P-1', { photo: 'first', place, note: '=leak', quantity: 3 }],
    'P-2',
    ['P-E', { photo: 'third', text: 'P-3' }],
  ]);
  const file = await phone.exporter.withPhotos({ sessionIds: [id] });
  const folder = path.join(phone.root, 'outside');
  unzip('-q', new URL(file.uri).pathname, '-d', folder);

  const rows = parseCsv(fs.readFileSync(path.join(folder, 'scans.csv')));
  const photoOf = ({ photo }) =>
    photo && fs.readFileSync(path.join(folder, 'photos', photo), 'utf8');
  expect(rows.map(photoOf)).toEqual(['first', '', 'third']);
  expect(rows[0]).toMatchObject({
    note: "'=leak",
    quantity: '3',
    accuracyM: '6',
    session: 'Pumps',
  });
  expect(rows[2]).toMatchObject({ text: 'P-3', original: 'P-E', edited: 'true' });
  expect(fs.readdirSync(path.join(folder, 'photos'))).toHaveLength(2);
  expect(phone.filesIn('cache')).toEqual(['exports/scans-Pumps-2026-03-14-190204.zip']);
});

test('With photos holds no list, created code or setting', async () => {
  const phone = await startPhone();
  const listId = await phone.list('Guests', [['T1'], ['T2', 'Not yet here']]);
  await phone.session(null, ['T1']);
  await phone.makeCode('secret');
  expect(Object.keys(unzipped(await phone.exported('withPhotos', { listId }))).sort()).toEqual([
    'data/manifest.json',
    'data/scans.jsonl',
    'data/sessions.jsonl',
    'scans.csv',
  ]);
});

test('a photo whose file is gone is left out, and its scan is kept', async () => {
  const [phone, other] = [await startPhone(), await startPhone()];
  await phone.scan('A', { photo: 'lost' });
  await phone.files.removeFolder('thumbnails');
  await other.take(await phone.exported('backup'));
  expect(other.contents().scans).toMatchObject([{ text: 'A', photo: null }]);
});

test('70,000 files make a ZIP64 that unzip and the app both read', async () => {
  const { files } = await startPhone();
  const job = { files, name: 'many.zip', time: START, pace: followProgress() };
  const file = await writeZip(job, async (zip) => {
    for (let at = 0; at < 70000; at += 1) await zip.add(`photos/${at}.jpg`, Buffer.from(`${at}`));
  });
  const { pathname } = new URL(file.uri);
  expect(unzip('-tq', pathname)).toMatch('No errors');
  expect(unzip('-p', pathname, 'photos/69999.jpg')).toBe('69999');

  const zip = await openZip(file);
  let last;
  for await (const entry of zip.entries()) last = entry;
  expect([zip.count, Buffer.from(await zip.bytesOf(last)).toString()]).toEqual([70000, '69999']);
});

test('a backup that would not fit is refused before it starts', async () => {
  const phone = await startPhone();
  for (const text of 'ABCD') await phone.scan(text, { photo: 'x'.repeat(1e6) });
  Paths.availableDiskSpace = 5e6;
  await expect(phone.exporter.backup()).rejects.toThrow(/needs about 6\.\d MB of free space/);
  expect(phone.filesIn('cache')).toEqual([]);
});

describe.each(['totalsSheet', 'scansSheet', 'totalsCsv', 'scansCsv', 'withPhotos'])(
  '%s',
  (choice) => {
    /** Stops the export at each of its file calls in turn, until it gets through them all. */
    async function stoppedAtEachCall(stop, expectedError) {
      const phone = await startPhone();
      const scans = Array.from({ length: 120 }, (_, at) => [
        `N${at}`,
        { photo: at < 2 && 'photo' },
      ]);
      const { id } = await phone.session(null, scans);
      const { createTemporary } = phone.files;
      for (let calls = 0; ; calls += 1) {
        const control = new AbortController();
        let left = calls;
        const step = () => left-- === 0 && stop(control);
        phone.files.createTemporary = async (name) => {
          step();
          const file = await createTemporary(name);
          return { ...file, append: (bytes) => (step(), file.append(bytes)) };
        };
        const exporting = phone.exporter[choice]({ sessionIds: [id] }, { signal: control.signal });
        const error = await exporting.then(() => null).catch((thrown) => thrown);
        if (!error) return calls;
        expect(error).toBeInstanceOf(expectedError);
        expect(phone.filesIn('cache')).toEqual([]);
      }
    }

    test('leaves no file after a failed write', async () => {
      const fail = () => {
        throw new RangeError('No space left on device');
      };
      expect(await stoppedAtEachCall(fail, RangeError)).toBeGreaterThan(1);
    });

    test('leaves no file after Cancel', async () => {
      expect(await stoppedAtEachCall((control) => control.abort(), Cancelled)).toBeGreaterThan(0);
    });
  },
);

test('spreadsheets and archives are written and read without what Hermes lacks', async () => {
  const { createCore: makeCore } = loadAsOnHermes('core/index.js');
  const [phone, other] = [await startPhone({ makeCore }), await startPhone({ makeCore })];
  const { id } = await phone.session('Склад', [['007 📦\x1D', { photo: 'photo', note: 'Tür' }]]);
  await phone.makeCode('made');

  const { rows } = await parseXlsx(await phone.exported('scansSheet', { sessionIds: [id] }));
  expect(rows).toMatchObject([{ code: '007 📦\x1D', note: 'Tür', session: 'Склад' }]);
  await other.take(rezipped(await phone.exported('backup')));
  expect(other.contents()).toEqual(phone.contents());
});
