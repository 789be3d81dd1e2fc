// Long histories, made quickly by SQL alone.
import fs from 'node:fs';

import { openTestConnection } from './connection';
import { databasePath, withCore } from './damage';
import { disk } from './expoFileSystem';
import { VERSION_1 } from '../../database/schema1';

export const CREATED_CODE = {
  type: 'text',
  fields: { text: 'x' },
  payload: 'x',
  label: null,
  fgColor: '#000000',
  bgColor: '#FFFFFF',
  ecLevel: 'M',
};

/** Ids and texts are scattered, as real ones are, so that a step touches many index pages. */
function sessionSql(id, count, { first, photoEvery = 0, version }) {
  const [keyColumn, key] = version === 1 ? ['', ''] : [', matchKey', ', text'];
  return `
    INSERT INTO sessions (id, startedAt, endedAt) VALUES ('${id}', ${first}, ${first + count});
    WITH RECURSIVE numbers(n) AS (SELECT ${first} UNION ALL SELECT n + 1 FROM numbers LIMIT ${count}),
      made AS (SELECT n, printf('%08x-0000-4000-8000-%012d', n * 2654435761 % 4294967296, n) AS id,
        'SECRET-' || (n * 40503 % 999983) AS text FROM numbers)
    INSERT INTO scans (seq, id, sessionId, format, scannedAt, updatedAt, isDuplicate, locationStatus,
        thumbnailPath, searchKey, text, rawText ${keyColumn})
      SELECT n, id, '${id}', 'qr', n, n, 0, 'off',
        iif(n % ${photoEvery} = 0, 'thumbnails/' || substr(id, 1, 2) || '/' || id || '.jpg', NULL),
        lower(text), text, text ${key} FROM made`;
}

const sessionsSql = (sizes, options) =>
  Object.entries(sizes)
    .map(([id, count], at) => sessionSql(id, count, { ...options, first: 1 + at * 1e7 }))
    .join(';');

/** Fills a new device: `sizes` gives each session's scans, by its id. There is one created code. */
export async function bulkHistory(sizes, { photoEvery } = {}) {
  disk.format();
  let native;
  await withCore({ onOpen: (opened) => (native = opened) }, async ({ codes, sql }) => {
    await native.execAsync(`BEGIN; ${sessionsSql(sizes, { photoEvery })}; COMMIT`);
    await codes.save(CREATED_CODE, 'AAAA');
    for (const { thumbnailPath } of sql(
      'SELECT thumbnailPath FROM scans WHERE thumbnailPath NOT NULL',
    )) {
      fs.mkdirSync(disk.path('documents', thumbnailPath, '..'), { recursive: true });
      fs.writeFileSync(disk.path('documents', thumbnailPath), 'SECRET photo');
    }
  });
}

/** The same in format version 1, with no photos or created code. */
export async function bulkHistoryOfVersion1(sizes) {
  disk.format();
  const connection = await openTestConnection(databasePath());
  await connection.execAsync(`PRAGMA journal_mode = WAL; PRAGMA user_version = 1;
    BEGIN; ${VERSION_1}; ${sessionsSql(sizes, { version: 1 })}; COMMIT`);
  await connection.closeAsync();
}
