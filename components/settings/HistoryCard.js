// Export all history, and Delete all history.
import { usePrompts } from '../../contexts/PromptContext';
import { useHistorySize } from '../../hooks/useHistorySize';
import { useScanBatches } from '../../hooks/useScanBatches';
import { t } from '../../locales';
import { historySize } from '../../utils/sessionText';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';

export default function HistoryCard() {
  const { confirm, notify } = usePrompts();
  const batches = useScanBatches();
  const { data: size } = useHistorySize();

  async function removeAll() {
    const sure =
      (await confirm({
        title: t('settings.deleteAllTitle'),
        message: t('settings.deleteAllMessage', historySize(size)),
      })) &&
      (await confirm({
        title: t('settings.deleteAllAgainTitle'),
        message: t('settings.deleteAllAgainMessage'),
        action: t('settings.deleteAllFinal'),
        // A double tap on the first dialog must not answer this one too.
        swapped: true,
      }));
    if (sure && (await batches.removeAll())) notify(t('settings.deletedAll'));
  }

  return (
    <Card title={t('settings.history')}>
      {size && <AppText>{t('history.size', historySize(size))}</AppText>}
      <Button
        label={t('settings.exportAll')}
        icon="share-outline"
        onPress={() => batches.shareCsv({})}
      />
      <Button
        label={t('settings.deleteAll')}
        icon="trash-outline"
        tone="danger"
        disabled={!size}
        onPress={removeAll}
      />
    </Card>
  );
}
