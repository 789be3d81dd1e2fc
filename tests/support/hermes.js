// Loads app code, bundled as for a phone, into a realm that has only what Hermes and Expo give it.
import fs from 'node:fs';
import vm from 'node:vm';

import { buildSync } from 'esbuild';

// A new realm already lacks Buffer, Worker, Blob, CompressionStream and Node's other globals.
const REMOVE_MISSING = `
  delete Array.prototype.toSorted;
  delete Array.fromAsync;
  delete Object.groupBy;
  delete Map.groupBy;
  delete Intl.Segmenter;
  delete globalThis.WebAssembly;
  delete globalThis.SharedArrayBuffer;
  delete globalThis.Atomics;
  globalThis.global = globalThis.window = globalThis.self = globalThis;
  globalThis.HermesInternal = {};
`;

function evaluate(entry, realm) {
  const { outputFiles } = buildSync({
    entryPoints: [entry],
    write: false,
    bundle: true,
    format: 'cjs',
    platform: 'neutral',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    // Metro leaves it out by chardet's `browser` field. Here, asking for it throws.
    external: ['fs'],
    // Metro takes this by qrcode's `browser` field.
    alias: { qrcode: 'qrcode/lib/browser.js' },
    logLevel: 'error',
  });
  const module = { exports: {} };
  vm.runInContext(`(module) => {${outputFiles[0].text}\n}`, realm, { filename: entry })(module);
  return module.exports;
}

/** Returns the exports of `entry`, which is relative to the project. */
export function loadAsOnHermes(entry) {
  const realm = vm.createContext({
    setTimeout,
    clearTimeout,
    queueMicrotask,
    performance,
    AbortController,
    TextEncoder,
    // Shared with the caller, so that bytes pass `instanceof` on both sides.
    ArrayBuffer,
    Uint8Array,
  });
  vm.runInContext(REMOVE_MISSING, realm);
  // Metro puts Expo's streams in front of the bundle.
  vm.runInContext(fs.readFileSync('node_modules/expo/virtual/streams.js', 'utf8'), realm);
  // Expo's own, which reads UTF-8 only.
  realm.TextDecoder = evaluate('./node_modules/expo/src/winter/TextDecoder.ts', realm).TextDecoder;
  return evaluate(`./${entry}`, realm);
}
