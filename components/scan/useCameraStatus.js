// Connects one mounting of the camera to the scanner, and tells how the camera is doing.
import { useEffect, useMemo, useRef, useState } from 'react';

import { TIMEOUTS } from '../../constants/durations';
import { useCore } from '../../contexts/CoreContext';
import { deviceClock } from '../../services/clock';

/** `status` is 'starting', 'ready' or 'unavailable'. The handlers never change. */
export function useCameraStatus() {
  const { scanner } = useCore();
  const [status, setStatus] = useState('starting');
  const cameraRef = useRef(null);
  const linked = useRef(false);
  const faultAt = useRef(-Infinity);

  useEffect(() => {
    // Android reports no error for a camera that another app holds. It just never gets ready.
    const timer = setTimeout(
      () => setStatus((now) => (now === 'starting' ? 'unavailable' : now)),
      TIMEOUTS.cameraStart,
    );
    return () => {
      clearTimeout(timer);
      linked.current = false;
      scanner.setCamera(null);
    };
  }, [scanner]);

  const handlers = useMemo(() => {
    function link(ready) {
      if (!cameraRef.current) return;
      linked.current = ready;
      scanner.setCamera(ready ? cameraRef.current : null);
      setStatus(ready ? 'ready' : 'unavailable');
    }
    return {
      onView: scanner.setView,
      onLooking: scanner.noteLooking,
      onReady: () => link(true),
      onFault() {
        faultAt.current = deviceClock.monotonic();
        link(false);
      },
      onSighting(event) {
        // iOS reports faults that it then recovers from. A sighting proves that the camera works,
        // unless it can be from a frame before the fault.
        if (!linked.current && deviceClock.monotonic() - faultAt.current > TIMEOUTS.lateSightings) {
          link(true);
        }
        scanner.sight(event);
      },
    };
  }, [scanner]);

  return { status, cameraRef, handlers };
}
