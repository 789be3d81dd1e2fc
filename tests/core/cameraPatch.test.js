// The patch to Android's barcode reader cannot be compiled here, but it can be seen to be in place.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

import { version } from 'expo-camera/package.json';

const sourceOf = (file) =>
  readFileSync(
    `node_modules/expo-camera/android/src/main/java/expo/modules/camera/${file}`,
    'utf8',
  );

test('the installed reader reports every code of a frame, and spells bytes out', () => {
  const source = sourceOf('analyzers/BarcodeAnalyzer.kt');
  expect(source).toContain('for (barcode in barcodes) {');
  expect(source).toContain('"\\uFFFD" + value.toString(16).uppercase()');
  expect(source).not.toContain('barcodes.first()');
  expect(source.split('{')).toHaveLength(source.split('}').length);
});

test('its events have no coalescing key, with which only the last of a frame would arrive', () => {
  expect(sourceOf('ExpoCameraView.kt')).toContain(
    'private val onBarcodeScanned by EventDispatcher<BarcodeScannedEvent>()\n',
  );
});

test('the patch was made for the installed version', () => {
  expect(readdirSync('patches')).toContain(`expo-camera+${version}.patch`);
});

test('Android builds expo-camera from source, without which the patch is ignored', () => {
  const linked = execFileSync(process.execPath, [
    require.resolve('expo/bin/autolinking'),
    ...['resolve', '--platform', 'android', '--json'],
  ]);
  expect(JSON.parse(linked).configuration.buildFromSource).toEqual(['expo-camera']);
});
