// The query for a session's totals.
import { useStoreQuery } from '../../hooks/useStoreQuery';

export const useTotals = (id) =>
  useStoreQuery(['totals', id], async ({ store, history }) => {
    const session = await store.sessions.get(id);
    return session && { session, totals: await history.totals(id) };
  });
