// Keeps the screen on. A refusal only means that the screen sleeps as usual.
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { bestEffort } from '../utils/bestEffort';

const TAG = 'scanning';
// Browsers refuse by policy, which the user cannot mend.
const LABEL = Platform.OS === 'web' ? 'wakeLock' : 'keepAwake';

/** Returns how to let go. */
export function keepScreenAwake() {
  const holding = bestEffort(LABEL, () => activateKeepAwakeAsync(TAG));
  return () => holding.then(() => bestEffort('release', () => deactivateKeepAwake(TAG)));
}
