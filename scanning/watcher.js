// Watches the camera: turns its events into reads, and has each accepted read recorded once.
import { normaliseSighting } from './normalise';
import { createPhotographer } from './photographer';
import { createReadTracker } from './readTracker';

/**
 * `record({ format, rawText, seen })` resolves to the saved scan, or to null if the write failed.
 * `seen` is `{ first, last }` on the steady clock `now`, and `last` moves on while the code stays
 * in view. `keepStill(scanId, still, bounds)` stores a photo.
 */
export function createWatcher({ now, settings, record, keepStill }) {
  const tracker = createReadTracker(now);
  const photographer = createPhotographer({ now, keep: keepStill });
  const pauses = new Set();
  let camera = null;

  const isLooking = () => camera !== null && pauses.size === 0;

  function updateLooking() {
    if (isLooking()) tracker.resume();
    else tracker.pause();
    photographer.setCamera(isLooking() ? camera : null);
  }

  async function save(read) {
    const scan = await record({ ...read.code, seen: read.seen });
    if (!scan) tracker.forget(read);
    else if (settings.getState().saveThumbnails) photographer.request(read, scan.id);
  }

  return {
    /** `{ takeStill }` once the camera is ready, and null when it goes off. */
    setCamera(next) {
      camera = next;
      updateLooking();
    },

    /** Nothing is read while any reason to pause holds. */
    setPaused(reason, paused) {
      if (paused === pauses.has(reason)) return;
      if (paused) pauses.add(reason);
      else pauses.delete(reason);
      updateLooking();
    },

    /** Takes one camera event. For an accepted read, returns the promise of its save. */
    sight(event) {
      const code = isLooking() && normaliseSighting(event);
      if (!code || !settings.getState().formats.includes(code.format)) return undefined;
      const { read, accepted } = tracker.sight(code, event.bounds);
      photographer.noteSighting(read);
      return accepted ? save(read) : undefined;
    },
  };
}
