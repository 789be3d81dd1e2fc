// Takes one still at a time for saved scans. No photo is better than the wrong item's.
import { overlap } from './box';
import { READING, STILLS } from '../constants/durations';
import { withTimeout } from '../utils/async';
import { bestEffort } from '../utils/bestEffort';

/** `keep(scanId, still, bounds)` stores a still; `now` is the steady clock. */
export function createPhotographer({ now, keep }) {
  const waiting = new Map();
  let camera = null;
  let busy = false;
  // Goes up when another code appears or is counted, or the camera changes.
  let scene = 0;
  const sceneLastSeenIn = new WeakMap();
  const isInScene = (read) => sceneLastSeenIn.get(read) === scene;

  async function shoot(read, scanId) {
    const start = { camera, scene, box: read.box, bounds: read.bounds };
    const taking = bestEffort('afterFailure', () => camera.takeStill());
    const still = await bestEffort('afterFailure', () => withTimeout(() => taking, STILLS.timeout));

    // Along a shelf the code stays in view, while a neighbour moves to where it was.
    const moved = start.box && read.box && !overlap(start.box, read.box);
    const showsItsCode = isInScene(read) && (scene === start.scene || !moved);
    // A camera that was switched off meanwhile has not failed.
    if (still ? showsItsCode : camera === start.camera) {
      await bestEffort('photo', () => {
        if (!still) throw new Error('The camera gave no still');
        return withTimeout(() => keep(scanId, still, start.bounds));
      });
    }
    // Also reaches a still that arrives after its deadline.
    taking.then((taken) => bestEffort('release', () => taken?.release()));
  }

  function nextInView() {
    for (const read of waiting.keys()) {
      const unseenFor = now() - read.seen.last;
      const isSteady = read.seen.last - read.seen.first >= (camera.steadyFor ?? 0);
      if (unseenFor <= STILLS.latestStart && isInScene(read) && isSteady) return read;
      if (unseenFor > READING.debounce) waiting.delete(read);
    }
    return null;
  }

  async function takeNext() {
    const read = camera && nextInView();
    if (!read || busy) return;
    const scanId = waiting.get(read);
    waiting.delete(read);
    busy = true;
    await shoot(read, scanId);
    busy = false;
    takeNext();
  }

  return {
    /**
     * `{ takeStill, steadyFor }`, or null while the scanner is not looking. With `steadyFor`, a code
     * gets its still only once it has been in view for that long.
     */
    setCamera(next) {
      camera = next;
      scene += 1;
    },

    noteSighting(read, counts) {
      if (counts || read.firstTurn === read.lastTurn) scene += 1;
      sceneLastSeenIn.set(read, scene);
      if (waiting.has(read)) takeNext();
    },

    request(read, scanId) {
      waiting.set(read, scanId);
      takeNext();
    },
  };
}
