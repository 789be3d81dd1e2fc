// Sharing and deleting many scans: a selection, a session, or all history.
import { useCore } from '../contexts/CoreContext';
import { usePrompts } from '../contexts/PromptContext';
import { t } from '../locales';
import { useSharing } from './useSharing';

export function useScanBatches() {
  const { history, exporter } = useCore();
  const { runTask } = usePrompts();
  const share = useSharing();
  const label = t('history.exporting');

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
    shareCsv: (scope, sessionName) =>
      share({ key: `csv ${scope.sessionId ?? scope.seqs?.length}`, label }, (onProgress) =>
        exporter.scansCsv(scope, { sessionName, onProgress }),
      ),

    shareTotals: ({ id, name }) =>
      share({ key: `totals ${id}`, label }, (onProgress) =>
        exporter.totalsCsv(id, { sessionName: name, onProgress }),
      ),

    shareAsText: ({ id }) => share({ key: `text ${id}` }, () => exporter.sessionText(id)),

    remove: (scope) => runDeletion((onProgress) => history.removeScans(scope, onProgress)),

    removeAll: () => runDeletion(() => history.removeAllHistory()),
  };
}
