// Keeps the screen on. A refusal only means that the screen sleeps as usual.
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { bestEffort } from '../utils/bestEffort';

const TAG = 'scanning';

/** Returns how to let go. */
export function keepScreenAwake() {
  const holding = bestEffort('keepAwake', () => activateKeepAwakeAsync(TAG));
  return () => holding.then(() => bestEffort('release', () => deactivateKeepAwake(TAG)));
}
