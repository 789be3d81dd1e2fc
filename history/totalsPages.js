// The lines that the Totals screen shows, under a search and a filter.
import { totalsOf } from './totals';
import { createPacer } from '../utils/pacer';
import { hasTerms, searchTerms } from '../utils/searchKey';

// Few, since a line can be thousands of characters long.
const LINES_PER_PAUSE = 25;

async function matching(lines, query, signal) {
  const terms = searchTerms(query);
  if (!terms.key) return lines;
  const pace = createPacer(signal);
  const found = [];
  for (const [at, line] of lines.entries()) {
    if (hasTerms(`${line.text}\n${line.name ?? ''}`, terms)) found.push(line);
    if (at % LINES_PER_PAUSE === 0) await pace();
  }
  return found;
}

async function unlistedLines(store, listId, signal) {
  const pace = createPacer(signal);
  const lines = [];
  for (const [text, total] of await store.listTotals.unlisted(listId, signal)) {
    if (lines.push({ text, total, notOnList: true }) % LINES_PER_PAUSE === 0) await pace();
  }
  return lines;
}

/**
 * Resolves to `{ lines, next }`, where `next` is the following page's `cursor` or null. A list's
 * `filter` is 'all', 'missing', 'different' or 'notOnList'; what is not on it comes first.
 */
export async function totalsPage(store, scope, { query = '', filter = 'all', cursor, signal }) {
  const { listId } = scope;
  if (!listId) {
    return {
      lines: await matching(await totalsOf(store, scope, { signal }), query, signal),
      next: null,
    };
  }
  const withUnlisted = !cursor && (filter === 'all' || filter === 'notOnList');
  const unlisted = withUnlisted
    ? await matching(await unlistedLines(store, listId, signal), query, signal)
    : [];
  if (filter === 'notOnList') return { lines: unlisted, next: null };
  const page = await store.listTotals.entries(listId, {
    filter,
    query,
    after: cursor ?? 0,
    signal,
  });
  return { lines: unlisted.concat(page.lines), next: page.next };
}

/** The latest `limit` scans that make up a line, newest first. */
export async function scansOfLine(store, scope, line, limit) {
  const texts =
    scope.listId && line.entryId ? await store.listTotals.textsOf(line.entryId) : [line.text];
  const scans = [];
  for (const text of texts) {
    for (const scan of await store.texts.scans(text, scope, limit)) scans.push({ ...scan, text });
  }
  return scans.sort((a, b) => b.seq - a.seq).slice(0, limit);
}
