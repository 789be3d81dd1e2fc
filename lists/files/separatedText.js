// CSV, TSV and plain lines, split by Papa Parse a few kilobytes at a time.
import Papa from 'papaparse';

import { createDecoder, startOfText } from './decoding';
import { hasSwallowedRows, withoutSpaceBeforeQuotes } from './quotes';
import { LIST, LIST_SEPARATORS } from '../../constants/listFiles';
import { filledCount, isCodeLike } from '../cells';
import { findHeadings } from '../header';
import { refusal } from '../refusal';

const STEP_BYTES = 4 * 1024;
const ROWS_TO_GUESS_FROM = 50;
// Excel reads this first line as the separator, and does not show it as a row.
const SEPARATOR_LINE = /^"?sep=(.)"?[\t;,]*(\r\n|\r|\n)/i;

// Splitting at LF serves files that mix it with CRLF: the CR is trimmed with the last cell.
const newlineOf = (start) =>
  Papa.parse(start, { delimiter: ',', preview: 1 }).meta.linebreak === '\r' ? '\r' : '\n';

/** Papa Parse's own guess reads ten lines, so a title or a lone column misleads it. */
function fitOf(start, separator, newline) {
  const delimiter = LIST_SEPARATORS[separator];
  const { data } = Papa.parse(withoutSpaceBeforeQuotes(start, delimiter), {
    delimiter,
    newline,
    preview: 4 * ROWS_TO_GUESS_FROM,
  });
  const rows = data
    .filter((cells) => filledCount(cells) > 0)
    .slice(0, ROWS_TO_GUESS_FROM)
    .map((cells) => ({ cells }));
  // A sheet with no values is saved as nothing but separators.
  if (rows.length === 0) return 1;
  const header = findHeadings(rows);
  const body = rows.slice(header ? header.index + 1 : 0).map(({ cells }) => cells);
  const isSplit = header && rows[header.index].cells.length > 1;
  if (isSplit) return 2 + header.known;
  if (separator === 'none') return header?.namesOnlyCode ? 2 : 0.5;

  const withCode = body.filter((cells) => cells.some(isCodeLike));
  const widths = (withCode.length > 0 ? withCode : body).map(({ length }) => length);
  const split = widths.filter((width) => width > 1);
  const unevenness = (new Set(split).size - 1) / 100;
  return split.length / Math.max(1, widths.length) - unevenness + 0.001;
}

/** Resolves to a key of LIST_SEPARATORS. */
export async function guessSeparator(start, pace) {
  const separators = Object.keys(LIST_SEPARATORS);
  const declared = start.match(SEPARATOR_LINE)?.[1];
  let best = { separator: separators.find((name) => LIST_SEPARATORS[name] === declared), fit: 0 };
  if (best.separator) return best.separator;

  const newline = newlineOf(start);
  for (const separator of separators) {
    const fit = fitOf(start, separator, newline);
    if (fit > best.fit) best = { separator, fit };
    await pace();
  }
  return best.separator;
}

export async function readSeparated(bytes, { encoding, separator }, onRow, { pace, onProgress }) {
  const decode = createDecoder(encoding);
  const newline = newlineOf(startOfText(bytes, encoding));
  const format = { delimiter: LIST_SEPARATORS[separator], newline };
  let widthAbove = 0;
  let unread = '';
  let number = 0;

  for (let offset = 0; offset < bytes.length; offset += STEP_BYTES) {
    const isLast = offset + STEP_BYTES >= bytes.length;
    unread += decode(bytes.subarray(offset, offset + STEP_BYTES)) + (isLast ? newline : '');
    // Papa Parse drops a leading mark itself, and its positions would then be one short.
    unread = unread.replace(/^\uFEFF+/, '');
    if (offset === 0) unread = unread.replace(SEPARATOR_LINE, '');
    unread = withoutSpaceBeforeQuotes(unread, format.delimiter);
    const hasQuotes = unread.includes('"');

    const rows = [];
    Papa.parse(unread, { ...format, step: (row) => rows.push(row) });
    // The last row may go on in the next step.
    if (!isLast) rows.pop();
    for (const { data: cells, errors } of rows) {
      number += 1;
      if (number > LIST.lines + 1) throw refusal('tooManyRows', { limit: LIST.lines });
      if (errors.length > 0 || (hasQuotes && hasSwallowedRows(cells, widthAbove, format)))
        throw refusal('quotes', { row: String(number) });
      if (cells.length > 1) widthAbove = cells.length;
      if (cells.length > LIST.columns) cells.length = LIST.columns;
      if (filledCount(cells) > 0 && onRow({ number, cells }) === false) return;
    }
    unread = unread.slice(rows.at(-1)?.meta.cursor ?? 0);
    if (unread.length > LIST.rowLength) throw refusal('endlessRow', { row: String(number + 1) });

    onProgress?.({ done: offset, total: bytes.length });
    await pace();
  }
}
