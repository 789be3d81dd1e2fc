// Groups sightings into physical reads: the per-code debounce, and confirming linear codes.
import { READING } from '../constants/durations';
import { FORMATS } from '../constants/formats';

/** Starts paused. `now` is the steady clock. */
export function createReadTracker(now) {
  // In order of last sighting, so that finished reads come off the front.
  const reads = new Map();
  let frozenTotal = 0;
  let pausedAt = now();

  return {
    pause() {
      pausedAt ??= now();
    },

    resume() {
      if (pausedAt === null) return;
      frozenTotal += Math.min(now() - pausedAt, READING.longestFrozenPause);
      pausedAt = null;
    },

    /** Returns the read that the sighting belongs to; `accepted` is true once for each read. */
    sight(code, bounds) {
      const at = now();
      const lookingTime = at - frozenTotal;
      for (const [key, read] of reads) {
        if (lookingTime - read.lookingTime <= READING.debounce) break;
        reads.delete(key);
      }

      const key = `${code.format}:${code.rawText}`;
      // `seen` is an object of its own, so that it can be kept without keeping the text.
      const read = reads.get(key) ?? { key, code, sightings: 0, seen: { first: at, last: at } };
      reads.delete(key);
      reads.set(key, read);
      read.sightings += 1;
      read.seen.last = at;
      read.lookingTime = lookingTime;
      read.bounds = bounds;

      // One bad frame can give a linear code a wrong number with a valid check digit.
      return { read, accepted: read.sightings === (FORMATS[code.format].linear ? 2 : 1) };
    },

    /** Lets a code that could not be saved be read again. */
    forget(read) {
      if (reads.get(read.key) === read) reads.delete(read.key);
    },
  };
}
