// The browser's camera wrapper. expo-camera shows the preview and takes stills; its own reader is
// slow and loads from a CDN, so every frame goes to a bundled decoder.
import { CameraView } from 'expo-camera';
import { memo, useEffect, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { readFrames } from './frameReader.web';
import { watchNextStream } from './lateStream.web';
import { digitalMagnification } from './zoomScale';
import { STILLS } from '../../constants/durations';

function Viewfinder({ ref, torch, zoom, onView, onLooking, onSighting, onReady, onFault }) {
  const frame = useRef(null);
  const camera = useRef(null);
  const reader = useRef(null);
  const shown = useRef({});

  useLayoutEffect(watchNextStream, []);

  // Few webcams can zoom, so the preview, the decoded frames and the stills are magnified alike.
  const magnification = digitalMagnification(zoom);
  useEffect(() => {
    shown.current.magnification = magnification;
  }, [magnification]);

  function noteLayout({ width, height }) {
    shown.current.view = { width, height };
    onView(shown.current.view);
  }

  useEffect(() => {
    const video = frame.current.querySelector('video');
    const geometry = () => ({
      view: { width: 0, height: 0 },
      ...shown.current,
      photo: { width: video.videoWidth, height: video.videoHeight },
    });
    // expo-camera says "ready" even after a failure, so readiness is the first frame decoded.
    const reading = readFrames(video, geometry, { onLooking, onSighting, onReady, onFault });
    reader.current = { ...reading, geometry };
    return reading.stop;
  }, [onLooking, onSighting, onReady, onFault]);

  useImperativeHandle(
    ref,
    () => ({
      // A photo keeps the page busy for longer than a frame, so codes in quick succession get none.
      steadyFor: STILLS.steadyInBrowser,

      async takeStill() {
        const geometry = reader.current.geometry();
        const { uri } = await camera.current.takePictureAsync({ imageType: 'jpg', quality: 0.9 });
        // Decoding lags the video, so wait until the codes in this picture have been reported.
        await reader.current.caughtUp();
        return { ...geometry, source: uri, release() {} };
      },
    }),
    [],
  );

  return (
    <View
      ref={frame}
      aria-hidden
      style={styles.view}
      onLayout={({ nativeEvent }) => noteLayout(nativeEvent.layout)}
    >
      <CameraView
        ref={camera}
        style={{ transform: [{ scale: magnification }] }}
        enableTorch={torch}
        onMountError={onFault}
      />
    </View>
  );
}

const styles = StyleSheet.create({ view: { position: 'absolute', inset: 0, overflow: 'hidden' } });

export default memo(Viewfinder);
