// The app's identity and native configuration. docs/privacy.md gives the reasons.
const { version } = require('./package.json');

const APP_ID = 'app.offlinescanner.mobile';
// Apple rejects a binary that links these frameworks without a purpose string.
const unused = (what) => `This app never asks for ${what}.`;
const microphone = { microphonePermission: unused('the microphone'), recordAudioAndroid: false };

module.exports = {
  name: 'Offline Scanner',
  slug: 'offline-qr-code-scanner',
  scheme: 'offlinescanner',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: false },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#0066D6' },
    blockedPermissions: [
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_AUDIO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    // A build for iOS 27 asserts at launch unless it has scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-navigation-bar', { enforceContrast: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: '#0066D6' },
    ],
    [
      'expo-camera',
      { cameraPermission: 'The camera reads barcodes, on this device.', ...microphone },
    ],
    ['expo-audio', { ...microphone, enableBackgroundPlayback: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Each scan is saved with its place, on this device.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: unused('motion data'),
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: 'Adds the QR codes that you make to your photos.',
        photosPermission: unused('your photo library; it only adds to it'),
        granularPermissions: [],
      },
    ],
    './plugins/withOfflineRelease',
    './plugins/withoutAndroidBackup',
    './plugins/withoutICloudBackup',
  ],
};
