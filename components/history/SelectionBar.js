// What can be done with the selection. Whole sessions can also be totalled.
import { router } from 'expo-router';

import { usePrompts } from '../../contexts/PromptContext';
import { useDeleteScans } from '../../hooks/useDeleteScans';
import { useShareCsv } from '../../hooks/useShareSheet';
import { t } from '../../locales';
import { scansInWords } from '../../utils/sessionText';
import { totalsRoute } from '../totals/totalsRoute';
import BottomBar from '../ui/BottomBar';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';

export default function SelectionBar({ selection }) {
  const { confirm } = usePrompts();
  const shareCsv = useShareCsv();
  const deleteScans = useDeleteScans();
  const { count, items, sessionIds } = selection;

  async function remove() {
    const sure = await confirm({
      title: t('history.deleteTitle', { scans: scansInWords(count, items) }),
      message: t('history.deleteMessage'),
    });
    if (sure && (await deleteScans({ seqs: selection.seqs() }))) selection.stop();
  }

  return (
    <BottomBar aboveTabs>
      <Button
        label={t('history.shareSelected')}
        look="filled"
        disabled={count === 0}
        onPress={() => shareCsv({ seqs: selection.seqs() })}
      />
      <Button
        label={t('session.totals')}
        look="grey"
        disabled={sessionIds.length === 0}
        onPress={() => router.navigate(totalsRoute({ sessionIds }))}
      />
      <IconButton
        label={t('history.deleteSelected')}
        icon="trash-outline"
        tone="danger"
        disabled={count === 0}
        onPress={remove}
        style={{ flexGrow: 0 }}
      />
    </BottomBar>
  );
}
