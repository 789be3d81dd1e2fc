// Looks up user-facing text by dotted key, and fills in its {placeholders}.
import en from './en';

export const formatNumber = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, ',');

/** An entry with `one` and `other` forms is chosen by `values.count`. */
export function t(key, values = {}) {
  const entry = key.split('.').reduce((group, name) => group[name], en);
  const text = typeof entry === 'string' ? entry : entry[values.count === 1 ? 'one' : 'other'];
  return text.replace(/\{(\w+)\}/g, (_, name) =>
    typeof values[name] === 'number' ? formatNumber(values[name]) : values[name],
  );
}
