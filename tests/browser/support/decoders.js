// Decodes images in Node, outside the app.
import { readFileSync } from 'node:fs';

import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
});

export const bytesOf = (dataUri) => Buffer.from(dataUri.split(',')[1], 'base64');

export const textsIn = async (bytes) =>
  (await readBarcodes(bytes, { textMode: 'Plain' })).map((result) => result.text);

const pixelReader =
  ({ width, data }) =>
  (x, y) =>
    `#${data.toString('hex', (y * width + x) * 4, (y * width + x) * 4 + 3).toUpperCase()}`;

/** Returns `pixel(x, y)`, which gives a PNG's colour there as #RRGGBB. */
export const pixelsOf = (bytes) => pixelReader(PNG.sync.read(bytes));

/** With jsQR, which shares no code with the app's encoder or decoder. */
export function readQrPng(bytes) {
  const { width, height, data } = PNG.sync.read(bytes);
  const found = jsQR(new Uint8ClampedArray(data), width, height);
  const modulePixels = found && width / (17 + 4 * found.version + 8);
  return { text: found?.data, width, height, pixel: pixelReader({ width, data }), modulePixels };
}
