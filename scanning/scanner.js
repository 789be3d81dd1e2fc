// The core job: sighting → normalise → confirm and debounce → one queued write → feedback.
import { createStore } from 'zustand/vanilla';

import { normaliseSighting } from './normalise';
import { createPhotographer } from './photographer';
import { createReadTracker } from './readTracker';
import { createRecorder } from './recorder';
import { createSteadyClock } from './steadyClock';
import { READING } from '../constants/durations';
import { attempt } from '../utils/async';

/**
 * `devices` gives `signal(outcome, settings)`, `position`, `keepStill(scanId, still, bounds)` and
 * `removeScan(scan)`. `settings` gives `getState()` and `change(values)`.
 */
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
  const tracker = createReadTracker(now);
  const photographer = createPhotographer({
    now,
    keep: async (scanId, still, bounds) =>
      history.keepThumbnail(scanId, await devices.makeThumbnail(still, bounds)),
  });
  const { position } = devices;
  const record = createRecorder({ store, clock, now, newId, position, onLocationDenied });
  let camera = null;

  const isLooking = () => camera !== null && state.getState().failure === null;

  function followLooking() {
    if (isLooking()) tracker.resume();
    else tracker.pause();
    photographer.setCamera(isLooking() ? camera : null);
  }

  function onLocationDenied() {
    if (settings.getState().locationBannerShown) return;
    settings.change({ locationBannerShown: true });
    state.setState({ locationBanner: true });
  }

  async function save(read, byHand) {
    const current = settings.getState();
    let scan;
    try {
      scan = await record(read, current, byHand);
    } catch (error) {
      if (!byHand) tracker.forget(read);
      const unsaved = (state.getState().failure?.unsaved ?? 0) + 1;
      state.setState({ failure: { unsaved, error }, toast: null });
      followLooking();
      return;
    }
    state.setState({
      sessionOpen: true,
      count: scan.sessionCount,
      toast: { ...scan, read },
      lastScanId: scan.id,
      ...(scan.outcome === 'duplicate' && { lastDuplicateId: scan.id }),
    });
    attempt(() => devices.signal(scan.outcome, current));
    if (current.saveThumbnails && !byHand) photographer.request(read, scan.id);
  }

  /** With an id, only if the toast still shows that scan. */
  function clearToast(scanId) {
    if (!scanId || state.getState().toast?.id === scanId) state.setState({ toast: null });
  }

  const refreshSession = async () => state.setState(await store.sessions.summary());

  await store.sessions.expire(null);
  await refreshSession();
  store.onChange((change) => change === 'sessions' && attempt(refreshSession));

  return {
    state,
    clearToast,

    /** `{ takeStill }` once the camera is ready, and null when it goes off. */
    setCamera(next) {
      camera = next;
      followLooking();
    },

    /** Takes one camera event. For an accepted read, returns the promise of its save. */
    sight(event) {
      const code = isLooking() && normaliseSighting(event);
      if (!code || !settings.getState().formats.includes(code.format)) return undefined;
      const { read, accepted } = tracker.sight(code, event.bounds);
      photographer.noteSighting(read);
      return accepted ? save(read, false) : undefined;
    },

    addOne: (toast) => save(toast.read, true),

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
      followLooking();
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
