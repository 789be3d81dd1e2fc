// The queries of the Totals screen.
import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';

import { scansOfLine, totalsPage } from '../../history/totalsPages';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useStoreQuery } from '../../hooks/useStoreQuery';

/** The scope's `sessions` and `list`. Null if the list is gone. */
export const useTotalsSubject = (scope) =>
  useStoreQuery(['totals subject', scope], async ({ store }) => {
    const list = scope.listId && (await store.lists.get(scope.listId));
    return list === null ? null : { list, sessions: await store.batches.sessions(scope) };
  });

export function useTotalsLines(scope, { query, filter }) {
  const { pages, ...rest } = usePagedQuery(
    ['totals', scope, query, filter],
    ({ store }, cursor, signal) => totalsPage(store, scope, { query, filter, cursor, signal }),
    // Comparing every line with the last result would block JavaScript.
    { structuralSharing: false },
  );
  const data = useMemo(() => pages && [].concat(...pages.map((page) => page.lines)), [pages]);
  return { ...rest, data };
}

export const useLineScans = (scope, { text, entryId }, limit) =>
  useStoreQuery(
    ['line scans', scope, text, entryId, limit],
    ({ store }) => scansOfLine(store, scope, { text, entryId }, limit),
    { placeholderData: keepPreviousData },
  );
