// The address of a stored image.
import { useQuery } from '@tanstack/react-query';

import { files } from '../services/files';
import { withTimeout } from '../utils/async';

/** Undefined while loading, and null when there is no such image. */
export function useImageUri(path) {
  const { data, isError } = useQuery({
    queryKey: ['image', path],
    queryFn: () => withTimeout(() => files.uriOf(path)),
    enabled: Boolean(path),
  });
  return !path || isError ? null : data;
}
