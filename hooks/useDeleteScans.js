// Deleting a selection, `{ seqs }`, or a session, `{ sessionId }`. Scanning can go on meanwhile.
import { useCore } from '../contexts/CoreContext';
import { usePrompts } from '../contexts/PromptContext';
import { t } from '../locales';

/** The function resolves to whether it worked. */
export function useDeleteScans() {
  const { history } = useCore();
  const { runTask } = usePrompts();
  return (scope) =>
    runTask(
      {
        key: `delete ${scope.sessionId ?? scope.seqs[0]}`,
        label: t('history.deleting'),
        failure: t('errors.delete'),
      },
      (onProgress) => history.removeScans(scope, onProgress),
    );
}
