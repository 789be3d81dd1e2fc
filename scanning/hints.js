// The two aiming hints: where to hold a code, and that the code in the aim is counted already.
import { createStore } from 'zustand/vanilla';

import { AIMING, READING } from '../constants/durations';

const HOLD_IN_AIM = { kind: 'aim' };

/** The store's `hint` is null, `{ kind: 'aim' }` or `{ kind: 'counted', scanId }`. */
export function createHints() {
  const store = createStore(() => ({ hint: null }));
  // The read that was last aimed at, when that was, and whether it has been seen outside the aim.
  let holder = {};
  let outside = null;
  let expiry;

  const shown = () => store.getState().hint;

  function show(hint, lasting) {
    clearTimeout(expiry);
    if (hint) expiry = setTimeout(show, lasting, null);
    if (hint !== shown()) store.setState({ hint });
  }

  function noteOutside(read) {
    const at = read.lookedAt;
    if (holder.read === read) holder.strayed = true;
    const since = outside && at - outside.last <= AIMING.hint ? outside.since : at;
    outside = { since, last: at };
    if (at - since >= AIMING.hint) show(HOLD_IN_AIM, AIMING.hint);
  }

  /** True if the aim has come from elsewhere. A dropout or a shake of the hand is not that. */
  function noteAimed(read) {
    const wasAway = holder.strayed === true && read.lookedAt - holder.at > AIMING.away;
    const arrived = holder.read !== read || wasAway;
    holder = { read, at: read.lookedAt };
    show(shown()?.scanId === read.scanId ? shown() : null, READING.debounce);
    return arrived;
  }

  return {
    store,

    /** Takes the aim's verdict on a sighting. True if the aim has just come to its read. */
    follow(read, verdict) {
      if (verdict === 'outside') {
        noteOutside(read);
        return false;
      }
      outside = null;
      if (shown() === HOLD_IN_AIM) show(null);
      return verdict === 'aimed' && read.confirmed && noteAimed(read);
    },

    showCounted(read) {
      if (holder.read === read) show({ kind: 'counted', scanId: read.scanId }, READING.debounce);
    },

    clear() {
      outside = null;
      show(null);
    },
  };
}
