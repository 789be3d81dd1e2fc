// Digits as any keyboard types them.
const DIGIT = /\p{Nd}/u;
const OTHER_DIGIT = /(?![0-9])\p{Nd}/gu;

/** Unicode lays out each script's digits as a run from 0 to 9. */
export const asciiDigits = (text) =>
  text.replace(OTHER_DIGIT, (digit) => {
    const point = digit.codePointAt(0);
    let zero = point;
    while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
    return String((point - zero) % 10);
  });
