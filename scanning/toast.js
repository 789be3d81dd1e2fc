// Which scan the toast shows, and for how long. Scans are saved whatever it shows.
import { isWarning } from './duplicates';
import { TOAST } from '../constants/durations';

/** Keeps `toast` (a scan, or null) and `toastFresh` in the scanner's `state`. */
export function createToast(state) {
  // While the toast holds its place: the latest warning, and the latest scan after it.
  let waiting = [];
  let holdTimer = null;
  let freshTimer = null;
  const shown = () => state.getState().toast;

  function hold(milliseconds) {
    clearTimeout(holdTimer);
    holdTimer = setTimeout(release, milliseconds);
  }

  function release() {
    clearTimeout(holdTimer);
    holdTimer = null;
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
      if (holdTimer === null) display(scan);
      else if (isWarning(scan.outcome)) waiting = [scan];
      else waiting = [...waiting.filter(({ outcome }) => isWarning(outcome)), scan];
    },

    /** Keeps a scan under the finger for the next tap, even if another replaced it during the press. */
    keep(scan) {
      const current = shown();
      if (current && current.id !== scan.id) {
        if (holdTimer !== null && isWarning(current.outcome)) return;
        waiting = [current, ...waiting];
        state.setState({ toast: scan });
      }
      if (holdTimer === null || !isWarning(scan.outcome)) hold(TOAST.addOneHold);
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
