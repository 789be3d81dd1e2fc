// Which sessions are folded in History: all or none, except some.
export const UNFOLDED = { all: false, except: [] };

export const isFolded = ({ all, except }, sessionId) => all !== except.includes(sessionId);

export function toggleFold({ all, except }, sessionId) {
  const others = except.filter((id) => id !== sessionId);
  return { all, except: others.length < except.length ? others : [...except, sessionId] };
}
