// Sizes that users meet. Lengths count Unicode code points.
export const MAX_LENGTH = {
  scanText: 4096,
  note: 1000,
  name: 100,
  ssid: 32,
  toastText: 60,
  rowText: 100,
  // No field takes more at once, in UTF-16 units. The longest scan fits.
  paste: 20000,
  // Android passes shared text through a 1 MB buffer, and fails past it.
  sharedText: 100000,
};

export const MAX_QUANTITY = 99999;

export const MAX_WINDOW_SEC = 3600;
export const WINDOW_PRESETS_SEC = [0, 3, 60, 3600];

export const MAX_PAYLOAD = { L: 2000, M: 1200, Q: 850, H: 650 };
export const QR_IMAGE = { pixels: 1024, quietModules: 4, minContrast: 3 };
export const THUMBNAIL = { pixels: 480, quality: 0.6, margin: 0.2 };
export const ZOOM = { max: 5, doubleTap: 2.5 };
