// The browser's camera wrapper. expo-camera shows the preview and takes stills; its own reader is
// slow and loads from a CDN, so every frame goes to a bundled decoder.
import { CameraView } from 'expo-camera';
import { memo, useEffect, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { readFrames } from './frameReader.web';
import { watchNextStream } from './lateStream.web';

function Viewfinder({ ref, torch, onSighting, onReady, onFault }) {
  const frame = useRef(null);
  const camera = useRef(null);
  const reader = useRef(null);

  useLayoutEffect(watchNextStream, []);

  useEffect(() => {
    // expo-camera says "ready" even after a failure, so readiness is the first frame decoded.
    reader.current = readFrames(frame.current.querySelector('video'), {
      onSighting,
      onReady,
      onFault,
    });
    return reader.current.stop;
  }, [onSighting, onReady, onFault]);

  useImperativeHandle(
    ref,
    () => ({
      async takeStill() {
        const video = frame.current.querySelector('video');
        const photo = { width: video.videoWidth, height: video.videoHeight };
        const view = { width: video.clientWidth, height: video.clientHeight };
        const { uri } = await camera.current.takePictureAsync({ imageType: 'jpg', quality: 0.9 });
        // Decoding lags the video, so wait until the codes in this picture have been reported.
        await reader.current.caughtUp();
        return { source: uri, photo, view, release() {} };
      },
    }),
    [],
  );

  return (
    <View ref={frame} aria-hidden style={StyleSheet.absoluteFill}>
      <CameraView ref={camera} enableTorch={torch} onMountError={onFault} />
    </View>
  );
}

export default memo(Viewfinder);
