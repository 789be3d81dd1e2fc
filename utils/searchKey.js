// The form in which text is searched. It is stored with each scan, so a change needs a migration.
import { asciiDigits } from './digits';
import { onOneLine, storable } from './text';

const PLAIN_ASCII = /^[ -~]*$/;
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
