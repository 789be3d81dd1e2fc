// Checks what is typed in the Create form, and turns it into a code.
import * as v from 'valibot';

import { MAX_PAYLOAD, QR_IMAGE } from '../constants/limits';
import { SWATCHES } from '../constants/palette';
import { t } from '../locales';
import { CODE_TYPES } from './codeTypes';
import { contrastRatio } from './contrast';
import { drawingOf } from './drawing';
import { isBlank, lengthOf, storable } from '../utils/text';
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

/** Every field's value. One not yet typed, or missing from an imported code, has its default. */
export const valuesOf = ({ type, fields }) =>
  Object.fromEntries(
    CODE_TYPES[type].fields.map(({ name, choices }) => [
      name,
      choices
        ? (choices.find((choice) => choice === fields[name]) ?? choices[0])
        : (fields[name] ?? ''),
    ]),
  );

/** The fields that a draft or a saved code shows, each with its `value`. */
export function fieldsOf(draft) {
  const values = valuesOf(draft);
  return CODE_TYPES[draft.type].fields
    .filter((field) => field.when?.(values) ?? true)
    .map((field) => ({ ...field, value: values[field.name] }));
}

export const titleOf = (code) => code.label ?? CODE_TYPES[code.type].title(valuesOf(code));

const messages = (group, keys) =>
  Object.fromEntries(
    Object.entries(keys)
      .filter(([, key]) => key)
      .map(([name, key]) => [name, t(`create.${group}.${key}`)]),
  );

function parseFields(draft) {
  const values = {};
  const problems = {};
  const hints = {};
  for (const { name, value, rule, optional, hint } of fieldsOf(draft)) {
    const result = v.safeParse(
      optional && isBlank(value) ? v.pipe(v.string(), v.trim()) : rule,
      value,
    );
    if (result.success) {
      values[name] = result.output;
      hints[name] = hint?.(result.output, values);
    } else problems[name] = result.issues[0].message;
  }
  return {
    values,
    problems: messages('problems', { ...CODE_TYPES[draft.type].problems?.(values), ...problems }),
    hints: messages('hints', hints),
  };
}

/** A check, refused for its size. The longest field gets the problem, with the limit as its hint. */
export function withTooMuchContent({ code, ...check }) {
  const { fields, payload, ecLevel } = check.content;
  const [longest] = Object.keys(fields).sort((a, b) => fields[b].length - fields[a].length);
  const sizes = { level: ecLevel, limit: MAX_PAYLOAD[ecLevel], length: lengthOf(payload) };
  const hint = t(`create.hints.${sizes.length > sizes.limit ? 'tooLong' : 'tooDense'}`, sizes);
  return {
    ...check,
    urgent: { ...check.urgent, [longest]: t('create.problems.tooMuch') },
    hints: { ...check.hints, [longest]: hint },
  };
}

/**
 * Every check but the encoding, which is too slow to run on each key.
 *
 * `problems`, `urgent` and `hints` are messages by field name. Urgent problems hold as soon as they
 * arise, while the others may only mean that typing has not finished. `content` is there when the
 * fields give a payload worth encoding, and `code` when there is no problem of either kind.
 */
export function checkTyping(draft) {
  const { type, fgColor, bgColor, ecLevel } = draft;
  const { values, problems, hints } = parseFields(draft);
  const urgent = { label: nameProblem(draft.label) };
  if (contrastRatio(fgColor, bgColor) < QR_IMAGE.minContrast) {
    urgent.colours = t('create.problems.contrast');
  }
  if (hasProblems(problems)) return { problems, urgent, hints };

  const payload = storable(CODE_TYPES[type].payload(values));
  const content = { fields: values, payload, ecLevel };
  const check = { problems, urgent, hints, content };
  if (lengthOf(payload) > MAX_PAYLOAD[ecLevel]) {
    return { ...withTooMuchContent(check), content: undefined };
  }
  if (hasProblems(urgent)) return check;

  const label = storable(draft.label).trim() || null;
  return { ...check, code: { ...content, type, label, fgColor, bgColor } };
}

/** The whole check: a `code` that comes from it can be drawn. */
export function checkDraft(draft) {
  const check = checkTyping(draft);
  return check.content && !drawingOf(check.content) ? withTooMuchContent(check) : check;
}

export const isSameCode = (first, second) =>
  ['payload', 'label', 'fgColor', 'bgColor', 'ecLevel'].every(
    (name) => first[name] === second[name],
  );
