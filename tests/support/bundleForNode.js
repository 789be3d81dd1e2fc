// Node cannot load the app's extensionless modules, so a script that needs them is bundled first.
const path = require('node:path');

const { buildSync } = require('esbuild');

/** Returns the path of a CommonJS bundle of `entry`, which is relative to the project. */
exports.bundleForNode = function bundleForNode(entry) {
  const outfile = path.resolve('node_modules/.cache/node-bundles', entry);
  buildSync({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    external: ['node-sqlite3-wasm', '@playwright/test', 'bwip-js', 'esbuild'],
    alias: { 'expo-file-system': './tests/support/expoFileSystem.js' },
    logLevel: 'error',
  });
  return outfile;
};
