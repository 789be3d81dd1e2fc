// The one wrapper around the camera. It reports sightings, readiness and faults, and takes stills.
import { CameraView } from 'expo-camera';
import { memo, useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { READING } from '../../constants/durations';
import { cameraTypesFor } from '../../scanning/normalise';
import { bestEffort } from '../../utils/bestEffort';

// Small enough to be quick, and the same shape as the frames that are analysed.
const PICTURE_SIZE = Platform.select({ ios: '1920x1080', android: '1600x1200' });

/**
 * `zoom` is 0 to 1. `onView` gets the view's size, and `onLooking` is called several times a second
 * for as long as sightings can get through. A still is `{ source, photo, view, release }`: the
 * image, its size and the view's.
 */
function Viewfinder({
  ref,
  formats,
  torch,
  zoom,
  onView,
  onLooking,
  onSighting,
  onReady,
  onFault,
}) {
  const camera = useRef(null);
  const view = useRef(null);
  const scannerSettings = useMemo(() => ({ barcodeTypes: cameraTypesFor(formats) }), [formats]);

  useEffect(() => {
    const timer = setInterval(onLooking, READING.heartbeat);
    return () => clearInterval(timer);
  }, [onLooking]);

  useImperativeHandle(
    ref,
    () => ({
      async takeStill() {
        // A reference in memory: no full-size photo is ever written.
        const picture = await camera.current.takePictureAsync({
          pictureRef: true,
          shutterSound: false,
        });
        return (
          picture && {
            source: picture,
            photo: { width: picture.width, height: picture.height },
            view: view.current,
            release: () => picture.release(),
          }
        );
      },
    }),
    [],
  );

  async function checkReady() {
    onReady();
    // iOS says "ready" even with no camera at all.
    if (Platform.OS !== 'ios') return;
    const lenses = await bestEffort('cameraCheck', () => camera.current.getAvailableLensesAsync());
    if (lenses?.length === 0) onFault();
  }

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      animateShutter={false}
      pictureSize={PICTURE_SIZE}
      enableTorch={torch}
      zoom={zoom}
      barcodeScannerSettings={scannerSettings}
      // Always attached: taking the handler away restarts the camera.
      onBarcodeScanned={onSighting}
      onCameraReady={checkReady}
      onMountError={onFault}
      onLayout={({ nativeEvent }) => {
        view.current = nativeEvent.layout;
        onView(view.current);
      }}
    />
  );
}

export default memo(Viewfinder);
