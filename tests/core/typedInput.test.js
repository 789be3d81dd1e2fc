// Rules for what is typed about a scan, and how scanned text is shown.
import { formatLabel } from '../../utils/formatInfo';
import { parseWindowSeconds } from '../../utils/settings';
import { checkScanEdit, parseQuantity } from '../../utils/validation';
import { excerpt, visibleLine } from '../../utils/visibleText';

const edit = (text, typed) =>
  checkScanEdit({ text, note: '', quantity: '1', ...typed }, { text, rawText: text, note: '' });

test('quantities', () => {
  const taken = [' 12 ', '1,200', '1 200', '١٢', '１２', '99999', '007'];
  const refused = ['0', '100,000', '1.5', '1,5', '1.200', '-2', '', '1e3', '12 boxes'];
  expect(taken.map(parseQuantity)).toEqual([12, 1200, 1200, 12, 12, 99999, 7]);
  expect(refused.map(parseQuantity)).toEqual(refused.map(() => null));
});

test('the window in seconds', () => {
  const refused = ['3601', '-1', '1.5', '', '1e2'];
  expect([' 60 ', '0', '3600', '٩٠', '３'].map(parseWindowSeconds)).toEqual([60, 0, 3600, 90, 3]);
  expect(refused.map(parseWindowSeconds)).toEqual(refused.map(() => null));
});

test.each([
  ['BOX-OO1', 'BOX-001\n', 'BOX-001'],
  ['BOX-OO1', ' BOX-001\u200B ', 'BOX-001'],
  [' padded ', ' Padded \n', ' Padded '],
  [' padded ', 'padded', 'padded'],
  ['10LOT7\x1D21S', '10LOT8␝21S', '10LOT8\x1D21S'],
])('editing %j to %j stores %j', (text, typed, stored) => {
  expect(edit(text, { text: typed }).values.text).toBe(stored);
});

test.each([
  [{ text: ' \n' }, { text: 'Text cannot be empty' }],
  [{ text: '\u200B' }, { text: 'Text cannot be empty' }],
  [{ text: '📦'.repeat(4096), note: '📦'.repeat(1000) }, {}],
  [{ text: 'x'.repeat(4097) }, { text: 'Use at most 4,096 characters. This has 4,097.' }],
  [{ note: 'a long scan can get a note' }, {}],
  [{ note: 'x'.repeat(1001) }, { note: expect.stringMatching('1,000') }],
  [{ quantity: '0' }, { quantity: expect.stringMatching('1 to 99,999') }],
])('problems of edit %#', (typed, problems) => {
  expect(edit('7'.repeat(7089), typed).problems).toEqual(problems);
});

test('texts that differ only invisibly are shown differently, and none is blank', () => {
  const texts = [
    'TICKET-1',
    'TICKET-1\u200B',
    'TICKET\u200D-1',
    'TICKET-1 ',
    'TICKET-1\n',
    ' ',
    '  ',
  ];
  const shown = texts.map(visibleLine).map((line) => line.replace(/\p{Cf}/gu, '').trim());
  expect(new Set(shown).size).toBe(texts.length);
  expect(shown).not.toContain('');
});

test.each(['می‌خواهم', '👩🏽‍🔧'])('the joiner that spells %s is left as it is', (text) => {
  expect(visibleLine(text)).toBe(text);
});

test.each(['📦', '👩🏽‍🔧', '🇳🇿', 'e\u0301'])(
  'an excerpt keeps %s whole at character 60, and the end',
  (last) => {
    const sixty = 'x'.repeat(59) + last;
    expect(excerpt(`${sixty} and more 12345678`, 60)).toBe(`${sixty}…12345678`);
    expect(excerpt(sixty, 60)).toBe(sixty);
  },
);

test('an unknown format is shown by its stored name', () => {
  expect(['typed', 'maxicode', 'constructor'].map(formatLabel)).toEqual([
    'Typed',
    'maxicode',
    'constructor',
  ]);
});
