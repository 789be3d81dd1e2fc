// What one cell holds: a code, a name or a quantity, as people and spreadsheets write them.
import { LIST } from '../constants/listFiles';
import { asciiDigits } from '../utils/digits';
import { isRetailNumber } from '../utils/retailNumbers';
import { storable } from '../utils/text';

const PLAIN = /^[\w][\w-]*$/;
// What pasting from a page or a mail leaves, and trim() does not remove.
const INVISIBLE = /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
// ="007" and '007 keep a spreadsheet from reading a number; *A7* is for a Code 39 font.
const WRAPPED = /^(?:=?"([^"]*)"|['’]([^']*)'?|\*([-\dA-Z. $/+%]+)\*)$/;
const FORMULA_GUARD = /^'(?=[=+\-@\t\r])/;
const NO_VALUE = /^(-+|[–—?]|n\/a|null|none|nan|#(n\/a|[a-z/0]+[!?])|#{3,}|```\w*)$/i;
const ROUNDED_NUMBER = /^\d([.,]\d+)?e\+\d{2,3}$/i;
const ZERO_DECIMALS = /^(\d+)[.,]0+$/;
const GROUPED_NUMBER = /^(\d{1,3}(?:[.,]\d{3}){2,})(?:[.,]00?)?$/;
const DATE_OR_TIME = /^(\d{4}-\d\d-\d\d|\d\d?[./]\d\d?[./]\d{2,4}|\d\d?:\d\d)(\b|T)/;
const UNIT = /\s*(x|×|pcs?|pieces?|ea|each|units?|items?|stk|stück)\.?$/i;
// 1,200 is twelve hundred, but 1.200 may be that or 1.2, so it is not taken.
const WHOLE_NUMBERS = [
  /^(0|\d{4,})[.,]0+$/,
  /^(\d+)(?:[.,](?:00?|0{4,}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.0+)?$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,]0+)?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),0+$/,
];

export function filledCount(cells) {
  let count = 0;
  for (const cell of cells) if (cell.trim() !== '') count += 1;
  return count;
}

/** A cell without the spaces and marks around its value. */
export function tidy(cell = '') {
  if (PLAIN.test(cell)) return cell;
  const text = cell.replace(INVISIBLE, '').trim();
  const wrapped = text.match(WRAPPED);
  return wrapped ? (wrapped[1] ?? wrapped[2] ?? wrapped[3]).trim() : text;
}

/** A spreadsheet may have dropped its leading zero. */
export const isRetail = (text) => isRetailNumber(text.length === 11 ? `0${text}` : text);
export const isRoundedNumber = (text) => ROUNDED_NUMBER.test(text);
export const hasDecimals = (text) => /^\d+[.,]0*[1-9]\d*$/.test(text);

/** Whether a cell looks like a code rather than like words or a date. */
export function isCodeLike(cell) {
  const text = tidy(cell);
  return /\d/.test(text) && /^(\S+|[\d\s-]+)$/.test(text) && !DATE_OR_TIME.test(text);
}

/**
 * The code in a cell, or '' for none. `isExact` is for the app's own exports, where only the guard
 * against formulas is not part of the code. `keepsDecimals` is for codes such as 4711.0 and 4711.1.
 */
export function codeOf(cell = '', { isExact, isGuarded, keepsDecimals } = {}) {
  if (isExact) return storable(isGuarded ? cell.replace(FORMULA_GUARD, '') : cell);
  const text = tidy(cell);
  if (NO_VALUE.test(text)) return '';
  if (PLAIN.test(text)) return text;
  // Points may be part of a code, as in 100.200.300, so they go only from an EAN-13.
  const digits = text.match(GROUPED_NUMBER)?.[1].replace(/\D/g, '');
  if (digits && (/^\d+,/.test(text) || (digits.length === 13 && isRetail(digits)))) return digits;
  return storable(keepsDecimals ? text : text.replace(ZERO_DECIMALS, '$1'));
}

export const cutTo = (text, limit) =>
  text.length > limit
    ? Array.from(text.slice(0, 2 * limit))
        .slice(0, limit)
        .join('')
    : text;

export function nameOf(cells) {
  const name = cells.join(' ').replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();
  return cutTo(storable(name.replace(FORMULA_GUARD, '')), LIST.nameLength);
}

/** A quantity's cell without its unit or plus sign. */
export const numberIn = (cell) => asciiDigits(tidy(cell)).replace(UNIT, '').replace(/^\+/, '');

/** A whole number of items, or null. */
export function quantityOf(cell) {
  let digits = tidy(cell);
  if (!/^\d+$/.test(digits)) {
    const text = numberIn(cell);
    const pattern = WHOLE_NUMBERS.find((each) => each.test(text));
    if (!pattern) return null;
    digits = text.match(pattern)[1].replace(/\D/g, '');
  }
  return Number(digits) <= LIST.expected ? Number(digits) : null;
}
