// The device's position.
import * as Location from 'expo-location';

import { watchPosition } from './positionWatch';
import { POSITION } from '../constants/durations';
import { withTimeout } from '../utils/async';
import { bestEffort } from '../utils/bestEffort';

// High accuracy means GPS, which works offline. Android's settings dialog would cover the scanner.
const OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
// Otherwise a browser may answer with a fix of any age, and keeps the request open for ever.
const BROWSER_OPTIONS = { maximumAge: 0, timeout: POSITION.timeout };

const toFix = (position) =>
  position && {
    latitude: position.coords.latitude,
    longitude: position.coords.longitude,
    accuracyM: position.coords.accuracy,
  };

let watched = null;
let askedSinceAllowed = false;

function noteAnswer({ granted }) {
  if (granted) askedSinceAllowed = false;
  return granted;
}

export const position = {
  isAllowed: async () => noteAnswer(await Location.getForegroundPermissionsAsync()),

  async ask() {
    askedSinceAllowed = true;
    return noteAnswer(await Location.requestForegroundPermissionsAsync());
  },

  /**
   * Asks again if "Allow once" has lapsed, and resolves to whether there is access. Android reports
   * a lapse as a denial, so a denial that the user `wasTold` about is left alone.
   */
  async renew(wasTold) {
    const answer = await Location.getForegroundPermissionsAsync();
    if (noteAnswer(answer)) return true;
    const lapsed = answer.status === 'undetermined' || (answer.canAskAgain && !wasTold);
    return lapsed && !askedSinceAllowed ? position.ask() : false;
  },

  /** The newest fix that the watch or the system has, if it is at most `maxAge` old. */
  async lastKnown(maxAge) {
    const known = await bestEffort('afterFailure', () =>
      Location.getLastKnownPositionAsync({ maxAge }),
    );
    // The gap is negative after the clock was set back.
    const isRecent = watched && Math.abs(Date.now() - watched.timestamp) <= maxAge;
    return toFix(isRecent && !(known?.timestamp > watched.timestamp) ? watched : known);
  },

  current: async () =>
    toFix(await Location.getCurrentPositionAsync({ ...OPTIONS, ...BROWSER_OPTIONS })),

  /** Keeps the last known fix fresh, also for someone standing still. Returns how to stop. */
  watch() {
    const starting = watchPosition(OPTIONS, (latest) => (watched = latest));
    bestEffort('positionWatch', () => withTimeout(() => starting));
    return () => bestEffort('release', async () => (await starting).remove());
  },
};
