import { webLink } from '../../utils/links';

test.each([
  [' HTTPS://Example.org/100% ', 'example.org', 'https://example.org/100%'],
  [
    'https://example.org/Shared Docs/plan 2.pdf',
    'example.org',
    'https://example.org/Shared%20Docs/plan%202.pdf',
  ],
  ['www.example.org/a', 'www.example.org', 'https://www.example.org/a'],
  ['WWW.EXAMPLE.ORG:8080?q=a b', 'www.example.org:8080', 'https://www.example.org:8080/?q=a%20b'],
  ['https://bank.example@other.example/', 'other.example', 'https://bank.example@other.example/'],
  ['https://other.example\\@bank.example', 'other.example', 'https://other.example/@bank.example'],
])('%j opens %s', (text, host, href) => {
  expect(webLink(text)).toEqual({ host, href });
});

test.each([
  'sms:123?body=100%',
  'javascript:alert(1)',
  'file:///x',
  'https://',
  'www.',
  'example.org',
  'www.orders@example.org',
  'https://example.org and more',
  'https://bank.example @other.example',
  'www.example.org is our site',
  'https://example.org/a\nSecond line',
  'https://exam\tple.org',
])('%j is only text', (text) => {
  expect(webLink(text)).toBeNull();
});
