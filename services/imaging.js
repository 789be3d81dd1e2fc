// Cropping, resizing and encoding images. Results are base64, and no file is left behind.
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { files } from './files';
import { QR_IMAGE, THUMBNAIL } from '../constants/limits';
import { bestEffort } from '../utils/bestEffort';
import { planThumbnail } from '../utils/crop';

async function encode(source, { crop, resize }, options) {
  const context = ImageManipulator.manipulate(source);
  let image;
  try {
    if (crop) context.crop(crop);
    if (resize) context.resize(resize);
    image = await context.renderAsync();
    const saved = await image.saveAsync({ ...options, base64: true });
    bestEffort('temporaryFiles', () => files.discard(saved.uri));
    return saved.base64;
  } finally {
    // Only the browser's rendered image has an address, and release() does not free it.
    if (image?.uri) bestEffort('temporaryFiles', () => files.discard(image.uri));
    image?.release();
    context.release();
  }
}

export const makeThumbnail = ({ source, photo, view, magnification }, bounds) =>
  encode(source, planThumbnail({ bounds, view, photo, magnification, platform: Platform.OS }), {
    format: SaveFormat.JPEG,
    compress: THUMBNAIL.quality,
  });

/** iOS draws at the screen's scale, so a drawing is brought to its exact size here. */
export const toExactPng = (base64) =>
  encode(
    `data:image/png;base64,${base64}`,
    { resize: { width: QR_IMAGE.pixels, height: QR_IMAGE.pixels } },
    { format: SaveFormat.PNG },
  );
