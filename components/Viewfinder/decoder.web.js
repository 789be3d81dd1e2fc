// The worker that finds codes in video frames, with zxing-wasm.
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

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
const OPTIONS = { formats: Object.keys(TYPES), textMode: 'Plain' };
// The middle of a frame decodes in half the time, and gives more linear codes than the whole.
const MIDDLE = { short: 480, long: 800 };
const WHOLE_FRAME_EVERY = 4;

const context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true });
let emptyFrames = 0;

async function codesIn(frame, width, height) {
  const left = Math.floor((frame.displayWidth - width) / 2);
  const top = Math.floor((frame.displayHeight - height) / 2);
  Object.assign(context.canvas, { width, height });
  context.drawImage(frame, -left, -top);
  const results = await readBarcodes(context.getImageData(0, 0, width, height), OPTIONS);

  return results.map(({ format, symbology, text, extra, position }) => {
    const xs = Object.values(position).map((corner) => corner.x + left);
    const ys = Object.values(position).map((corner) => corner.y + top);
    return {
      // A variant, such as PZN, goes by its family's name.
      type: TYPES[format] ?? TYPES[symbology],
      // UPC-E comes expanded; phones give its own 8 digits.
      data: format === 'UPCE' ? JSON.parse(extra).UPCE : text,
      box: {
        left: Math.min(...xs),
        top: Math.min(...ys),
        right: Math.max(...xs),
        bottom: Math.max(...ys),
      },
    };
  });
}

async function decode({ frame, idle }) {
  const { displayWidth: width, displayHeight: height } = frame;
  const [across, down] = width > height ? [MIDDLE.long, MIDDLE.short] : [MIDDLE.short, MIDDLE.long];
  try {
    const codes = await codesIn(frame, Math.min(width, across), Math.min(height, down));
    emptyFrames = codes.length > 0 ? 0 : emptyFrames + 1;
    // A large or off-centre code needs the whole frame, which gets a turn when there is time.
    if (!idle || emptyFrames < WHOLE_FRAME_EVERY) return { codes };
    emptyFrames = 0;
    return { codes: await codesIn(frame, width, height) };
  } catch {
    return { failed: true };
  } finally {
    frame.close();
  }
}

let previous = Promise.resolve();
self.onmessage = ({ data }) => {
  if (data.wasmAddress) {
    prepareZXingModule({
      overrides: { locateFile: () => data.wasmAddress },
      fireImmediately: true,
    });
    return;
  }
  previous = previous.then(async () => self.postMessage(await decode(data)));
};
