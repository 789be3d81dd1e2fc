// The vibration and the tone for a saved scan. If one fails, the other still plays.
import { buzz, lengthOfBuzz } from './buzzer';
import { playTone } from './tones';
import { bestEffort } from '../utils/bestEffort';

const WARNINGS = ['duplicate', 'notOnList'];
// Milliseconds of quiet, so that the next signal is not felt as part of a warning.
const GAP_AFTER_WARNING = 300;

/**
 * Returns `signal(outcome, settings)`, which never throws. A warning plays to its end. Of the
 * signals that come meanwhile one follows it: the latest warning, or else the latest.
 */
export function createSignal() {
  let warning = false;
  let waiting = null;

  function playWaiting() {
    const next = waiting;
    [warning, waiting] = [false, null];
    if (next) signal(next.outcome, next.settings);
  }

  function signal(outcome, settings) {
    const warns = WARNINGS.includes(outcome);
    if (warning) {
      if (warns || !waiting?.warns) waiting = { outcome, settings, warns };
      return;
    }
    if (settings.vibrate) bestEffort('vibration', () => buzz(outcome));
    if (settings.sound) bestEffort('sound', () => playTone(outcome));
    warning = warns;
    if (warns) setTimeout(playWaiting, lengthOfBuzz(outcome) + GAP_AFTER_WARNING);
  }

  return signal;
}
