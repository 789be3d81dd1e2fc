// Sends each video frame to the decoding worker, and reports its codes as a phone's camera does.
import wasmAddress from 'zxing-wasm/reader/zxing_reader.wasm';

import { nextShownFrame, openFrames } from './videoFrames.web';

// A short queue, so that one slow frame does not cost the next ones.
const MOST_IN_FLIGHT = 10;

const worker = new Worker(new URL('./decoder.web', window.location.href));
worker.postMessage({ wasmAddress });

// The worker answers in order.
const waiting = [];
worker.addEventListener('message', ({ data }) => waiting.shift()(data));

const decode = (frame, magnification) =>
  new Promise((resolve) => {
    waiting.push(resolve);
    worker.postMessage({ frame, magnification, idle: waiting.length === 1 }, [frame]);
  });

function boundsInView({ left, top, right, bottom }, { view, photo }) {
  const scale = Math.max(view.width / photo.width, view.height / photo.height);
  return {
    origin: { x: view.width / 2 + left * scale, y: view.height / 2 + top * scale },
    size: { width: (right - left) * scale, height: (bottom - top) * scale },
  };
}

/** `geometry()` gives the sizes of the `view` and of a frame (`photo`), and the `magnification`. */
export function readFrames(video, geometry, { onLooking, onSighting, onReady, onFault }) {
  let frames = null;
  let [stopped, ready] = [false, false];
  let awaitingFrame = [];

  // Frames still with the worker are dropped, so that none can pass for a working camera.
  function stop() {
    stopped = true;
    frames?.stop();
  }

  function fail() {
    if (!stopped) onFault();
    stop();
  }

  async function report(frame) {
    const listeners = awaitingFrame;
    awaitingFrame = [];
    const { codes, failed } = await decode(frame, geometry().magnification);
    if (failed) fail();
    if (stopped) return;
    if (!ready) onReady();
    ready = true;
    onLooking();
    for (const { box, ...code } of codes) {
      onSighting({ ...code, bounds: boundsInView(box, geometry()) });
    }
    listeners.forEach((listener) => listener());
  }

  async function readAll() {
    await nextShownFrame(video);
    if (stopped) return;
    video.srcObject.getVideoTracks()[0].addEventListener('ended', fail);
    frames = openFrames(video);
    while (!stopped) {
      const frame = await frames.next();
      if (frame && !stopped && waiting.length < MOST_IN_FLIGHT) report(frame);
      else frame?.close();
    }
  }
  readAll().catch(fail);

  return {
    /** Resolves once a frame later than the present one has been reported. */
    caughtUp: () => new Promise((resolve) => awaitingFrame.push(resolve)),
    stop,
  };
}
