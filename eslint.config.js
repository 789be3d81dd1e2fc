const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const TOOLING = ['*.config.js', 'plugins/**', 'scripts/**', 'tests/**', 'bench/**'];
const OFFLINE = 'Nothing leaves the phone: app code makes no network call.';
const NETWORK_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'WebTransport',
  'RTCPeerConnection',
];
const NETWORK_METHODS = [
  ...NETWORK_GLOBALS,
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'geocodeAsync',
  'reverseGeocodeAsync',
  'prefetch',
];
const NETWORK_IMPORTS = {
  regex: '^(expo/fetch|expo-file-system/legacy|(node:)?(https?|net))$',
  message: OFFLINE,
};

// These work in Node and in the browser, so no test would notice them.
const NOT_ON_PHONES = "Hermes, the phones' JavaScript engine, does not have this.";
const MISSING_GLOBALS = [
  'Buffer',
  'Worker',
  'Blob',
  'CompressionStream',
  'DecompressionStream',
  'WebAssembly',
];
const MISSING_SYNTAX = [
  'MemberExpression[property.name="toSorted"]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name="Array"][property.name="fromAsync"]',
  'MemberExpression[object.name="Intl"][property.name="Segmenter"]',
  `MemberExpression[object.name=/^(globalThis|global|window)$/][property.name=/^(${MISSING_GLOBALS.join('|')})$/]`,
  // Expo's TextDecoder reads UTF-8 only.
  'NewExpression[callee.name="TextDecoder"][arguments.length>0]:not([arguments.0.value=/^utf-?8$/i])',
];

const restricted = (names, message) => names.map((name) => ({ name, message }));

/** Limits the imports of a folder, as docs/architecture.md lays them out. */
const layer = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [NETWORK_IMPORTS, ...patterns] }] },
});
const notFrom = (...names) => ({
  regex: `^(\\.\\./)+(${names.join('|')})(/|$)`,
  message: 'This folder may not import that one: see docs/architecture.md.',
});
const PLAIN = {
  regex: '^(react|expo|@expo|@react|@shopify|@tanstack|zustand$)',
  message: 'The core is plain JavaScript: it is given its devices.',
};
const INTERFACE = ['app', 'screens', 'components', 'contexts', 'hooks'];
const PARTS = ['scanning', 'history', 'lists', 'exchange', 'creating', 'database'];
const BELOW_INTERFACE = ['core', ...PARTS, 'services'];
const QUERY_KEYS = {
  regex: '/useStoreQuery$|^@tanstack/',
  message: 'Each query has a named hook.',
};

module.exports = defineConfig([
  { ignores: ['dist/', 'android/', 'ios/', '.expo/', 'test-results/'] },
  expo,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-undef': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    ignores: TOOLING,
    rules: {
      // Scanned text is never logged.
      'no-console': 'error',
      'no-restricted-globals': ['error', ...restricted(NETWORK_GLOBALS, OFFLINE)],
      'no-restricted-properties': [
        'error',
        ...NETWORK_METHODS.map((property) => ({ property, message: OFFLINE })),
      ],
      'no-restricted-imports': ['error', { patterns: [NETWORK_IMPORTS] }],
    },
  },
  {
    ignores: [...TOOLING, '**/*.web.js'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...restricted(NETWORK_GLOBALS, OFFLINE),
        ...restricted(MISSING_GLOBALS, NOT_ON_PHONES),
      ],
      'no-restricted-syntax': [
        'error',
        ...MISSING_SYNTAX.map((selector) => ({ selector, message: NOT_ON_PHONES })),
      ],
    },
  },
  layer(['app/**'], notFrom('hooks', 'core', ...PARTS, 'services')),
  layer(['screens/**'], notFrom('app'), QUERY_KEYS),
  layer(['components/**'], notFrom('app', 'screens')),
  { ...layer(['components/**'], notFrom('app', 'screens'), QUERY_KEYS), ignores: ['**/use*.js'] },
  layer(['contexts/**', 'hooks/**'], notFrom('app', 'screens', 'components')),
  layer(['core/**'], PLAIN, notFrom(...INTERFACE, 'services')),
  layer(
    [...PARTS, 'utils'].map((name) => `${name}/**`),
    PLAIN,
    notFrom(...INTERFACE, ...BELOW_INTERFACE),
  ),
  layer(['services/**'], notFrom(...INTERFACE, 'core', ...PARTS)),
  { files: TOOLING, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
