// Why the camera is needed, and the way to allow it.
import { usePrompts } from '../../contexts/PromptContext';
import { say } from '../../locales';
import { openDeviceSettings } from '../../services/system';
import Button from '../Button';
import CameraMessage from './CameraMessage';

const HINTS = { unasked: 'camera.why', refused: 'camera.refused', blocked: 'camera.blocked' };

export default function AccessRequest({ access, onAsk }) {
  const { report } = usePrompts();
  const openSettings = () => report(say('errors.open'), openDeviceSettings);
  return (
    <CameraMessage icon="camera-outline" title={say('camera.needed')} hint={say(HINTS[access])}>
      {access === 'blocked' ? (
        <Button label={say('common.openSettings')} look="filled" onPress={openSettings} />
      ) : (
        <Button label={say('camera.grant')} look="filled" onPress={onAsk} />
      )}
    </CameraMessage>
  );
}
