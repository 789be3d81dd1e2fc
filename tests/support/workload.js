// Seeded, realistic scans, and databases filled with them.
import { randomUUID } from 'node:crypto';

import { openTestConnection } from './connection';
import { prepareDatabase } from '../../database/migrations';
import { createQueue } from '../../database/queue';
import { insertScans, seqAfter } from '../../database/scanRows';

const GAP = 4000;
const PLAIN_SCAN = { isDuplicate: 0, quantity: 1, note: '', locationStatus: 'off' };

/** A seeded source of numbers in [0, 1). */
export function seededRandom(seed) {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

export function ean13(number) {
  const digits = `2${String(number).padStart(11, '0')}`;
  const sum = [...digits].reduce((total, digit, at) => total + digit * (at % 2 ? 3 : 1), 0);
  return digits + ((10 - (sum % 10)) % 10);
}

const COMMON_CODE = { format: 'ean13', rawText: ean13(42) };

/** Mixed payloads, of which one code makes up 5%. */
export function mixedCodes(seed) {
  const random = seededRandom(seed);
  return function nextCode() {
    const kind = random();
    const n = Math.floor(random() * 1e9);
    if (kind < 0.05) return COMMON_CODE;
    if (kind < 0.4) return { format: 'ean13', rawText: ean13(n) };
    if (kind < 0.55) return { format: 'code128', rawText: `BIN-${n}` };
    if (kind < 0.75) return { format: 'qr', rawText: `https://example.org/t/${n}?seat=${n % 997}` };
    if (kind < 0.85) return { format: 'qr', rawText: `Насос ${n}, Tür ${n % 40}` };
    if (kind < 0.98)
      return { format: 'datamatrix', rawText: `01${ean13(n)}10LOT${n % 500}\x1D21S${n}` };
    return { format: 'pdf417', rawText: `MANIFEST ${n} `.repeat(20) };
  };
}

/** Writes `count` scans, 4 s apart, in one commit. `sessionSize(n)` is the size of the nth session. */
export async function seedDatabase(path, count, options = {}) {
  const { seed = 1, nextCode = mixedCodes(seed), sessionSize = () => 250 } = options;
  const connection = await openTestConnection(path);
  let scannedAt = Date.now() - (count + 3600) * GAP;

  function nextScan(sessionId) {
    const { format, rawText } = nextCode();
    scannedAt += GAP;
    const times = { seq: seqAfter(0, scannedAt), scannedAt, updatedAt: scannedAt };
    return { ...PLAIN_SCAN, ...times, id: randomUUID(), sessionId, format, rawText, text: rawText };
  }

  await createQueue(connection)(async (db) => {
    await prepareDatabase(db);
    await db.exec('PRAGMA journal_mode = MEMORY; PRAGMA cache_size = -800000');
    await db.transaction(async () => {
      for (let session = 0, done = 0; done < count; session += 1) {
        const size = Math.min(sessionSize(session), count - done);
        const times = { startedAt: scannedAt + GAP, endedAt: scannedAt + GAP * size };
        const row = { ...times, id: randomUUID(), openOrder: session + 1 };
        await db.insert('sessions', Object.keys(row), [row]);
        for (let left = size; left > 0; left -= 1000) {
          await insertScans(
            db,
            Array.from({ length: Math.min(left, 1000) }, () => nextScan(row.id)),
          );
        }
        done += size;
      }
    });
  });
  await connection.closeAsync();
}
