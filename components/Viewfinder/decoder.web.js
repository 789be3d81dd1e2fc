// The worker that decodes video frames, in the order in which they come.
import { prepareZXingModule } from 'zxing-wasm/reader';

import { findCodes } from './findCodes.web';
import { pixelsOf } from './pixels.web';

// The middle of a frame decodes in half the time, and gives more linear codes than the whole.
const MIDDLE = { short: 480, long: 800 };
// Milliseconds between looks at the whole frame, which a large or off-centre code needs.
const WHOLE_FRAME = { whenUseful: 100, atMost: 400 };

let whole = null;

// One frame gives one sighting of a code, or a misread would confirm itself.
const joined = (codes, more) => [
  ...codes,
  ...more.filter(
    ({ type, data }) => !codes.some((code) => code.type === type && code.data === data),
  ),
];

/** Every frame gets a quick look. A thorough one follows when there is time and reason for it. */
async function decode(job) {
  const { displayWidth: width, displayHeight: height } = job.frame;
  const [across, down] = width > height ? [MIDDLE.long, MIDDLE.short] : [MIDDLE.short, MIDDLE.long];
  const middle = await pixelsOf(job, Math.min(width, across), Math.min(height, down));
  const clear = await findCodes(middle, { quick: true });

  // Counted from the first frame, so that a clear code in it does not wait for a thorough look.
  whole ??= { at: performance.now(), foundMore: false };
  const useful = job.idle && (clear.length === 0 || whole.foundMore);
  if (performance.now() - whole.at < (useful ? WHOLE_FRAME.whenUseful : WHOLE_FRAME.atMost)) {
    return useful ? joined(await findCodes(middle), clear) : clear;
  }
  const inMiddle = joined(await findCodes(middle), clear);
  const codes = joined(inMiddle, await findCodes(await pixelsOf(job, width, height)));
  whole = { at: performance.now(), foundMore: codes.length > clear.length };
  return codes;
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
    });
    // The first call is slow, so it is made while the app starts. A failure shows on the first frame.
    previous = findCodes(new ImageData(MIDDLE.short, MIDDLE.long), { quick: true }).catch(() => {});
    return;
  }
  previous = previous.then(() => answer(data));
};
