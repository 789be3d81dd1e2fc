// Brings a database to the current format. A released migration is never changed: add one.
import { t } from '../locales';
import { insertScans, seqAfter } from './scanRows';
import { VERSION_1 } from './schema1';
import { VERSION_2 } from './schema2';
import { UserError } from '../utils/errors';
import { DamageError, storageCauseOf } from '../utils/storageErrors';

const SCANS_PER_READ = 500;

async function toVersion2(db, onProgress) {
  await db.exec(`
    DROP TRIGGER countScan; DROP TRIGGER uncountScan; DROP TRIGGER removeEmptySession;
    DROP INDEX sessionsByLatestScan; DROP INDEX oneOpenSession;
    DROP INDEX scansBySession; DROP INDEX scansByCode; DROP TABLE codeCounts;
    ALTER TABLE scans RENAME TO oldScans; ALTER TABLE sessions RENAME TO oldSessions;
    ${VERSION_2}
    INSERT INTO sessions (id, name, startedAt, endedAt, openOrder)
      SELECT id, name, startedAt, endedAt,
        CASE WHEN endedAt IS NULL THEN (SELECT max(lastSeq) + 1 FROM oldSessions) ELSE lastSeq END
      FROM oldSessions WHERE count > 0`);

  const { total } = await db.first('SELECT sum(count) AS total FROM oldSessions');
  for (let after = 0, seq = 0, done = 0; ;) {
    const rows = await db.all(
      `SELECT * FROM oldScans WHERE seq > $after ORDER BY seq LIMIT ${SCANS_PER_READ}`,
      { after },
    );
    if (rows.length === 0) break;
    onProgress?.({ done, total });
    after = rows.at(-1).seq;
    done += rows.length;
    await insertScans(
      db,
      rows.map((scan) => ({ ...scan, quantity: 1, seq: (seq = seqAfter(seq, scan.scannedAt)) })),
    );
  }
  await db.exec('DROP TABLE oldScans; DROP TABLE oldSessions');
}

const MIGRATIONS = [(db) => db.exec(VERSION_1), toVersion2];

export function refuseIfNewer(version) {
  if (version > MIGRATIONS.length) throw new UserError(t('startup.newer'));
}

/** Sets the connection up and brings the schema to the current version. */
export async function prepareDatabase(db, onProgress) {
  const { user_version: version } = await db.first('PRAGMA user_version');
  refuseIfNewer(version);

  await db.exec(`
    PRAGMA busy_timeout = 2000;
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA foreign_keys = ON;
    PRAGMA secure_delete = ON;
    PRAGMA temp_store = MEMORY;
    PRAGMA cache_size = -32768; -- KiB, at most: it holds the indexes of 100,000 scans.
    PRAGMA journal_size_limit = 8388608;
  `);
  if (version === MIGRATIONS.length) return;
  try {
    await db.transaction(async () => {
      for (const migrate of MIGRATIONS.slice(version)) await migrate(db, onProgress);
      await db.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  } catch (error) {
    // With no cause outside the file, its content is not what its version says.
    throw storageCauseOf(error) ? error : new DamageError();
  }
}
