// A table's values as spreadsheet cells, and how their columns look.

const MAX_CELL_LENGTH = 32767;
const MINUTE = 60 * 1000;
const WIDTH = { time: 21, shortestCode: 22, longest: 60, padding: 3 };

// A reader takes `_x0041_` for A. hucre writes control characters so, and leaves these alone.
const MISREAD = /_(?=x[\da-f]{1,4}[_\0-\x08\x0B-\x1F\uFFFE\uFFFF])|[\uFFFE\uFFFF]/gi;

const escaped = (character) =>
  `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

// Only a code's joined notes can be this long.
const fitted = (text) =>
  text.length > MAX_CELL_LENGTH
    ? `${text.slice(0, MAX_CELL_LENGTH - 1).replace(/[\uD800-\uDBFF]$/, '')}…`
    : text;

const textCell = (text) => (text ? fitted(text).replace(MISREAD, escaped) : null);

// A spreadsheet has no time zones, and hucre writes UTC. Whole seconds, as in the CSV.
const timeCell = (time) =>
  new Date(time - (time % 1000) - new Date(time).getTimezoneOffset() * MINUTE);

const CELLS = { text: textCell, code: textCell, time: timeCell, flag: Boolean, number: Number };

export const cellOf = (type, value) =>
  value === null || value === undefined ? null : CELLS[type](value);

const STYLES = {
  // The Text format keeps a code whole when someone edits its cell.
  code: { numFmt: '@' },
  time: { numFmt: 'yyyy-mm-dd hh:mm:ss', alignment: { horizontal: 'left' } },
  number: { alignment: { horizontal: 'right', indent: 1 } },
  // Without a format, LibreOffice shows some as 0 or 1.
  flag: { numFmt: '"TRUE";"TRUE";"FALSE"', alignment: { horizontal: 'left' } },
};

export const styleOf = ({ type }) => STYLES[type];

export const headerStyleOf = ({ type }) => ({
  font: { name: 'Calibri', size: 11, bold: true },
  alignment: STYLES[type]?.alignment,
});

/** In characters, to suit the first records. */
export function widthOf({ name, type, of }, records) {
  if (type === 'time') return WIDTH.time;
  const lengths = records.map((record) => String(of(record) ?? '').length);
  const longest = Math.max(name.length, type === 'code' ? WIDTH.shortestCode : 0, ...lengths);
  // Capitals are wider than the digits that widths are counted in.
  return Math.min(Math.ceil(longest * 1.1) + WIDTH.padding, WIDTH.longest);
}
