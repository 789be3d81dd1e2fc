// The query for codes that match what is being typed.
import { keepPreviousData } from '@tanstack/react-query';

import { useScannerState } from '../../contexts/CoreContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { suggestCodes } from '../../scanning/typedCode';

export function useSuggestions(query, limit) {
  const listId = useScannerState((state) => state.list?.id);
  return useStoreQuery(
    ['suggestions', listId, query, limit],
    ({ store }, signal) => (query ? suggestCodes(store, { query, listId, limit, signal }) : null),
    { placeholderData: keepPreviousData },
  );
}
