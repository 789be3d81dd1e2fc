// Turns a camera event from iOS, Android or the browser into one format and text.
import { FORMAT_NAMES } from '../constants/formats';
import { storable } from '../utils/text';

// iOS names three formats in Apple's way, such as org.iso.Code39.
const bareName = (type) =>
  type
    .slice(type.lastIndexOf('.') + 1)
    .replace(/[-_]/g, '')
    .toLowerCase();
const FORMAT_BY_BARE_NAME = new Map(FORMAT_NAMES.map((format) => [bareName(format), format]));

const isText = (value) => typeof value === 'string' && value !== '';

// Android's `data` is a display text and `raw` the content. It spells a missing one "null".
function contentOf({ data, raw }) {
  if (typeof raw !== 'string' || raw === data) return data;
  if (data === 'null' || !isText(data)) return raw;
  if (raw === 'null' || raw === '') return data;
  // Bytes that are not UTF-8 spoil `raw`. `data` then serves, unless it is a summary.
  const spoiled = raw.includes('\uFFFD') && !data.includes('\uFFFD');
  return spoiled && data.startsWith(raw.match(/^[ -~]*/)[0]) ? data : raw;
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
  // Readers differ on whether they pass GS1's leading marker on.
  const rawText = storable(content.replace(format === 'code128' ? /^(\]C1)?\x1D?/ : /^\x1D/, ''));
  return rawText ? { format, rawText } : null;
}

/** The types to ask a camera for. iOS and the browser read UPC-A only as EAN-13. */
export const cameraTypesFor = (formats) =>
  formats.includes('upc_a') && !formats.includes('ean13') ? [...formats, 'ean13'] : formats;
