// One XML part of a workbook, unpacked and parsed a few kilobytes at a time.
import { decode, Parser } from 'saxen';

import { createDecoder } from './decoding';
import { LIST } from '../../constants/listFiles';
import { refusal } from '../refusal';

const STEP_BYTES = 8 * 1024;
const MAX_DEPTH = 50;
const MAX_ELEMENTS = 10000;
// saxen decodes references with fromCharCode, which spoils those past U+FFFF.
const LONG_REFERENCE = /&#(x[\da-f]{5}|\d{5,6});/gi;

const withoutPrefix = (name) => name.slice(name.indexOf(':') + 1);

export const unescapeXml = (text) =>
  text.includes('&')
    ? decode(
        text.replace(LONG_REFERENCE, (whole, digits) =>
          Number(`0${digits}`) > 0xffff ? String.fromCodePoint(Number(`0${digits}`)) : whole,
        ),
      )
    : text;

/**
 * Calls `open(name, attributes)`, `text(text)` and `close(name)`, until `isDone()`. Names have no
 * prefix. `attributes()` gives values that are still escaped.
 */
export async function readXml(zip, path, { open, text, close, isDone }, { pace, onProgress }) {
  const part = zip.parts.get(path.toLowerCase());
  if (!part) throw refusal('damaged');
  const parser = new Parser();
  const decodeBytes = createDecoder('utf-8');
  let done = 0;
  let lastTagAt = 0;
  let depth = 0;

  parser.on('openTag', (name, attributes) => {
    if ((depth += 1) > MAX_DEPTH) throw refusal('damaged');
    lastTagAt = done;
    open(withoutPrefix(name), attributes);
  });
  parser.on('closeTag', (name) => {
    depth -= 1;
    close?.(withoutPrefix(name));
  });
  if (text) parser.on('text', (escaped) => text(unescapeXml(escaped))).on('cdata', text);
  parser.on('error', () => {
    throw refusal('damaged');
  });

  for await (const bytes of zip.chunks(part)) {
    for (let offset = 0; offset < bytes.length; offset += STEP_BYTES) {
      const step = bytes.subarray(offset, offset + STEP_BYTES);
      done += step.length;
      parser.write(decodeBytes(step));
      if (isDone?.()) return;
      // The parser keeps what it cannot yet place, and reads it again at each step.
      if (done - lastTagAt > 2 * LIST.rowLength) throw refusal('damaged');
      onProgress?.({ done, total: part.size });
      await pace();
    }
  }
  parser.end();
}

/** The attributes of each element named `wanted`. */
export async function readElements(zip, path, wanted, pace) {
  const found = [];
  function open(name, attributes) {
    if (name === wanted && found.push(attributes()) > MAX_ELEMENTS) throw refusal('damaged');
  }
  await readXml(zip, path, { open }, { pace });
  return found;
}
