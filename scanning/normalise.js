// Turns a camera event from iOS, Android or the browser into one format and text.
import { FORMAT_NAMES } from '../constants/formats';
import { isBinaryText } from '../utils/binary';
import { storable } from '../utils/text';

// iOS names three formats in Apple's way, such as org.iso.Code39.
const bareName = (type) =>
  type
    .slice(type.lastIndexOf('.') + 1)
    .replace(/[-_]/g, '')
    .toLowerCase();
const FORMAT_BY_BARE_NAME = new Map(FORMAT_NAMES.map((format) => [bareName(format), format]));

const isText = (value) => typeof value === 'string' && value !== '';

// Text in an old encoding spoils `raw`, while `data` has the reader's guess. That guess must not
// be a summary, nor an attempt at binary content, in which two tickets could look alike.
function isBetterGuess(data, raw) {
  const isOldText = raw.includes('\uFFFD') && !/[\0-\x08\x0E-\x1B]/.test(raw);
  const [plainStart] = raw.match(/^[ -~]*/);
  return isOldText && /[^\0-\x7F]/.test(data) && !isBinaryText(data) && data.startsWith(plainStart);
}

// Android's `data` is a display text and `raw` the content. It spells a missing one "null".
function contentOf({ data, raw }) {
  if (typeof raw !== 'string' || raw === data) return data;
  if (data === 'null' || !isText(data)) return raw;
  return raw === 'null' || raw === '' || isBetterGuess(data, raw) ? data : raw;
}

// Readers differ on whether they pass on GS1's leading marker, and Codabar's start and stop letters.
function withoutMarkers(format, content) {
  if (format === 'codabar') return content.replace(/^[A-D](.+)[A-D]$/i, '$1');
  return content.replace(format === 'code128' ? /^(\]C1)?\x1D?/ : /^\x1D/, '');
}

/** Returns `{ format, rawText }`, or null for an event that holds no code. */
export function normaliseSighting(event) {
  const format = isText(event?.type) && FORMAT_BY_BARE_NAME.get(bareName(event.type));
  const content = format && contentOf(event);
  if (!isText(content)) return null;

  if (format === 'ean13' || format === 'upc_a') {
    const upc = content.match(/^0?(\d{12})$/);
    if (upc) return { format: 'upc_a', rawText: upc[1] };
  }
  const rawText = storable(withoutMarkers(format, content));
  return rawText ? { format, rawText } : null;
}

/** The types to ask a camera for. iOS and the browser read UPC-A only as EAN-13. */
export const cameraTypesFor = (formats) =>
  formats.includes('upc_a') && !formats.includes('ean13') ? [...formats, 'ean13'] : formats;
