// Queries for one scan.
import { useStoreQuery } from '../../hooks/useStoreQuery';

async function readDetail(store, id) {
  const scan = await store.scans.get(id);
  if (!scan) return null;
  return {
    scan,
    session: await store.sessions.get(scan.sessionId),
    others: {
      total: (await store.texts.count(scan.text)) - 1,
      latest: (await store.texts.scans(scan.text, {}, 6)).filter((other) => other.id !== id),
    },
  };
}

export const useScan = (id) => useStoreQuery(['scan', id], ({ store }) => store.scans.get(id));

export const useScanDetail = (id) =>
  useStoreQuery(['detail', id], ({ store }) => readDetail(store, id));
