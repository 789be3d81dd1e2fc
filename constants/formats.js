// The 13 formats that the camera reads, by the names that are stored and exported.
export const FORMATS = {
  qr: { label: 'QR', linear: false },
  aztec: { label: 'Aztec', linear: false },
  datamatrix: { label: 'Data Matrix', linear: false },
  pdf417: { label: 'PDF417', linear: false },
  ean13: { label: 'EAN-13', linear: true },
  ean8: { label: 'EAN-8', linear: true },
  upc_a: { label: 'UPC-A', linear: true },
  upc_e: { label: 'UPC-E', linear: true },
  code128: { label: 'Code 128', linear: true },
  code39: { label: 'Code 39', linear: true },
  code93: { label: 'Code 93', linear: true },
  codabar: { label: 'Codabar', linear: true },
  // The readers report Interleaved 2 of 5 of any length under this name.
  itf14: { label: 'ITF', linear: true },
};

export const FORMAT_NAMES = Object.keys(FORMATS);

/** The format of a code that was typed. */
export const TYPED = 'typed';
