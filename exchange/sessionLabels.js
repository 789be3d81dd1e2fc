// What sessions are called in exported tables.
import { inSteps } from './pacing';
import { fullTime } from '../utils/times';

/** Names that differ only in letter case are one name: two people type them. */
export const foldName = (name) => name.normalize().toLowerCase();

/** Gives each session a `label`, its name or else its start, and the same `folded`. Both are slow. */
export const addLabels = (sessions, pace) =>
  inSteps(sessions, pace, (some) => {
    for (const session of some) {
      session.label = session.name ?? fullTime(session.startedAt);
      session.folded = foldName(session.label);
    }
  });

/**
 * A Map from session id to its `label`. Only a name is ever shared: a start that
 * is taken, or a name in `reserved`, gets a number.
 */
export function sessionLabels(sessions, reserved = []) {
  const uses = new Map(reserved.map((name) => [name, 1]));
  return new Map(
    sessions.map(({ id, name, label, folded }) => {
      const use = (uses.get(folded) ?? 0) + 1;
      if (!name) uses.set(folded, use);
      return [id, use > 1 ? `${label} (${use})` : label];
    }),
  );
}
