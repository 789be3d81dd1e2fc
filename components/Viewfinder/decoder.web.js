// The worker that decodes video frames, in the order in which they come.
import { prepareZXingModule } from 'zxing-wasm/reader';

import { findCodes } from './findCodes.web';

// The middle of a frame decodes in half the time, and gives more linear codes than the whole.
const MIDDLE = { short: 480, long: 800 };
// Milliseconds between turns of the whole frame, which a large or off-centre code needs.
const WHOLE_FRAME = { whenUseful: 100, atMost: 400 };

const context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true });
let whole = { at: -Infinity, foundMore: false };

/** Decodes the middle `width` by `height` of the frame as it is shown, that is, magnified. */
function codesIn({ frame, magnification }, width, height) {
  const [across, down] = [frame.displayWidth * magnification, frame.displayHeight * magnification];
  Object.assign(context.canvas, { width, height });
  context.drawImage(
    frame,
    Math.ceil((width - across) / 2),
    Math.ceil((height - down) / 2),
    across,
    down,
  );
  return findCodes(context.getImageData(0, 0, width, height));
}

async function decode(job) {
  const { displayWidth: width, displayHeight: height } = job.frame;
  const [across, down] = width > height ? [MIDDLE.long, MIDDLE.short] : [MIDDLE.short, MIDDLE.long];
  const codes = await codesIn(job, Math.min(width, across), Math.min(height, down));

  const useful = job.idle && (codes.length === 0 || whole.foundMore);
  const wait = useful ? WHOLE_FRAME.whenUseful : WHOLE_FRAME.atMost;
  if (performance.now() - whole.at < wait) return codes;
  // One frame gives one sighting of a code, or a misread would confirm itself.
  const more = (await codesIn(job, width, height)).filter(
    ({ type, data }) => !codes.some((code) => code.type === type && code.data === data),
  );
  whole = { at: performance.now(), foundMore: more.length > 0 };
  return [...codes, ...more];
}

async function answer(job) {
  try {
    self.postMessage({ codes: await decode(job) });
  } catch {
    self.postMessage({ failed: true });
  } finally {
    job.frame.close();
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
  previous = previous.then(() => answer(data));
};
