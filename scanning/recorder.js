// Writes one record for a read, and patches its place in afterwards.
import { createDuplicateJudge, outcomeOf } from './duplicates';
import { createLocator } from './locator';
import { bestEffort } from '../utils/bestEffort';

export function createRecorder({ store, clock, now, newId, position, onLocationDenied }) {
  const judge = createDuplicateJudge(now);
  const locate = createLocator({ position, now });

  async function patchPlace(scanId, locating) {
    const place = await locating;
    if (!place) return;
    if (place.locationStatus === 'denied') onLocationDenied();
    await store.scans.attachPlace(scanId, place);
  }

  /** Resolves after the commit. `byHand` is Add one, which is never flagged. */
  return async function record(
    { seen = { first: now(), last: now() }, ...code },
    settings,
    byHand,
  ) {
    const id = newId();
    const scannedAt = clock.wall();
    const firstSeenWall = scannedAt - (now() - seen.first);
    judge.remember(id, seen);

    const saving = store.scans.save(
      // "unavailable" until a fix arrives, so that it is still true after a kill.
      { ...code, id, scannedAt, locationStatus: settings.locationTagging ? 'unavailable' : 'off' },
      (earlier) => !byHand && judge.isDuplicate({ earlier, seen, firstSeenWall, settings }),
    );
    // Asked for now: behind a slow write, the phone may have moved on.
    const locating = settings.locationTagging && locate();
    const saved = await saving;

    judge.noteSaved(saved.seq);
    if (locating) bestEffort('position', () => patchPlace(id, locating));
    return { ...code, ...saved, id, seen, scannedAt, outcome: outcomeOf(saved, settings) };
  };
}
