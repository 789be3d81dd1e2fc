// Reads a column of quantities, whose values together show whether 5,000 is 5 or 5000.
import { numberIn, quantityOf } from './cells';

const THREE_DECIMALS = { ',': /^[\d.\s'’]+,\d{3}$/, '.': /^[\d,\s'’]+\.\d{3}$/ };
const MAY_BE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DECIMAL_COMMA = /,(\d\d?|\d{4,})$/;

/** `mark` stands before three decimals, if the column has them. `doubt` is set for a guess. */
function styleOf(numbers, separator) {
  const hasDecimals = (number, mark) => THREE_DECIMALS[mark].test(number);
  const marks = Object.keys(THREE_DECIMALS);
  const certain = marks.find((mark) =>
    numbers.some((number) => hasDecimals(number, mark) && !MAY_BE_THOUSANDS.test(number)),
  );
  if (certain) return { mark: certain };

  // Real stock is seldom all in round thousands.
  const likely = marks.find(
    (mark) => mark !== separator && numbers.every((number) => number.endsWith(`${mark}000`)),
  );
  if (likely && numbers.length > 0) return { mark: likely, doubt: 'asDecimals' };

  const isUnclear =
    numbers.every((number) => MAY_BE_THOUSANDS.test(number)) ||
    numbers.some((number) => DECIMAL_COMMA.test(number));
  return isUnclear ? { doubt: 'asThousands' } : {};
}

/**
 * `read(cell)` gives a whole number or null, and `doubtOf(cell)` the cause to show if that was a
 * guess. `sample` is the column's first cells, and `separator` the character between cells.
 */
export function createQuantityReader(sample, separator) {
  const numbers = sample.map(numberIn).filter((number) => /^\d/.test(number) && number !== '0');
  const { mark, doubt } = styleOf(numbers, separator);
  return {
    read(cell) {
      const number = mark && numberIn(cell);
      if (!mark || !THREE_DECIMALS[mark].test(number)) return quantityOf(cell);
      return number.endsWith('000') ? quantityOf(number.slice(0, -4).replace(/\D/g, '')) : null;
    },
    doubtOf: (cell) => (doubt && MAY_BE_THOUSANDS.test(numberIn(cell)) ? doubt : null),
  };
}
