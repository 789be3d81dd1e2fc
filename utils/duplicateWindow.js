// The duplicate window's presets and names.
import { WINDOW_PRESETS_SEC } from '../constants/limits';
import { t } from '../locales';

export function windowLabel({ duplicateAnyTime, duplicateWindowSec: seconds }) {
  if (duplicateAnyTime) return t('window.anyTime');
  if (seconds === 0) return t('window.off');
  if (seconds % 3600 === 0) return t('window.hours', { count: seconds / 3600 });
  if (seconds % 60 === 0) return t('window.minutes', { count: seconds / 60 });
  return t('window.seconds', { count: seconds });
}

export const windowOf = (seconds) => ({ duplicateAnyTime: false, duplicateWindowSec: seconds });

/** Each preset's `label`, and the settings that choosing it changes. */
export const WINDOW_PRESETS = [...WINDOW_PRESETS_SEC.map(windowOf), { duplicateAnyTime: true }].map(
  (change) => ({ label: windowLabel(change), change }),
);
