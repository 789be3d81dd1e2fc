// Sharing and deleting many scans: a selection, a session, or all history.
import { useCore } from '../contexts/CoreContext';
import { usePrompts } from '../contexts/PromptContext';
import { say } from '../locales';
import { useSharing } from './useSharing';

export function useScanBatches() {
  const { history } = useCore();
  const { runTask } = usePrompts();
  const share = useSharing();
  const label = say('history.exporting');

  const runDeletion = (work) =>
    runTask(
      {
        key: 'delete',
        label: say('history.deleting'),
        failure: say('errors.delete'),
        blocking: true,
      },
      work,
    );

  return {
    shareCsv: (scope, sessionName) =>
      share({ key: `csv ${scope.sessionId ?? scope.seqs?.length}`, label }, (onProgress) =>
        history.scansCsv(scope, { sessionName, onProgress }),
      ),

    shareTotals: ({ id, name }) =>
      share({ key: `totals ${id}`, label }, (onProgress) =>
        history.totalsCsv(id, { sessionName: name, onProgress }),
      ),

    shareAsText: ({ id }) => share({ key: `text ${id}` }, () => history.sessionText(id)),

    remove: (scope) => runDeletion((onProgress) => history.removeScans(scope, onProgress)),

    removeAll: () => runDeletion(() => history.removeAllHistory()),
  };
}
