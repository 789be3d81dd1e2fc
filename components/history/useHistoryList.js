// The History list: its pages from the database, and which sessions are folded.
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { toggleFold, UNFOLDED } from '../../utils/folding';
import { listItems } from './listItems';
import { useCore } from '../../contexts/CoreContext';

// A new search starts unfolded, so that its matches can be seen.
const foldingUnder = (filter, chosen) => (chosen?.filter === filter ? chosen.folding : UNFOLDED);

export function useHistoryList(filter) {
  const { store } = useCore();
  // Kept out of the query's key: reading the loaded pages again keeps the list's place.
  const foldingRef = useRef(null);
  const focused = useIsFocused();
  const [atEnd, setAtEnd] = useState(false);

  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['stored', 'history', filter],
    async queryFn({ pageParam: cursor }) {
      const folding = foldingUnder(filter, foldingRef.current);
      return { ...(await store.browse.page({ filter, folding, cursor })), folding, filter };
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
    enabled: focused,
  });

  // Asking for a page during a refresh would cancel the refresh, so the request is made after it.
  useEffect(() => {
    if (atEnd && focused && !isFetching && hasNextPage) fetchNextPage().then(() => setAtEnd(false));
  }, [atEnd, focused, isFetching, hasNextPage, fetchNextPage]);

  const refold = useCallback(
    (change) => {
      foldingRef.current = { filter, folding: change(foldingUnder(filter, foldingRef.current)) };
      refetch();
    },
    [filter, refetch],
  );

  return {
    items: useMemo(() => data && listItems(data.pages), [data]),
    shownFilter: data?.pages[0].filter,
    allFolded: data?.pages[0].folding.all ?? false,
    error,
    refetch,
    loadMore: () => setAtEnd(hasNextPage),
    toggleSession: useCallback((id) => refold((folding) => toggleFold(folding, id)), [refold]),
    toggleAll: () => refold(({ all }) => ({ all: !all, except: [] })),
  };
}
