// Settings.
export default {
  settings: {
    appearance: 'Appearance',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
    duplicates: 'Duplicates',
    alertHint: 'Amber, with its own buzz and tone. Repeats are recorded either way.',
    scanning: 'Scanning',
    vibrate: 'Vibration',
    vibrateHint: 'A different buzz for saved, seen before, duplicate and not on list',
    sound: 'Sound',
    soundHint: 'A different tone for saved, seen before, duplicate and not on list',
    thumbnails: 'Save thumbnails',
    thumbnailsHint: 'A small photo of each code',
    location: 'Save location on scans',
    locationHint: 'Coordinates are kept with each scan, on this device',
    locationDenied: 'Location access is denied. Allow it in the device’s settings.',
    formats: 'Formats to read',
    formatsHint:
      'Turn off the formats that you never use. To pick one code on a label with several, aim at it: “On the crosshair” in Scan options is the most exact.',
    lastFormat: 'At least one format must stay on.',
    history: 'Your history',
    exportAll: 'Export all history',
    about: 'About and privacy',
    privacy:
      'No network is used. There are no ads, no accounts and no tracking. Your data leaves this device only when you share, copy or save it.',
    backup:
      'Nothing is in a cloud backup or moves to a new phone by itself, so the file from Back up everything is your only copy.',
    androidReader:
      'Codes are read on the device by Google’s ML Kit. This app has no internet permission.',
    version: '{name} {version}',
  },
};
