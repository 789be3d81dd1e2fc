// Keeps the screen on. A refusal only means that the screen sleeps as usual.
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { attempt } from '../utils/async';

const TAG = 'scanning';

/** Returns how to let go. */
export function keepScreenAwake() {
  const holding = attempt(() => activateKeepAwakeAsync(TAG));
  return () => holding.then(() => attempt(() => deactivateKeepAwake(TAG)));
}
