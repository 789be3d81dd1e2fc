// Decides which code the camera is aimed at. Everything is measured from the middle of the view,
// the one point whose place stays right when a phone is turned.
import { gapBetween, overlap } from './box';
import { AIMING, READING } from '../constants/durations';

const GUIDE = { side: 260, flattest: 120, freeBeside: 30, freeAbove: 150 };
// The middles of two labels that are both in view are never closer than this, in points.
const CLOSEST_NEIGHBOURS = 12;

/** The framing guide, as `{ x, y, width, height }` from the top left of the camera's view. */
export function guideRect(view) {
  const width = Math.min(GUIDE.side, view.width - 2 * GUIDE.freeBeside);
  const height = Math.min(GUIDE.side, Math.max(GUIDE.flattest, view.height - 2 * GUIDE.freeAbove));
  return { x: (view.width - width) / 2, y: (view.height - height) / 2, width, height };
}

/** How a box lies to the middle of the view, or null if it cannot be trusted. */
function measure(box, view) {
  if (!box || !(view?.width > 0 && view.height > 0)) return null;
  const middle = { x: view.width / 2, y: view.height / 2 };
  const distance = Math.hypot(box.x - middle.x, box.y - middle.y);
  // The frame overhangs the view, but never by this much: such bounds are in other units.
  if (distance > Math.hypot(view.width, view.height)) return null;
  const inGuide = gapBetween({ ...guideRect(view), ...middle }, box) === 0;
  return { gap: gapBetween(box, middle), distance, inGuide };
}

const RULES = {
  guide: {
    takes: ({ gap, inGuide }) => gap === 0 || inGuide,
    wait: ({ gap }) => (gap === 0 ? 0 : AIMING.nearest),
  },
  crosshair: { takes: ({ gap }) => gap === 0, wait: () => AIMING.crosshair },
};

// A long gap between a code's sightings counts only in part: the frames were slow or blurred, so
// it shows neither that the code stayed nor that its rivals went.
const stepBetween = (previous, at) => Math.min(at - previous, AIMING.longestStep);

/** Whether `place` still holds, for a code that is seen `at` and was last seen at `previous`. */
const isRecent = (place, previous, at) =>
  previous + stepBetween(previous, at) - place.at <= AIMING.rivals;

// Frames can arrive together, so time alone does not show that a rival has gone. A counted one has
// if this code is seen again in its very place, and it is not.
const wasReplaced = (rival, read) =>
  read.firstLookedAt - rival.lookedAt > READING.sameFrame ||
  (rival.counted &&
    rival.lastTurn < read.firstTurn &&
    read.lastTurn > read.firstTurn &&
    Math.hypot(rival.box.x - read.box.x, rival.box.y - read.box.y) <= CLOSEST_NEIGHBOURS);

// Boxes can overlap. But a rival that went before this code came has been replaced by it.
const isNearer = (place, own, replaced) =>
  place.gap === own.gap ? place.distance < own.distance && !replaced : place.gap < own.gap;

/** `lookingNow` is the clock of a read's `lookedAt`. */
export function createAim(lookingNow) {
  // How each read that the rule takes lay at its last sighting, and how long it has `stayed` nearest.
  const places = new Map();

  function nearerRivals(read, own, previous) {
    const nearer = [];
    for (const [rival, place] of places) {
      if (rival.cancelled || own.at - place.at > READING.debounce) places.delete(rival);
      else if (isRecent(place, previous, own.at) && isNearer(place, own, wasReplaced(rival, read)))
        nearer.push(rival);
    }
    return nearer;
  }

  return {
    /** True if `box` is a second label with the read's code, farther out than the one aimed at. */
    isFartherCopy(read, box, view) {
      const held = places.get(read);
      const place = held && measure(box, view);
      if (!place || !isRecent(held, read.lookedAt, lookingNow())) return false;
      return place.distance > held.distance && !overlap(box, read.box);
    },

    /**
     * Judges a read's latest sighting, under the `aim` setting:
     * 'anywhere' (to be read wherever it is), 'aimed', 'settling' (aimed if it stays) or 'outside'.
     */
    judge(read, view, setting = 'guide') {
      const rule = RULES[setting];
      const measured = rule && measure(read.box, view);
      const last = places.get(read);
      places.delete(read);
      if (!measured) return 'anywhere';
      if (!rule.takes(measured)) return 'outside';

      const place = { ...measured, at: read.lookedAt, stayed: null };
      const rivals = nearerRivals(read, place, (last ?? place).at);
      places.set(read, place);
      if (rivals.some((rival) => rival.confirmed)) return 'outside';

      place.stayed =
        last && last.stayed !== null ? last.stayed + stepBetween(last.at, place.at) : 0;
      // An unconfirmed rival may be a misread of this code, which waits for it but keeps its time.
      return rivals.length === 0 && place.stayed >= rule.wait(place) ? 'aimed' : 'settling';
    },
  };
}
