// Settings.
export default {
  settings: {
    appearance: 'Appearance',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
    duplicates: 'Duplicates',
    alertHint: 'An amber toast and a long buzz. Repeats are recorded either way.',
    anyTimeHint: '“Any time” flags every code that is still in history.',
    scanning: 'Scanning',
    vibrate: 'Vibration',
    vibrateHint: 'A short buzz for a scan, a long one for a duplicate',
    sound: 'Sound',
    soundHint: 'One tone for a scan, another for a duplicate',
    thumbnails: 'Save thumbnails',
    thumbnailsHint: 'A small photo of each code',
    location: 'Save location on scans',
    locationHint: 'Coordinates are kept with each scan, on this device',
    locationDenied: 'Location access is denied. Allow it in the device’s settings.',
    formats: 'Formats to read',
    formatsHint: 'Turn formats off when a label carries several codes.',
    lastFormat: 'At least one format must stay on.',
    history: 'Your history',
    exportAll: 'Export all history',
    deleteAll: 'Delete all history',
    deleteAllTitle: 'Delete all history?',
    deleteAllMessage:
      'This deletes {scans} in {sessions}, with their photos. Created codes and settings stay.',
    deleteAllAgainTitle: 'Delete for good?',
    deleteAllAgainMessage: 'History is in no backup. Unless you exported it, it cannot come back.',
    deleteAllFinal: 'Delete everything',
    deletedAll: 'History deleted',
    about: 'About and privacy',
    privacy:
      'No network is used. There are no ads, no accounts and no tracking. Your data leaves this device only when you share, copy or save it.',
    backup:
      'History is in no backup and does not move to a new phone, so an export is your only copy.',
    androidReader:
      'Codes are read on the device by Google’s ML Kit. This app has no internet permission.',
    version: '{name} {version}',
  },
};
