// Finds the codes in an image with zxing-wasm, and names them as a phone's reader does.
import { readBarcodes } from 'zxing-wasm/reader';

import { FORMATS } from '../../constants/formats';
import { isBinaryText, spellBytes } from '../../utils/binary';

const TYPES = {
  QRCode: 'qr',
  Aztec: 'aztec',
  DataMatrix: 'datamatrix',
  PDF417: 'pdf417',
  EAN13: 'ean13',
  EAN8: 'ean8',
  UPCA: 'upc_a',
  UPCE: 'upc_e',
  Code128: 'code128',
  Code39: 'code39',
  Code93: 'code93',
  Codabar: 'codabar',
  ITF: 'itf14',
};
const OPTIONS = {
  // Plain Code39 would also try Full ASCII and Code 32, and so change some texts.
  formats: Object.keys(TYPES).map((name) => (name === 'Code39' ? 'Code39Std' : name)),
  textMode: 'Plain',
};

// A quarter of the time, and enough for a clear, upright code near the middle.
const QUICK = {
  ...OPTIONS,
  tryHarder: false,
  tryRotate: false,
  tryInvert: false,
  tryDownscale: false,
};

// It looks for bars only in rows this share of the image apart, and so reports them too short.
const QUICK_ROW_STEP = 1 / 32;

const utf8 = new TextDecoder();

function textOf({ format, text, extra, bytes, contentType }) {
  // UPC-E comes expanded; phones give its own 8 digits.
  if (format === 'UPCE') return JSON.parse(extra).UPCE;
  // The decoder makes some text of any bytes, by guessing an old encoding.
  const guessFailed = contentType === 'Binary' || isBinaryText(text);
  if (!guessFailed) return text;
  const asUtf8 = utf8.decode(bytes);
  return asUtf8.includes('\uFFFD') && asUtf8 !== text ? spellBytes(bytes) : text;
}

/** Resolves to `{ type, data, box }` for each code. `box` is in pixels from the image's middle. */
export async function findCodes(image, { quick } = {}) {
  return (await readBarcodes(image, quick ? QUICK : OPTIONS)).map((result) => {
    const xs = Object.values(result.position).map(({ x }) => x - image.width / 2);
    const ys = Object.values(result.position).map(({ y }) => y - image.height / 2);
    // A variant, such as ITF-14, goes by its family's name.
    const type = TYPES[result.format] ?? TYPES[result.symbology];
    const unsampled = quick && FORMATS[type]?.linear ? (image.height * QUICK_ROW_STEP) / 2 : 0;
    return {
      type,
      data: textOf(result),
      box: {
        left: Math.min(...xs),
        top: Math.min(...ys) - unsampled,
        right: Math.max(...xs),
        bottom: Math.max(...ys) + unsampled,
      },
    };
  });
}
