// Follows the browser's position. expo-location's own watch mixes up two ids, and so stops itself.
import { POSITION } from '../constants/durations';

export async function watchPosition(_, onPosition) {
  let coords = null;
  const report = () => coords && onPosition({ coords, timestamp: Date.now() });
  // A browser reports only changes, so a fix holds until the next one, or an error.
  const repeating = setInterval(report, POSITION.oldestFix / 2);
  const id = navigator.geolocation.watchPosition(
    (position) => {
      ({ coords } = position);
      report();
    },
    () => (coords = null),
    { enableHighAccuracy: true },
  );
  return {
    remove() {
      clearInterval(repeating);
      navigator.geolocation.clearWatch(id);
    },
  };
}
