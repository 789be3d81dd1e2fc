// Failures, and what helps.
export default {
  errors: {
    noAnswer: 'The device did not answer in time. Try again.',
    causes: {
      full: 'Device storage is full. Free some space and try again.',
      damaged: 'The history file is damaged. A rescue keeps all that can still be read.',
      otherTab: 'The app is open in another tab. Close that tab and retry.',
      busy: 'The history file is in use by something else. Wait a moment and try again.',
      readOnly: 'The device’s storage is read-only. Restart the device and try again.',
      memory: 'The device ran out of memory. Close other apps and try again.',
      device:
        'The device could not read or write its storage. Try again, and restart it if this goes on.',
      unknown: 'Something unexpected went wrong. Try again, and restart the app if this goes on.',
    },
    load: 'This could not be loaded',
    save: 'Not saved',
    share: 'Could not share',
    delete: 'Could not delete',
    change: 'The change was not made',
    copy: 'Could not copy',
    open: 'Could not open',
    settingsUnread: 'Some settings could not be read, so their defaults are in use.',
    settingsUnsaved: 'The setting applies now, but could not be stored for next time.',
  },
  saveFailure: {
    full: 'Device storage full — scan not saved',
    damaged: 'History is damaged — scan not saved',
    other: 'Scan not saved',
    unsaved: '{count} scans were not saved.',
    paused: 'Scanning is paused until you dismiss this.',
    freeSpace: 'Free some space, then scan again.',
  },
  startup: {
    failed: 'History could not be opened',
    untouched: 'Nothing has been deleted. {cause}',
    newer: 'It was saved by a newer version of this app. Update the app to open it.',
  },
};
