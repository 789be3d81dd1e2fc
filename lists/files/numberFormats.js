// The text of a workbook's number cell, as far as its format bears on a code.
import SSF from 'ssf';

import { readXml, unescapeXml } from './xml';

// A spreadsheet keeps 15 digits of a number, and turns the rest into zeros.
const KEPT_DIGITS = 15;
const LITERAL = /"[^"]*"|\\./g;
// LibreOffice names a locale in this way, which ssf would print as a dollar sign.
const LOCALE = /\[\$-[^\]]*\]/g;

/** A mask such as 000000 or "TKT-"0000 is part of the code that the user sees and prints. */
function describe(format = 'General') {
  const isMask = /^[- ]*0[-0 ]*0[- ]*$/.test(format.replace(LITERAL, ''));
  return { isDate: SSF.is_date(format), mask: isMask ? format : null };
}

/** `{ isDate, mask }` for each cell style. */
export async function readNumberFormats(zip, path, pace) {
  const known = { ...SSF.get_table() };
  const described = {};
  const formats = [];
  let section;
  function open(name, attributes) {
    if (/^(numFmts|cellXfs|cellStyleXfs|dxfs)$/.test(name)) section = name;
    if (name === 'numFmt' && section === 'numFmts') {
      const { numFmtId, formatCode = '' } = attributes();
      known[Number(numFmtId)] = unescapeXml(formatCode).replace(LOCALE, '');
    }
    if (name === 'xf' && section === 'cellXfs') {
      const id = Number(attributes().numFmtId);
      formats.push((described[id] ??= describe(known[id])));
    }
  }
  await readXml(zip, path, { open }, { pace });
  return formats;
}

/** A number that has lost digits comes out as a spreadsheet would show it, as 1.2E+15. */
export function numberText(stored, { isDate, mask } = {}) {
  const number = Number(stored);
  if (!Number.isFinite(number)) return stored;
  if (Math.abs(number) >= 10 ** KEPT_DIGITS) return number.toExponential(5).toUpperCase();
  if (isDate) return SSF.format('yyyy-mm-dd', number) || stored;
  if (!Number.isInteger(number)) return String(Number(number.toPrecision(KEPT_DIGITS)));
  try {
    return mask ? SSF.format(mask, number) : String(number);
  } catch {
    // ssf throws on a format that it does not know.
    return String(number);
  }
}
