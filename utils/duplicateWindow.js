// The duplicate window's presets and names.
import { WINDOW_PRESETS_SEC } from '../constants/limits';
import { say } from '../locales';

export function windowLabel({ duplicateAnyTime, duplicateWindowSec: seconds }) {
  if (duplicateAnyTime) return say('window.anyTime');
  if (seconds === 0) return say('window.off');
  if (seconds % 3600 === 0) return say('window.hours', { count: seconds / 3600 });
  if (seconds % 60 === 0) return say('window.minutes', { count: seconds / 60 });
  return say('window.seconds', { count: seconds });
}

export const windowOf = (seconds) => ({ duplicateAnyTime: false, duplicateWindowSec: seconds });

/** Each preset's `label`, and the settings that choosing it changes. */
export const WINDOW_PRESETS = [...WINDOW_PRESETS_SEC.map(windowOf), { duplicateAnyTime: true }].map(
  (change) => ({ label: windowLabel(change), change }),
);
