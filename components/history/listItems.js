// Turns pages of rows from the database into the History list's items.
import { isFolded } from '../../utils/folding';

function headerOf(row, folding) {
  const { sessionId: id, sessionName: name, listId, startedAt, endedAt, lastSeq } = row;
  const { count, items, duplicates } = row;
  const session = { id, name, listId, startedAt, endedAt, lastSeq, count, items, duplicates };
  return { ...session, kind: 'session', folded: isFolded(folding, id) };
}

/** A header before each session's first row. A folded session is its header alone. */
export function listItems(pages) {
  const items = [];
  let session = null;
  for (const { rows, folding } of pages) {
    for (const row of rows) {
      if (row.sessionId !== session?.id) items.push((session = headerOf(row, folding)));
      if (!session.folded) items.push(row);
    }
  }
  return items;
}
