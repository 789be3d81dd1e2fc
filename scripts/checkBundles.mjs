// Exports the two Hermes bundles, prints their sizes, and fails if they hold what a phone does not need.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const OUTPUT = '.expo/phone-bundles';
const BROWSER_ONLY =
  /zxing|idb-keyval|react-native-web|react-dom|bwip|assets\/samples|^(?!.*node_modules).*\.(web\.js|css)$/;
const FONTS = [
  'Inter_400Regular',
  'Inter_500Medium',
  'Inter_600SemiBold',
  'Inter_700Bold',
  'Ionicons',
];

const platforms = ['android', 'ios'];
// Expo has no Hermes compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const options = ['--source-maps', '--dump-assetmap', '--output-dir', OUTPUT, ...bytecode];
execFileSync(
  process.execPath,
  ['scripts/expo.mjs', 'export', ...platforms.flatMap((name) => ['--platform', name]), ...options],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

const readJson = (file) => JSON.parse(readFileSync(`${OUTPUT}/${file}`));
const assets = Object.values(readJson('assetmap.json'));
const faults = assets
  .filter(({ type, name }) => type === 'wasm' || (type === 'ttf' && !FONTS.includes(name)))
  .map(({ name }) => name);

for (const platform of platforms) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  faults.push(...readJson(`${bundle}.map`).sources.filter((source) => BROWSER_ONLY.test(source)));
  console.log(`${platform}: ${(statSync(`${OUTPUT}/${bundle}`).size / 1e6).toFixed(2)} MB`);
}
console.log(
  `Fonts: ${assets
    .filter(({ type }) => type === 'ttf')
    .map(({ name }) => name)
    .join(', ')}`,
);

if (faults.length > 0) {
  console.error(`The phone bundles must not hold: ${faults.join(', ')}`);
  process.exit(1);
}
