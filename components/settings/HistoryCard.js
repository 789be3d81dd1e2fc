// Export all history, Rescue history and Delete all history.
import { useHistorySize } from '../../hooks/useHistorySize';
import { useShareCsv } from '../../hooks/useShareSheet';
import { t } from '../../locales';
import { historySize } from '../../utils/sessionText';
import { useEraseHistory } from '../storage/useEraseHistory';
import { useRescue } from '../storage/useRescue';
import Card from '../ui/Card';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';

export default function HistoryCard() {
  const shareCsv = useShareCsv();
  const { data: size } = useHistorySize();
  const { rescueIfDamaged } = useRescue();
  const erase = useEraseHistory(size);

  return (
    <Card title={t('settings.history')}>
      <ListGroup>
        <ListRow
          label={t('settings.exportAll')}
          hint={size && t('history.size', historySize(size))}
          icon="share-outline"
          onPress={() => shareCsv({})}
        />
        <ListRow
          label={t('storage.rescue')}
          hint={t('storage.rescueHint')}
          icon="medkit-outline"
          onPress={rescueIfDamaged}
        />
        <ListRow label={t('storage.erase')} icon="trash-outline" destructive onPress={erase} />
      </ListGroup>
    </Card>
  );
}
