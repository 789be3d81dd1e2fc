// Share selected and Delete selected.
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/metrics';
import { usePalette } from '../../contexts/PaletteContext';
import { usePrompts } from '../../contexts/PromptContext';
import { useScanBatches } from '../../hooks/useScanBatches';
import { t } from '../../locales';
import { scanCount } from '../../utils/sessionText';
import Button from '../ui/Button';
import ButtonRow from '../ui/ButtonRow';

export default function SelectionBar({ selection }) {
  const { card, border } = usePalette();
  const { confirm } = usePrompts();
  const batches = useScanBatches();
  const disabled = selection.count === 0;

  async function remove() {
    const seqs = selection.seqs();
    const sure = await confirm({
      title: t('history.deleteTitle', { scans: scanCount(seqs.length) }),
      message: t('history.deleteMessage'),
    });
    if (!sure) return;
    await batches.remove({ seqs });
    selection.stop();
  }

  return (
    <ButtonRow style={[styles.bar, { backgroundColor: card, borderColor: border }]}>
      <Button
        label={t('history.shareSelected')}
        disabled={disabled}
        onPress={() => batches.shareCsv({ seqs: selection.seqs() })}
      />
      <Button
        label={t('history.deleteSelected')}
        tone="danger"
        disabled={disabled}
        onPress={remove}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm, borderTopWidth: 1 },
});
