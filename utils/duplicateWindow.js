// The duplicate window's choices and names.
import { WINDOW_PRESETS_SEC } from '../constants/limits';
import { t } from '../locales';

export function windowLabel({ duplicateAnyTime, duplicateFromNow, duplicateWindowSec: seconds }) {
  if (duplicateAnyTime) return t('window.anyTime');
  if (duplicateFromNow) return t('window.fromNow');
  if (seconds === 0) return t('window.off');
  if (seconds % 3600 === 0) return t('window.hours', { count: seconds / 3600 });
  if (seconds % 60 === 0) return t('window.minutes', { count: seconds / 60 });
  return t('window.seconds', { count: seconds });
}

const TIMED = { duplicateAnyTime: false, duplicateFromNow: false };

/** The settings that put a window of so many seconds in force. */
export const windowOf = (seconds) => ({ ...TIMED, duplicateWindowSec: seconds });

const choice = (key, change) => ({
  label: windowLabel(change),
  hint: t(`window.hints.${key}`),
  change,
});

/** Each choice's `label` and `hint`, and the settings that it changes. */
export const WINDOW_CHOICES = [
  ...WINDOW_PRESETS_SEC.map((seconds) => choice(seconds, windowOf(seconds))),
  choice('anyTime', { ...TIMED, duplicateAnyTime: true }),
  choice('fromNow', { ...TIMED, duplicateFromNow: true }),
];
