// The settings and the core, started once for the JavaScript runtime. Android mounts the React
// root again after a change of font size or language, and a second open would kill the database.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { loadSettings } from './settingsStore';
import { launchCore } from '../core/launch';
import { checkRebuild } from '../core/rebuild';
import { deviceClock } from '../services/clock';
import { databaseFile } from '../services/databaseFile';
import { files } from '../services/files';
import { makeThumbnail } from '../services/imaging';
import { position } from '../services/position';
import { createSignal } from '../services/signal';
import { openConnection, retryOpening } from '../services/sqlite';
import { bestEffort } from '../utils/bestEffort';

// Without networkMode, the library would pause these local queries whenever the device is offline.
const QUERY_DEFAULTS = {
  networkMode: 'always',
  retry: false,
  gcTime: 0,
  refetchOnWindowFocus: false,
};

/**
 * With no `core`, either `error` says why it did not start, or it is starting. If that takes long,
 * `job` and `progress` are those of launchCore. `rebuilt` is its result, until the user is told.
 */
export const runtime = createStore(() => ({
  started: false,
  settings: null,
  core: null,
  error: null,
  job: null,
  progress: null,
  rebuilt: null,
}));

async function startCore(job = null) {
  const { core: running, settings } = runtime.getState();
  const session = running?.scanner.state.getState().session;
  runtime.setState({ core: null, error: null, job, progress: null });
  try {
    await running?.store.close();
    const { rebuilt, ...core } = await launchCore({
      job,
      openConnection,
      settings,
      devices: { files, databaseFile, position, signal: createSignal(), makeThumbnail },
      clock: deviceClock,
      newId: randomUUID,
      onProgress: (current, progress) => runtime.setState({ job: current, progress }),
    });
    // A rescue in the middle of a count must not split it.
    if (session) await bestEffort('counter', () => core.scanner.continueSession(session.id));
    const queries = new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } });
    core.store.onChange(() => queries.invalidateQueries({ queryKey: ['stored'] }));
    runtime.setState({ core: { ...core, queries, key: randomUUID() }, rebuilt });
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

export const retryStart = () => retryOpening(() => startCore());

/** Takes the screens away until the job of core/rebuild.js is done. Throws if it cannot start. */
export async function rebuildDatabase(job) {
  await checkRebuild(job, { files, databaseFile });
  await startCore(job);
}
