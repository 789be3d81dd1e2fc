// Scanned and typed text: making it safe to store, and fit to show.

// With the u flag, a surrogate matches only when it is not half of a pair.
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;
const HIDDEN_CONTROL = /[\x00-\x08\x0B\x0C\x0E-\x1F]/g;
const CONTROL_PICTURE = /[\u2401-\u241F]/g;
const FIRST_PICTURE = 0x2400;

/**
 * Text that every SQLite binding gives back unchanged. Some cut it at NUL or drop a leading
 * byte-order mark, and UTF-8 cannot hold a lone surrogate.
 */
export const storable = (text) =>
  text
    .replace(/^\uFEFF+/, '')
    .replaceAll('\0', '\u2400')
    .replace(LONE_SURROGATE, '\uFFFD');

/** Shows control characters, such as GS1's separator, as their Unicode pictures. */
export const showControls = (text) =>
  text.replace(HIDDEN_CONTROL, (control) =>
    String.fromCharCode(FIRST_PICTURE + control.charCodeAt(0)),
  );

/** Gives an edited copy the original's controls back, and its CRLF, which inputs turn into LF. */
export function restoreControls(edited, original) {
  const restored = edited.replace(CONTROL_PICTURE, (picture) => {
    const control = String.fromCharCode(picture.charCodeAt(0) - FIRST_PICTURE);
    return original.includes(control) ? control : picture;
  });
  const usesCrlf = original.includes('\r\n') && !/(^|[^\r])\n/.test(original);
  return usesCrlf ? restored.replace(/\r?\n/g, '\r\n') : restored;
}

/** Text as a row shows it. */
export const onOneLine = (text) => showControls(text).replace(/\r\n|[\r\n\t]/g, ' ');

export const lengthOf = (text) => Array.from(text).length;

const VISIBLE = /[^\s\p{Cf}]/u;

export const isBlank = (text) => !VISIBLE.test(text);

/** Drops spaces and invisible marks from both ends. */
export function trimInvisible(text) {
  const isInvisible = (at) => !VISIBLE.test(text[at]);
  let [start, end] = [0, text.length];
  while (start < end && isInvisible(start)) start += 1;
  while (end > start && isInvisible(end - 1)) end -= 1;
  return text.slice(start, end);
}
