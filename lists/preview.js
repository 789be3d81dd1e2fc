// Reads a picked file as a list, for the user to look at and correct before it is stored.
import { cutTo, filledCount, tidy } from './cells';
import { guessColumns } from './columns';
import { readEntries } from './entries';
import { loadBytes, openTable } from './files';
import { findStart, isRunOfCodes } from './header';
import { refusal } from './refusal';
import { MAX_LENGTH } from '../constants/limits';
import { t } from '../locales';
import { createPacer } from '../utils/pacer';
import { storable } from '../utils/text';

const SAMPLE_ROWS = 200;

/** Where a sheet's table is and what its columns seem to be, or null for an empty sheet. */
async function layoutOf(sheet, chosen, pace) {
  const rows = [];
  await sheet.read((row) => rows.push(row) < SAMPLE_ROWS, { pace });
  if (rows.length === 0) return null;

  await pace();
  const start = findStart(rows);
  const { hasHeadings = start.hasHeadings } = chosen;
  const first = rows[start.index];
  const headings = hasHeadings ? first.cells.map(tidy) : [];
  const sample = rows.slice(start.index + (hasHeadings ? 1 : 0));
  const width = Math.max(headings.length, ...sample.map(({ cells }) => cells.length));
  const guess = await guessColumns(headings, sample, width, pace);
  return {
    sheet,
    headings,
    sample,
    width,
    guess,
    firstRow: first.number,
    headingsRow: hasHeadings ? first.number : null,
    // Of two sheets with codes, the longer is more likely the list.
    score: sample.length > 0 ? guess.score + 10 * Math.log10(sample.length) : -1,
  };
}

async function bestLayout(sheets, pace) {
  const layouts = [];
  for (const sheet of sheets) layouts.push(await layoutOf(sheet, {}, pace));
  const filled = layouts.filter(Boolean);
  if (filled.length === 0) throw refusal('empty');
  const best = filled.reduce((one, other) => (other.score > one.score ? other : one));
  if (best.sample.length === 0) throw refusal('headingsOnly');
  if (best.headingsRow === null && best.sample.length === 1 && isRunOfCodes(best.sample[0]))
    throw refusal('oneRow');
  return { best, sheets: filled.map(({ sheet }) => sheet) };
}

/** The columns that hold anything, each with a value to know it by. */
const columnsOf = ({ headings, sample, width }) =>
  Array.from({ length: width }, (_, index) => ({
    index,
    heading: headings[index] ?? '',
    example: sample.find(({ cells }) => cells[index]?.trim())?.cells[index].trim() ?? '',
  })).filter(({ heading, example }) => filledCount([heading, example]) > 0);

/** Bytes mean nothing to the user, and each report draws the screen again. */
function inPercent(onProgress) {
  let last = null;
  return ({ done, total }) => {
    const percent = Math.floor((100 * done) / total);
    if (percent !== last) onProgress?.({ done: (last = percent), total: 100, isPercent: true });
  };
}

async function previewOf(source, layout, chosen, { signal, onProgress }) {
  const { table, sheets, name } = source;
  const { code, names, quantity } = { ...layout.guess, ...chosen };
  const columns = { code, names, quantity };
  const found = await readEntries(table, layout, columns, {
    pace: createPacer(signal),
    onProgress: inPercent(onProgress),
  });
  const sheet = sheets.indexOf(layout.sheet);
  const hasHeadings = layout.headingsRow !== null;

  /** Another preview of the same file. `change` holds any one of `choices`. */
  async function revise(change, work = {}) {
    const pace = createPacer(work.signal);
    if ('encoding' in change || 'separator' in change)
      return open({ ...source, text: { ...source.text, ...change } }, work);
    if (!('sheet' in change || 'hasHeadings' in change))
      return previewOf(source, layout, { ...columns, ...change }, work);
    return previewOf(source, await layoutOf(sheets[change.sheet ?? sheet], change, pace), {}, work);
  }

  return {
    ...found,
    name,
    usedOnce: layout.guess.isOfTickets || quantity === null,
    sheetNames: sheets.map((each) => each.name),
    columns: columnsOf(layout),
    firstRow: layout.firstRow,
    guessedNames: layout.guess.names,
    choices: { ...columns, ...table.text, sheet, hasHeadings },
    revise,
  };
}

async function open(source, work) {
  const pace = createPacer(work.signal);
  const table = await openTable(source.bytes, source.text, pace);
  const { best, sheets } = await bestLayout(table.sheets, pace);
  return previewOf({ ...source, table, sheets }, best, {}, work);
}

/**
 * `file` is `{ name, size, read(offset, length) }`, and is not needed once this resolves. `work` may
 * hold `signal` and `onProgress`. A file that cannot be a list is refused with a UserError.
 */
export async function previewFile(file, work = {}) {
  const bytes = await loadBytes(file, createPacer(work.signal));
  const stem = storable(file.name.replace(/\.\w{2,4}$/, '')).trim();
  const name = cutTo(stem, MAX_LENGTH.name) || t('lists.untitled');
  return open({ bytes, name, text: {} }, work);
}
