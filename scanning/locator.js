// Finds where a scan was made: the last known fix, and a fresh one unless that is just as good.
import { POSITION } from '../constants/durations';
import { withTimeout } from '../utils/async';
import { bestEffort } from '../utils/bestEffort';

/**
 * `position` gives `isAllowed()`, `lastKnown(maxAge)` and `current()`. A fix is
 * `{ latitude, longitude, accuracyM }`. `now` is the steady clock.
 */
export function createLocator({ position, now }) {
  // A request cannot be cancelled, so scans share the one in flight until it is overdue.
  let request = null;

  function freshFix() {
    if (!request || now() - request.at >= POSITION.timeout) {
      const started = { at: now(), fix: bestEffort('afterFailure', () => position.current()) };
      started.fix.then(() => {
        if (request === started) request = null;
      });
      request = started;
    }
    return request.fix;
  }

  const lastKnown = (maxAge) => bestEffort('afterFailure', () => position.lastKnown(maxAge));

  async function find(report) {
    if (!(await position.isAllowed())) return report({ locationStatus: 'denied' });
    const reportFix = (fix) => fix && report({ locationStatus: 'ok', ...fix });

    const recent = await lastKnown(POSITION.freshFix);
    if (recent) return reportFix(recent);
    reportFix(await lastKnown(POSITION.oldestFix));
    return reportFix(await freshFix());
  }

  /**
   * Calls `onPlace({ locationStatus, ...fix })` once, and again if a fresher fix replaces the
   * first. Resolves within the deadline, when no more will come.
   */
  return async function locate(onPlace) {
    let [answered, overdue] = [false, false];
    function report(place) {
      if (overdue) return;
      answered = true;
      onPlace(place);
    }

    await bestEffort('afterFailure', () => withTimeout(() => find(report), POSITION.timeout));
    overdue = true;
    await bestEffort('position', () => {
      if (answered) return;
      onPlace({ locationStatus: 'unavailable' });
      throw new Error('No fix in time');
    });
  };
}
