// What is said once about an extra that keeps failing. The keys are those of constants/extras.js.
export default {
  extras: {
    photo: 'Photos cannot be taken right now. Scans are saved without them.',
    position: 'No position can be found. Scans are saved without a place.',
    positionWatch: 'The position cannot be followed, so some scans may get no place.',
    placeWrite: 'Places cannot be stored. Scans are saved without them.',
    vibration: 'Vibration is not working. Watch the screen for repeats.',
    sound: 'Sound is not working. Watch the screen for repeats.',
    keepAwake: 'The screen cannot be kept on, so it may lock while you scan.',
    fileRemoval:
      'A deleted image is still on this device. The app will try again when it next starts.',
    temporaryFiles: 'Temporary files cannot be removed, and may take up space.',
    counter: 'The counter cannot be brought up to date.',
    unfinishedWork:
      'An earlier change to history is not finished. The app will try again when it next starts.',
  },
};
