// How sessions are put into words.
import { t } from '../locales';
import { clockTime, dayOf } from './times';

export const sessionTitle = ({ name, startedAt }) => name ?? dayOf(startedAt);

/** A named session has no date in its title, so the date goes here. */
export function sessionSpan({ name, startedAt, endedAt }, withDay = Boolean(name)) {
  const start = clockTime(startedAt, startedAt);
  const from = withDay ? `${dayOf(startedAt)}, ${start}` : start;
  if (endedAt === null) return t('session.since', { from });
  return t('session.span', { from, to: clockTime(endedAt, startedAt) });
}

export const itemCount = (count) => t('common.items', { count });

/** Scans, and their items where the two differ. */
export function scanCount(count, items = count, key = 'common.scansAndItems') {
  const scans = t('common.scans', { count });
  return items === count ? scans : t(key, { scans, items: itemCount(items) });
}

/** The same, to stand in a sentence. */
export const scansInWords = (count, items) => scanCount(count, items, 'common.scansWithItems');

export const historySize = ({ scans, items, sessions }) => ({
  scans: scansInWords(scans, items),
  sessions: t('common.sessions', { count: sessions }),
});

/** Parts of a line of detail. Those that are missing are left out. */
export const joinFacts = (...parts) => parts.filter(Boolean).join(' · ');
