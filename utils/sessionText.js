// How sessions are put into words.
import { t } from '../locales';
import { clockTime, dayOf } from './times';

export const sessionTitle = ({ name, startedAt }) => name ?? dayOf(startedAt);

/** A named session has no date in its title, so the date goes here. */
export function sessionSpan({ name, startedAt, endedAt }) {
  const start = clockTime(startedAt, startedAt);
  const from = name ? `${dayOf(startedAt)}, ${start}` : start;
  if (endedAt === null) return t('session.since', { from });
  return t('session.span', { from, to: clockTime(endedAt, startedAt) });
}

export const scanCount = (count) => t('common.scans', { count });

export const historySize = ({ scans, sessions }) => ({
  scans: scanCount(scans),
  sessions: t('common.sessions', { count: sessions }),
});
