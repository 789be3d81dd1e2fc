// The queries of the History list: its pages, which sessions are folded, and a session's matches.
import { useCallback, useMemo, useRef } from 'react';

import { listItems } from './listItems';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { toggleFold, UNFOLDED } from '../../utils/folding';

export const isFiltered = ({ query, format }) => Boolean(query || format);

export function useHistoryList(filter) {
  // Each search starts unfolded, and the folds of the whole list outlast it. They are kept out of
  // the query's key, since reading the loaded pages again keeps the list's place.
  const foldings = useRef(new WeakMap());
  const foldingKey = isFiltered(filter) ? filter : UNFOLDED;

  const { pages, refetch, ...query } = usePagedQuery(
    ['history', filter],
    async ({ store }, cursor, signal) => {
      const folding = foldings.current.get(foldingKey) ?? UNFOLDED;
      return { ...(await store.browse.page({ filter, folding, cursor, signal })), folding, filter };
    },
  );

  const refold = useCallback(
    (change) => {
      foldings.current.set(foldingKey, change(foldings.current.get(foldingKey) ?? UNFOLDED));
      refetch();
    },
    [foldingKey, refetch],
  );

  return {
    ...query,
    refetch,
    items: useMemo(() => pages && listItems(pages), [pages]),
    shownFilter: pages?.[0].filter,
    allFolded: pages?.[0].folding.all ?? false,
    toggleSession: useCallback((id) => refold((folding) => toggleFold(folding, id)), [refold]),
    toggleAll: () => refold(({ all }) => ({ all: !all, except: [] })),
  };
}

/** How many of a session's scans match. Null with no search. */
export const useMatchCount = (filter, { id, lastSeq }) =>
  useStoreQuery(['matches', filter, id, lastSeq], async ({ store }, signal) => {
    if (!isFiltered(filter)) return null;
    const groups = await store.browse.matches(filter, { session: { lastSeq }, signal });
    return groups.get(id)?.quantities.size ?? 0;
  }).data;
