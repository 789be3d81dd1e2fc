// The forms in which texts are matched loosely. They are stored, so a change needs a migration.
import { retailNumberIn } from './retailNumbers';

// Brackets are those around a printed GS1 field's number.
const NUMBER = /^ *(\(\d+\)|\d)[\d ()-]*$/;

const numberKey = (text) => text.replace(/\D/g, '').replace(/^0+(?=\d)/, '');

/**
 * `matchKey` is equal for texts that differ only in letter case or, as numbers, in leading zeros,
 * spaces and hyphens. `retailKey` is the matchKey of the retail number that a text holds, or null.
 */
export function matchKeys(text) {
  const matchKey = NUMBER.test(text) ? numberKey(text) : text.toLowerCase().toUpperCase();
  const retailNumber = retailNumberIn(text);
  const retailKey = retailNumber && numberKey(retailNumber);
  return { matchKey, retailKey: retailKey === matchKey ? null : retailKey };
}
