// Between magnification and expo-camera's `zoom` of 0 to 1, which is a share of a lens's range.
import { Platform } from 'react-native';

export const MOST_MAGNIFICATION = 8;

// JavaScript cannot read a lens's range, so these are typical ones, and the result is approximate.
const IPHONE_RANGE = 100;

/** Android's scale is linear, and the others are exponential. */
export function zoomFor(magnification) {
  if (Platform.OS === 'android') return magnification > 1 ? magnification / MOST_MAGNIFICATION : 0;
  const range = Platform.OS === 'ios' ? IPHONE_RANGE : MOST_MAGNIFICATION;
  return Math.log(magnification) / Math.log(range);
}

/** The browser's zoom is digital, so its range is known. */
export const digitalMagnification = (zoom) => MOST_MAGNIFICATION ** zoom;
