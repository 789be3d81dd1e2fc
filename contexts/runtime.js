// The settings and the core, started once for the JavaScript runtime. Android mounts the React
// root again after a change of font size or language, and a second open would kill the database.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { loadSettings } from './settingsStore';
import { TIMEOUTS } from '../constants/durations';
import { createCore } from '../core/index';
import { deviceClock } from '../services/clock';
import { files } from '../services/files';
import { makeThumbnail } from '../services/imaging';
import { position } from '../services/position';
import { createSignal } from '../services/signal';
import { openConnection, retryOpening } from '../services/sqlite';
import { withTimeout } from '../utils/async';
import { bestEffort } from '../utils/bestEffort';

// Without networkMode, the library would pause these local queries whenever the device is offline.
const QUERY_DEFAULTS = {
  networkMode: 'always',
  retry: false,
  gcTime: 0,
  refetchOnWindowFocus: false,
};

/** With no `core`, either `error` says why it did not start, or it is starting, with `progress`. */
export const runtime = createStore(() => ({
  started: false,
  settings: null,
  core: null,
  error: null,
  progress: null,
}));

async function openCore() {
  const connection = await withTimeout(openConnection, TIMEOUTS.databaseOpen);
  try {
    return await createCore({
      connection,
      settings: runtime.getState().settings,
      devices: { files, position, signal: createSignal(), makeThumbnail },
      clock: deviceClock,
      newId: randomUUID,
      onProgress: (progress) => runtime.setState({ progress }),
    });
  } catch (error) {
    await bestEffort('afterFailure', () => connection.closeAsync());
    throw error;
  }
}

async function startCore() {
  runtime.setState({ error: null, progress: null });
  try {
    const core = await openCore();
    const queries = new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } });
    core.store.onChange(() => queries.invalidateQueries({ queryKey: ['stored'] }));
    core.history.sweep();
    runtime.setState({ core: { ...core, queries } });
  } catch (error) {
    runtime.setState({ error });
  }
}

function onAppStateChange(appState) {
  const scanner = runtime.getState().core?.scanner;
  if (appState === 'background') scanner?.leaveApp();
  else scanner?.returnToApp();
}

/** Only the first call does anything. */
export async function startRuntime() {
  if (runtime.getState().started) return;
  runtime.setState({ started: true });
  AppState.addEventListener('change', onAppStateChange);
  runtime.setState({ settings: await loadSettings(AsyncStorage) });
  await startCore();
}

export const retryStart = () => retryOpening(startCore);

export const rescueHistory = retryStart;
