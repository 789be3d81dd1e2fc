// Export all history, and Delete all history.
import { usePrompts } from '../../contexts/PromptContext';
import { useScanBatches } from '../../hooks/useScanBatches';
import { useStored } from '../../hooks/useStored';
import { say } from '../../locales';
import { historySize } from '../../utils/sessionText';
import Button from '../Button';
import Card from '../Card';
import Words from '../Words';

export default function HistoryCard() {
  const { confirm, notify } = usePrompts();
  const batches = useScanBatches();
  const { data: size } = useStored(['size'], ({ store }) => store.browse.size());

  async function removeAll() {
    const sure =
      (await confirm({
        title: say('settings.deleteAllTitle'),
        message: say('settings.deleteAllMessage', historySize(size)),
      })) &&
      (await confirm({
        title: say('settings.deleteAllAgainTitle'),
        message: say('settings.deleteAllAgainMessage'),
        action: say('settings.deleteAllFinal'),
        // A double tap on the first dialog must not answer this one too.
        swapped: true,
      }));
    if (sure && (await batches.removeAll())) notify(say('settings.deletedAll'));
  }

  return (
    <Card title={say('settings.history')}>
      {size && <Words>{say('history.size', historySize(size))}</Words>}
      <Button
        label={say('settings.exportAll')}
        icon="share-outline"
        onPress={() => batches.shareCsv({})}
      />
      <Button
        label={say('settings.deleteAll')}
        icon="trash-outline"
        tone="danger"
        disabled={!size}
        onPress={removeAll}
      />
    </Card>
  );
}
