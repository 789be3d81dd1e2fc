// Finds where a scan was made: a recent fix, else one fresh fix, within one deadline.
import { POSITION } from '../constants/durations';
import { withTimeout } from '../utils/async';
import { bestEffort } from '../utils/bestEffort';

/** `position` gives `isAllowed()`, `lastKnown(maxAge)` and `current()`; `now` is the steady clock. */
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

  async function find() {
    if (!(await position.isAllowed())) return { locationStatus: 'denied' };
    const fix =
      (await bestEffort('afterFailure', () => position.lastKnown(POSITION.oldestFix))) ??
      (await freshFix());
    return fix && { locationStatus: 'ok', ...fix };
  }

  /** Resolves to the scan's location fields, or to null when there is no fix in time. */
  return () => bestEffort('afterFailure', () => withTimeout(find, POSITION.timeout));
}
