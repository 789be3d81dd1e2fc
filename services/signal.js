// The vibration and the tone for a saved scan. If one fails, the other still plays.
import { buzzForDuplicate, buzzForScan } from './buzzer';
import { playTone } from './tones';
import { bestEffort } from '../utils/bestEffort';

export function signal(outcome, { vibrate, sound }) {
  const duplicate = outcome === 'duplicate';
  if (vibrate) bestEffort('vibration', duplicate ? buzzForDuplicate : buzzForScan);
  if (sound) bestEffort('sound', () => playTone(duplicate ? 'duplicate' : 'scan'));
}
