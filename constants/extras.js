// The work that may fail without stopping a scan, and after how many failures in a row the user is
// told. Each one that is told has its text in locales/en/extras.js.
const NEVER = Infinity;

export const EXTRAS = {
  photo: 3,
  position: 3,
  positionWatch: 1,
  placeWrite: 3,
  vibration: 3,
  sound: 3,
  keepAwake: 3,
  fileRemoval: 1,
  temporaryFiles: 3,
  counter: 3,
  unfinishedWork: 1,

  // The caller shows a state or an error of its own for these.
  permission: NEVER,
  cameraCheck: NEVER,
  settings: NEVER,
  sessionExpiry: NEVER,
  shareSheet: NEVER,
  afterFailure: NEVER,

  // The user can neither notice nor mend these.
  release: NEVER,
  reserve: NEVER,
  systemTheme: NEVER,
  wakeLock: NEVER,
};
