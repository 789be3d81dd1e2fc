// What the History list reads: pages of scans, grouped by session, under a search.
import { MAX_LENGTH } from '../constants/limits';
import { searchKey } from '../utils/searchKey';

const PAGE_SIZE = 60;
const NEWEST = Number.MAX_SAFE_INTEGER;

// instr() has no wildcards, so % and _ need no escaping.
const MATCHES = `($format IS NULL OR format = $format) AND ($key = '' OR instr(searchKey, $key) > 0)`;

// Each page starts at its cursor in two indexes, so the last page costs what the first does.
// A folded session gives only its newest match, which is enough to draw its header.
const PAGE = `
  SELECT sessions.id AS sessionId, name, startedAt, endedAt, count, duplicates, lastSeq,
    seq, scans.id, format, scannedAt, isDuplicate, thumbnailPath,
    substr(text, 1, ${MAX_LENGTH.rowText + 1}) AS text,
    note <> '' AS hasNote, latitude IS NOT NULL AS hasPlace
  FROM sessions CROSS JOIN scans ON scans.sessionId = sessions.id
  WHERE lastSeq <= $lastSeq
    AND seq < CASE WHEN lastSeq = $lastSeq THEN $seq ELSE ${NEWEST} END
    AND seq >= CASE WHEN (sessions.id IN (SELECT value FROM json_each($except))) <> $foldAll
      THEN (SELECT max(seq) FROM scans WHERE sessionId = sessions.id AND ${MATCHES}) ELSE 0 END
    AND ${MATCHES}
  ORDER BY lastSeq DESC, seq DESC
  LIMIT ${PAGE_SIZE}`;

const matching = ({ query = '', format = null }) => ({ key: searchKey(query.trim()), format });

export function createBrowseStore({ enqueue }) {
  return {
    /** `folding` is `{ all, except }`. `next` is the cursor of the following page, or null. */
    page: ({ filter = {}, folding = { all: false, except: [] }, cursor = null } = {}) =>
      enqueue(async (db) => {
        const rows = await db.all(PAGE, {
          ...matching(filter),
          ...(cursor ?? { lastSeq: NEWEST, seq: NEWEST }),
          foldAll: folding.all,
          except: JSON.stringify(folding.except),
        });
        const last = rows[PAGE_SIZE - 1];
        return { rows, next: last ? { lastSeq: last.lastSeq, seq: last.seq } : null };
      }),

    size: () =>
      enqueue((db) =>
        db.first(
          'SELECT coalesce(sum(count), 0) AS scans, count(*) AS sessions FROM sessions WHERE count > 0',
        ),
      ),

    /** Every match, loaded or not, as `[sessionId, seqs]` pairs; in one session if it is given. */
    matches: (filter, sessionId) =>
      enqueue(async (db) => {
        const groups = await db.all(
          `SELECT sessionId, json_group_array(seq) AS seqs FROM scans
          WHERE ${sessionId ? 'sessionId = $sessionId AND' : ''} ${MATCHES} GROUP BY sessionId`,
          { ...matching(filter), ...(sessionId && { sessionId }) },
        );
        return groups.map((group) => [group.sessionId, JSON.parse(group.seqs)]);
      }),
  };
}
