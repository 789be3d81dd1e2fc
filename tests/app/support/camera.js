// expo-camera's native side, giving what its Kotlin and Swift give.
import { useEffect, useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';

import { faulty } from '../../support/faults';

const IOS = Platform.OS === 'ios';
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

export const camera = {
  reset: () =>
    Object.assign(camera, {
      permission: GRANTED,
      answer: GRANTED,
      /** 'works', 'silent' (never ready), 'error' or 'missing' (iOS: ready, with no lens). */
      health: 'works',
      props: null,
      mounts: 0,
      renders: 0,
      stills: [],
    }),
};

function takeStill(options) {
  // iOS crops the still to the preview's shape. Android does not.
  const size = IOS ? { width: 1080, height: 1920 } : { width: 1200, height: 1600 };
  const still = { ...size, options, release: jest.fn() };
  camera.stills.push(still);
  return still;
}

const noteRender = (props) => Object.assign(camera, { props, renders: camera.renders + 1 });

function NativeCamera({ ref, ...props }) {
  useEffect(() => {
    noteRender(props);
  });
  useImperativeHandle(ref, () => ({
    [IOS ? 'takePictureRef' : 'takePicture']: faulty('stills', takeStill),
    getAvailableLenses: faulty('lenses', () =>
      camera.health === 'missing' ? [] : ['Back Camera'],
    ),
  }));
  useEffect(() => {
    Object.assign(camera, { mounts: camera.mounts + 1 });
    const opening = setTimeout(() => {
      camera.props.onLayout({ nativeEvent: { layout: { width: 450, height: 800 } } });
      if (camera.health === 'error')
        camera.props.onMountError({ nativeEvent: { message: 'busy' } });
      else if (camera.health !== 'silent') camera.props.onCameraReady();
    }, 100);
    return () => {
      clearTimeout(opening);
      Object.assign(camera, { props: null });
    };
  }, []);
  return <View testID="camera" />;
}

export const view = { __esModule: true, default: NativeCamera };

export const manager = {
  __esModule: true,
  default: {
    getCameraPermissionsAsync: faulty('permission', () => camera.permission),
    requestCameraPermissionsAsync: faulty('permission', () => (camera.permission = camera.answer)),
  },
};

const ZXING_TYPES = { pdf417: 'org.iso.PDF417', code39: 'org.iso.Code39', codabar: 'Codabar' };
let frame = 0;

/** The event that this platform sends for a label. `display` is Android's summary of its content. */
export function eventFor({ format, text, display = text }) {
  // Coordinates jitter from frame to frame.
  const bounds = {
    origin: { x: 125 + ((frame += 1) % 7) / 100, y: 300 },
    size: { width: 200, height: 200 },
  };
  if (!IOS) return { type: format, data: display, raw: text, bounds, cornerPoints: [], extra: {} };
  if (ZXING_TYPES[format]) return { type: ZXING_TYPES[format], data: text };
  return { type: format === 'upc_a' ? 'ean13' : format, data: text, bounds, cornerPoints: [] };
}
