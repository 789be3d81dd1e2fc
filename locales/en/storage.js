// Opening history, rescuing it, and deleting all of it.
export default {
  storage: {
    jobs: {
      opening: 'Preparing history',
      rescuing: 'Rescuing history',
      erasing: 'Deleting history',
    },
    jobHint: 'If you close the app, this continues at its next start.',
    percent: '{percent}%',

    rescue: 'Rescue history',
    rescueHint: 'Checks for damage and saves what it can',
    rescueFailed: 'Could not rescue history',
    sound: 'No damage found',
    soundMessage: 'All of your history can be read, so nothing was changed.',
    rescuedList: 'Rescued list',
    rescued: {
      title: 'History rescued',
      scans: { one: '1 scan was kept.', other: '{count} scans were kept.' },
      lostScans: {
        one: 'At least 1 scan could not be read.',
        other: 'At least {count} scans could not be read.',
      },
      remadeSessions: {
        one: '1 session has lost any name or list that it had.',
        other: '{count} sessions have lost any name or list that they had.',
      },
      incompleteLists: {
        one: '1 list is incomplete: import it again.',
        other: '{count} lists are incomplete: import them again.',
      },
      codes: { one: '1 created code was kept.', other: '{count} created codes were kept.' },
      setAside: 'The damaged file stays on this device until you delete all history.',
    },

    erase: 'Delete all history',
    eraseTitle: 'Delete all history?',
    eraseSize: '{scans} in {sessions}',
    eraseUnknownSize: 'every scan and session',
    eraseMessage: 'This deletes {size}, all photos and all lists. Created codes and settings stay.',
    eraseAgainTitle: 'Delete for good?',
    eraseAgainMessage: 'Only a file from “Back up everything” can bring it back.',
    eraseFinal: 'Delete everything',
    erased: 'History deleted',
    nothingToErase: 'There is no history to delete.',
    eraseUnfinished:
      'History is deleted, but traces of it are still on this device. The app will try again when it next starts.',
  },
};
