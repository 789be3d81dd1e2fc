// Totals: one line for each current text, or with a list for each entry, over a scope of sessions.
import { TYPED } from '../constants/formats';
import { sleep } from '../utils/async';
import { stopIfAborted } from '../utils/errors';

const COLUMNS = ['format', 'text', 'quantity', 'scannedAt', 'name', 'entryId'];
const DETAILED_COLUMNS = [...COLUMNS, 'sessionId', 'note'];
const MAPS = 61;
const LINES_PER_TURN = 20000;
const ENTRIES_PER_READ = 500;

const NEVER_SCANNED = { format: null, total: 0, scans: 0, firstAt: null, lastAt: null };

function addScan(line, scan, detailed) {
  if (line.format === null || line.format === TYPED) line.format = scan.format;
  line.name ??= scan.name;
  line.total += scan.quantity;
  line.scans += 1;
  line.firstAt ??= scan.scannedAt;
  line.lastAt = scan.scannedAt;
  if (!detailed) return;
  line.bySession ??= {};
  line.bySession[scan.sessionId] = (line.bySession[scan.sessionId] ?? 0) + scan.quantity;
  if (scan.note) (line.notes ??= new Set()).add(scan.note);
}

/** A Map that grows copies itself in one block, so the lines are spread over several small ones. */
function createLines() {
  const maps = Array.from({ length: MAPS }, () => new Map());
  const inOrder = [];

  function lineOf(text) {
    const sample = (share) => text.charCodeAt((text.length - 1) * share) || 0;
    const map = maps[(sample(1) * 100 + sample(0.75) * 10 + sample(0.5)) % MAPS];
    if (!map.has(text)) {
      inOrder.push({ text, name: null, ...NEVER_SCANNED });
      map.set(text, inOrder.at(-1));
    }
    return map.get(text);
  }
  return { inOrder, lineOf };
}

// By buckets and with pauses: one sort of many lines would block JavaScript.
async function largestFirst(lines) {
  const byTotal = new Map();
  let count = 0;
  for (const line of lines) {
    if (!byTotal.has(line.total)) byTotal.set(line.total, []);
    byTotal.get(line.total).push(line);
    if ((count += 1) % LINES_PER_TURN === 0) await sleep();
  }
  return [].concat(...[...byTotal.keys()].sort((a, b) => b - a).map((total) => byTotal.get(total)));
}

/**
 * Resolves to lines of `{ text, format, name, total, scans, firstAt, lastAt }`, largest first.
 * `total` is items. With `detailed`, a line that has them also gets `bySession` (items by session
 * id) and `notes` (a Set). For `{ listId }` they are its entries in order, with `entryId` and
 * `expected`, and then what is not on it; one never scanned has a total of 0 and null for the rest.
 */
export async function totalsOf(store, scope, { detailed, onProgress, signal } = {}) {
  const listed = new Map();
  for (let after = scope.listId ? 0 : null; after !== null;) {
    const page = await store.listTotals.entries(scope.listId, {
      after,
      limit: ENTRIES_PER_READ,
      signal,
    });
    for (const entry of page.lines) listed.set(entry.entryId, { ...entry, ...NEVER_SCANNED });
    after = page.next;
  }

  const others = createLines();
  await store.batches.read(scope, detailed ? DETAILED_COLUMNS : COLUMNS, (scans, progress) => {
    stopIfAborted(signal);
    for (const scan of scans)
      addScan(listed.get(scan.entryId) ?? others.lineOf(scan.text), scan, detailed);
    onProgress?.(progress);
  });
  return Array.from(listed.values()).concat(await largestFirst(others.inOrder));
}
