// The lint rules that keep app code offline, layered and within what a phone can run.
import { spawnSync } from 'node:child_process';

/** The lines of `lines` that a restriction refuses, when they are the content of `file`. */
function refusedIn(file, lines) {
  const { stdout } = spawnSync(
    process.execPath,
    ['node_modules/eslint/bin/eslint.js', '--format', 'json', '--stdin', '--stdin-filename', file],
    { input: lines.join('\n'), encoding: 'utf8' },
  );
  return JSON.parse(stdout)[0]
    .messages.filter(({ ruleId }) => /^no-(restricted-|console)/.test(ruleId))
    .map(({ line }) => lines[line - 1]);
}

const LEAKS = ["fetch('/');", "new WebSocket('/');", "globalThis.fetch('/');", "console.log('a');"];
const MISSING_ON_HERMES = [
  '[2, 1].toSorted();',
  'Object.groupBy([], String);',
  'Map.groupBy([], String);',
  'Array.fromAsync([]);',
  'new Intl.Segmenter();',
  "Buffer.from('a');",
  "globalThis.Buffer.from('a');",
  "new Worker('a');",
  'new Blob([new Uint8Array(1)]);',
  "new CompressionStream('gzip');",
  "new DecompressionStream('gzip');",
  'WebAssembly.validate();',
  "new TextDecoder('windows-1252');",
  'new TextDecoder(String(1));',
];
const ON_HERMES = [
  '[2, 1].sort();',
  'new TextDecoder();',
  "new TextDecoder('utf-8', { fatal: true });",
];
const ALL = [...LEAKS, ...MISSING_ON_HERMES, ...ON_HERMES];

test('app code may not reach the network, log, or use what Hermes lacks', () => {
  expect(refusedIn('screens/Probe.js', ALL)).toEqual([...LEAKS, ...MISSING_ON_HERMES]);
});

test('a browser twin may use what Hermes lacks, and stays offline', () => {
  expect(refusedIn('services/probe.web.js', ALL)).toEqual(LEAKS);
});

test('the core imports no React, no Expo and no device', () => {
  const imports = ["import 'react';", "import 'expo-camera';", "import '../services/files';"];
  expect(refusedIn('scanning/probe.js', imports)).toEqual(imports);
});
