// What can be done with one scan.
import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';

import { usePrompts } from '../../contexts/PromptContext';
import { scanAsText } from '../../history/exporting';
import { useSharing } from '../../hooks/useSharing';
import { say } from '../../locales';
import { copyText, openLink } from '../../services/system';
import { withDeadline } from '../../utils/deadline';
import { webLink } from '../../utils/links';
import { drawingOfText } from '../../utils/qrDrawing';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import QrPicture from '../QrPicture';

const DIALOG_MARGINS = 84;
const LARGEST_QR = 316;

export default function ScanActions({ scan }) {
  const { show, report, notify } = usePrompts();
  const share = useSharing();
  const qrSize = Math.min(useWindowDimensions().width - DIALOG_MARGINS, LARGEST_QR);
  const link = webLink(scan.text);

  const copy = () =>
    report(say('errors.copy'), async () => {
      await withDeadline(() => copyText(scan.text));
      notify(say('detail.copied'));
    });

  function showAsQr() {
    const drawing = drawingOfText(scan.text);
    show({
      title: say(drawing ? 'detail.showQr' : 'create.problems.tooMuch'),
      content: drawing && <QrPicture drawing={drawing} size={qrSize} />,
      dismissLabel: say('common.close'),
    });
  }

  return (
    <>
      {link && (
        <Button
          label={say('detail.open', { host: link.host })}
          icon="open-outline"
          look="filled"
          onPress={() => report(say('errors.open'), () => openLink(link.href))}
        />
      )}
      <ButtonRow>
        <Button label={say('detail.copy')} icon="copy-outline" onPress={copy} />
        <Button
          label={say('common.share')}
          icon="share-outline"
          onPress={() => share({ key: scan.id }, () => scanAsText(scan))}
        />
        <Button
          label={say('common.edit')}
          icon="create-outline"
          onPress={() => router.navigate(`/scan/${scan.id}/edit`)}
        />
      </ButtonRow>
      <Button label={say('detail.showQr')} icon="qr-code-outline" tone="text" onPress={showAsQr} />
    </>
  );
}
