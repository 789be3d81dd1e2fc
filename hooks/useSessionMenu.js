// What can be done with a session in History.
import { router } from 'expo-router';

import { useCore } from '../contexts/CoreContext';
import { usePrompts } from '../contexts/PromptContext';
import { say } from '../locales';
import { scanCount, sessionSpan, sessionTitle } from '../utils/sessionText';
import { nameProblem } from '../utils/validation';
import { useScanBatches } from './useScanBatches';

export function useSessionMenu() {
  const { store, scanner } = useCore();
  const { show, confirm, report } = usePrompts();
  const batches = useScanBatches();

  async function rename({ id, name }) {
    const newName = await show({
      title: say('session.rename'),
      input: { label: say('session.name'), initial: name ?? '', problem: nameProblem },
    });
    if (newName === undefined) return;
    await report(say('errors.save'), () => store.sessions.rename(id, newName));
  }

  const resume = ({ id }) =>
    report(say('errors.change'), async () => {
      await scanner.continueSession(id);
      router.navigate('/');
    });

  async function remove(session) {
    const sure = await confirm({
      title: say('session.deleteTitle', { title: sessionTitle(session) }),
      message: say('session.deleteMessage', { scans: scanCount(session.count) }),
    });
    if (sure) batches.remove({ sessionId: session.id });
  }

  const choice = (key, icon, value, tone) => ({ label: say(key), icon, value, tone });

  return async function openMenu(session) {
    const action = await show({
      title: sessionTitle(session),
      message: `${sessionSpan(session)} · ${scanCount(session.count)}`,
      choices: [
        session.endedAt !== null && choice('session.resume', 'play-outline', resume),
        choice('session.totals', 'calculator-outline', ({ id }) =>
          router.navigate(`/totals/${id}`),
        ),
        choice('session.rename', 'pencil-outline', rename),
        choice('session.shareCsv', 'share-outline', ({ id, name }) =>
          batches.shareCsv({ sessionId: id }, name),
        ),
        choice('session.shareText', 'share-outline', batches.shareAsText),
        choice('session.shareTotals', 'share-outline', batches.shareTotals),
        choice('common.delete', 'trash-outline', remove, 'danger'),
      ].filter(Boolean),
    });
    action?.(session);
  };
}
