// The cells of a worksheet, and the texts that a workbook's sheets share.
import { numberText } from './numberFormats';
import { readXml } from './xml';
import { LIST } from '../../constants/listFiles';
import { filledCount } from '../cells';
import { refusal } from '../refusal';

// How a workbook writes the characters that XML cannot hold, such as GS1's separator.
const ESCAPED = /_x([\da-f]{4})_/gi;
const BEFORE_A = 64;

/** Gathers the text of one cell or shared text, without its formula or phonetic guide. */
function createGatherer() {
  let gathered = '';
  let isInText = false;
  let isInGuide = false;
  function mark(name, isOpen) {
    if (name === 't' || name === 'v') isInText = isOpen;
    else if (name === 'rPh') isInGuide = isOpen;
  }
  return {
    mark,
    text(text) {
      if (isInText && !isInGuide) gathered += text;
      if (gathered.length > LIST.rowLength) throw refusal('damaged');
    },
    take() {
      const text = gathered;
      gathered = '';
      return text.includes('_x')
        ? text.replace(ESCAPED, (_, hex) => String.fromCharCode(parseInt(hex, 16)))
        : text;
    },
  };
}

export async function readSharedTexts(zip, path, pace) {
  const texts = [];
  const { mark, text, take } = createGatherer();
  function close(name) {
    if (name !== 'si') mark(name, false);
    else if (texts.push(take()) > LIST.sharedTexts) throw refusal('tooMuchText');
  }
  await readXml(zip, path, { open: (name) => mark(name, true), text, close }, { pace });
  return texts;
}

/** B7 is in column 1. */
function columnOf(reference) {
  let column = 0;
  for (let at = 0; reference.charCodeAt(at) > BEFORE_A; at += 1)
    column = column * 26 + reference.charCodeAt(at) - BEFORE_A;
  return column - 1;
}

/** A row also has `dates`, the columns that hold a date, if there are any. */
export function readWorksheet(zip, path, { texts, formats }, onRow, work) {
  const { mark, text, take } = createGatherer();
  let row = { number: 0, cells: [] };
  let cell = {};
  let column = -1;
  let isDone = false;

  function open(name, attributes) {
    if (name === 'c') {
      cell = attributes();
      column = cell.r ? columnOf(cell.r) : column + 1;
    } else if (name === 'row') {
      row = { number: Number(attributes().r) || row.number + 1, cells: [] };
      column = -1;
      if (row.number > LIST.lines) throw refusal('damaged');
    } else mark(name, true);
  }

  function valueOf(stored, { t: type = 'n', s: style = 0 }) {
    const format = formats[Number(style)];
    if (type === 'd' || (type === 'n' && format?.isDate)) (row.dates ??= []).push(column);
    if (type === 'n') return numberText(stored, format);
    if (type === 'b') return stored === '1' ? 'TRUE' : 'FALSE';
    if (type !== 's') return stored;
    if (Number(stored) in texts) return texts[Number(stored)];
    throw refusal('damaged');
  }

  function close(name) {
    if (name === 'c') {
      const stored = take();
      if (stored === '' || column < 0 || column >= LIST.columns) return;
      while (row.cells.length < column) row.cells.push('');
      row.cells[column] = valueOf(stored, cell);
    } else if (name === 'row') {
      if (!isDone && filledCount(row.cells) > 0) isDone = onRow(row) === false;
    } else mark(name, false);
  }

  return readXml(zip, path, { open, text, close, isDone: () => isDone }, work);
}
