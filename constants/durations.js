// Every duration in the app, in milliseconds, grouped by purpose.
const SECOND = 1000;
const MINUTE = 60 * SECOND;

export const READING = {
  debounce: 1500,
  longestFrozenPause: 30 * SECOND,
  // The codes of one frame arrive singly, in any order, within this time.
  sameFrame: 15,
  heartbeat: 200,
  longestBeat: 400,
  sessionIdle: 10 * MINUTE,
  screenAwake: 5 * MINUTE,
};

export const AIMING = {
  rivals: 300,
  nearest: 300,
  crosshair: 250,
  longestStep: 150,
  // Longer than the 500 ms for which expo-camera drops the events of a code that is held still.
  away: 600,
  hint: SECOND,
};

export const STILLS = { latestStart: 700, steadyInBrowser: 90, timeout: 5 * SECOND };

export const POSITION = { freshFix: 5 * SECOND, oldestFix: 60 * SECOND, timeout: 5 * SECOND };

export const PREVIEW = { pause: 150, perCharacter: 1, longestPause: 700 };

export const TIMEOUTS = {
  cameraStart: 5 * SECOND,
  lateSightings: SECOND,
  databaseOpen: 15 * SECOND,
  settings: 2 * SECOND,
  deviceCall: 10 * SECOND,
  shareSheet: 1500,
};

export const TOAST = { fresh: 5 * SECOND, warningHold: 2 * SECOND, addOneHold: SECOND };

export const DISPLAY = {
  doubleTap: 350,
  toastEntrance: 200,
  duplicateFlash: 1200,
  notice: 3500,
  progressDelay: 300,
  searchDelay: 200,
};
