// What can be done with one scan.
import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';

import { usePrompts } from '../../contexts/PromptContext';
import { drawingOfText } from '../../creating/drawing';
import { scanAsText } from '../../exchange/exporting';
import { useSharing } from '../../hooks/useSharing';
import { t } from '../../locales';
import { copyText, openLink } from '../../services/system';
import { withTimeout } from '../../utils/async';
import { isBinaryText } from '../../utils/binary';
import { webLink } from '../../utils/links';
import Button from '../ui/Button';
import ButtonRow from '../ui/ButtonRow';
import QrPicture from '../ui/QrPicture';

const DIALOG_MARGINS = 84;
const LARGEST_QR = 316;

export default function ScanActions({ scan }) {
  const { show, report, notify } = usePrompts();
  const share = useSharing();
  const qrSize = Math.min(useWindowDimensions().width - DIALOG_MARGINS, LARGEST_QR);
  const link = webLink(scan.text);

  const copy = () =>
    report(t('errors.copy'), async () => {
      await withTimeout(() => copyText(scan.text));
      notify(t('detail.copied'));
    });

  function showAsQr() {
    const drawing = drawingOfText(scan.text);
    show({
      title: t(drawing ? 'detail.showQr' : 'create.problems.tooMuch'),
      content: drawing && <QrPicture drawing={drawing} size={qrSize} />,
      dismissLabel: t('common.close'),
    });
  }

  return (
    <>
      {link && (
        <Button
          label={t('detail.open', { host: link.host })}
          icon="open-outline"
          look="filled"
          onPress={() => report(t('errors.open'), () => openLink(link.href))}
        />
      )}
      <ButtonRow>
        <Button label={t('detail.copy')} icon="copy-outline" onPress={copy} />
        <Button
          label={t('common.share')}
          icon="share-outline"
          onPress={() => share({ key: scan.id }, () => scanAsText(scan))}
        />
        <Button
          label={t('common.edit')}
          icon="create-outline"
          onPress={() => router.navigate(`/scan/${scan.id}/edit`)}
        />
      </ButtonRow>
      {!isBinaryText(scan.text) && (
        <Button label={t('detail.showQr')} icon="qr-code-outline" look="grey" onPress={showAsQr} />
      )}
    </>
  );
}
