// The toast may be replaced under a finger. A press acts on the scan shown when it began.
import { useRef } from 'react';

// A browser's click comes a moment after the finger lifts.
const CLICK_DELAY = 300;

/** Returns `pressProps(action)`. */
export function usePressedScan(shown) {
  const pressed = useRef(null);
  const forgetting = useRef(null);

  return (action) => ({
    delayPressIn: 0,
    onPressIn() {
      clearTimeout(forgetting.current);
      pressed.current = shown;
    },
    onPressOut() {
      forgetting.current = setTimeout(() => (pressed.current = null), CLICK_DELAY);
    },
    onPress() {
      // A screen reader presses without a finger.
      const scan = pressed.current ?? shown;
      pressed.current = null;
      action(scan);
    },
  });
}
