// Queries for one scan.
import { useStoreQuery } from '../../hooks/useStoreQuery';

const OTHERS_SHOWN = 5;

async function readDetail(store, id) {
  const scan = await store.scans.get(id);
  if (!scan) return null;
  const latest = await store.texts.scans(scan.text, {}, OTHERS_SHOWN + 1);
  return {
    scan,
    session: await store.sessions.get(scan.sessionId),
    others: {
      total: (await store.texts.count(scan.text)) - 1,
      latest: latest.filter((other) => other.id !== id).slice(0, OTHERS_SHOWN),
    },
    // The earlier use of a list entry may be stored in another spelling.
    earlierDeleted:
      Boolean(scan.isDuplicate) &&
      !(scan.entry?.counted > scan.quantity) &&
      !(await store.texts.hasEarlier(scan)),
  };
}

export const useScan = (id) => useStoreQuery(['scan', id], ({ store }) => store.scans.get(id));

export const useScanDetail = (id) =>
  useStoreQuery(['detail', id], ({ store }) => readDetail(store, id));
