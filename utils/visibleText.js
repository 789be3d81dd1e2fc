// Scanned text as rows and the toast show it: on one line, with nothing that differs left unseen.
import { onOneLine, showControls } from './text';

// Hermes has no Intl.Segmenter. This keeps flags, joined emoji and accents whole.
const CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^])*/gu;
const TAIL_LENGTH = 8;

// Joiners and direction marks are part of the spelling between letters of other scripts and emoji.
const INVISIBLE = /(?<![^\0-\x7F])\p{Cf}|\p{Cf}(?![^\0-\x7F])|[\u200B\u2060\uFEFF\u202A-\u202E]/gu;
const FLAG_TAG = /[\u{E0020}-\u{E007F}]/u;
const EDGE_SYMBOLS = { '\n': '↵', '\r': '↵', '\t': '⇥' };

const codePointOf = (mark) =>
  FLAG_TAG.test(mark)
    ? mark
    : `‹${mark.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}›`;
const edgeSymbols = (spaces) => Array.from(spaces, (space) => EDGE_SYMBOLS[space] ?? '␣').join('');

/** Shows invisible marks by their numbers, and spaces at either end as symbols. */
function showInvisible(text) {
  const marked = text.replace(INVISIBLE, codePointOf);
  const middle = marked.trim();
  const start = marked.length - marked.trimStart().length;
  return (
    edgeSymbols(marked.slice(0, start)) + middle + edgeSymbols(marked.slice(start + middle.length))
  );
}

export const visibleLine = (text) => onOneLine(showInvisible(text));

export const visibleText = (text) => showControls(showInvisible(text));

export const isRightToLeft = (text) => /^\P{L}*[\u0590-\u08FF]/u.test(text);

/** Up to `limit` characters from the start, and the last few. The third item says if any were cut. */
function split(line, limit) {
  const characters = line.match(CHARACTER) ?? [];
  const tail = characters.splice(-TAIL_LENGTH);
  return [characters.slice(0, limit).join(''), tail.join(''), characters.length > limit];
}

export const headAndTail = (line, limit) => split(line, limit).slice(0, 2);

/** The text on one line. Of a longer one, the first `limit` characters, an ellipsis and the end. */
export function excerpt(text, limit) {
  const line = visibleLine(text);
  if (line.length <= limit) return line;
  const [head, tail, cut] = split(line, limit);
  return cut ? `${head}…${tail}` : line;
}
