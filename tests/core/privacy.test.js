// "Nothing leaves the phone", checked on the native projects that Expo really generates.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { CODES_FOLDER, THUMBNAILS_FOLDER } from '../../utils/filePaths';

const project = fs.mkdtempSync(path.join(os.tmpdir(), 'prebuild-'));
const read = (file) => fs.readFileSync(path.join(project, file), 'utf8');
const manifest = (build) => read(`android/app/src/${build}/AndroidManifest.xml`);

function permissions(xml) {
  const tags = xml.match(/<uses-permission[^>]*>/g) ?? [];
  const names = (list) => list.map((tag) => tag.match(/android\.permission\.(\w+)/)[1]).sort();
  const isRemoval = (tag) => tag.includes('tools:node="remove"');
  return {
    asked: names(tags.filter((tag) => !isRemoval(tag))),
    removed: names(tags.filter(isRemoval)),
  };
}

beforeAll(() => {
  for (const entry of ['package.json', 'app.config.js', 'assets', 'plugins']) {
    fs.cpSync(entry, path.join(project, entry), { recursive: true });
  }
  fs.symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'), 'junction');
  execFileSync(process.execPath, [path.resolve('scripts/expo.mjs'), 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, CI: '1' },
    stdio: 'pipe',
  });
});
afterAll(() => fs.rmSync(project, { recursive: true }));

test("Android's release build asks for these permissions and no others, libraries included", () => {
  const libraries = execFileSync(process.execPath, [
    'node_modules/expo/bin/autolinking',
    'resolve',
    '--platform',
    'android',
    '--json',
  ]);
  const folders = JSON.parse(libraries).modules.flatMap((module) =>
    module.projects.map(({ sourceDir }) => sourceDir),
  );
  const direct = Object.keys(JSON.parse(read('package.json')).dependencies).map(
    (name) => `node_modules/${name}/android`,
  );
  const libraryManifests = [...folders, ...direct]
    .map((folder) => path.join(folder, 'src/main/AndroidManifest.xml'))
    .filter(fs.existsSync)
    .map((file) => fs.readFileSync(file, 'utf8'));
  expect(libraryManifests.length).toBeGreaterThan(20);

  const { asked, removed } = permissions(
    [manifest('release'), manifest('main'), ...libraryManifests].join(''),
  );
  expect([...new Set(asked)].filter((name) => !removed.includes(name))).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(removed).toEqual(
    expect.arrayContaining(['INTERNET', 'RECORD_AUDIO', 'READ_MEDIA_IMAGES']),
  );
});

test('development builds keep INTERNET, to reach Metro', () => {
  const { asked, removed } = permissions(manifest('main') + manifest('debug'));
  expect([asked.includes('INTERNET'), removed.includes('INTERNET')]).toEqual([true, false]);
});

test('Android has no cloud backup and no device transfer', () => {
  expect(manifest('main')).toMatch('android:allowBackup="false"');
  expect(manifest('main')).toMatch('android:dataExtractionRules="@xml/no_backup"');
  for (const section of ['cloud-backup', 'device-transfer']) {
    const [rules] = read('android/app/src/main/res/xml/no_backup.xml').match(
      new RegExp(`<${section}>[^]*</${section}>`),
    );
    for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
      expect(rules).toMatch(`<exclude domain="${domain}" path="." />`);
    }
  }
});

test('iOS keeps its data folders out of iCloud, and runs nothing in the background', () => {
  const delegate = read('ios/OfflineScanner/AppDelegate.swift');
  expect(delegate).toMatch(`["SQLite", "${THUMBNAILS_FOLDER}", "${CODES_FOLDER}"]`);
  // iOS finishes this method before it connects a scene, and the scene starts the JavaScript.
  const [launch] = delegate.match(/didFinishLaunchingWithOptions launchOptions[^]*?\n {2}\}/);
  expect(launch).toMatch(/isExcludedFromBackup = true[^]*ExpoReactNativeFactory\(/);

  const info = read('ios/OfflineScanner/Info.plist');
  expect(info).toMatch('NSPhotoLibraryAddUsageDescription');
  expect(info).not.toMatch(/UIBackgroundModes|NSLocationAlways|UIFileSharingEnabled/);
});

test('iOS starts the app from a scene, without which iOS 27 asserts at launch', () => {
  expect(read('ios/OfflineScanner/Info.plist')).toMatch(
    /UIApplicationSceneManifest[^]*<string>EXExpoAppSceneDelegate</,
  );
  const delegate = read('ios/OfflineScanner/AppDelegate.swift');
  expect(delegate).toMatch('ExpoReactNativeFactoryProvider');
  expect(delegate).not.toMatch('startReactNative');
});
