// Whether this screen is the one in front of the user.
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange) {
  const listener = AppState.addEventListener('change', onChange);
  return () => listener.remove();
}

export function useIsScreenActive() {
  const inForeground = useSyncExternalStore(
    subscribe,
    () => AppState.currentState !== 'background',
  );
  return useIsFocused() && inForeground;
}
