// Whether a payload fits in a QR code, and what is needed to draw it.
import QRCode from 'qrcode';

import { MAX_PAYLOAD } from '../constants/limits';
import { SWATCHES } from '../constants/palette';
import { lengthOf } from '../utils/text';

/** Null when there is too much content. Encoding here keeps the error out of rendering. */
export function drawingOf({
  payload,
  ecLevel,
  fgColor = SWATCHES.black,
  bgColor = SWATCHES.white,
}) {
  if (lengthOf(payload) > MAX_PAYLOAD[ecLevel]) return null;
  try {
    // Any mask gives the size, and naming one skips the search for the best.
    const { modules } = QRCode.create(payload, { errorCorrectionLevel: ecLevel, maskPattern: 0 });
    return { payload, ecLevel, fgColor, bgColor, modules: modules.size };
  } catch {
    return null;
  }
}

export const drawingOfText = (payload) =>
  drawingOf({ payload, ecLevel: 'M' }) ?? drawingOf({ payload, ecLevel: 'L' });
