// Checks what is typed in the Create form, and turns it into a code.
import * as v from 'valibot';

import { QR_IMAGE } from '../constants/limits';
import { SWATCHES } from '../constants/palette';
import { t } from '../locales';
import { CODE_TYPES } from './codeTypes';
import { contrastRatio } from './contrast';
import { drawingOf } from './drawing';
import { isBlank, storable } from '../utils/text';
import { hasProblems, nameProblem } from '../utils/validation';

export const EMPTY_DRAFT = {
  type: 'text',
  fields: {},
  label: '',
  fgColor: SWATCHES.black,
  bgColor: SWATCHES.white,
  ecLevel: 'M',
};

export const draftOf = ({ type, fields, label, fgColor, bgColor, ecLevel }) => ({
  type,
  fields,
  label: label ?? '',
  fgColor,
  bgColor,
  ecLevel,
});

/** The fields that a draft shows now, each with its `value`. */
export function fieldsOf({ type, fields }) {
  const all = CODE_TYPES[type].fields.map((field) => ({
    ...field,
    value: fields[field.name] ?? field.choices?.[0] ?? '',
  }));
  const values = Object.fromEntries(all.map(({ name, value }) => [name, value]));
  return all.filter((field) => field.when?.(values) ?? true);
}

function parseFields(draft) {
  const values = {};
  const problemKeys = {};
  for (const { name, value, rule, optional } of fieldsOf(draft)) {
    const result = v.safeParse(
      optional && isBlank(value) ? v.pipe(v.string(), v.trim()) : rule,
      storable(value),
    );
    if (result.success) values[name] = result.output;
    else problemKeys[name] = result.issues[0].message;
  }
  const keys = { ...CODE_TYPES[draft.type].problems?.(values), ...problemKeys };
  const problems = Object.entries(keys).map(([name, key]) => [name, t(`create.problems.${key}`)]);
  return { values, problems: Object.fromEntries(problems) };
}

/**
 * `problems` are by field name. `urgent` ones hold as soon as they arise, while the others may
 * only mean that typing has not finished. `code` and `drawing` are there when there is neither.
 */
export function checkDraft(draft) {
  const { type, fgColor, bgColor, ecLevel } = draft;
  const { values, problems } = parseFields(draft);
  const urgent = { label: nameProblem(draft.label) };
  if (contrastRatio(fgColor, bgColor) < QR_IMAGE.minContrast) {
    urgent.colours = t('create.problems.contrast');
  }
  if (hasProblems(problems)) return { problems, urgent };

  const payload = CODE_TYPES[type].payload(values);
  const drawing = drawingOf({ payload, ecLevel, fgColor, bgColor });
  if (!drawing) {
    const [longest] = Object.keys(values).sort((a, b) => values[b].length - values[a].length);
    urgent[longest] = t('create.problems.tooMuch');
  }
  if (hasProblems(urgent)) return { problems, urgent };

  const label = storable(draft.label).trim() || null;
  const code = { type, fields: values, payload, label, fgColor, bgColor, ecLevel };
  return { problems, urgent, code, drawing };
}

export const isSameCode = (first, second) =>
  ['payload', 'label', 'fgColor', 'bgColor', 'ecLevel'].every(
    (name) => first[name] === second[name],
  );
