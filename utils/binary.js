// Content that is bytes and not text. No reader hands bytes over, so they are kept as text.

// U+FFFD is a byte that was not text, and U+2400 a NUL. C1 controls are bytes taken for Latin-1.
const SIGN_OF_BYTES = /[\uFFFD\u2400\x80-\x9F]/;

export const isBinaryText = (text) => SIGN_OF_BYTES.test(text);

/**
 * ASCII bytes as they are, and each other byte as U+FFFD and its two hex digits, so that different
 * bytes give different texts. The expo-camera patch writes the same on Android.
 */
export const spellBytes = (bytes) =>
  Array.from(bytes, (byte) =>
    byte < 0x80 ? String.fromCharCode(byte) : `\uFFFD${byte.toString(16).toUpperCase()}`,
  ).join('');
