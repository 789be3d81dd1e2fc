// Marks the app's data folders as excluded from iCloud backup at each launch. Expo has no call for it.
const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    let delegate = ReactNativeDelegate()';

// expo-sqlite's folder, then the two of utils/filePaths.js. AsyncStorage excludes itself.
const SWIFT = `    let documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    for name in ["SQLite", "thumbnails", "codes"] {
      var folder = documents.appendingPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }

`;

module.exports = (config) =>
  withAppDelegate(config, (modded) => {
    const { contents } = modded.modResults;
    if (!contents.includes(ANCHOR)) {
      throw new Error('AppDelegate.swift has changed, so history would be backed up to iCloud.');
    }
    if (!contents.includes(SWIFT))
      modded.modResults.contents = contents.replace(ANCHOR, SWIFT + ANCHOR);
    return modded;
  });
