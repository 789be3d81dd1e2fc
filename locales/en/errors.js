// Failures, and what helps.
export default {
  errors: {
    noAnswer: 'The device did not answer in time. Try again.',
    storageFull: 'Device storage is full. Free some space and try again.',
    textTooLong: 'This session is too long to share as text. Share it as CSV.',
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
  startup: {
    failed: 'History could not be opened',
    untouched: 'Nothing has been deleted. {cause}',
    otherTab: 'The app is open in another tab. Close that tab and retry.',
    newer: 'It was saved by a newer version of this app. Update the app to open it.',
  },
};
