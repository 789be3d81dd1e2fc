// Tells the user of a failed scan or setting, on whichever screen they are by then.
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useCore, useScannerState } from '../../contexts/CoreContext';
import { usePrompts } from '../../contexts/PromptContext';
import { useSetting, useSettingsStore } from '../../contexts/SettingsContext';
import { t } from '../../locales';
import { causeOf, isStorageFull } from '../../services/failures';
import { failedExtras } from '../../utils/bestEffort';
import AppText from '../ui/AppText';

// Reads live state, since more saves can fail while the dialog is up.
function SaveFailure() {
  const failure = useScannerState((state) => state.failure);
  if (!failure) return null;
  const detail = [
    failure.unsaved > 1 && t('scan.unsaved', { count: failure.unsaved }),
    !isStorageFull(failure.error) && t('scan.cause', { cause: causeOf(failure.error) }),
  ].filter(Boolean);
  return (
    <>
      {detail.length > 0 && <AppText tone="danger">{detail.join(' ')}</AppText>}
      <AppText tone="muted">{t('scan.paused')}</AppText>
    </>
  );
}

export default function FailureAlerts() {
  const { scanner } = useCore();
  const { show, notify } = usePrompts();
  const settings = useSettingsStore();
  const saveFailed = useScannerState((state) => state.failure !== null);
  const problem = useSetting('problem');

  useEffect(() => {
    if (!saveFailed) return;
    show({
      title: t('scan.storageFull'),
      content: <SaveFailure />,
      dismissLabel: t('common.dismiss'),
      lasting: true,
    }).then(scanner.dismissFailure);
  }, [saveFailed, scanner, show]);

  useEffect(() => {
    if (!problem) return;
    notify(t(`errors.${problem}`));
    settings.setState({ problem: null });
  }, [problem, notify, settings]);

  const untold = useStore(failedExtras, (state) => state.untold);
  useEffect(() => {
    if (untold.length === 0) return;
    notify(untold.map((label) => t(`extras.${label}`)).join(' '));
    failedExtras.setState({ untold: [] });
  }, [untold, notify]);

  return null;
}
