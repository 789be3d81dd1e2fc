// Times as they are shown and exported, in the device's time zone.
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { isSameDay } from 'date-fns/isSameDay';

export const dayOf = (time) => format(time, 'EEE d MMM yyyy');

export const fullTime = (time) => format(time, 'd MMM yyyy, HH:mm:ss');

/** Adds the date only when it differs from that of `context`. */
export const clockTime = (time, context, pattern = 'HH:mm') =>
  format(time, isSameDay(time, context) ? pattern : `d MMM yyyy, ${pattern}`);

export const exactTime = (time, context) => clockTime(time, context, 'HH:mm:ss');

export const isoTime = (time) => formatISO(time).replace('Z', '+00:00');

export const fileStamp = (time) => format(time, 'yyyy-MM-dd-HHmmss');
