// What runs beside a working camera: the screen stays awake, the position fresh, the tones loaded.
import { useEffect } from 'react';

import { usePositionWatch } from './usePositionWatch';
import { READING } from '../../constants/durations';
import { useScannerState } from '../../contexts/CoreContext';
import { useSetting } from '../../contexts/SettingsContext';
import { useChangedWithin } from '../../hooks/useChangedWithin';
import { keepScreenAwake } from '../../services/screenAwake';
import { prepareTones } from '../../services/tones';
import { bestEffort } from '../../utils/bestEffort';

export function useScanningDevices() {
  const lastScanId = useScannerState((state) => state.lastScan?.id);
  const inUse = useChangedWithin(lastScanId, READING.screenAwake);
  useEffect(() => {
    if (!inUse) return undefined;
    const release = keepScreenAwake();
    return () => void release();
  }, [inUse]);

  usePositionWatch();

  const sound = useSetting('sound');
  useEffect(() => {
    if (sound) bestEffort('sound', prepareTones);
  }, [sound]);
}
