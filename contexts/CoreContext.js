// Gives components the running core, and the cache of its queries.
import { QueryClientProvider } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { requiredContext } from './requiredContext';
import { runtime } from './runtime';

const [Context, useCore] = requiredContext('core');
export { useCore };

export const useScannerState = (select) => useStore(useCore().scanner.state, select);

/** `fallback` is drawn while there is no core. A new core starts the screens anew. */
export function CoreProvider({ fallback, children }) {
  const core = useStore(runtime, (state) => state.core);
  if (!core) return fallback;
  return (
    <Context key={core.key} value={core}>
      <QueryClientProvider client={core.queries}>{children}</QueryClientProvider>
    </Context>
  );
}
