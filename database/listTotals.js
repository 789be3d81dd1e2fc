// What has been counted against a list, in short turns of the queue.
import { holdsTerms } from './searching';
import { stopIfAborted } from '../utils/errors';
import { searchTerms } from '../utils/searchKey';

const EXAMINED = 1000;

// A ticket with no quantity of its own is expected once.
const EXPECTED = 'coalesce(expected, (SELECT nullif(usedOnce, 0) FROM lists WHERE id = $listId))';

const FILTERS = {
  all: 'TRUE',
  missing: `counted = 0 AND ${EXPECTED} IS NOT 0`,
  different: `counted > 0 AND counted <> ${EXPECTED}`,
};

const entriesSql = (filter) => `
  SELECT id AS entryId, code AS text, name, ${EXPECTED} AS expected, counted AS total FROM entries
  WHERE listId = $listId AND id > $after AND id <= $upTo AND ${FILTERS[filter]}
    AND ($key = '' OR ${holdsTerms('searchKey')})
  ORDER BY id LIMIT CAST($limit AS INTEGER)`;

const END_OF_STRETCH = `
  SELECT max(id) AS upTo FROM
    (SELECT id FROM entries WHERE listId = $listId AND id > $after ORDER BY id LIMIT ${EXAMINED})`;

const UNLISTED = `
  SELECT count(*) AS lines, max(text) AS upTo,
    json_group_array(json_array(text, items)) FILTER (WHERE entryId IS NULL) AS unlisted
  FROM (SELECT text, items, entryId FROM totals WHERE sessionId = $id AND text > $after
    ORDER BY text LIMIT ${EXAMINED})`;

export function createListTotalsStore({ enqueue }) {
  const all = (sql, values) => enqueue((db) => db.all(sql, values));

  return {
    /** A page of entries in the file's order. `next` is the following page's `after`, or null. */
    async entries(listId, { filter = 'all', query = '', after = 0, limit = 60, signal } = {}) {
      const values = { listId, ...searchTerms(query) };
      const lines = [];
      for (let from = after; lines.length < limit;) {
        stopIfAborted(signal);
        const [{ upTo }] = await all(END_OF_STRETCH, { listId, after: from });
        if (upTo === null) return { lines, next: null };
        const range = { after: from, upTo, limit: limit - lines.length };
        lines.push(...(await all(entriesSql(filter), { ...values, ...range })));
        from = upTo;
      }
      return { lines, next: lines.at(-1).entryId };
    },

    /** The texts scanned in a list's sessions that are not on it, as a Map to their items. */
    async unlisted(listId, signal) {
      const totals = new Map();
      const sessions = await all(
        'SELECT id FROM sessions WHERE listId = $listId AND NOT deleting',
        {
          listId,
        },
      );
      for (const { id } of sessions) {
        for (let part = { upTo: '', lines: EXAMINED }; part.lines === EXAMINED;) {
          stopIfAborted(signal);
          [part] = await all(UNLISTED, { id, after: part.upTo });
          for (const [text, items] of JSON.parse(part.unlisted))
            totals.set(text, (totals.get(text) ?? 0) + items);
        }
      }
      return totals;
    },

    /** The scanned texts that count towards an entry. */
    textsOf: async (entryId) =>
      (await all('SELECT DISTINCT text FROM totals WHERE entryId = $entryId', { entryId })).map(
        (row) => row.text,
      ),
  };
}
