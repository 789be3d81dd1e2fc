// The camera's zoom, by pinch and by one button.
import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { MOST_MAGNIFICATION, zoomFor } from '../Viewfinder/zoomScale';

const BUTTON_MAGNIFICATION = 2;
// A pinch that ends this close to no zoom was meant to undo it.
const LEAST_ZOOMED = 1.1;

/** `zoom` is for CameraStage, and `pinch` for a GestureDetector around it. */
export function useZoom() {
  const [magnification, setMagnification] = useState(1);
  const zoomed = magnification >= LEAST_ZOOMED;

  const pinch = useMemo(
    () =>
      Gesture.Pinch()
        .withTestId('camera-pinch')
        .runOnJS(true)
        .onChange(({ scaleChange }) =>
          setMagnification((last) => Math.min(Math.max(last * scaleChange, 1), MOST_MAGNIFICATION)),
        ),
    [],
  );

  return {
    zoom: zoomed ? zoomFor(magnification) : 0,
    zoomed,
    toggle: () => setMagnification(zoomed ? 1 : BUTTON_MAGNIFICATION),
    pinch,
  };
}
