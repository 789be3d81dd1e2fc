// Groups sightings into physical reads: the per-code debounce, and confirming linear codes.
import { boxOf, inSamePlace } from './box';
import { READING } from '../constants/durations';
import { FORMATS } from '../constants/formats';

const keyOf = ({ format, rawText }) => `${format}:${rawText}`;

const couldBeOneLabel = (one, other) =>
  one.box && other.box ? inSamePlace(one.box, other.box) : one.code.format === other.code.format;

/**
 * A read is one code from when it comes into view until its debounce runs out:
 * - `code`: `{ format, rawText }`
 * - `seen`: `{ first, last }` on the steady clock `now`
 * - `firstLookedAt`, `lookedAt`: the same two on `lookingNow`
 * - `firstTurn`, `lastTurn`: the places of its first and last sighting among all sightings
 * - `bounds`, `box`: where it was last seen, as the camera gave it and as box.js has it
 * - `confirmed`: it has been seen often enough to be believed; `cancelled`: it was a misread
 * - `counted`, then `scanId`: set when the watcher has the read recorded
 */
export function createReadTracker(now, lookingNow) {
  // In order of last sighting, so that finished reads come off the front.
  const reads = new Map();
  // Linear reads that are not counted yet, and so may still prove to be misreads.
  const doubtful = new Set();
  let turn = 0;

  function forget(read) {
    if (reads.get(read.key) === read) reads.delete(read.key);
    doubtful.delete(read);
  }

  function find(code) {
    const oldest = lookingNow() - READING.debounce;
    for (const read of reads.values()) {
      if (read.lookedAt >= oldest) break;
      forget(read);
    }
    return reads.get(keyOf(code));
  }

  function noteSeen(read) {
    reads.delete(read.key);
    reads.set(read.key, read);
    read.seen.last = now();
    read.lookedAt = lookingNow();
    read.firstLookedAt ??= read.lookedAt;
  }

  // A counted read is believed over any other in its place. One that is not may have a close
  // neighbour, which is seen as often as itself, so it prevails only over those that missed a frame.
  // That is judged by its previous sighting, so this comes before `noteSeen`.
  function cancelMisreadsOf(read, box) {
    if (!FORMATS[read.code.format].linear) return;
    for (const other of doubtful) {
      const prevails = read.counted || read.lookedAt - other.lookedAt > READING.sameFrame;
      if (!prevails || !couldBeOneLabel({ code: read.code, box }, other)) continue;
      other.cancelled = true;
      forget(other);
    }
  }

  return {
    /** The read of a code, while its debounce runs. */
    find,

    /** Returns the read that the sighting belongs to. */
    sight(code, bounds) {
      turn += 1;
      const known = find(code);
      // `seen` is an object of its own, so that it can be kept without keeping the text.
      const read = known ?? { key: keyOf(code), code, firstTurn: turn, seen: { first: now() } };
      const box = boxOf(bounds);
      // One bad frame can give a linear code a wrong number with a valid check digit.
      const confirmed = known !== undefined || !FORMATS[code.format].linear;
      if (!confirmed) doubtful.add(read);
      else cancelMisreadsOf(read, box);
      noteSeen(read);
      return Object.assign(read, { lastTurn: turn, bounds, box, confirmed });
    },

    /** Takes a sighting of another label with a read's code. The read stays where it is. */
    sightCopy(read, box) {
      cancelMisreadsOf(read, box);
      noteSeen(read);
    },

    markCounted(read) {
      Object.assign(read, { counted: true, scanId: undefined });
      doubtful.delete(read);
      cancelMisreadsOf(read, read.box);
    },

    /** Notes that a code is still in view if it is counted, and starts no read. */
    keepAlive(code) {
      const read = find(code);
      if (read?.counted) noteSeen(read);
    },

    /** Lets a code that could not be saved be read again. */
    forget,
  };
}
