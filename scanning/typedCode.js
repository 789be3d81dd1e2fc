// Turns what is typed for a torn label into a code's text.
import { asciiDigits } from '../utils/digits';
import { asScanned, isRetailNumber, looksLikeRetailNumber } from '../utils/retailNumbers';
import { storable, trimInvisible } from '../utils/text';

function cleaned(typed) {
  const text = trimInvisible(storable(typed));
  const number = asciiDigits(text);
  if (!/^\d[\d\s-]*$/.test(number)) return text;
  // A hyphen may be part of a serial number, so it goes only where the check digit holds.
  const digits = number.replace(/\D/g, '');
  if (isRetailNumber(digits)) return asScanned(digits);
  const joined = number.replace(/\s/g, '');
  return looksLikeRetailNumber(joined) ? joined : number;
}

/** Resolves to the `text` to record, and whether it is `doubtful`: a wrong check digit. */
export async function resolveTypedCode(store, typed) {
  const text = cleaned(typed);
  const known = await store.texts.known(text);
  return {
    text: known ?? text,
    doubtful: known === null && looksLikeRetailNumber(text) && !isRetailNumber(text),
  };
}

/** Up to `limit` of `{ text, name, format }`: from the list in use, then from history. */
export async function suggestCodes(store, { query, listId, limit, signal }) {
  const listed = listId ? await store.listTotals.entries(listId, { query, limit, signal }) : null;
  const found = new Map(listed?.lines.map((entry) => [entry.text, entry]));
  if (found.size >= limit) return [...found.values()];
  for (const scan of await store.texts.search(query, limit, signal)) {
    if (!found.has(scan.text)) found.set(scan.text, scan);
  }
  return [...found.values()].slice(0, limit);
}
