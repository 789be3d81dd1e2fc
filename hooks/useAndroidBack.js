// Takes over Android's back button while `active`.
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

export function useAndroidBack(active, onBack) {
  useEffect(() => {
    if (!active || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack?.();
      return true;
    });
    return () => listener.remove();
  }, [active, onBack]);
}
