// What can be done with a session in History.
import { router } from 'expo-router';

import { useCore } from '../../contexts/CoreContext';
import { usePrompts } from '../../contexts/PromptContext';
import { useScanBatches } from '../../hooks/useScanBatches';
import { t } from '../../locales';
import { scanCount, sessionSpan, sessionTitle } from '../../utils/sessionText';
import { nameProblem } from '../../utils/validation';

export function useSessionMenu() {
  const { store, scanner } = useCore();
  const { openMenu: showMenu, askText, confirm, report } = usePrompts();
  const batches = useScanBatches();

  async function rename({ id, name }) {
    const newName = await askText({
      title: t('session.rename'),
      label: t('session.name'),
      initial: name ?? '',
      problem: nameProblem,
    });
    if (newName === undefined) return;
    await report(t('errors.save'), () => store.sessions.rename(id, newName, Date.now()));
  }

  const resume = ({ id }) =>
    report(t('errors.change'), async () => {
      await scanner.continueSession(id);
      router.navigate('/');
    });

  async function remove(session) {
    const sure = await confirm({
      title: t('session.deleteTitle', { title: sessionTitle(session) }),
      message: t('session.deleteMessage', { scans: scanCount(session.count) }),
    });
    if (sure) batches.remove({ sessionId: session.id });
  }

  const choice = (key, icon, value, tone) => ({
    label: t(key),
    icon,
    value,
    destructive: Boolean(tone),
  });

  return async function openMenu(session) {
    const action = await showMenu({
      title: sessionTitle(session),
      message: `${sessionSpan(session)} · ${scanCount(session.count)}`,
      items: [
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
