// Watches the camera: turns its events into reads, and has each aimed read recorded once.
import { createAim } from './aim';
import { boxOf } from './box';
import { createHints } from './hints';
import { createLookingClock } from './lookingClock';
import { normaliseSighting } from './normalise';
import { createPhotographer } from './photographer';
import { createReadTracker } from './readTracker';
import { bestEffort } from '../utils/bestEffort';

/**
 * `record({ format, rawText, seen })` resolves to the saved scan, or to null if the write failed.
 * `seen` is `{ first, last }` on the steady clock `now`, and `last` moves on while the code stays
 * in view. `hasScan(scanId)` resolves to false once a scan is undone or deleted.
 * `keepStill(scanId, still, bounds)` stores a photo.
 */
export function createWatcher({ now, settings, record, hasScan, keepStill }) {
  const lookingClock = createLookingClock(now);
  const tracker = createReadTracker(now, lookingClock.now);
  const aiming = createAim(lookingClock.now);
  const hints = createHints();
  const photographer = createPhotographer({ now, keep: keepStill });
  const pauses = new Set();
  let camera = null;
  let view = null;

  const isLooking = () => camera !== null && pauses.size === 0;

  function updateLooking() {
    lookingClock.setLooking(isLooking());
    photographer.setCamera(isLooking() ? camera : null);
    hints.clear();
  }

  async function count(read) {
    tracker.markCounted(read);
    hints.clear();
    const scan = await record({ ...read.code, seen: read.seen });
    if (!scan) return tracker.forget(read);
    read.scanId = scan.id;
    if (settings.getState().saveThumbnails) photographer.request(read, scan.id);
  }

  // A neighbour that was read by mistake and undone must count when its own turn comes.
  async function revisit(read) {
    if ((await bestEffort('afterFailure', () => hasScan(read.scanId))) === false) {
      read.counted = false;
    } else hints.showCounted(read);
  }

  return {
    hints: hints.store,

    /** `{ takeStill }` once the camera is ready, and null when it goes off. */
    setCamera(next) {
      camera = next;
      updateLooking();
    },

    /** The `{ width, height }` of the camera's view, in the units of a sighting's bounds. */
    setView(next) {
      view = next;
    },

    /** Nothing is read while any reason to pause holds. */
    setPaused(reason, paused) {
      if (paused === pauses.has(reason)) return;
      if (paused) pauses.add(reason);
      else pauses.delete(reason);
      updateLooking();
    },

    /** For the camera to call several times a second, so that a blocked JavaScript is noticed. */
    noteLooking: lookingClock.beat,

    /**
     * Takes a sighting: one camera event, `{ type, data, raw, bounds }` as expo-camera gives it.
     * When that counts its read, returns the promise of the save.
     */
    sight(event) {
      const { formats, aim } = settings.getState();
      const code = camera && normaliseSighting(event);
      if (!code || !formats.includes(code.format)) return undefined;
      if (!isLooking()) return tracker.keepAlive(code);

      const known = tracker.find(code);
      const box = boxOf(event.bounds);
      if (known && aiming.isFartherCopy(known, box, view)) return tracker.sightCopy(known, box);

      const read = tracker.sight(code, event.bounds);
      const verdict = aiming.judge(read, view, aim);
      const arrived = hints.follow(read, verdict);
      const counts = read.confirmed && !read.counted && ['aimed', 'anywhere'].includes(verdict);
      photographer.noteSighting(read, counts);
      if (arrived && read.scanId) revisit(read);
      return counts ? count(read) : undefined;
    },
  };
}
