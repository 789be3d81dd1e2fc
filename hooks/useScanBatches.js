// Deleting many scans: a selection, a session, or all history.
import { useCore } from '../contexts/CoreContext';
import { usePrompts } from '../contexts/PromptContext';
import { t } from '../locales';

export function useScanBatches() {
  const { history } = useCore();
  const { runTask } = usePrompts();

  const runDeletion = (work) =>
    runTask(
      {
        key: 'delete',
        label: t('history.deleting'),
        failure: t('errors.delete'),
        blocking: true,
      },
      work,
    );

  return {
    remove: (scope) => runDeletion((onProgress) => history.removeScans(scope, onProgress)),

    removeAll: () => runDeletion(() => history.removeAllHistory()),
  };
}
