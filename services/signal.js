// The vibration and the tone for a saved scan. If one fails, the other still plays.
import { buzzForDuplicate, buzzForScan } from './buzzer';
import { playTone } from './tones';
import { attempt } from '../utils/async';

export function signal(outcome, { vibrate, sound }) {
  const duplicate = outcome === 'duplicate';
  if (vibrate) attempt(duplicate ? buzzForDuplicate : buzzForScan);
  if (sound) attempt(() => playTone(duplicate ? 'duplicate' : 'scan'));
}
