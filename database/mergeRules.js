// Which of two copies of a record stands. Every phone must come to the same answer.

const EDITED_FIELDS = {
  scan: ['text', 'note', 'quantity'],
  session: ['name'],
  list: ['name', 'usedOnce'],
  code: ['type', 'payload', 'label', 'fgColor', 'bgColor', 'ecLevel', 'fields'],
};

const contentOf = (kind, record) => JSON.stringify(EDITED_FIELDS[kind].map((name) => record[name]));

/** The later edit wins. Of two made in the same millisecond, the one that sorts last does. */
export function outranks(kind, theirs, ours) {
  if (theirs.updatedAt !== ours.updatedAt) return theirs.updatedAt > ours.updatedAt;
  const differs = EDITED_FIELDS[kind].some((name) => theirs[name] !== ours[name]);
  return differs && contentOf(kind, theirs) > contentOf(kind, ours);
}
