// Lets long work give way, so that screens, scans and Cancel stay alive.
import { sleep } from './async';
import { stopIfAborted } from './errors';

const LONGEST_RUN_MS = 12;

/** Returns `pace()`, to await between small steps. It throws Cancelled once `signal` is aborted. */
export function createPacer(signal) {
  let restedAt = performance.now();
  return async function pace() {
    if (performance.now() - restedAt > LONGEST_RUN_MS) {
      await sleep();
      restedAt = performance.now();
    }
    stopIfAborted(signal);
  };
}
