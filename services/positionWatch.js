// Follows the device's position.
import { watchPositionAsync } from 'expo-location';

/** Resolves to `{ remove }`. Without `distanceInterval`, Android is silent for the first 50 m. */
export const watchPosition = (options, onPosition) =>
  watchPositionAsync({ ...options, distanceInterval: 0 }, onPosition);
