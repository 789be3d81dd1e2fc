// The base of the query hooks that read a page at a time.
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useCore } from '../contexts/CoreContext';

/** `readPage(core, cursor, signal)` gives a page whose `next` is the following cursor, or null. */
export function usePagedQuery(key, readPage, options) {
  const core = useCore();
  const focused = useIsFocused();
  const [atEnd, setAtEnd] = useState(false);

  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['stored', ...key],
    queryFn: ({ pageParam, signal }) => readPage(core, pageParam, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
    enabled: focused,
    ...options,
  });

  // Asking for a page during a refresh would cancel the refresh, so the request is made after it.
  const mayLoad = focused && !isFetching && !error && hasNextPage;
  useEffect(() => {
    if (atEnd && mayLoad) fetchNextPage().then(() => setAtEnd(false));
  }, [atEnd, mayLoad, fetchNextPage]);

  return { pages: data?.pages, error, refetch, loadMore: () => setAtEnd(hasNextPage) };
}
