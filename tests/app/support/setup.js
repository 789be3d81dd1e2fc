// Replaces each native module, and nothing of the app.
require('react-native-gesture-handler/jestSetup');

// Without this, expo-router's testing library silently replaces reanimated with {}.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock('../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient');
jest.mock('../../../node_modules/expo-sqlite/build/ExpoSQLite', () => require('./devices').sqlite);
// Only the native view, so that expo-camera's own throttle and picture options run.
jest.mock('../../../node_modules/expo-camera/build/ExpoCamera', () => require('./camera').view);
jest.mock(
  '../../../node_modules/expo-camera/build/ExpoCameraManager',
  () => require('./camera').manager,
);

jest.mock('@react-native-async-storage/async-storage', () => require('./devices').asyncStorage);
jest.mock('expo-audio', () => require('./devices').audio);
jest.mock('expo-clipboard', () => require('./devices').clipboard);
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-haptics', () => require('./devices').haptics);
jest.mock('expo-image-manipulator', () => require('./devices').manipulator);
jest.mock('expo-keep-awake', () => require('./devices').keepAwake);
jest.mock('expo-location', () => require('./devices').location);
jest.mock('expo-media-library', () => require('./devices').mediaLibrary);
jest.mock('expo-sharing', () => require('./devices').sharing);
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: require('../../../app.config') },
}));

// Jest lays nothing out, and the list draws only what fits.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(800),
    measureFirstChildLayout: sized(800),
    measureItemLayout: sized(90),
  };
});

// A phone has no Buffer. With one, this library takes Expo's UTF-8 decoder for Node's full one.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual('@exodus/bytes/encoding-lite.js');
  } finally {
    globalThis.Buffer = Buffer;
  }
});
