// A session's totals: each code, by its current text, with its count and first and last time.

/** Most scanned first. Counted chunk by chunk, since one long query would hold up a scan. */
export async function totalsOf(store, sessionId, onProgress) {
  const totals = new Map();
  await store.batches.read({ sessionId }, ['format', 'text', 'scannedAt'], (rows, progress) => {
    for (const { format, text, scannedAt } of rows) {
      const key = `${format}:${text}`;
      if (!totals.has(key)) totals.set(key, { format, text, count: 0, firstAt: scannedAt });
      const total = totals.get(key);
      total.count += 1;
      total.lastAt = scannedAt;
    }
    onProgress?.(progress);
  });
  return [...totals.values()].sort((a, b) => b.count - a.count);
}
