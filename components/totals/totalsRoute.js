// The address of Totals for a scope of sessions or a list, and back.

export const totalsRoute = ({ sessionIds, listId }) => ({
  pathname: '/totals',
  params: listId ? { list: listId } : { sessions: sessionIds.join() },
});

/** A link from outside can hold anything, so its ids are only ever looked up as text. */
export const scopeOfRoute = ({ list, sessions = '' }) =>
  list ? { listId: String(list) } : { sessionIds: String(sessions).split(',').filter(Boolean) };
