// The rules for a web address, an email address and a phone number, as typed or pasted.
// A rule's message is its key under create.problems.
import * as v from 'valibot';

import { asciiDigits } from '../utils/digits';

// Copying from another app brings invisible marks along. Not every invisible character is one:
// Persian and Sinhala spell with U+200C and U+200D, and a path may hold U+200B or a flag's tags.
const DIRECTION_MARK = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const INVISIBLE_ENDS = /^[\s\p{Cf}]+|[\s\u00AD\u200B\u2060]+$/gu;
const INVISIBLE_BUT_JOINERS = /(?![\u200C\u200D])\p{Cf}/gu;

// In any script: anything beyond ASCII that is not a space or punctuation.
const LETTER = String.raw`[a-z0-9]|[^\x00-\x7F\s\p{P}]`;
const dotted = (part, count) => String.raw`${part}(?:\.${part})${count}`;
const HOST_LABEL = `[_-]*(?:${LETTER})(?:${LETTER}|[_-])*`;
const HOST = String.raw`${dotted(HOST_LABEL, '*')}\.?|\[[0-9a-f:.]+\]`;
const MAILBOX = dotted(`(?:${LETTER}|[!#$%&'*+/=?^_\`{|}~-])+`, '*');

const URL_SHAPE = new RegExp(
  String.raw`^https?://(?:[^\s/?#@\\]+@)?(?:${HOST})(?::\d{1,5})?(?:[/?#]\S*)?$`,
  'iu',
);
const EMAIL_SHAPE = new RegExp(`^${MAILBOX}@${dotted(HOST_LABEL, '+')}$`, 'iu');

/** The address in a mailto: link, where it is percent-encoded. Empty if that encoding is broken. */
function withoutMailto(text) {
  const [, encoded] = text.match(/^mailto:\s*(.*)$/i) ?? [];
  try {
    return encoded === undefined ? text : decodeURIComponent(encoded);
  } catch {
    return '';
  }
}

export const urlRule = v.pipe(
  v.string(),
  v.transform((text) => text.replace(DIRECTION_MARK, '').replace(INVISIBLE_ENDS, '')),
  v.regex(/^https?:\/\//i, 'urlStart'),
  v.check((text) => !/^https?:\/\/https?(:\/|\/\/)/i.test(text), 'urlStartTwice'),
  v.regex(URL_SHAPE, 'urlShape'),
);

export const emailRule = v.pipe(
  v.string(),
  v.transform((text) => text.replace(INVISIBLE_BUT_JOINERS, '').trim()),
  v.check((text) => !/(^mailto:|@)[^@]*\?/i.test(text), 'emailExtras'),
  v.transform(withoutMailto),
  v.regex(EMAIL_SHAPE, 'email'),
);

export const phoneRule = v.pipe(
  v.string(),
  v.transform((text) =>
    asciiDigits(text)
      .replace(/[\s\p{Cf}]/gu, '')
      .replace('＋', '+'),
  ),
  v.regex(/^\+?\d*$/, 'phoneCharacters'),
  v.regex(/\d/, 'phoneDigits'),
);
