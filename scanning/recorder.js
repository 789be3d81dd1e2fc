// Records a code, from the camera or typed: one write, then its place when that arrives.
import { createDuplicateJudge, outcomeOf } from './duplicates';
import { bestEffort } from '../utils/bestEffort';

/** `locate(onPlace)` finds where the phone is. `onPlace(scanId, place)` follows each stored place. */
export function createRecorder({ store, clock, now, newId, locate, onPlace }) {
  const judge = createDuplicateJudge(now);

  function lastSeenOf({ earlier, relatedAt }, read) {
    if (earlier && earlier.scannedAt >= relatedAt) {
      return { at: earlier.scannedAt, ago: Math.max(0, judge.gapSince(earlier, read)) };
    }
    return relatedAt && { at: relatedAt, ago: Math.max(0, read.firstSeenAt - relatedAt) };
  }

  /**
   * Resolves after the commit, to `{ scan, session, locating }`. A scan has the fields that
   * `store.scans.get` gives the toast, its `outcome`, and for a repeat `lastSeen: { at, ago }`.
   * `locating` settles when no further place will come, and is false with tagging off.
   */
  return async function record(
    { format, rawText, seen = { first: now(), last: now() } },
    settings,
  ) {
    const id = newId();
    const scannedAt = clock.wall();
    const read = { seen, firstSeenAt: scannedAt - (now() - seen.first) };
    // "unavailable" until a fix arrives, so that it is still true after a kill.
    const locationStatus = settings.locationTagging ? 'unavailable' : 'off';
    const written = { id, format, rawText, scannedAt, locationStatus };

    judge.remember(id, seen);
    const saving = store.scans.save(written, (past) => judge.isDuplicate(past, read, settings));
    const attach = (place) =>
      bestEffort('placeWrite', async () => {
        await store.scans.attachPlace(id, place);
        onPlace(id, place);
      });
    // Asked for now: after a slow write, the phone may have moved on. The queue keeps the order.
    const locating = settings.locationTagging && locate(attach);
    const saved = await saving;
    judge.remember(id, seen, saved.seq);

    const { seq, total, session, past } = saved;
    const scan = {
      ...written,
      seq,
      sessionId: session.id,
      text: rawText,
      note: '',
      quantity: 1,
      total,
      entry: past.entry && { ...past.entry, counted: past.entry.counted + 1 },
      outcome: outcomeOf(saved, settings),
      lastSeen: lastSeenOf(past, read),
    };
    return { scan, session, locating };
  };
}
