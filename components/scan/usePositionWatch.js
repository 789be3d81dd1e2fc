// Watches the position while tagging is on, and follows access to it as that lapses and returns.
import { useEffect, useRef, useState } from 'react';

import { useScannerState } from '../../contexts/CoreContext';
import { useSetting, useSettingsStore } from '../../contexts/SettingsContext';
import { position } from '../../services/position';
import { bestEffort } from '../../utils/bestEffort';

export function usePositionWatch() {
  const { change, getState } = useSettingsStore();
  const tagging = useSetting('locationTagging');
  const lastScanId = useScannerState((state) => state.lastScan?.id);
  const [allowed, setAllowed] = useState(false);
  const opening = useRef(true);

  useEffect(() => {
    if (!tagging) return;
    // Only opening Scan may ask: a system dialog must not come up between two scans.
    const check = opening.current
      ? () => position.renew(getState().locationBannerShown)
      : position.isAllowed;
    opening.current = false;
    bestEffort('permission', check).then((granted) => {
      setAllowed(granted === true);
      // The next loss of access is told again.
      if (granted && getState().locationBannerShown) change({ locationBannerShown: false });
    });
  }, [tagging, lastScanId, change, getState]);

  useEffect(() => {
    if (!tagging || !allowed) return undefined;
    const stop = position.watch();
    return () => void stop();
  }, [tagging, allowed]);
}
