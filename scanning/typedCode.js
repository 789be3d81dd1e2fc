// Turns what is typed for a torn label into a code's text.
import { asciiDigits } from '../utils/digits';
import { asScanned, isRetailNumber, looksLikeRetailNumber } from '../utils/retailNumbers';
import { searchKey } from '../utils/searchKey';
import { storable, trimInvisible } from '../utils/text';

const NAMES_COMPARED = 20;

function cleaned(typed) {
  const text = trimInvisible(storable(typed));
  const number = asciiDigits(text);
  if (!/^\d[\d\s-]*$/.test(number)) return text;
  // Only an ISBN is printed with hyphens. In any other number they are part of the code.
  const joined = number.replace(/^97[89]/.test(number) ? /[\s-]/g : /\s/g, '');
  if (!looksLikeRetailNumber(joined)) return number;
  return isRetailNumber(joined) ? asScanned(joined) : joined;
}

async function entriesNamed(store, listId, text) {
  const { lines } = await store.listTotals.entries(listId, { query: text, limit: NAMES_COMPARED });
  return lines.filter(({ name }) => searchKey(name ?? '').includes(searchKey(text)));
}

/**
 * Resolves to the `text` to record, and any `doubt` about it: 'checkDigit', or 'name' for part of
 * a name on the list in use. A whole name that only one entry has stands for its code.
 */
export async function resolveTypedCode(store, typed, listId) {
  const text = cleaned(typed);
  const known = await store.texts.known(text);
  if (known !== null) return { text: known };
  if (looksLikeRetailNumber(text) && !isRetailNumber(text)) return { text, doubt: 'checkDigit' };

  const named = listId && /\p{L}/u.test(text) ? await entriesNamed(store, listId, text) : [];
  if (named.length === 1 && searchKey(named[0].name) === searchKey(text))
    return { text: named[0].text };
  return { text, doubt: named.length > 0 && 'name' };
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
