// The image viewer's geometry. Offsets are from the centre of the screen.
import { ZOOM } from '../../constants/limits';

// Fingers rarely pinch back to exactly 1×.
const SMALLEST_ZOOM = 1.1;

export function isZoomedIn({ scale }) {
  'worklet';
  return scale >= SMALLEST_ZOOM;
}

/** The image's size when it just fits the screen. */
export function fitInside(image, screen) {
  const scale = Math.min(screen.width / image.width, screen.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
}

/** Keeps the image's edges from coming inside the screen's. */
export function keepInView({ scale, x, y }, fitted, screen) {
  'worklet';
  const reachX = Math.max(0, (fitted.width * scale - screen.width) / 2);
  const reachY = Math.max(0, (fitted.height * scale - screen.height) / 2);
  return {
    scale,
    x: Math.min(Math.max(x, -reachX), reachX),
    y: Math.min(Math.max(y, -reachY), reachY),
  };
}

/** Zooms so that what is under `point` (from the screen's corner) stays there. */
export function zoomAt(view, wanted, point, screen) {
  'worklet';
  const scale = Math.min(Math.max(wanted, 1), ZOOM.max);
  const x = point.x - screen.width / 2;
  const y = point.y - screen.height / 2;
  const growth = scale / view.scale;
  return { scale, x: x + (view.x - x) * growth, y: y + (view.y - y) * growth };
}
