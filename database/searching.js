// The SQL side of a search. instr() has no wildcards, so % and _ need no escaping.

/** SQL for whether a column of search keys holds the `$key` or `$printed` of `searchTerms`. */
export const holdsTerms = (column) => `(instr(${column}, $key) > 0
  OR ($printed IS NOT NULL AND instr(replace(${column}, '␝', ''), $printed) > 0))`;
