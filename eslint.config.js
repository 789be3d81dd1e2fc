const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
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

/** Limits the imports of a folder, as docs/architecture.md lays them out. */
const layer = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [NETWORK_IMPORTS, ...patterns] }] },
});
const notFrom = (...names) => ({
  regex: `^\\.\\./(${names.join('|')})(/|$)`,
  message: 'This folder is in a lower layer.',
});
const PLAIN = {
  regex: '^(react|expo|@expo|@react|@shopify|@tanstack|zustand$)',
  message: 'The core is plain JavaScript: it is given its devices.',
};
const INTERFACE = ['app', 'screens', 'components', 'contexts', 'hooks'];
const CORE = ['scanning', 'history', 'database'];

module.exports = defineConfig([
  { ignores: ['dist/', 'android/', 'ios/', '.expo/', 'test-results/'] },
  expo,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-undef': 'error',
    },
  },
  {
    ignores: TOOLING,
    rules: {
      // Scanned text is never logged.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: OFFLINE })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_METHODS.map((property) => ({ property, message: OFFLINE })),
      ],
      'no-restricted-imports': ['error', { patterns: [NETWORK_IMPORTS] }],
    },
  },
  layer(
    [...CORE, 'utils'].map((name) => `${name}/**`),
    PLAIN,
    notFrom(...INTERFACE, ...CORE, 'services'),
  ),
  layer(['services/**'], notFrom(...INTERFACE, ...CORE)),
  layer(['contexts/**', 'hooks/**'], notFrom('app', 'screens', 'components')),
  { files: TOOLING, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
