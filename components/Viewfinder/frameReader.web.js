// Sends each video frame to the decoding worker, and reports its codes as a phone's camera does.
import wasmAddress from 'zxing-wasm/reader/zxing_reader.wasm';

import { bestEffort } from '../../utils/bestEffort';

// A short queue, so that one slow frame does not cost the next ones.
const MOST_IN_FLIGHT = 3;

const worker = new Worker(new URL('./decoder.web', window.location.href));
worker.postMessage({ wasmAddress });

// The worker answers in order.
const waiting = [];
worker.addEventListener('message', ({ data }) => waiting.shift()(data));

const decode = (frame) =>
  new Promise((resolve) => {
    waiting.push(resolve);
    worker.postMessage({ frame, idle: waiting.length === 1 }, [frame]);
  });

function boundsInView({ left, top, right, bottom }, video) {
  const { videoWidth, videoHeight, clientWidth, clientHeight } = video;
  const scale = Math.max(clientWidth / videoWidth, clientHeight / videoHeight);
  return {
    origin: {
      x: clientWidth / 2 + (left - videoWidth / 2) * scale,
      y: clientHeight / 2 + (top - videoHeight / 2) * scale,
    },
    size: { width: (right - left) * scale, height: (bottom - top) * scale },
  };
}

export function readFrames(video, { onSighting, onReady, onFault }) {
  let stopped = false;
  let ready = false;
  let awaitingFrame = [];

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
    const { codes, failed } = await decode(frame);
    if (stopped) return;
    if (failed) {
      onFault();
      return;
    }
    if (!ready) {
      ready = true;
      video.srcObject.getVideoTracks()[0].addEventListener('ended', onFault);
      onReady();
    }
    for (const { box, ...code } of codes) onSighting({ ...code, bounds: boundsInView(box, video) });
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
