// What History reads: scans by session, newest first, under a search. Each turn of the queue looks
// at a fixed number of scans, so that a search with no match holds up no save.
import { entryColumn } from './matching';
import { holdsTerms } from './searching';
import { MAX_LENGTH } from '../constants/limits';
import { stopIfAborted } from '../utils/errors';
import { isFolded, UNFOLDED } from '../utils/folding';
import { searchTerms } from '../utils/searchKey';

const PAGE_SIZE = 60;
const EXAMINED = 2000;
const NEWEST = Number.MAX_SAFE_INTEGER;
// A cursor is the place of a scan in the list: its session's lastSeq, then its own seq.
const START = { lastSeq: NEWEST, seq: NEWEST };
const END = { lastSeq: 0, seq: 0 };

const MATCHES = `($format IS NULL OR format = $format) AND ($key = '' OR ${holdsTerms('searchKey')}
  OR (listId IS NOT NULL AND instr(${entryColumn('searchKey')}, $key) > 0))`;

const IS_FOLDED = '(sessions.id IN (SELECT value FROM json_each($except))) <> $foldAll';

// From after one cursor up to another, by two indexes, so the last page costs what the first does.
// A folded session gives only its newest scan, which is enough to draw its header.
const STRETCH = `
  FROM sessions CROSS JOIN scans ON scans.sessionId = sessions.id
  WHERE lastSeq <= $lastSeq AND lastSeq >= $endLastSeq AND NOT deleting
    AND seq < CASE WHEN lastSeq = $lastSeq THEN $seq ELSE ${NEWEST} END
    AND seq >= CASE WHEN ${IS_FOLDED} THEN lastSeq WHEN lastSeq = $endLastSeq THEN $endSeq ELSE 0 END`;
const ORDER = 'ORDER BY lastSeq DESC, sessions.rowid DESC, seq DESC';

const END_OF_STRETCH = `SELECT lastSeq, seq ${STRETCH} ${ORDER} LIMIT 1 OFFSET ${EXAMINED}`;

const ROWS = `
  SELECT sessions.id AS sessionId, sessions.name AS sessionName, listId, startedAt, endedAt, count,
    items, duplicates, lastSeq, seq, scans.id, format, scannedAt, isDuplicate, quantity,
    thumbnailPath, note <> '' AS hasNote, latitude IS NOT NULL AS hasPlace,
    CASE WHEN length(text) <= ${2 * MAX_LENGTH.rowText} THEN text
      ELSE substr(text, 1, ${MAX_LENGTH.rowText}) || substr(text, -${MAX_LENGTH.rowText}) END AS text,
    CASE WHEN listId IS NOT NULL THEN ${entryColumn('name')} END AS name,
    CASE WHEN listId IS NOT NULL THEN ${entryColumn('id')} IS NULL END AS notOnList
  ${STRETCH} AND ${MATCHES} ${ORDER} LIMIT ${PAGE_SIZE}`;

const SEQS = `
  SELECT sessionId, json_group_array(seq) AS seqs, json_group_array(quantity) AS quantities
  ${STRETCH} AND ${MATCHES} GROUP BY sessionId`;

const SIZE = `
  SELECT max(place) AS upTo, total(count) AS scans, total(items) AS items, count(*) AS sessions
  FROM (SELECT rowid AS place, count, items FROM sessions
    WHERE rowid > $after AND NOT deleting ORDER BY rowid LIMIT ${EXAMINED})`;

const termsOf = ({ query = '', format = null }) => ({ ...searchTerms(query), format });
const cursorOf = ({ lastSeq, seq }) => ({ lastSeq, seq });

export function createBrowseStore({ enqueue }) {
  const between = (sql, values, from, to, folding = UNFOLDED) =>
    enqueue((db) =>
      db.all(sql, {
        ...values,
        ...from,
        endLastSeq: to.lastSeq,
        endSeq: to.seq,
        foldAll: folding.all,
        except: JSON.stringify(folding.except),
      }),
    );

  const endOfStretch = async (from, limit) =>
    (await between(END_OF_STRETCH, {}, from, limit))[0] ?? limit;

  async function searchPage(terms, folding, start, signal) {
    const rows = [];
    for (let from = start; ;) {
      stopIfAborted(signal);
      const to = await endOfStretch(from, END);
      const found = await between(ROWS, terms, from, to);
      from = found.length === PAGE_SIZE ? cursorOf(found.at(-1)) : to;
      for (const row of found) {
        const folded = isFolded(folding, row.sessionId);
        if (!folded || rows.at(-1)?.sessionId !== row.sessionId) rows.push(row);
        if (folded && from.lastSeq === row.lastSeq) from = { lastSeq: row.lastSeq, seq: 0 };
      }
      if (from === END) return { rows, next: null };
      if (rows.length >= PAGE_SIZE) return { rows, next: from };
    }
  }

  return {
    /** `folding` is `{ all, except }`. `next` is the cursor of the following page, or null. */
    async page({ filter = {}, folding = UNFOLDED, cursor, signal } = {}) {
      const terms = termsOf(filter);
      if (terms.key || terms.format) return searchPage(terms, folding, cursor ?? START, signal);
      const rows = await between(ROWS, terms, cursor ?? START, END, folding);
      return { rows, next: rows.length === PAGE_SIZE ? cursorOf(rows.at(-1)) : null };
    },

    async size() {
      const size = { scans: 0, items: 0, sessions: 0 };
      for (let part = { upTo: 0, sessions: EXAMINED }; part.sessions === EXAMINED;) {
        const after = part.upTo;
        part = await enqueue((db) => db.first(SIZE, { after }));
        for (const name of Object.keys(size)) size[name] += part[name];
      }
      return size;
    },

    /**
     * Every match, loaded or not, in one session if it is given: a Map from each session's id to
     * its `items` and its `quantities`, a Map by seq.
     */
    async matches(filter, { session, signal } = {}) {
      const terms = termsOf(filter);
      const limit = session ? { lastSeq: session.lastSeq, seq: 0 } : END;
      const groups = new Map();
      for (let from = session ? { ...limit, seq: NEWEST } : START; from !== limit;) {
        stopIfAborted(signal);
        const to = await endOfStretch(from, limit);
        for (const { sessionId, seqs, quantities } of await between(SEQS, terms, from, to)) {
          if (!groups.has(sessionId)) groups.set(sessionId, { quantities: new Map(), items: 0 });
          const [group, amounts] = [groups.get(sessionId), JSON.parse(quantities)];
          JSON.parse(seqs).forEach((seq, at) => {
            group.quantities.set(seq, amounts[at]);
            group.items += amounts[at];
          });
        }
        from = to;
      }
      return groups;
    },
  };
}
