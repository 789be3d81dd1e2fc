// The frames of a playing video, one after another.
import { bestEffort } from '../../utils/bestEffort';

// Frames that may wait while the page is busy. A webcam has only a few to lend.
const MOST_WAITING = 4;

export const nextShownFrame = (video) =>
  new Promise((resolve) => video.requestVideoFrameCallback(resolve));

/** Returns `{ next, stop }`. `next()` resolves to a VideoFrame, or to nothing if there was none. */
export function openFrames(video) {
  // Only Chromium gives a track's own frames. Elsewhere, those that the page had no time to show
  // are missed.
  if (!window.MediaStreamTrackProcessor) {
    return {
      next: () =>
        nextShownFrame(video).then(() => bestEffort('cameraCheck', () => new VideoFrame(video))),
      stop() {},
    };
  }
  const [track] = video.srcObject.getVideoTracks();
  const { readable } = new window.MediaStreamTrackProcessor({ track, maxBufferSize: MOST_WAITING });
  const reader = readable.getReader();
  return {
    async next() {
      const { value, done } = await reader.read();
      if (done) throw new Error('The track has ended');
      return value;
    },
    stop: () => bestEffort('release', () => reader.cancel()),
  };
}
