// The numbers under retail barcodes: EAN, UPC and GTIN.

const RETAIL_NUMBER = /^(\d{8}|\d{12,14})$/;
const GS1_ITEM = /^(?:01|\(01\) ?)(\d{14})/;

function hasCheckDigit(digits) {
  let sum = 0;
  for (let at = 0; at < digits.length; at += 1) {
    sum += digits[digits.length - 1 - at] * (at % 2 ? 3 : 1);
  }
  return sum % 10 === 0;
}

/** The UPC-A that eight digits stand for as a UPC-E. Its sixth data digit says where zeros go. */
function expandUpcE(text) {
  if (!/^[01]\d{7}$/.test(text)) return null;
  const kind = Number(text[6]);
  const split = kind < 3 ? 3 : Math.min(kind + 1, 6);
  const maker = text.slice(0, split) + (kind < 3 ? kind : '');
  const item = text.slice(split, 6) + (kind > 4 ? kind : '');
  return maker + item.padStart(11 - maker.length, '0') + text[7];
}

/** The retail number inside a UPC-E, or inside a GS1 code that starts with (01). Else null. */
export function retailNumberIn(text) {
  const number = expandUpcE(text) ?? text.match(GS1_ITEM)?.[1];
  return number && hasCheckDigit(number) ? number : null;
}

export const looksLikeRetailNumber = (text) => RETAIL_NUMBER.test(text);

export const isRetailNumber = (text) =>
  looksLikeRetailNumber(text) && (hasCheckDigit(text) || retailNumberIn(text) !== null);

/** An EAN-13 that starts with 0 is a UPC-A, which is stored with 12 digits. */
export const asScanned = (digits) => digits.replace(/^0(?=\d{12}$)/, '');
