// Which scan the toast shows, and for how long. Scans are saved whatever it shows.
import { isWarning } from './duplicates';
import { TOAST } from '../constants/durations';

// Few, so that after a sheet of repeats the toast soon catches up with the camera.
const WARNINGS_KEPT = 2;

/** Keeps `toast` (a scan, or null) and `toastFresh` in the scanner's `state`. */
export function createToast(state) {
  // While the toast holds its place: the latest few warnings, and the latest scan after them.
  let waiting = [];
  const holds = new Set();
  let freshTimer = null;
  const shown = () => state.getState().toast;

  // Holds can overlap, and the last to run out releases the toast.
  function hold(milliseconds) {
    const timer = setTimeout(() => {
      holds.delete(timer);
      if (holds.size === 0) release();
    }, milliseconds);
    holds.add(timer);
  }

  function release() {
    holds.forEach((timer) => clearTimeout(timer));
    holds.clear();
    if (waiting.length > 0) display(waiting.shift());
  }

  function display(scan, fresh = scan.outcome !== 'counted') {
    clearTimeout(freshTimer);
    freshTimer = fresh ? setTimeout(fade, TOAST.fresh) : null;
    state.setState({ toast: scan, toastFresh: fresh });
    if (isWarning(scan.outcome)) hold(TOAST.warningHold);
  }

  const fade = () => state.setState({ toastFresh: false });

  return {
    fade,

    /** The shown scan and those that wait. */
    scans: () => [shown(), ...waiting].filter(Boolean),

    show(scan) {
      if (holds.size === 0) display(scan);
      else {
        const warnings = waiting.filter(({ outcome }) => isWarning(outcome));
        waiting = [...warnings.slice(-WARNINGS_KEPT), scan];
      }
    },

    /** Keeps a scan under the finger for the next tap, even if another replaced it during the press. */
    keep(scan) {
      const current = shown();
      if (current && current.id !== scan.id) {
        if (holds.size > 0 && isWarning(current.outcome)) return;
        waiting = [current, ...waiting];
        state.setState({ toast: scan });
      }
      hold(TOAST.addOneHold);
    },

    update(id, values) {
      const updated = (scan) => (scan?.id === id ? { ...scan, ...values } : scan);
      waiting = waiting.map(updated);
      state.setState({ toast: updated(shown()) });
    },

    remove(id) {
      waiting = waiting.filter((scan) => scan.id !== id);
      if (shown()?.id !== id) return;
      state.setState({ toast: null, toastFresh: false });
      release();
    },
  };
}
