// Turns a sheet's rows into entries, and says why each other row is left out.
import { codeOf, filledCount, hasDecimals, isRoundedNumber, nameOf, tidy } from './cells';
import { ownExportOf } from './headings';
import { createQuantityReader } from './quantities';
import { refusal } from './refusal';
import { LIST, LIST_SEPARATORS } from '../constants/listFiles';

const TOTAL = /^((grand|sub)[ -]?)?(totals?|sum|summe|gesamt(summe)?|totale?|totaal)\s*:?$/i;

/** The number of cells that a row has when no separator has strayed into it. */
function fullWidth({ headings, sample }) {
  const lengths = sample.map(({ cells }) => cells.length).sort((a, b) => a - b);
  return Math.max(headings.length, lengths[(lengths.length - 1) >> 1]);
}

/** Returns `read(row)`, which gives `{ code, name, expected }` or `{ cause }`. */
function createRowReader(layout, columns, isText, quantities) {
  const { headings, sample, firstRow } = layout;
  const own = ownExportOf(headings);
  const codes = sample.map(({ cells }) => tidy(cells[columns.code]));
  const style = {
    isExact: own !== undefined && headings[columns.code] === own.code,
    isGuarded: isText && own?.isGuarded,
    keepsDecimals: codes.some(hasDecimals),
  };
  const width = fullWidth(layout);
  const hasSpaces = (code) => /\S\s+\D/.test(code);
  const canHaveNotes =
    codes.filter(hasSpaces).length < codes.length / 2 &&
    sample.filter(({ cells }) => filledCount(cells) > 1).length >= sample.length / 2;
  const lengths = codes.map(({ length }) => length).sort((a, b) => a - b);
  const usualLength = lengths[lengths.length >> 1];

  function causeOf({ cells, dates }, code, isShifted) {
    if (isRoundedNumber(code)) return 'rounded';
    if (code.length > LIST.codeLength) return 'tooLong';
    if (style.isExact) return code === '' ? 'noCode' : null;
    // A product may be called Total, but then it has a code like the others.
    const label = cells.find((cell) => cell.trim() !== '').trim();
    const isSum = code === '' || (/^[\d.,]+$/.test(code) && code.length < usualLength - 2);
    if (TOTAL.test(code) || (isSum && TOTAL.test(label))) return 'total';
    if (isShifted && columns.code > 0) return 'shifted';
    if (code === '') return 'noCode';
    if (code === headings[columns.code]) return 'headings';
    if (dates?.includes(columns.code)) return 'date';
    return canHaveNotes && hasSpaces(code) && filledCount(cells) === 1 ? 'note' : null;
  }

  return function read(row) {
    if (row.number < firstRow) return { cause: 'title' };
    const { cells } = row;
    const code = codeOf(cells[columns.code], style);
    // After a separator that was not quoted, every cell is in the wrong column.
    const isShifted = isText && cells.length > width && filledCount(cells.slice(width)) > 0;
    const cause = causeOf(row, code, isShifted);
    if (cause) return { cause };
    return {
      code,
      name: columns.names.length > 0 ? nameOf(columns.names.map((at) => cells[at] ?? '')) : '',
      expected:
        columns.quantity === null || isShifted ? null : quantities.read(cells[columns.quantity]),
    };
  };
}

/**
 * Resolves to `{ entries, leftOut, kept }`. The last two map a cause to its row numbers: `kept` is
 * for rows that are in the list, but repeat a code or have no sure quantity.
 */
export async function readEntries(table, layout, columns, work) {
  const quantities = createQuantityReader(
    layout.sample.map(({ cells }) => cells[columns.quantity]),
    LIST_SEPARATORS[table.text?.separator],
  );
  const read = createRowReader(layout, columns, table.text !== null, quantities);
  const maxRows = LIST.rowsPerCode * table.maxCodes;
  const tooMany = table.text ? 'tooManyCodes' : 'tooManyInWorkbook';
  const result = { entries: [], leftOut: {}, kept: {} };
  const byCode = new Map();
  const note = (group, cause, row) => (group[cause] ??= []).push(row.number);
  let rowCount = 0;

  await layout.sheet.read((row) => {
    if (row.number === layout.headingsRow) return;
    if ((rowCount += 1) > maxRows) throw refusal('tooManyRows', { limit: maxRows });
    const entry = read(row);
    if (entry.cause) {
      note(result.leftOut, entry.cause, row);
      return;
    }
    if (columns.quantity !== null) {
      const doubt =
        entry.expected === null ? 'noQuantity' : quantities.doubtOf(row.cells[columns.quantity]);
      if (doubt) note(result.kept, doubt, row);
    }

    const earlier = byCode.get(entry.code);
    if (earlier) {
      note(result.kept, 'repeat', row);
      earlier.name ||= entry.name;
      if (entry.expected !== null) earlier.expected += entry.expected;
    } else {
      byCode.set(entry.code, entry);
      if (result.entries.push(entry) > table.maxCodes)
        throw refusal(tooMany, { limit: table.maxCodes, textLimit: LIST.codes });
    }
  }, work);
  return result;
}
