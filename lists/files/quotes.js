// Quotation marks that Papa Parse takes without an error, but not as the file's author meant them.
import { isCodeLike } from '../cells';

const OPENED = '"[^"]*(?:""[^"]*)*';

/** In `"a", "b"`, the space would make the second pair of marks part of the value. */
export function withoutSpaceBeforeQuotes(text, delimiter) {
  if (!text.includes(`${delimiter} `) || !text.includes(' "')) return text;
  const edge = `[${delimiter}\r\n]`;
  // Cells that start with a mark are matched too, so that nothing inside them changes.
  const quoted = new RegExp(`(^|${edge})(?:(${OPENED}"?)| +(${OPENED}")(?= *${edge}))`, 'g');
  return text.replace(quoted, '$1$2$3');
}

/**
 * Two stray marks make one cell of all that lies between them. Unlike those of a description, its
 * lines are then as wide as a row, and have codes in one column.
 */
export function hasSwallowedRows(cells, widthAbove, { delimiter, newline }) {
  if (!cells.some((cell) => cell.includes(newline))) return false;
  const lines = cells
    .join(delimiter)
    .split(newline)
    .filter((line) => line.trim() !== '')
    .map((line) => line.split(delimiter));
  const rows = lines.filter(
    ({ length }) => length > 1 && [cells.length, widthAbove].includes(length),
  );
  const isMost = ({ length }) => length > 1 && length > lines.length / 2;
  return isMost(rows) && rows[0].some((_, at) => isMost(rows.filter((row) => isCodeLike(row[at]))));
}
