// What can be done with a session in History.
import { router } from 'expo-router';

import { useCore } from '../../contexts/CoreContext';
import { usePrompts } from '../../contexts/PromptContext';
import { useDeleteScans } from '../../hooks/useDeleteScans';
import { useRenameSession } from '../../hooks/useRenameSession';
import { useShareSheet } from '../../hooks/useShareSheet';
import { t } from '../../locales';
import {
  joinFacts,
  scanCount,
  scansInWords,
  sessionSpan,
  sessionTitle,
} from '../../utils/sessionText';
import { usePutUnderList } from '../lists/usePutUnderList';
import { totalsRoute } from '../totals/totalsRoute';

export function useSessionMenu(hasLists) {
  const { scanner } = useCore();
  const { openMenu, confirm, report } = usePrompts();
  const deleteScans = useDeleteScans();
  const rename = useRenameSession();
  const share = useShareSheet();
  const putUnderList = usePutUnderList();

  const resume = ({ id }) =>
    report(t('errors.change'), async () => {
      await scanner.continueSession(id);
      router.navigate('/');
    });

  async function remove(session) {
    const sure = await confirm({
      title: t('session.deleteTitle', { title: sessionTitle(session) }),
      message: t('session.deleteMessage', { scans: scansInWords(session.count, session.items) }),
    });
    if (sure) deleteScans({ sessionId: session.id });
  }

  const row = (key, icon, value) => ({ label: t(key), icon, value });

  return async function openSessionMenu(session) {
    const ended = session.endedAt !== null;
    const scope = { sessionIds: [session.id] };
    const action = await openMenu({
      title: sessionTitle(session),
      message: joinFacts(sessionSpan(session), scanCount(session.count, session.items)),
      items: [
        row('session.totals', 'calculator-outline', () => router.navigate(totalsRoute(scope))),
        row('common.share', 'share-outline', () => share(scope)),
        row('session.rename', 'pencil-outline', rename),
        ended && row('session.resume', 'play-outline', resume),
        ended && hasLists && row('lists.putUnder', 'list-outline', putUnderList),
        { ...row('common.delete', 'trash-outline', remove), destructive: true },
      ],
    });
    action?.(session);
  };
}
