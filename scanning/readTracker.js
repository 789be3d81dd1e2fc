// Groups sightings into physical reads: the per-code debounce, and confirming linear codes.
import { boxOf, inSamePlace } from './box';
import { READING } from '../constants/durations';
import { FORMATS } from '../constants/formats';

const keyOf = ({ format, rawText }) => `${format}:${rawText}`;

const couldBeOneLabel = (read, other) =>
  read.box && other.box ? inSamePlace(read.box, other.box) : read.code.format === other.code.format;

/**
 * A read is one code from when it comes into view until its debounce runs out:
 * - `code`: `{ format, rawText }`
 * - `seen`: `{ first, last }` on the steady clock `now`; `lookedAt`: `last` on `lookingNow`
 * - `firstTurn`, `lastTurn`: the places of its first and last sighting among all sightings
 * - `bounds`, `box`: where it was last seen, as the camera gave it and as box.js has it
 * - `confirmed`: it has been seen often enough to be believed; `cancelled`: it was a misread
 * - `counted`, then `scanId`: set by the watcher when it has the read recorded
 */
export function createReadTracker(now, lookingNow) {
  // In order of last sighting, so that finished reads come off the front.
  const reads = new Map();
  const unconfirmed = new Set();
  let turn = 0;

  function forget(read) {
    if (reads.get(read.key) === read) reads.delete(read.key);
    unconfirmed.delete(read);
  }

  function liveRead(key) {
    const oldest = lookingNow() - READING.debounce;
    for (const read of reads.values()) {
      if (read.lookedAt >= oldest) break;
      forget(read);
    }
    return reads.get(key);
  }

  function noteSeen(read) {
    reads.delete(read.key);
    reads.set(read.key, read);
    read.seen.last = now();
    read.lookedAt = lookingNow();
  }

  function cancelMisreadsOf(read) {
    for (const other of unconfirmed) {
      if (!couldBeOneLabel(read, other)) continue;
      other.cancelled = true;
      forget(other);
    }
  }

  return {
    /** Returns the read that the sighting belongs to. */
    sight(code, bounds) {
      turn += 1;
      const key = keyOf(code);
      const known = liveRead(key);
      // `seen` is an object of its own, so that it can be kept without keeping the text.
      const read = known ?? { key, code, firstTurn: turn, seen: { first: now() } };
      noteSeen(read);
      // One bad frame can give a linear code a wrong number with a valid check digit.
      const { linear } = FORMATS[code.format];
      const confirmed = !linear || known !== undefined;
      Object.assign(read, { lastTurn: turn, bounds, box: boxOf(bounds), confirmed });

      if (!confirmed) unconfirmed.add(read);
      else if (linear) {
        unconfirmed.delete(read);
        cancelMisreadsOf(read);
      }
      return read;
    },

    /** Notes that a code is still in view if it is counted, and starts no read. */
    keepAlive(code) {
      const read = liveRead(keyOf(code));
      if (read?.counted) noteSeen(read);
    },

    /** Lets a code that could not be saved be read again. */
    forget,
  };
}
