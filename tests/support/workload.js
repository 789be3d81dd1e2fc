// Seeded, realistic scans, and databases filled with them.
import { randomUUID } from 'node:crypto';

import { openTestConnection } from './connection';
import { openStore } from '../../database';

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

/**
 * Writes `count` scans through the app's own save, without waiting for the disk. `sessionSize(n)`
 * gives the size of the nth session.
 */
export async function seedDatabase(path, count, { seed = 1, sessionSize = () => 250 } = {}) {
  const connection = await openTestConnection(path);
  const store = await openStore(connection, { newId: randomUUID, devices: {} });
  await connection.execAsync(
    'PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF; PRAGMA cache_size = -200000',
  );
  const nextCode = mixedCodes(seed);
  let scannedAt = Date.now() - (count + 3600) * 4000;
  for (let session = 0, done = 0; done < count; session += 1) {
    for (const end = Math.min(done + sessionSize(session), count); done < end; done += 1) {
      scannedAt += 4000;
      const scan = { ...nextCode(), id: randomUUID(), scannedAt, locationStatus: 'off' };
      await store.scans.save(scan, ({ earlier }) => scannedAt - earlier?.scannedAt < 10000);
    }
    await store.sessions.end(scannedAt);
  }
  await connection.closeAsync();
}
