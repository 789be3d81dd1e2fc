// Tells the user of a failed scan or setting, on whichever screen they are by then.
import { useEffect } from 'react';

import { useCore, useScannerState } from '../../contexts/CoreContext';
import { usePrompts } from '../../contexts/PromptContext';
import { useSetting, useSettingsStore } from '../../contexts/SettingsContext';
import { say } from '../../locales';
import { causeOf, isStorageFull } from '../../services/failures';
import Words from '../Words';

// Reads live state, since more saves can fail while the dialog is up.
function SaveFailure() {
  const failure = useScannerState((state) => state.failure);
  if (!failure) return null;
  const detail = [
    failure.unsaved > 1 && say('scan.unsaved', { count: failure.unsaved }),
    !isStorageFull(failure.error) && say('scan.cause', { cause: causeOf(failure.error) }),
  ].filter(Boolean);
  return (
    <>
      {detail.length > 0 && <Words tone="danger">{detail.join(' ')}</Words>}
      <Words tone="muted">{say('scan.paused')}</Words>
    </>
  );
}

export default function TroubleWatch() {
  const { scanner } = useCore();
  const { show, notify } = usePrompts();
  const settings = useSettingsStore();
  const saveFailed = useScannerState((state) => state.failure !== null);
  const problem = useSetting('problem');

  useEffect(() => {
    if (!saveFailed) return;
    show({
      title: say('scan.storageFull'),
      content: <SaveFailure />,
      dismissLabel: say('common.dismiss'),
      lasting: true,
    }).then(scanner.dismissFailure);
  }, [saveFailed, scanner, show]);

  useEffect(() => {
    if (!problem) return;
    notify(say(`errors.${problem}`));
    settings.setState({ problem: null });
  }, [problem, notify, settings]);

  return null;
}
