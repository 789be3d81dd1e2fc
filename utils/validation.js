// Rules for typed text that several forms share.
import { MAX_LENGTH } from '../constants/limits';
import { t } from '../locales';
import { isBlank, lengthOf } from './text';

/** A message, or undefined when the text fits. */
function lengthProblem(text, limit) {
  const length = lengthOf(text);
  return length > limit ? t('common.tooLong', { limit, length }) : undefined;
}

export const nameProblem = (name) => lengthProblem(name.trim(), MAX_LENGTH.name);

/** Unchanged text always passes, so that any scan can get a note. */
export function scanEditProblems({ text, note }, currentText) {
  const textProblem = isBlank(text)
    ? t('editScan.empty')
    : lengthProblem(text, MAX_LENGTH.scanText);
  return {
    text: text === currentText ? undefined : textProblem,
    note: lengthProblem(note, MAX_LENGTH.note),
  };
}

export const hasProblems = (problems) => Object.values(problems).some(Boolean);
