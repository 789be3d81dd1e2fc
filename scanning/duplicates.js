// Decides whether a read falls inside the duplicate window of an earlier record.
import { MAX_WINDOW_SEC } from '../constants/limits';

const LONGEST_WINDOW = MAX_WINDOW_SEC * 1000;
const PRUNE_EVERY = 60 * 1000;

/** `now` is the steady clock. */
export function createDuplicateJudge(now) {
  const seenByScanId = new Map();
  let firstSeqOfRun = Infinity;
  let prunedAt = now();

  function gapSince(earlier, seen, firstSeenWall) {
    const earlierSeen = seenByScanId.get(earlier.id);
    if (earlierSeen) return seen.first - earlierSeen.last;
    // Forgotten in this run means older than any window. Before it, only the wall clock is known.
    return earlier.seq >= firstSeqOfRun ? Infinity : firstSeenWall - earlier.scannedAt;
  }

  return {
    /** Ties a record to its read's `seen`, which moves on while the code stays in view. */
    remember(scanId, seen) {
      seenByScanId.set(scanId, seen);
      if (now() - prunedAt < PRUNE_EVERY) return;
      prunedAt = now();
      for (const [id, { last }] of seenByScanId) {
        // The slack covers reads that are still waiting in the write queue.
        if (prunedAt - last > LONGEST_WINDOW + PRUNE_EVERY) seenByScanId.delete(id);
      }
    },

    noteSaved(seq) {
      firstSeqOfRun = Math.min(firstSeqOfRun, seq);
    },

    isDuplicate({ earlier, seen, firstSeenWall, settings }) {
      if (settings.duplicateAnyTime) return true;
      const window = settings.duplicateWindowSec * 1000;
      return window > 0 && gapSince(earlier, seen, firstSeenWall) <= window;
    },
  };
}

/** Which of the toast's three states a saved scan gets. */
export function outcomeOf({ earlier, isDuplicate }, settings) {
  if (!earlier) return 'saved';
  return isDuplicate && settings.duplicateAlert ? 'duplicate' : 'seenBefore';
}
