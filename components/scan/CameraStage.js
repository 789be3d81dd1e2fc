// One mounting of the camera, and "Camera unavailable" when it does not work.
import CameraMessage from './CameraMessage';
import { useCameraStatus } from './useCameraStatus';
import { useScanningDevices } from './useScanningDevices';
import { useSetting } from '../../contexts/SettingsContext';
import { t } from '../../locales';
import Button from '../ui/Button';
import Viewfinder from '../Viewfinder';

// A component of its own, so that what it does on each scan does not render the camera.
function WhileReady() {
  useScanningDevices();
  return null;
}

export default function CameraStage({ torch, zoom = 0, onRetry, children }) {
  const { status, cameraRef, handlers } = useCameraStatus();
  const formats = useSetting('formats');
  const ready = status === 'ready';

  return (
    <>
      <Viewfinder
        ref={cameraRef}
        formats={formats}
        torch={torch && ready}
        zoom={zoom}
        {...handlers}
      />
      {ready && <WhileReady />}
      {status === 'unavailable' ? (
        <CameraMessage
          icon="videocam-off-outline"
          title={t('camera.unavailable')}
          hint={t('camera.unavailableHint')}
        >
          <Button label={t('common.retry')} look="filled" onPress={onRetry} />
        </CameraMessage>
      ) : (
        children
      )}
    </>
  );
}
