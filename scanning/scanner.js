// The core job: sighting → normalise → confirm and debounce → one queued write → feedback.
import { createStore } from 'zustand/vanilla';

import { createRecorder } from './recorder';
import { createSteadyClock } from './steadyClock';
import { createWatcher } from './watcher';
import { READING } from '../constants/durations';
import { bestEffort } from '../utils/bestEffort';

export async function startScanner({ store, settings, devices, history, clock, newId }) {
  const state = createStore(() => ({
    sessionOpen: false,
    count: 0,
    lastSession: null,
    toast: null,
    lastScanId: null,
    lastDuplicateId: null,
    failure: null,
    locationBanner: false,
  }));
  const steady = createSteadyClock(clock);
  const { now } = steady;
  const { position } = devices;
  const write = createRecorder({ store, clock, now, newId, position, onLocationDenied });
  const watcher = createWatcher({
    now,
    settings,
    record,
    keepStill: async (scanId, still, bounds) =>
      history.keepThumbnail(scanId, await devices.makeThumbnail(still, bounds)),
  });

  function onLocationDenied() {
    if (settings.getState().locationBannerShown) return;
    settings.change({ locationBannerShown: true });
    state.setState({ locationBanner: true });
  }

  async function record(code, byHand) {
    const current = settings.getState();
    let scan;
    try {
      scan = await write(code, current, byHand);
    } catch (error) {
      const unsaved = (state.getState().failure?.unsaved ?? 0) + 1;
      state.setState({ failure: { unsaved, error }, toast: null });
      watcher.setPaused('failure', true);
      return null;
    }
    state.setState({
      sessionOpen: true,
      count: scan.sessionCount,
      toast: scan,
      lastScanId: scan.id,
      ...(scan.outcome === 'duplicate' && { lastDuplicateId: scan.id }),
    });
    devices.signal(scan.outcome, current);
    return scan;
  }

  /** With an id, only if the toast still shows that scan. */
  function clearToast(scanId) {
    if (!scanId || state.getState().toast?.id === scanId) state.setState({ toast: null });
  }

  const refreshSession = async () => state.setState(await store.sessions.summary());

  await store.sessions.expire(null);
  await refreshSession();
  store.onChange((change) => change === 'sessions' && bestEffort('counter', refreshSession));

  return {
    state,
    clearToast,

    ...watcher,

    addOne: ({ format, rawText, seen }) => record({ format, rawText, seen }, true),

    async undo(toast) {
      await history.removeScans({ seqs: [toast.seq] });
      clearToast(toast.id);
    },

    async endSession() {
      await store.sessions.end(clock.wall());
      clearToast();
    },

    continueSession: (sessionId) => store.sessions.resume(sessionId, clock.wall()),

    dismissFailure() {
      state.setState({ failure: null });
      watcher.setPaused('failure', false);
    },

    dismissLocationBanner: () => state.setState({ locationBanner: false }),

    leaveApp: steady.leave,

    // Timers do not run in the background, so the times are compared on return.
    returnToApp() {
      const absence = steady.comeBack();
      if (absence?.length > READING.sessionIdle) store.sessions.expire(absence.since);
    },
  };
}
