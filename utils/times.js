// Times as they are shown and exported, in the device's time zone.
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { isSameDay } from 'date-fns/isSameDay';

import { t } from '../locales';

const DAY = 'EEE d MMM yyyy';

export const dayOf = (time) => format(time, DAY);

export const fullTime = (time) => format(time, `${DAY}, HH:mm:ss`);

/** Adds the date only when it differs from that of `context`. */
export const clockTime = (time, context, pattern = 'HH:mm') =>
  format(time, isSameDay(time, context) ? pattern : `${DAY}, ${pattern}`);

export const exactTime = (time, context) => clockTime(time, context, 'HH:mm:ss');

export const isoTime = (time) => formatISO(time).replace('Z', '+00:00');

export const fileStamp = (time) => format(time, 'yyyy-MM-dd-HHmmss');

/** How long ago a code was last seen; past an hour, at what time. */
export function timeAgo({ at, ago }, now) {
  const seconds = Math.max(1, Math.round(ago / 1000));
  if (seconds < 60) return t('scan.secondsAgo', { count: seconds });
  if (seconds < 3600) return t('scan.minutesAgo', { count: Math.floor(seconds / 60) });
  return t('scan.lastScanned', { time: clockTime(at, now) });
}
