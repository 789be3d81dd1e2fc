// Rules for typed text that several forms share. Each problem is a message, or undefined.
import { asciiDigits } from './digits';
import { isBlank, lengthOf, restoreControls, showControls, storable, trimInvisible } from './text';
import { MAX_LENGTH, MAX_QUANTITY } from '../constants/limits';
import { t } from '../locales';

const WHOLE_NUMBER = /^(\d+|\d{1,3}([,，٬'’\s]\d{3})+)$/;

function lengthProblem(text, limit) {
  const length = lengthOf(text);
  return length > limit ? t('common.tooLong', { limit, length }) : undefined;
}

export const nameProblem = (name) => lengthProblem(name.trim(), MAX_LENGTH.name);

export const parseNote = (typed) => storable(typed).trim();

export const noteProblem = (typed) => lengthProblem(parseNote(typed), MAX_LENGTH.note);

export const textProblem = (text) =>
  isBlank(text) ? t('editScan.empty') : lengthProblem(text, MAX_LENGTH.scanText);

/** A whole number in any script's digits, with or without thousands separators. Else null. */
export function parseQuantity(typed) {
  const digits = asciiDigits(trimInvisible(typed));
  const quantity = WHOLE_NUMBER.test(digits) && Number(digits.replace(/\D/g, ''));
  return quantity >= 1 && quantity <= MAX_QUANTITY ? quantity : null;
}

export const quantityProblem = (typed) =>
  parseQuantity(typed) === null ? t('quantity.invalid', { limit: MAX_QUANTITY }) : undefined;

function splitEnds(text) {
  const middle = trimInvisible(text);
  const start = text.indexOf(middle);
  return [text.slice(0, start), middle, text.slice(start + middle.length)];
}

/** The text to store for what was typed over a scan's. Only the spaces that it had stay at its ends. */
function editedText(typed, { text, rawText }) {
  if (typed === showControls(text)) return text;
  const [start, middle, end] = splitEnds(storable(restoreControls(typed, text + rawText)));
  const [oldStart, , oldEnd] = splitEnds(text);
  return (start.includes(oldStart) ? oldStart : '') + middle + (end.includes(oldEnd) ? oldEnd : '');
}

/** The `values` and `problems` of Edit Scan. Unchanged text always passes, so any scan can get a note. */
export function checkScanEdit(typed, scan) {
  const text = editedText(typed.text, scan);
  return {
    values: {
      text,
      note: typed.note === scan.note ? scan.note : parseNote(typed.note),
      quantity: parseQuantity(typed.quantity),
    },
    problems: {
      text: text === scan.text ? undefined : textProblem(text),
      note: noteProblem(typed.note),
      quantity: quantityProblem(typed.quantity),
    },
  };
}

export const hasProblems = (problems) => Object.values(problems).some(Boolean);
