// Addresses as people type and paste them: each gives a working code or a field error.
import { checkDraft, EMPTY_DRAFT } from '../../creating/draft';

const check = (type, fields) => checkDraft({ ...EMPTY_DRAFT, type, fields });

const PERSIAN = 'می\u200Cخواهم';
const SINHALA = 'ශ්\u200Dරී';

test.each([
  `https://fa.example.org/wiki/${PERSIAN}`,
  `https://${SINHALA}.example/${SINHALA}?q=${PERSIAN}`,
  'https://example.org/അവന്\u200D',
  'https://example.org/ក\u200Bខ',
  'https://example.org/🏴\u{E0067}\u{E0062}\u{E0077}\u{E006C}\u{E0073}\u{E007F}',
  'https://example.org/a,b;c?next=https://example.net#top',
  'https://guest:pass@example.org./',
  'http://intranet',
  'http://my_host.example:8080',
  'http://192.0.2.7:81/a',
  'http://[2001:db8::1]/a',
  'https://https.example.org',
])('the URL %j is encoded unchanged', (url) => {
  expect(check('url', { url }).code.payload).toBe(url);
});

test('marks that copying adds to a URL are dropped', () => {
  const url = '\u200B \u202Ahttps://\u200Eexample.org/a\u202C\u200B \uFEFF';
  expect(check('url', { url }).code.payload).toBe('https://example.org/a');
});

test.each([
  ['https://example,org', 'whole address'],
  ['https://example，org', 'whole address'],
  ['https://.', 'whole address'],
  ['https://example..org', 'whole address'],
  ['https://-', 'whole address'],
  ['https:///example.org', 'whole address'],
  ['https://example.org:port', 'whole address'],
  ['https://example.org)', 'whole address'],
  ['https://example.org/a b', 'no spaces'],
  ['https://https://example.org', 'twice'],
  ['http://HTTPS//example.org', 'twice'],
])('the URL %j is refused', (url, cause) => {
  expect(check('url', { url }).problems).toEqual({ url: expect.stringMatching(cause) });
});

describe.each([
  ['email', {}, (address) => `mailto:${address}`],
  ['contact', { company: 'Oak' }, (address) => expect.stringContaining(`\nEMAIL:${address}\r`)],
])('the address in a code of type %s', (type, rest, payloadOf) => {
  test.each([
    [`${PERSIAN}@example.org`],
    [`info@${SINHALA}.example`],
    ["o'neil+bay.4@mail.example.org"],
    ['mailto:a%2Bb@example.org', 'a+b@example.org'],
    ['mailto: info@example.org\u200F', 'info@example.org'],
  ])('%j is encoded', (email, address = email) => {
    expect(check(type, { ...rest, email }).code.payload).toEqual(payloadOf(address));
  });

  test.each([
    ['mailto:ann@example.org?subject=Hi', 'only the address'],
    ['ann@example.org?subject=Hi', 'only the address'],
    ['mailto:?to=ann@example.org', 'only the address'],
    ['(ann@example.org)', 'such as'],
    ['“ann@example.org', 'such as'],
    ['ann..b@example.org', 'such as'],
    ['.ann@example.org', 'such as'],
    ['ann@example.org.', 'such as'],
    ['ann@example.org/', 'such as'],
    ['mailto:ann%@example.org', 'such as'],
  ])('%j is refused', (email, cause) => {
    const { problems } = check(type, { ...rest, email });
    expect(problems).toEqual({ email: expect.stringMatching(cause) });
  });
});

describe('Wi-Fi details that may be a slip are encoded as typed, with a hint', () => {
  test.each([
    [{ ssid: 'Yard ' }, { ssid: 'space' }],
    [{ password: '\u00A0green-gate' }, { password: 'space' }],
    [{ ssid: 'Yard\u200E' }, { ssid: 'hidden' }],
    [{ ssid: '\uFEFFYard' }, { ssid: 'hidden' }],
    [{ password: 'green\u200Bgate' }, { password: 'hidden' }],
    [{ password: 'gate-41' }, { password: 'at least 8' }],
    [{ password: 'gate5', security: 'WEP' }, {}],
    [{ ssid: 'Back yard 👩‍🔧' }, {}],
    [{ ssid: PERSIAN }, {}],
  ])('%j', (typed, causes) => {
    const fields = { ssid: 'Yard', security: 'WPA', password: 'green-gate', ...typed };
    const { code, hints } = check('wifi', fields);
    expect(code.payload).toBe(`WIFI:T:${fields.security};S:${fields.ssid};P:${fields.password};;`);
    expect(Object.keys(hints)).toEqual(Object.keys(causes));
    for (const [name, cause] of Object.entries(causes)) expect(hints[name]).toMatch(cause);
  });
});
