// One scan in History. While selecting, `checked` is a boolean and the row is a tick box.
import { router } from 'expo-router';
import { memo } from 'react';

import { FORMATS } from '../../constants/formats';
import { MAX_LENGTH } from '../../constants/limits';
import { t } from '../../locales';
import { exactTime } from '../../utils/times';
import { excerpt } from '../../utils/visibleText';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Checkmark from '../ui/Checkmark';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import RowCard from '../ui/RowCard';

function ScanRow({ scan, checked, onToggle }) {
  const selecting = checked !== undefined;
  const format = FORMATS[scan.format];
  const text = excerpt(scan.text, MAX_LENGTH.rowText);
  const time = exactTime(scan.scannedAt, scan.startedAt);
  const name = [
    text,
    format.label,
    scan.isDuplicate && t('scan.duplicate'),
    time,
    scan.hasNote && t('history.hasNote'),
    scan.hasPlace && t('history.hasPlace'),
  ];

  return (
    <RowCard
      role={selecting ? 'checkbox' : 'button'}
      aria-label={name.filter(Boolean).join(', ')}
      aria-checked={checked}
      title={text}
      imagePath={scan.thumbnailPath}
      icon={format.linear ? 'barcode-outline' : 'qr-code-outline'}
      end={selecting && <Checkmark checked={checked} />}
      onPress={() => (selecting ? onToggle(scan) : router.navigate(`/scan/${scan.id}`))}
      onLongPress={() => onToggle(scan)}
    >
      <Row wrap>
        <Badge label={format.label} />
        {scan.isDuplicate ? <Badge label={t('scan.duplicate')} tone="warning" /> : null}
        <AppText variant="caption" tone="muted">
          {time}
        </AppText>
        {scan.hasNote ? <Icon name="document-text" size={16} tone="muted" /> : null}
        {scan.hasPlace ? <Icon name="location" size={16} tone="muted" /> : null}
      </Row>
    </RowCard>
  );
}

export default memo(ScanRow);
