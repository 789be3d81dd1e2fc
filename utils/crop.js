// Where a code lies in a still photo.
import { THUMBNAIL } from '../constants/limits';

// Readers may report part of a code, or a linear code as a thin line.
const SMALLEST_SHARE_OF_PHOTO = 0.25;
const FLATTEST_SHAPE = 0.5;

const clamp = (value, low, high) => Math.min(Math.max(value, low), high);
const isLandscape = ({ width, height }) => width > height;

function codeInPhoto({ bounds, view, photo, platform, magnification }) {
  const { x, y } = bounds?.origin ?? {};
  const { width, height } = bounds?.size ?? {};
  if (![x, y, width, height].every(Number.isFinite) || width + height <= 0) return null;
  if (!view?.width || !view.height) return null;
  // iOS turns the still with the phone, and leaves the bounds as they were.
  if (platform === 'ios' && isLandscape(photo) !== isLandscape(view)) return null;

  // The preview covers the view, so the photo overhangs it equally on two sides.
  const scale = magnification * Math.max(view.width / photo.width, view.height / photo.height);
  const centreX = photo.width / 2 + (x + width / 2 - view.width / 2) / scale;
  const centreY = photo.height / 2 + (y + height / 2 - view.height / 2) / scale;
  if (centreX < 0 || centreX > photo.width || centreY < 0 || centreY > photo.height) return null;
  const grow = (1 + 2 * THUMBNAIL.margin) / scale;
  return { centreX, centreY, width: width * grow, height: height * grow };
}

/**
 * Maps `bounds` (view units) to whole pixels inside the photo; the centre square without them.
 * `magnification` is that of a view which shows the photo enlarged, as the browser's zoom does.
 * `resize` is null when the crop is small enough already.
 */
export function planThumbnail({ bounds, view, photo, platform, magnification = 1 }) {
  const square = Math.min(photo.width, photo.height) / magnification;
  const code = codeInPhoto({ bounds, view, photo, platform, magnification }) ?? {
    centreX: photo.width / 2,
    centreY: photo.height / 2,
    width: square,
    height: square,
  };
  const least = Math.max(
    square * SMALLEST_SHARE_OF_PHOTO,
    Math.max(code.width, code.height) * FLATTEST_SHAPE,
  );
  const width = Math.min(Math.round(Math.max(code.width, least)), photo.width);
  const height = Math.min(Math.round(Math.max(code.height, least)), photo.height);
  const crop = {
    originX: clamp(Math.round(code.centreX - width / 2), 0, photo.width - width),
    originY: clamp(Math.round(code.centreY - height / 2), 0, photo.height - height),
    width,
    height,
  };
  if (Math.max(width, height) <= THUMBNAIL.pixels) return { crop, resize: null };
  return { crop, resize: { [width >= height ? 'width' : 'height']: THUMBNAIL.pixels } };
}
