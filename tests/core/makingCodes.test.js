import * as fc from 'fast-check';

import { MAX_PAYLOAD } from '../../constants/limits';
import { checkDraft, EMPTY_DRAFT } from '../../creating/draft';
import { drawingOfText } from '../../creating/drawing';

const TOO_MUCH = 'Too much content for one code';
const check = (type, fields, rest) => checkDraft({ ...EMPTY_DRAFT, type, fields, ...rest });
const problemsOf = (...draft) => ({ ...check(...draft).problems, ...check(...draft).urgent });

test.each([
  [
    'wifi',
    { ssid: 'Yard:2', password: 'ab;cd\\ef,9' },
    'WIFI:T:WPA;S:Yard\\:2;P:ab\\;cd\\\\ef\\,9;;',
  ],
  ['wifi', { ssid: ' Yard ', security: 'WEP', password: ' p ' }, 'WIFI:T:WEP;S: Yard ;P: p ;;'],
  ['wifi', { ssid: 'Yard', security: 'none', password: 'left over' }, 'WIFI:T:nopass;S:Yard;;'],
  ['url', { url: '  HTTPS://Example.org/a ' }, 'HTTPS://Example.org/a'],
  ['email', { email: ' stock@example.org\n' }, 'mailto:stock@example.org'],
  ['email', { email: 'MAILTO:stock@example.org' }, 'mailto:stock@example.org'],
  ['url', { url: '\u200Ehttps://example.org' }, 'https://example.org'],
  ['email', { email: 'a?b@example.org' }, 'mailto:a%3Fb@example.org'],
  ['phone', { phone: '\u202A+44\u00A020 7946 0000\u202C' }, 'tel:+442079460000'],
  ['phone', { phone: '٠١٢ ３４' }, 'tel:01234'],
  ['text', { text: ' Склад 5 €📦\uD83D' }, ' Склад 5 €📦\uFFFD'],
  [
    'contact',
    { lastName: 'Stores', company: 'Oak, Ash; Co', phone: '555 0100', email: ' ' },
    'BEGIN:VCARD\r\nVERSION:3.0\r\nN:Stores;;;;\r\nFN:Stores\r\nORG:Oak\\, Ash\\; Co\r\nTEL:5550100\r\nEND:VCARD',
  ],
])('%s %j', (type, fields, payload) => {
  expect(check(type, fields).code.payload).toBe(payload);
});

test.each([
  ['text', { text: ' \n' }, { text: 'Text cannot be empty' }],
  ['text', { text: 'é'.repeat(1200) }, { text: TOO_MUCH }],
  ['url', { url: 'example.org' }, { url: 'URL must start with http:// or https://' }],
  ['url', { url: 'https://' }, { url: expect.stringMatching('whole address') }],
  ['wifi', { ssid: 'Yard' }, { password: expect.stringMatching('Password is required') }],
  ['wifi', { ssid: 'x'.repeat(33), password: 'p' }, { ssid: expect.stringMatching('1–32') }],
  ['wifi', { ssid: 'Yard', password: 'p'.repeat(1200) }, { password: TOO_MUCH }],
  ['email', { email: 'stock@example' }, { email: expect.stringMatching('such as') }],
  ['email', { email: '<stock@example.org>' }, { email: expect.stringMatching('such as') }],
  ['phone', { phone: '+' }, { phone: 'Enter at least one digit' }],
  ['phone', { phone: '555-0100' }, { phone: 'Use only digits, spaces and a leading +' }],
  ['contact', { phone: '1' }, { firstName: 'Enter a name or a company' }],
])('%s %# is refused by its field', (type, fields, problems) => {
  expect(problemsOf(type, fields)).toEqual(problems);
  expect(check(type, fields).code).toBeUndefined();
});

test.each(Object.entries({ L: 2000, M: 1200, Q: 850, H: 650 }))(
  'level %s holds %i characters',
  (ecLevel, limit) => {
    expect(check('text', { text: 'x'.repeat(limit) }, { ecLevel }).code).toBeDefined();
    expect(problemsOf('text', { text: 'x'.repeat(limit + 1) }, { ecLevel })).toEqual({
      text: TOO_MUCH,
    });
  },
);

test('colours need a contrast of 3:1', () => {
  expect(problemsOf('text', { text: 'x' }, { fgColor: '#FF9500' }).colours).toMatch('3:1');
  expect(check('text', { text: 'x' }, { fgColor: '#FF3B30' }).code).toBeDefined();
});

test('Show as QR tries M, then L, then gives up', () => {
  const levels = [MAX_PAYLOAD.M, MAX_PAYLOAD.L, MAX_PAYLOAD.L + 1].map(
    (length) => drawingOfText('x'.repeat(length))?.ecLevel,
  );
  expect(levels).toEqual(['M', 'L', undefined]);
});

describe('escaping round-trips', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'\\;,:"n \n'),
    fc.string({ unit: 'grapheme-ascii', minLength: 1, maxLength: 1 }),
    fc.constantFrom('é', '📦'),
  );
  const value = fc
    .string({ unit, minLength: 1, maxLength: 24 })
    .filter((text) => text.trim() !== '');
  const splitAtSemicolons = (text) =>
    [...`${text};`.matchAll(/((?:\\[^]|[^\\;])*);/g)].map((match) => match[1]);

  test('Wi-Fi', () => {
    fc.assert(
      fc.property(value, value, (ssid, password) => {
        const parts = splitAtSemicolons(check('wifi', { ssid, password }).code.payload);
        expect(parts.map((part) => part.replace(/\\([^])/g, '$1'))).toEqual([
          'WIFI:T:WPA',
          `S:${ssid}`,
          `P:${password}`,
          '',
          '',
        ]);
      }),
      { seed: 5, numRuns: 300 },
    );
  });

  test('vCard', () => {
    const unescaped = (part) =>
      part.replace(/\\([^])/g, (_, escaped) => (escaped === 'n' ? '\n' : escaped));
    const name = value.map((text) => text.trim());
    fc.assert(
      fc.property(name, name, name, (firstName, lastName, company) => {
        const lines = check('contact', { firstName, lastName, company }).code.payload.split('\r\n');
        expect(lines.join('')).not.toMatch('\n');
        expect(lines.slice(2, -1).map((line) => splitAtSemicolons(line).map(unescaped))).toEqual([
          [`N:${lastName}`, firstName, '', '', ''],
          [`FN:${firstName} ${lastName}`],
          [`ORG:${company}`],
        ]);
      }),
      { seed: 6, numRuns: 300 },
    );
  });
});
