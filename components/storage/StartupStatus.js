// What shows in place of the screens while history is being opened, or will not open.
import { useStore } from 'zustand';

import RescueButton from './RescueButton';
import { retryStart, runtime } from '../../contexts/runtime';
import { NewerDatabaseError } from '../../database';
import { t } from '../../locales';
import { explain } from '../../services/failures';
import { isDamage } from '../../utils/storageErrors';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';

export default function StartupStatus() {
  const { error, progress } = useStore(runtime);
  if (!error) {
    return (
      <EmptyState
        icon="time-outline"
        title={t('startup.updating')}
        hint={progress && t('common.progress', progress)}
      />
    );
  }
  const cause = error instanceof NewerDatabaseError ? t('startup.newer') : explain(error);
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('startup.failed')}
      hint={t('startup.untouched', { cause })}
    >
      <RescueButton error={error} />
      <Button
        label={t('common.retry')}
        look={isDamage(error) ? 'plain' : 'filled'}
        onPress={retryStart}
      />
    </EmptyState>
  );
}
