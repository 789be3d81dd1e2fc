// Rescue history keeps every readable record, exactly, and says how much.
import fs from 'node:fs';

import { checkRebuild } from '../../core/rebuild';
import { PAGE_BYTES } from '../../database/filePages';
import { databaseFile } from '../../services/databaseFile';
import { files } from '../../services/files';
import { isDamage } from '../../utils/storageErrors';
import {
  databasePath,
  faultsOf,
  filesHolding,
  installDatabase,
  launchOnDisk,
  pagesOf,
  queryFile,
  withCore,
  withPageLost,
} from '../support/damage';
import { disk, Paths } from '../support/expoFileSystem';
import { eraseAnyhow, rescueTrials } from '../support/rescueTrials';
import { seedDatabase, seededRandom } from '../support/workload';

const rescue = (work) => withCore({ job: 'rescuing' }, work);
const failureOfLaunch = () => launchOnDisk().catch((error) => error);

afterAll(() => disk.erase());

describe('a file of 5,000 scans', () => {
  let bytes, scanPages, roots, trial;

  beforeAll(async () => {
    disk.format();
    await seedDatabase(databasePath(), 5000);
    scanPages = await pagesOf(databasePath(), 'scans');
    const tables = await queryFile(databasePath(), 'SELECT name, rootpage FROM sqlite_schema');
    roots = Object.fromEntries(tables.map(({ name, rootpage }) => [name, rootpage]));
    bytes = fs.readFileSync(databasePath());
    trial = await rescueTrials(bytes);
  });

  const rowsOn = (page) => scanPages.find((each) => each.page === page)?.rows ?? 0;

  test('a lost page costs the scans on it and no others, and the user gets the numbers', async () => {
    const random = seededRandom(11);
    const noise = Buffer.from(Array.from({ length: PAGE_BYTES }, () => random() * 256));
    const anyPage = () => 1 + Math.floor((random() * bytes.length) / PAGE_BYTES);
    const pages = [1, roots.scans, roots.totals, scanPages[40].page, anyPage(), anyPage()];
    for (const [page, filling] of [...pages.map((each) => [each, 0]), [scanPages[0].page, noise]]) {
      const kept = 5000 - rowsOn(page);
      expect({ page, ...(await trial(page, filling)) }).toMatchObject({
        page,
        kept,
        rebuilt: { scans: kept, lostScans: 5000 - kept, remadeSessions: 0 },
        faults: [],
      });
    }
  });

  test('scans whose sessions are lost stay together in new ones', async () => {
    expect(await trial(roots.sessions)).toMatchObject({
      kept: 5000,
      rebuilt: { remadeSessions: 20 },
      faults: [],
    });
    const spans = await queryFile(
      databasePath(),
      'SELECT DISTINCT endedAt - startedAt AS span FROM sessions',
    );
    expect(spans).toEqual([{ span: 249 * 4000 }]);
  });

  test.each([1, 100.5])(
    'cut short by %d pages, it is damage, and scanning goes on',
    async (cut) => {
      const lastWhole = Math.floor(bytes.length / PAGE_BYTES - cut);
      const cutFile = bytes.subarray(0, bytes.length - cut * PAGE_BYTES);
      installDatabase(cutFile);
      expect(isDamage(await failureOfLaunch())).toBe(true);

      const readable = scanPages.filter(({ page }) => page <= lastWhole);
      await rescue(async ({ rebuilt, scanner, sql }) => {
        expect(rebuilt.scans).toBeGreaterThanOrEqual(
          readable.reduce((sum, { rows }) => sum + rows, 0),
        );
        scanner.setCamera({});
        await scanner.sight({ type: 'qr', data: 'after the rescue' });
        expect([sql('SELECT id FROM scans').length, faultsOf(sql)]).toEqual([
          rebuilt.scans + 1,
          [],
        ]);
      });
      // Inside the folder that is kept out of iCloud backup.
      const [setAside] = await databaseFile.listSetAside();
      expect(
        fs.readFileSync(disk.path('documents/SQLite', setAside, 'history.db')).equals(cutFile),
      ).toBe(true);
    },
  );

  test('Delete all history works whichever page is lost', async () => {
    const tookRebuild = [];
    for (const page of [1, scanPages[9].page, ...new Set(Object.values(roots).filter(Boolean))]) {
      installDatabase(withPageLost(bytes, page));
      await files.write('thumbnails/ab/abc.jpg', btoa('example.org'));
      tookRebuild.push(await eraseAnyhow());
      expect([page, filesHolding('example.org')]).toEqual([page, []]);
      expect(await withCore({}, ({ sql }) => [sql('SELECT id FROM scans'), faultsOf(sql)])).toEqual(
        [[], []],
      );
    }
    expect(tookRebuild).toContain(true);
  });

  test('with no room for the copy, a rescue is refused before anything changes', async () => {
    installDatabase(withPageLost(bytes, 1));
    Paths.availableDiskSpace = bytes.length;
    await expect(checkRebuild('rescuing', { databaseFile, files })).rejects.toThrow(/free/);
    await checkRebuild('erasing', { databaseFile, files });
  });

  test('from a newer version, it is never touched, damaged or not', async () => {
    const newer = Buffer.from(bytes.subarray(0, -PAGE_BYTES));
    newer.writeInt32BE(99, 60);
    installDatabase(newer);
    for (const job of ['rescuing', 'erasing'])
      await expect(checkRebuild(job, { databaseFile, files })).rejects.toThrow(/newer version/);
    expect(fs.readFileSync(databasePath()).equals(newer)).toBe(true);
  });
});

describe('a version 1 file that cannot be migrated', () => {
  const bytes = fs.readFileSync('tests/fixtures/version-1.db');
  const contents = ({ sql }) => [
    sql('SELECT * FROM scans'),
    sql('SELECT id, name, startedAt, endedAt, count FROM sessions ORDER BY lastSeq'),
    sql('SELECT * FROM createdCodes'),
  ];

  test.each(['its first page', 'an index', 'its version'])(
    'having lost %s, comes out whole',
    async (part) => {
      installDatabase(bytes);
      const [{ page }] = await pagesOf(databasePath(), 'scansByCode');
      const whole = await withCore({}, contents);

      installDatabase(
        part === 'its version'
          ? Buffer.from(bytes).fill(0, 60, 64)
          : withPageLost(bytes, part === 'an index' ? page : 1),
      );
      expect(isDamage(await failureOfLaunch())).toBe(true);
      expect(await rescue(contents)).toEqual(whole);
    },
  );
});
