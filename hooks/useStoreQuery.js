// The base of every query hook: it reads again after each change. A hidden screen waits until it shows.
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useCore } from '../contexts/CoreContext';

/** `read(core, signal)` gives the data. The signal aborts when nobody waits for it any more. */
export function useStoreQuery(key, read, options) {
  const core = useCore();
  return useQuery({
    queryKey: ['stored', ...key],
    queryFn: ({ signal }) => read(core, signal),
    enabled: useIsFocused(),
    ...options,
  });
}
