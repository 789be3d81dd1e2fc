// The debounce's clock. Time spent not looking is not absence, so it stands still for up to 30 s
// while the camera is off, the scanner paused or JavaScript blocked.
import { READING } from '../constants/durations';

/** Starts paused. `now` is the steady clock. */
export function createLookingClock(now) {
  let frozen = 0;
  let pausedAt = now();
  let beatAt = null;

  function standingSince() {
    return pausedAt ?? (beatAt === null ? Infinity : beatAt + READING.longestBeat);
  }
  const stoodFor = (at) => Math.min(Math.max(0, at - standingSince()), READING.longestFrozenPause);

  function settle() {
    const at = now();
    frozen += stoodFor(at);
    return at;
  }

  return {
    now() {
      const at = now();
      return at - frozen - stoodFor(at);
    },

    setLooking(looking) {
      if (looking === (pausedAt === null)) return;
      const at = settle();
      pausedAt = looking ? null : at;
      beatAt = null;
    },

    /** A sign of life. Once they have begun, a long wait for the next one is time not looking. */
    beat() {
      if (pausedAt === null) beatAt = settle();
    },
  };
}
