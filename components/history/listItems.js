// Turns pages of rows from the database into the History list's items.

const isFolded = ({ all, except }, sessionId) => all !== except.includes(sessionId);

export function toggleFold({ all, except }, sessionId) {
  const others = except.filter((id) => id !== sessionId);
  return { all, except: others.length < except.length ? others : [...except, sessionId] };
}

/** A header before each session's first row. A folded session is its header alone. */
export function listItems(pages) {
  const items = [];
  let session = null;
  for (const { rows, folding } of pages) {
    for (const row of rows) {
      if (row.sessionId !== session?.id) {
        const { sessionId: id, name, startedAt, endedAt, count, duplicates } = row;
        const folded = isFolded(folding, id);
        session = { kind: 'session', id, name, startedAt, endedAt, count, duplicates, folded };
        items.push(session);
      }
      if (!session.folded) items.push(row);
    }
  }
  return items;
}
