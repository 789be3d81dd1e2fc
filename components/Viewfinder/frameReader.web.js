// Sends each video frame to the decoding worker, and reports its codes as a phone's camera does.
import wasmAddress from 'zxing-wasm/reader/zxing_reader.wasm';

import { bestEffort } from '../../utils/bestEffort';

// A short queue, so that one slow frame does not cost the next ones.
const MOST_IN_FLIGHT = 6;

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
  let stopped = false;
  let ready = false;
  let awaitingFrame = [];

  // Frames still with the worker are dropped, so that none can pass for a working camera.
  function fail() {
    if (!stopped) onFault();
    stopped = true;
  }

  async function readFrame() {
    if (stopped) return;
    video.requestVideoFrameCallback(readFrame);
    // The first callback can come before the video has a frame to give.
    const frame =
      waiting.length < MOST_IN_FLIGHT &&
      (await bestEffort('cameraCheck', () => new VideoFrame(video)));
    if (!frame) return;
    const listeners = awaitingFrame;
    awaitingFrame = [];
    const { codes, failed } = await decode(frame, geometry().magnification);
    if (failed) fail();
    if (stopped) return;
    if (!ready) {
      ready = true;
      video.srcObject.getVideoTracks()[0].addEventListener('ended', fail);
      onReady();
    }
    onLooking();
    for (const { box, ...code } of codes) {
      onSighting({ ...code, bounds: boundsInView(box, geometry()) });
    }
    listeners.forEach((listener) => listener());
  }
  video.requestVideoFrameCallback(readFrame);

  return {
    /** Resolves once a frame later than the present one has been reported. */
    caughtUp: () => new Promise((resolve) => awaitingFrame.push(resolve)),
    stop() {
      stopped = true;
    },
  };
}
