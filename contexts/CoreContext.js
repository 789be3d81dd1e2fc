// Opens the database, starts the core on the real devices, and keeps queries current.
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { TIMEOUTS } from '../constants/durations';
import { createCore } from '../core/index';
import { NewerDatabaseError } from '../database';
import { t } from '../locales';
import { requiredContext } from './requiredContext';
import { useSettingsStore } from './SettingsContext';
import { deviceClock } from '../services/clock';
import { explain } from '../services/failures';
import { files } from '../services/files';
import { makeThumbnail } from '../services/imaging';
import { position } from '../services/position';
import { signal } from '../services/signal';
import { isOpenElsewhere, openConnection, retryOpening } from '../services/sqlite';
import { withTimeout } from '../utils/async';
import { bestEffort } from '../utils/bestEffort';

const [Context, useCore] = requiredContext('core');
export { useCore };

export const useScannerState = (select) => useStore(useCore().scanner.state, select);

// Without networkMode, the library would pause these local queries whenever the device is offline.
const QUERY_DEFAULTS = {
  networkMode: 'always',
  retry: false,
  gcTime: 0,
  refetchOnWindowFocus: false,
};

async function start(settings) {
  const connection = await withTimeout(openConnection, TIMEOUTS.databaseOpen);
  try {
    const core = await createCore({
      connection,
      settings,
      devices: { files, position, signal, makeThumbnail },
      clock: deviceClock,
      newId: randomUUID,
    });
    const queries = new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } });
    core.store.onChange(() => queries.invalidateQueries({ queryKey: ['stored'] }));
    core.history.sweep();
    return { ...core, queries };
  } catch (error) {
    await bestEffort('afterFailure', () => connection.closeAsync());
    throw error;
  }
}

function whyNotOpened(error) {
  if (error instanceof NewerDatabaseError) return t('startup.newer');
  return isOpenElsewhere(error) ? t('startup.otherTab') : explain(error);
}

/** `renderFailure(cause, retry)` is drawn when the database will not open. */
export function CoreProvider({ renderFailure, children }) {
  const settings = useSettingsStore();
  const [{ core, cause, tries }, setStartup] = useState({ tries: 0 });

  useEffect(() => {
    start(settings).then(
      (started) => setStartup({ tries, core: started }),
      (error) => setStartup({ tries, cause: whyNotOpened(error) }),
    );
  }, [settings, tries]);

  useEffect(() => {
    if (!core) return undefined;
    const listener = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') core.scanner.leaveApp();
      else core.scanner.returnToApp();
    });
    return () => listener.remove();
  }, [core]);

  if (cause)
    return renderFailure(cause, () => retryOpening(() => setStartup({ tries: tries + 1 })));
  if (!core) return null;
  return (
    <Context value={core}>
      <QueryClientProvider client={core.queries}>{children}</QueryClientProvider>
    </Context>
  );
}
