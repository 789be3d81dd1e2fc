// Which entry of a list a text stands for. The keys are those of utils/matchKeys.js.

/**
 * SQL for the entry's id: the one with exactly this text, else the only one with either key.
 * Each argument is an SQL expression.
 */
export const entryIdSql = ({ listId, text, matchKey, retailKey }) => `
  CASE WHEN ${listId} IS NOT NULL THEN coalesce(
    (SELECT id FROM entries
      WHERE listId = ${listId} AND matchKey = ${matchKey} AND code = ${text}),
    (SELECT CASE count(*) WHEN 1 THEN min(id) END FROM (
      SELECT id FROM entries WHERE listId = ${listId} AND matchKey = ${matchKey}
      UNION ALL SELECT id FROM entries WHERE listId = ${listId} AND matchKey = ${retailKey}
      LIMIT 2))) END`;

/** The same for a row of scans or totals, under the list of its session. */
export const entryIdOfRow = (row) =>
  `(SELECT ${entryIdSql({
    listId: 'owner.listId',
    text: `${row}.text`,
    matchKey: `${row}.matchKey`,
    retailKey: `${row}.retailKey`,
  })} FROM sessions AS owner WHERE owner.id = ${row}.sessionId)`;

/** SQL for a column of the entry that the current row of `scans` is counted under, or null. */
export const entryColumn = (column) => `
  (SELECT entries.${column} FROM totals JOIN entries ON entries.id = totals.entryId
    WHERE totals.sessionId = scans.sessionId AND totals.text = scans.text)`;

/** SQL for a UPC-E, or a GS1 code that holds its retail number and no lot or serial. */
export const IS_PLAIN_RETAIL_CODE = 'retailKey IS NOT NULL AND length(text) <= 16';
