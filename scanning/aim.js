// Decides which code the camera is aimed at. Everything is measured from the middle of the view,
// the one point whose place stays right when a phone is turned.
import { gapBetween } from './box';
import { AIMING } from '../constants/durations';

const GUIDE = { side: 260, flattest: 120, freeBeside: 30, freeAbove: 150 };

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

export function createAim() {
  // How each read that the rule takes lay at its last sighting.
  const rivals = new Map();
  let nearest = null;

  function hasNearerRival(read, own) {
    for (const [rival, { gap, distance }] of rivals) {
      if (rival.cancelled || read.lookedAt - rival.lookedAt > AIMING.rivals) rivals.delete(rival);
      else if (gap < own.gap) return true;
      // Boxes can overlap. But a rival that went before this code came has been replaced by it.
      else if (gap === own.gap && distance < own.distance && rival.lastTurn > read.firstTurn) {
        return true;
      }
    }
    return false;
  }

  /**
   * Judges a read's latest sighting, under the `aim` setting:
   * 'anywhere' (to be read wherever it is), 'aimed', 'settling' (aimed if it stays) or 'outside'.
   */
  return function judge(read, view, setting = 'guide') {
    const rule = RULES[setting];
    const place = rule && measure(read.box, view);
    rivals.delete(read);
    if (!place) return 'anywhere';

    const isNearest = rule.takes(place) && !hasNearerRival(read, place);
    if (rule.takes(place)) rivals.set(read, place);
    if (!isNearest) {
      if (nearest?.read === read) nearest = null;
      return 'outside';
    }
    // One sighting of a linear code may be a misread of the nearest code, which keeps its time.
    if (!read.confirmed && rivals.has(nearest?.read)) return 'settling';
    // After blurred frames the rivals are not known yet, so a long gap counts only in part.
    const stayed =
      nearest?.read === read
        ? nearest.stayed + Math.min(read.lookedAt - nearest.at, AIMING.longestStep)
        : 0;
    nearest = { read, stayed, at: read.lookedAt };
    return stayed >= rule.wait(place) ? 'aimed' : 'settling';
  };
}
