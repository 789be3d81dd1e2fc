// Ignores a second tap at the same place, so that it cannot answer what the first one opened.
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { DISPLAY } from '../../constants/durations';

const RADIUS = 22;
const useLastTap = create(() => ({ tap: null, covered: false }));

/** Call on each press. A keyboard or a screen reader presses at no place, and is never ignored. */
export function isSecondTap(event) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (!x && !y) return false;
  // The event's own time: after a slow render, two quick taps are handled far apart.
  const at = event.timeStamp;
  const { tap } = useLastTap.getState();
  const near = tap && Math.max(Math.abs(x - tap.x), Math.abs(y - tap.y)) < RADIUS;
  if (near && at - tap.at <= DISPLAY.doubleTap) return true;
  useLastTap.setState({ tap: { x, y, at }, covered: true });
  return false;
}

/** Covers the place of the last tap for that time, which also guards tabs and text fields. */
export default function DoubleTapGuard() {
  const { tap, covered } = useLastTap();
  useEffect(() => {
    const timer = setTimeout(() => useLastTap.setState({ covered: false }), DISPLAY.doubleTap);
    return () => clearTimeout(timer);
  }, [tap]);
  if (!covered) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      style={[styles.cover, { left: tap.x - RADIUS, top: tap.y - RADIUS }]}
    />
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', width: 2 * RADIUS, height: 2 * RADIUS },
});
