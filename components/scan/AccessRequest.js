// Why the camera is needed, and the way to allow it.
import CameraMessage from './CameraMessage';
import { usePrompts } from '../../contexts/PromptContext';
import { t } from '../../locales';
import { openDeviceSettings } from '../../services/system';
import Button from '../ui/Button';

const HINTS = { unasked: 'camera.why', refused: 'camera.refused', blocked: 'camera.blocked' };

export default function AccessRequest({ access, onAsk }) {
  const { report } = usePrompts();
  const openSettings = () => report(t('errors.open'), openDeviceSettings);
  return (
    <CameraMessage icon="camera-outline" title={t('camera.needed')} hint={t(HINTS[access])}>
      {access === 'blocked' ? (
        <Button label={t('common.openSettings')} look="filled" onPress={openSettings} />
      ) : (
        <Button label={t('camera.grant')} look="filled" onPress={onAsk} />
      )}
    </CameraMessage>
  );
}
