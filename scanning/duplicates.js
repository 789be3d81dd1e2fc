// Decides whether a scan is a duplicate, and which state it is shown in.
import { MAX_WINDOW_SEC } from '../constants/limits';

const LONGEST_WINDOW = MAX_WINDOW_SEC * 1000;
const PRUNE_EVERY = 60 * 1000;

/** `now` is the steady clock. */
export function createDuplicateJudge(now) {
  const recent = new Map();
  // The seqs of this run's scans that are older than any window.
  const forgotten = { from: Infinity, to: 0 };
  let prunedAt = now();

  function prune() {
    prunedAt = now();
    for (const [id, { seen, seq = 0 }] of recent) {
      // The slack covers reads that are still waiting in the write queue.
      if (prunedAt - seen.last <= LONGEST_WINDOW + PRUNE_EVERY) continue;
      recent.delete(id);
      forgotten.from = Math.min(forgotten.from, seq || Infinity);
      forgotten.to = Math.max(forgotten.to, seq);
    }
  }

  /** From the earlier read's last sighting. Of another run or phone, only the wall time is known. */
  function gapSince(earlier, { seen, firstSeenAt }) {
    const known = recent.get(earlier.id);
    if (known) return seen.first - known.seen.last;
    const old = earlier.seq >= forgotten.from && earlier.seq <= forgotten.to;
    return Math.max(firstSeenAt - earlier.scannedAt, old ? LONGEST_WINDOW + 1 : 0);
  }

  return {
    gapSince,

    /** Ties a record to its read's `seen`, which moves on while the code stays in view. */
    remember(scanId, seen, seq) {
      recent.set(scanId, { seen, seq });
      if (now() - prunedAt >= PRUNE_EVERY) prune();
    },

    /** `past` is described in database/saving.js. `read` is `{ seen, firstSeenAt }`. */
    isDuplicate({ earlier, entry }, read, settings) {
      if (entry?.usedOnce) return entry.counted >= (entry.expected || 1);
      if (!earlier) return false;
      if (settings.duplicateAnyTime) return true;
      if (settings.duplicateFromNow) return earlier.scannedAt >= settings.duplicateSince;
      const window = settings.duplicateWindowSec * 1000;
      return window > 0 && gapSince(earlier, read) <= window;
    },
  };
}

/** 'saved', 'seenBefore', 'duplicate' or 'notOnList'. */
export function outcomeOf({ past, isDuplicate }, settings) {
  if (past.listId && !past.entry) return 'notOnList';
  if (isDuplicate && settings.duplicateAlert) return 'duplicate';
  return past.earlier || past.relatedAt ? 'seenBefore' : 'saved';
}

export const isWarning = (outcome) => outcome === 'duplicate' || outcome === 'notOnList';
