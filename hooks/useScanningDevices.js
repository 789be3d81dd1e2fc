// What runs beside a working camera: the screen stays awake, the position fresh, the tones loaded.
import { useEffect } from 'react';

import { READING } from '../constants/durations';
import { useScannerState } from '../contexts/CoreContext';
import { useSetting } from '../contexts/SettingsContext';
import { position } from '../services/position';
import { keepScreenAwake } from '../services/screenAwake';
import { prepareTones } from '../services/tones';
import { attempt } from '../utils/deadline';
import { useRecent } from './useRecent';

export function useScanningDevices() {
  const lastScanId = useScannerState((state) => state.lastScanId);
  const inUse = useRecent(lastScanId, READING.screenAwake);
  useEffect(() => {
    if (!inUse) return undefined;
    const letGo = keepScreenAwake();
    return () => void letGo();
  }, [inUse]);

  const tagging = useSetting('locationTagging');
  useEffect(() => {
    if (!tagging) return undefined;
    const stop = position.watch();
    return () => void stop();
  }, [tagging]);

  const sound = useSetting('sound');
  useEffect(() => {
    if (sound) attempt(prepareTones);
  }, [sound]);
}
