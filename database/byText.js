// Finding scans by their current text, in short turns of the queue.
import { entryIdSql, IS_PLAIN_RETAIL_CODE } from './matching';
import { holdsTerms } from './searching';
import { stopIfAborted } from '../utils/errors';
import { matchKeys } from '../utils/matchKeys';
import { searchTerms } from '../utils/searchKey';

const CHUNK = 500;
const EXAMINED = 2000;
const NEWEST = Number.MAX_SAFE_INTEGER;

const WITH_TEXT = `
  SELECT scans.id, seq, format, scannedAt, quantity, note, name AS sessionName,
    startedAt, sessionId, listId, deleting
  FROM scans CROSS JOIN sessions ON sessions.id = sessionId
  WHERE matchKey = $matchKey AND text = $text AND seq < $before
  ORDER BY seq DESC LIMIT ${CHUNK}`;

const COUNT_WITH_TEXT = `
  SELECT count(*) AS count, min(seq) AS before FROM (SELECT seq FROM scans
    WHERE matchKey = $matchKey AND text = $text AND seq < $before ORDER BY seq DESC LIMIT ${EXAMINED})`;

// The first and the last text of each kind are enough to tell one candidate from several.
const ALIKE_TEXTS = [
  'matchKey = $matchKey',
  'matchKey = $retailKey',
  `retailKey = $matchKey AND ${IS_PLAIN_RETAIL_CODE}`,
].flatMap((where) =>
  ['min', 'max'].map((end) => `(SELECT ${end}(text) FROM scans WHERE ${where})`),
);

const KNOWN_TEXTS = `
  SELECT EXISTS (SELECT 1 FROM scans WHERE matchKey = $matchKey AND text = $text) AS scanned,
    (SELECT code FROM entries WHERE id = ${entryIdSql({
      listId: '(SELECT id FROM lists WHERE inUse = 1)',
      text: '$text',
      matchKey: '$matchKey',
      retailKey: '$retailKey',
    })}) AS listed,
    json_array(${ALIKE_TEXTS.join()}) AS alike`;

const RECENT_MATCHES = `
  SELECT seq, text, format FROM scans
  WHERE seq < $before AND seq >= $from AND ${holdsTerms('searchKey')} ORDER BY seq DESC LIMIT ${CHUNK}`;

export function createTextStore({ enqueue }) {
  const all = (sql, values) => enqueue((db) => db.all(sql, values));

  return {
    /** The latest `limit` scans with this text in a scope of sessions, newest first. */
    async scans(text, { sessionIds, listId }, limit) {
      const values = { text, ...matchKeys(text) };
      const wanted = sessionIds && new Set(sessionIds);
      const isInScope = (row) =>
        wanted ? wanted.has(row.sessionId) : !listId || row.listId === listId;
      const found = [];
      for (let before = NEWEST; found.length < limit;) {
        const rows = await all(WITH_TEXT, { ...values, before });
        found.push(...rows.filter((row) => !row.deleting && isInScope(row)));
        if (rows.length < CHUNK) break;
        before = rows.at(-1).seq;
      }
      return found.slice(0, limit);
    },

    /** How many scans in all history have this text. */
    async count(text) {
      let total = 0;
      for (let step = { before: NEWEST }; step.before !== null; total += step.count) {
        [step] = await all(COUNT_WITH_TEXT, { text, ...matchKeys(text), before: step.before });
      }
      return total;
    },

    /** Whether a scan of the same code came before this one and is still here. */
    async hasEarlier(scan) {
      const [{ found }] = await all(
        `SELECT EXISTS (SELECT 1 FROM scans WHERE code = $code AND format = $format AND seq < $seq)
          OR EXISTS (SELECT 1 FROM scans WHERE matchKey = $matchKey AND seq < $seq)
          OR EXISTS (SELECT 1 FROM scans WHERE matchKey = $retailKey AND seq < $seq) AS found`,
        scan,
      );
      return Boolean(found);
    },

    /** The text of the one entry in use, or earlier scan, that a typed text equals. Else null. */
    async known(text) {
      const [{ scanned, listed, alike }] = await all(KNOWN_TEXTS, { text, ...matchKeys(text) });
      if (scanned) return text;
      const texts = new Set(JSON.parse(alike).filter(Boolean));
      return listed ?? (texts.size === 1 ? [...texts][0] : null);
    },

    /** Up to `limit` different texts that a search finds, most recently scanned first. */
    async search(query, limit, signal) {
      const terms = searchTerms(query);
      const found = new Map();
      for (let before = NEWEST; before > 0 && found.size < limit;) {
        stopIfAborted(signal);
        const [end] = await all(
          `SELECT seq FROM scans WHERE seq < $before ORDER BY seq DESC LIMIT 1 OFFSET ${EXAMINED}`,
          { before },
        );
        const from = end?.seq ?? 0;
        const rows = await all(RECENT_MATCHES, { ...terms, before, from });
        for (const { text, format } of rows)
          if (!found.has(text)) found.set(text, { text, format });
        before = rows.length === CHUNK ? rows.at(-1).seq : from;
      }
      return [...found.values()].slice(0, limit);
    },
  };
}
