// Bytes to text: chardet names the encoding, and @exodus/bytes decodes it.
import { TextDecoder as Decoder } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

import { LIST_ENCODINGS } from '../../constants/listFiles';

const SAMPLE_BYTES = 1024;
const HEAD_BYTES = 32;
const START_BYTES = 16 * 1024;
const STEP_BYTES = 64 * 1024;
const SPACE = 0x20;
const FIRST_LETTER = 0x41;
const FIRST_NON_ASCII = 0x80;

/**
 * chardet is too slow for a whole file, and is misled by columns of numbers. So it gets the file's
 * start and its words that are not ASCII, repeated to fill the sample.
 */
async function sampleOf(bytes, pace) {
  const sample = [];
  let at = 0;
  function takeWord(from) {
    for (at = from; at < bytes.length && sample.length < SAMPLE_BYTES; at += 1) {
      if (at >= HEAD_BYTES && bytes[at] < FIRST_LETTER) break;
      sample.push(bytes[at]);
    }
    sample.push(SPACE);
  }

  takeWord(0);
  while (at < bytes.length && sample.length < SAMPLE_BYTES) {
    const end = Math.min(bytes.length, at + STEP_BYTES);
    while (at < end && bytes[at] < FIRST_NON_ASCII) at += 1;
    if (at < end) {
      let from = at;
      while (at - from < HEAD_BYTES && bytes[from - 1] >= FIRST_LETTER) from -= 1;
      takeWord(from);
    }
    await pace();
  }
  const copies = Math.ceil(SAMPLE_BYTES / 2 / sample.length);
  return Uint8Array.from(Array(copies).fill(sample).flat());
}

/** The likeliest of the encodings that spreadsheets save in. */
export async function guessEncoding(bytes, pace) {
  const matches = analyse(await sampleOf(bytes, pace));
  const confidence = (encoding) =>
    matches.find(({ name }) => LIST_ENCODINGS[encoding].includes(name))?.confidence ?? 0;
  return Object.keys(LIST_ENCODINGS).reduce((best, next) =>
    confidence(next) > confidence(best) ? next : best,
  );
}

/** Returns `decode(bytes)`, for the consecutive parts of one text. */
export function createDecoder(encoding) {
  const decoder = new Decoder(encoding);
  return (bytes) => decoder.decode(bytes, { stream: true });
}

export const startOfText = (bytes, encoding) =>
  createDecoder(encoding)(bytes.subarray(0, START_BYTES));
