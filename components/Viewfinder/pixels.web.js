// The pixels of the middle of a video frame as it is shown, that is, magnified.

const canvas = new OffscreenCanvas(1, 1);
const context = canvas.getContext('2d', { willReadFrequently: true });
let buffer = new Uint8ClampedArray(0);

// Colour is stored for pairs of pixels, so a copy must start at an even one.
const evenHalf = (length) => 2 * Math.floor(length / 4);

/** Resolves to image data that holds until the next call. */
export async function pixelsOf({ frame, magnification }, width, height) {
  const { displayWidth, displayHeight, visibleRect: stored } = frame;
  const x = stored.x + evenHalf(stored.width - width);
  const y = stored.y + evenHalf(stored.height - height);
  const copy = { format: 'RGBA', rect: { x, y, width, height } };
  const size = 4 * width * height;
  const isShownAsStored =
    magnification === 1 &&
    !frame.rotation &&
    stored.width === displayWidth &&
    stored.height === displayHeight;

  // A copy takes a seventh of the time of a drawing, in a browser that can make it in RGBA.
  if (isShownAsStored && frame.allocationSize(copy) === size) {
    if (buffer.length < size) buffer = new Uint8ClampedArray(size);
    await frame.copyTo(buffer, copy);
    return new ImageData(buffer.subarray(0, size), width, height);
  }
  const [across, down] = [displayWidth * magnification, displayHeight * magnification];
  Object.assign(canvas, { width, height });
  context.drawImage(frame, (width - across) / 2, (height - down) / 2, across, down);
  return context.getImageData(0, 0, width, height);
}
