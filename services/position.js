// The device's position.
import * as Location from 'expo-location';

import { bestEffort } from '../utils/bestEffort';

// High accuracy means GPS, which works offline. Android's settings dialog would cover the scanner.
const OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

const toFix = (position) =>
  position && {
    latitude: position.coords.latitude,
    longitude: position.coords.longitude,
    accuracyM: position.coords.accuracy,
  };

export const position = {
  isAllowed: async () => (await Location.getForegroundPermissionsAsync()).granted,

  ask: async () => (await Location.requestForegroundPermissionsAsync()).granted,

  lastKnown: async (maxAge) => toFix(await Location.getLastKnownPositionAsync({ maxAge })),

  // Without maximumAge, a browser may answer with a fix of any age.
  current: async () => toFix(await Location.getCurrentPositionAsync({ ...OPTIONS, maximumAge: 0 })),

  /** Keeps the last known fix fresh, also for someone standing still. Returns how to stop. */
  watch() {
    const watching = bestEffort('positionWatch', async () => {
      if (!(await position.isAllowed())) return null;
      return Location.watchPositionAsync({ ...OPTIONS, distanceInterval: 0 }, () => {});
    });
    return () => bestEffort('release', async () => (await watching)?.remove());
  },
};
