// Copy, Edit and Share for one scan. They are fixed below it, so no text can push them away.
import { router } from 'expo-router';

import { TEXT_SCALE } from '../../constants/typography';
import { usePrompts } from '../../contexts/PromptContext';
import { scanAsText } from '../../exchange/exporting';
import { useSharing } from '../../hooks/useSharing';
import { t } from '../../locales';
import { copyText } from '../../services/system';
import { withTimeout } from '../../utils/async';
import BottomBar from '../ui/BottomBar';
import Button from '../ui/Button';

const IN_BAR = { look: 'grey', largestScale: TEXT_SCALE.bar };

export default function ScanActions({ scan }) {
  const { report, notify } = usePrompts();
  const share = useSharing();

  const copy = () =>
    report(t('errors.copy'), async () => {
      await withTimeout(() => copyText(scan.text));
      notify(t('detail.copied'));
    });

  return (
    <BottomBar>
      <Button {...IN_BAR} label={t('detail.copy')} onPress={copy} />
      <Button
        {...IN_BAR}
        label={t('common.edit')}
        onPress={() => router.navigate(`/scan/${scan.id}/edit`)}
      />
      <Button
        {...IN_BAR}
        label={t('common.share')}
        icon="share-outline"
        look="filled"
        onPress={() => share({ key: scan.id }, () => scanAsText(scan))}
      />
    </BottomBar>
  );
}
