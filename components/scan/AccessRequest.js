// Why the camera is needed, and the way to allow it.
import { Platform } from 'react-native';

import CameraMessage from './CameraMessage';
import { usePrompts } from '../../contexts/PromptContext';
import { t } from '../../locales';
import { openDeviceSettings } from '../../services/system';
import Button from '../ui/Button';

const HINTS = {
  unasked: 'camera.why',
  refused: 'camera.refused',
  blocked: 'camera.blocked',
  maybeBlocked: 'camera.maybeBlocked',
};

export default function AccessRequest({ access, onAsk }) {
  const { report } = usePrompts();
  const openSettings = () => report(t('errors.open'), openDeviceSettings);
  const blocked = access === 'blocked';
  // Android reports a prompt that was only dismissed as blocked, though it would ask again.
  const canAsk = !blocked || Platform.OS === 'android';
  const hint = t(HINTS[blocked && canAsk ? 'maybeBlocked' : access]);
  return (
    <CameraMessage icon="camera-outline" title={t('camera.needed')} hint={hint}>
      {canAsk && <Button label={t('camera.grant')} look="filled" onPress={onAsk} />}
      {blocked && (
        <Button
          label={t('common.openSettings')}
          look={canAsk ? undefined : 'filled'}
          onPress={openSettings}
        />
      )}
    </CameraMessage>
  );
}
