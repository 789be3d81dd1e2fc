// Finds where a table starts among a sheet's first rows, and which row holds its headings.
import { filledCount, isCodeLike, isRetail, tidy } from './cells';
import { meaningOf, ownExportOf } from './headings';

const ROWS_TO_SEARCH = 30;
const CELLS_TO_READ = 40;
const HEADING_WITH_DIGITS = /^(ean|upc|gtin|isbn)[-_]?(8|1\d)$/i;

function describe({ cells }) {
  const texts = cells.slice(0, CELLS_TO_READ).map(tidy);
  const isValue = (text) => isCodeLike(text) && !HEADING_WITH_DIGITS.test(text);
  const meanings = texts.map((text) => (isValue(text) ? null : meaningOf(text)));
  return {
    filled: filledCount(texts),
    ranks: meanings.map((meaning) => meaning?.rank).join(),
    known: meanings.filter(Boolean).length,
    namesCode: meanings.some((meaning) => meaning?.role === 'code'),
    codes: texts.filter((text, at) => !meanings[at] && isCodeLike(text)).length,
  };
}

/** The row with the most known headings, as `{ index, known, namesOnlyCode }`, or null. */
export function findHeadings(rows) {
  if (ownExportOf(rows[0].cells.map(tidy))) return { index: 0, known: CELLS_TO_READ };
  let best = null;
  let widestData = 0;
  let dataRows = 0;
  const described = rows.slice(0, ROWS_TO_SEARCH).map(describe);
  for (const [index, { filled, known, namesCode, codes, ranks }] of described.entries()) {
    // SKU-RED would pass for a heading, but for SKU-BLUE on the next row.
    const isOneOfMany = [index - 1, index + 1].some((at) => described[at]?.ranks === ranks);
    // Words such as Ticket and Guest are also values, and then stand beside or below a code.
    const isHeadings =
      known > 0 &&
      !isOneOfMany &&
      (codes === 0 ? known > 1 || filled > widestData : namesCode && known > 2);
    const score = known + filled / 100;
    const isBelowTitle = dataRows === 0 && namesCode && !best?.namesCode;
    if (isHeadings && (!best || score > best.score || (score === best.score && isBelowTitle))) {
      const namesOnlyCode =
        namesCode && filled === 1 && !/\s\S+\s/.test(tidy(rows[index].cells[0]));
      best = { index, known, score, filled, namesCode, namesOnlyCode };
      dataRows = 0;
    } else if (codes > 0) {
      widestData = Math.max(widestData, filled);
      dataRows += 1;
      if (best?.namesCode && best.filled >= filled && dataRows > 2) break;
    }
  }
  return best;
}

/** Codes of letters and digits sometimes have no digit. Their length then gives them away. */
const isLikeNext = (cells, below) =>
  cells.some((cell, column) => {
    const others = below.map((row) => tidy(row.cells[column]));
    const isAlike = (other) => other.length === tidy(cell).length && /[a-z]/i.test(other);
    return !/^[A-Z][a-z]+$|\s/.test(tidy(cell)) && others.some(isCodeLike) && others.every(isAlike);
  });

/** Whether a row is a run of codes, rather than one code with its details. */
export function isRunOfCodes({ cells }) {
  const codes = cells.map(tidy).filter(isCodeLike);
  const longest = Math.max(...codes.map(({ length }) => length));
  const alike = codes.filter(({ length }) => length > longest / 2);
  return (
    alike.length > filledCount(cells) / 2 && (alike.length > 2 || alike.filter(isRetail).length > 1)
  );
}

/** The index of the table's first row, and whether that row is its headings. */
export function findStart(rows) {
  const widths = rows.map(({ cells }) => filledCount(cells)).sort((a, b) => a - b);
  const usualWidth = widths[widths.length >> 1];
  const isWide = ({ cells }) => filledCount(cells) >= Math.min(2, usualWidth);

  const headings = findHeadings(rows);
  if (headings && isWide(rows[headings.index])) return { index: headings.index, hasHeadings: true };

  // With no known heading, the headings are the words just above a run of codes.
  const hasCode = (row) => isWide(row) && row.cells.some(isCodeLike);
  const first = rows.slice(0, ROWS_TO_SEARCH).findIndex(hasCode);
  const body = rows.slice(first);
  if (first < 1 || body.filter(hasCode).length < 0.8 * body.length)
    return { index: 0, hasHeadings: false };
  const above = rows[first - 1];
  if (!isWide(above)) return { index: first, hasHeadings: false };
  // A title taken for a code does less harm than a code such as PUMP 7 taken for a title.
  const mayBeCode = usualWidth === 1 && /\d/.test(above.cells.join(''));
  return {
    index: first - 1,
    hasHeadings: !mayBeCode && !isLikeNext(above.cells, body.slice(0, 10)),
  };
}
