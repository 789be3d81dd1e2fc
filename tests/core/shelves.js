// What each platform's reader reports of the labels in front of it, as its source has it.
// A label is `{ format, text, x, y, width, height }`, by its middle, from the middle of the view.
import { startRig } from './rig';
import { FORMATS } from '../../constants/formats';

export const VIEW = { width: 390, height: 788 };
export const FRAME = 50;

const boundsOf = ({ x, y, width, height }) => ({
  origin: { x: VIEW.width / 2 + x - width / 2, y: VIEW.height / 2 + y - height / 2 },
  size: { width, height },
});
const distanceOf = ({ x, y }) => Math.hypot(x, y);
const nearestFirst = (labels) => [...labels].sort((a, b) => distanceOf(a) - distanceOf(b));

// The analysed frame is 3:4, and so wider than the view.
const inFrame = (labels) =>
  labels.filter(
    ({ x, y, width, height }) =>
      Math.abs(x) + width / 2 <= (VIEW.height * 3) / 8 &&
      Math.abs(y) + height / 2 <= VIEW.height / 2,
  );

const androidEvent = (label) => ({
  type: label.format,
  data: label.text,
  raw: label.text,
  bounds: boundsOf(label),
});

// The frame is turned upright, and then scaled as if it had the view's shape.
const turned = ({ x, y, width, height, ...code }) => ({
  ...code,
  x: (-y * 4) / 3,
  y: (x * 4) / 3,
  width: (height * 4) / 3,
  height: (width * 4) / 3,
});

const ZXING_TYPES = { pdf417: 'org.iso.PDF417', code39: 'org.iso.Code39', codabar: 'Codabar' };
const ZXING_FRAMES_APART = 11;

function iosEvents(labels, frame) {
  const seen = nearestFirst(inFrame(labels));
  const own = seen.filter(({ format }) => !ZXING_TYPES[format]);
  const isLinear = ({ format }) => FORMATS[format].linear;
  // The line that was scanned, somewhere across the bars.
  const asLine = (label) => ({
    ...label,
    y: label.y + (((frame % 5) - 2) / 5) * label.height,
    height: 1,
  });
  const events = [
    ...own.filter(isLinear).slice(0, 1).map(asLine),
    ...own.filter((label) => !isLinear(label)).slice(0, 4),
  ].map((label) => ({ type: label.format, data: label.text, bounds: boundsOf(label) }));

  const other = frame % ZXING_FRAMES_APART === 0 && seen.find(({ format }) => ZXING_TYPES[format]);
  return other ? [...events, { type: ZXING_TYPES[other.format], data: other.text }] : events;
}

/** Each gives the events of one frame, from `(labels, frameNumber)`. */
export const READERS = {
  Android: (labels) => inFrame(labels).map(androidEvent),
  'Android, turned': (labels) => inFrame(labels).map(turned).map(androidEvent),
  // Only the first result, which is no label in particular.
  'Android without the patch'(labels, frame) {
    const seen = inFrame(labels);
    return seen.length > 0 ? [androidEvent(seen[Math.floor(frame / 2) % seen.length])] : [];
  },
  iOS: iosEvents,
};

/** Points a rig's camera at `labels`. `look(aim, milliseconds)` takes a point, or a function for one. */
export function pointAt(rig, reader, labels) {
  let frame = 0;
  rig.scanner.setView(VIEW);
  return async function look(aim, milliseconds) {
    for (let elapsed = 0; elapsed < milliseconds; elapsed += FRAME) {
      const { x = 0, y = 0 } = typeof aim === 'function' ? aim(elapsed / milliseconds) : aim;
      const inView = labels.map((label) => ({ ...label, x: label.x - x, y: label.y - y }));
      rig.scanner.noteLooking();
      reader(inView, (frame += 1)).forEach((event) => rig.scanner.sight(event));
      await rig.wait(FRAME);
    }
  };
}

export const MIDDLE = { x: 0, y: 0 };
export const square = (text, x, y, side = 80) => ({
  format: 'qr',
  text,
  x,
  y,
  width: side,
  height: side,
});
export const bars = (text, x, y, format = 'ean13') => ({
  format,
  text,
  x,
  y,
  width: 110,
  height: 50,
});

/** A rig whose camera is pointed at `labels`. */
export async function startAiming(labels, { aim = 'guide', reader = READERS.Android } = {}) {
  const rig = await startRig({ inMemory: true, settings: { aim, saveThumbnails: false } });
  const hint = () => rig.scanner.hints.getState().hint;
  return { rig, hint, look: pointAt(rig, reader, labels) };
}
