// The core job. The watcher or a typed code calls `record`; the toast and the counter follow it.
import { createStore } from 'zustand/vanilla';

import { createCorrections } from './corrections';
import { isWarning } from './duplicates';
import { createLocator } from './locator';
import { createRecorder } from './recorder';
import { createSteadyClock } from './steadyClock';
import { createToast } from './toast';
import { resolveTypedCode } from './typedCode';
import { createWatcher } from './watcher';
import { READING } from '../constants/durations';
import { TYPED } from '../constants/formats';
import { bestEffort } from '../utils/bestEffort';

export async function startScanner({ store, settings, devices, history, clock, newId }) {
  const state = createStore(() => ({
    // As `store.sessions.summary` gives them.
    session: null,
    list: null,
    lastSession: null,
    toast: null,
    toastFresh: false,
    // The latest scan and warning, even while the toast holds an earlier one.
    lastScan: null,
    lastWarning: null,
    // The ids of scans whose place is on its way.
    locating: [],
    failure: null,
    locationBanner: false,
  }));
  const steady = createSteadyClock(clock);
  const { now } = steady;
  const toast = createToast(state);
  const locate = createLocator({ position: devices.position, now });
  const write = createRecorder({ store, clock, now, newId, locate, onPlace });
  const watcher = createWatcher({
    now,
    settings,
    record: (code) => record(code).catch(pauseForFailure),
    hasScan: async (scanId) => Boolean(await store.scans.get(scanId)),
    keepStill: async (scanId, still, bounds) =>
      history.keepThumbnail(scanId, await devices.makeThumbnail(still, bounds)),
  });

  /** Resolves to the scan after its commit, and only then shows success. */
  async function record(code) {
    const current = settings.getState();
    const { scan, session, locating } = await write(code, current);
    state.setState(({ list, lastWarning }) => ({
      session,
      lastScan: scan,
      lastWarning: isWarning(scan.outcome) ? scan : lastWarning,
      // If the list in use has only just changed, the refresh that is queued brings it.
      list: list && scan.entry?.counted === 1 ? { ...list, found: list.found + 1 } : list,
    }));
    if (locating) followLocating(scan.id, locating);
    // A toast that holds its place may be of the same code, whose total has just changed.
    for (const { id, text } of toast.scans()) {
      if (text === scan.text) toast.update(id, { total: scan.total, entry: scan.entry });
    }
    toast.show(scan);
    devices.signal(scan.outcome, current);
    return scan;
  }

  /** A text that was picked from the list or history, and so needs no cleaning. */
  const recordChosen = (rawText) => record({ format: TYPED, rawText });

  function pauseForFailure(error) {
    const unsaved = (state.getState().failure?.unsaved ?? 0) + 1;
    state.setState({ failure: { unsaved, error } });
    toast.fade();
    watcher.setPaused('failure', true);
    return null;
  }

  async function followLocating(scanId, finished) {
    state.setState(({ locating }) => ({ locating: [...locating, scanId] }));
    await finished;
    state.setState(({ locating }) => ({ locating: locating.filter((id) => id !== scanId) }));
  }

  function onPlace(scanId, place) {
    toast.update(scanId, place);
    if (place.locationStatus !== 'denied' || settings.getState().locationBannerShown) return;
    settings.change({ locationBannerShown: true });
    state.setState({ locationBanner: true });
  }

  // All reads are queued together, so that no save can come between them.
  function refresh() {
    const summary = store.sessions.summary();
    const toasts = toast.scans().map(async ({ id, outcome }) => {
      const [{ session }, scan] = await Promise.all([summary, store.scans.get(id)]);
      if (!scan || scan.sessionId !== session?.id) toast.remove(id);
      else if (outcome === 'notOnList' && scan.entry)
        toast.update(id, { ...scan, outcome: 'saved' });
      else toast.update(id, scan);
    });
    return Promise.all([summary.then(state.setState), ...toasts]);
  }

  await store.sessions.expire(null);
  await refresh();
  store.onChange((change) => change === 'counts' && bestEffort('counter', refresh));

  return {
    state,
    ...watcher,
    ...createCorrections({
      store,
      history,
      clock,
      toast,
      onCounted: () => devices.signal('saved', settings.getState()),
    }),

    setCamera(camera) {
      store.setScanning(camera !== null);
      watcher.setCamera(camera);
    },

    /** Throws if the write fails. Resolves to null if `isSure(doubt)` is asked, and declines. */
    async typeCode(typed, isSure = () => true) {
      const { text, doubt } = await resolveTypedCode(store, typed, state.getState().list?.id);
      return doubt && !(await isSure(doubt)) ? null : recordChosen(text);
    },

    recordChosen,

    /** Puts a scan of the open session back on the quiet strip, so that Add one acts on it. */
    async recall(scanId) {
      const scan = await store.scans.get(scanId);
      const { session, toast: shown } = state.getState();
      if (scan && scan.sessionId === session?.id && scanId !== shown?.id) {
        toast.show({ ...scan, outcome: 'counted' });
      }
    },

    fadeToast: toast.fade,

    endSession: () => store.sessions.end(clock.wall()),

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
