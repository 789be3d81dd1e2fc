// Reads from the database, again after each change. A hidden screen waits until it shows.
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useCore } from '../contexts/CoreContext';
import { files } from '../services/files';
import { withDeadline } from '../utils/deadline';

export function useStored(key, read) {
  const core = useCore();
  return useQuery({
    queryKey: ['stored', ...key],
    queryFn: () => read(core),
    enabled: useIsFocused(),
  });
}

/** Undefined while loading, and null when there is no such image. */
export function useImageUri(path) {
  const { data, isError } = useQuery({
    queryKey: ['image', path],
    queryFn: () => withDeadline(() => files.uriOf(path)),
    enabled: Boolean(path),
  });
  return !path || isError ? null : data;
}
