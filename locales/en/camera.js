// The camera's own messages: access, and a camera that is unavailable.
export default {
  camera: {
    needed: 'Camera access is needed',
    why: 'The camera reads barcodes. What it sees stays on this device.',
    refused: 'Access was refused, or there is no camera. Allow it to start scanning.',
    blocked: 'Camera access is turned off for this app. Turn it on in the device’s settings.',
    maybeBlocked:
      'Allow the camera to start scanning. If no question appears, turn it on in the device’s settings.',
    grant: 'Grant access',
    unavailable: 'Camera unavailable',
    unavailableHint: 'Another app may be using it. Close that app and try again.',
    useSamples: 'Use sample codes',
    stopSamples: 'Stop sample codes',
  },
};
