// The form in which text is searched. It is stored with each scan, so a change needs a migration.
import { asciiDigits } from './digits';
import { onOneLine, storable } from './text';

const PLAIN_ASCII = /^[ -~]*$/;
// A UPC-A is stored without its EAN's leading 0, and a spreadsheet drops all of them.
const LOST_ZEROS = /^0+(?=\d{9})/;
const ACCENT = /(?=\p{Mn})\p{Diacritic}/gu;
// Letters whose accent Unicode does not decompose, and the quotes that phone keyboards curl.
const LOOKALIKES = { Ø: 'O', Ł: 'L', Đ: 'D', Ħ: 'H', '‘': "'", '’': "'", '“': '"', '”': '"' };
const LOOKALIKE = new RegExp(`[${Object.keys(LOOKALIKES).join('')}]`, 'g');

/** Folds to upper case, where ß meets SS and both Greek sigmas meet. */
export function searchKey(text) {
  if (PLAIN_ASCII.test(text)) return text.toUpperCase();
  return asciiDigits(onOneLine(storable(text)))
    .normalize('NFKD')
    .replace(ACCENT, '')
    .toLowerCase()
    .toUpperCase()
    .replace(LOOKALIKE, (character) => LOOKALIKES[character]);
}

/** `key` is the query as it is searched. `printed` is that of a printed number as it is scanned. */
export function searchTerms(query) {
  const key = searchKey(query.trim());
  let printed = key;
  if (/^\d[\d -]*$/.test(key)) printed = key.replace(/[ -]/g, '').replace(LOST_ZEROS, '');
  else if (/^\(\d{2,4}\)/.test(key)) printed = key.replace(/[() ]/g, '');
  return { key, printed: printed === key ? null : printed };
}

/** The same test as the database makes, for a text in memory. */
export function hasTerms(text, { key, printed }) {
  const searched = searchKey(text);
  return (
    searched.includes(key) || (printed !== null && searched.replaceAll('␝', '').includes(printed))
  );
}
