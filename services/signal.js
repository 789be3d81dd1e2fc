// Tells the hand and the ear about a saved scan. One failing does not silence the other.
import { attempt } from '../utils/deadline';
import { buzzForDuplicate, buzzForScan } from './buzzer';
import { playTone } from './tones';

export function signal(outcome, { vibrate, sound }) {
  const duplicate = outcome === 'duplicate';
  if (vibrate) attempt(duplicate ? buzzForDuplicate : buzzForScan);
  if (sound) attempt(() => playTone(duplicate ? 'duplicate' : 'scan'));
}
