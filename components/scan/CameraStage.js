// One mounting of the camera, and "Camera unavailable" when it does not work.
import { useSetting } from '../../contexts/SettingsContext';
import { useCameraLink } from '../../hooks/useCameraLink';
import { useScanningDevices } from '../../hooks/useScanningDevices';
import { say } from '../../locales';
import Button from '../Button';
import Viewfinder from '../Viewfinder';
import CameraMessage from './CameraMessage';

// A component of its own, so that what it does on each scan does not render the camera.
function WhileReady() {
  useScanningDevices();
  return null;
}

export default function CameraStage({ torch, onRetry, children }) {
  const { status, cameraRef, handlers } = useCameraLink();
  const formats = useSetting('formats');
  const ready = status === 'ready';

  return (
    <>
      <Viewfinder ref={cameraRef} formats={formats} torch={torch && ready} {...handlers} />
      {ready && <WhileReady />}
      {status === 'unavailable' ? (
        <CameraMessage
          icon="videocam-off-outline"
          title={say('camera.unavailable')}
          hint={say('camera.unavailableHint')}
        >
          <Button label={say('common.retry')} look="filled" onPress={onRetry} />
        </CameraMessage>
      ) : (
        children
      )}
    </>
  );
}
