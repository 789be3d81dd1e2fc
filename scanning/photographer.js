// Takes one still at a time for saved scans. No photo is better than the wrong item's.
import { READING, STILLS } from '../constants/durations';
import { withTimeout } from '../utils/async';
import { bestEffort } from '../utils/bestEffort';

/** `keep(scanId, still, bounds)` stores a still; `now` is the steady clock. */
export function createPhotographer({ now, keep }) {
  const waiting = new Map();
  let camera = null;
  let busy = false;
  // Goes up when another code appears or the camera changes.
  let scene = 0;
  const sceneLastSeenIn = new WeakMap();
  const isInScene = (read) => sceneLastSeenIn.get(read) === scene;

  async function shoot(read, scanId) {
    const { bounds } = read;
    const taking = bestEffort('afterFailure', () => camera.takeStill());
    try {
      const still = await withTimeout(() => taking, STILLS.timeout);
      if (still && isInScene(read)) await withTimeout(() => keep(scanId, still, bounds));
    } finally {
      // Also reaches a still that arrives after its deadline.
      taking.then((still) => bestEffort('release', () => still?.release()));
    }
  }

  function nextInView() {
    for (const read of waiting.keys()) {
      const unseenFor = now() - read.seen.last;
      if (unseenFor <= STILLS.latestStart && isInScene(read)) return read;
      if (unseenFor > READING.debounce) waiting.delete(read);
    }
    return null;
  }

  async function takeNext() {
    const read = nextInView();
    if (!read || busy || !camera) return;
    const scanId = waiting.get(read);
    waiting.delete(read);
    busy = true;
    await bestEffort('photo', () => shoot(read, scanId));
    busy = false;
    takeNext();
  }

  return {
    /** Null while the scanner is not looking. */
    setCamera(next) {
      camera = next;
      scene += 1;
    },

    noteSighting(read) {
      if (read.sightings === 1) scene += 1;
      sceneLastSeenIn.set(read, scene);
      if (waiting.has(read)) takeNext();
    },

    request(read, scanId) {
      waiting.set(read, scanId);
      takeNext();
    },
  };
}
