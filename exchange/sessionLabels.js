// What sessions are called in exported tables.
import { fullTime } from '../utils/times';

/** Names that differ only in letter case are one name: two people type them. */
export const foldName = (name) => name.normalize().toLowerCase();

/**
 * A Map from session id to its name, or else its start. Only a name is ever shared: a start that
 * is taken, or a name in `reserved`, gets a number.
 */
export function sessionLabels(sessions, reserved = []) {
  const uses = new Map(reserved.map((name) => [name, 1]));
  return new Map(
    sessions.map(({ id, name, startedAt }) => {
      const label = name ?? fullTime(startedAt);
      const use = (uses.get(foldName(label)) ?? 0) + 1;
      if (!name) uses.set(foldName(label), use);
      return [id, use > 1 ? `${label} (${use})` : label];
    }),
  );
}
