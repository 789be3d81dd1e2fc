// What a scan's text can be used as: a link to open, or a QR code to show.
import { useWindowDimensions } from 'react-native';

import { usePrompts } from '../../contexts/PromptContext';
import { drawingOfText } from '../../creating/drawing';
import { t } from '../../locales';
import { openLink } from '../../services/system';
import { isBinaryText } from '../../utils/binary';
import { webLink } from '../../utils/links';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import QrPicture from '../ui/QrPicture';

const DIALOG_MARGINS = 84;
const LARGEST_QR = 316;

export default function TextActions({ text }) {
  const { show, report } = usePrompts();
  const qrSize = Math.min(useWindowDimensions().width - DIALOG_MARGINS, LARGEST_QR);
  const link = webLink(text);

  function showAsQr() {
    const drawing = drawingOfText(text);
    show({
      title: t(drawing ? 'detail.showQr' : 'create.problems.tooMuch'),
      content: drawing && <QrPicture drawing={drawing} size={qrSize} />,
      dismissLabel: t('common.close'),
    });
  }

  return (
    <ListGroup>
      {link && (
        <ListRow
          label={t('detail.open', { host: link.host })}
          icon="open-outline"
          chevron
          onPress={() => report(t('errors.open'), () => openLink(link.href))}
        />
      )}
      {!isBinaryText(text) && (
        <ListRow label={t('detail.showQr')} icon="qr-code-outline" chevron onPress={showAsQr} />
      )}
    </ListGroup>
  );
}
