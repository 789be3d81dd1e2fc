// One scan in History. While selecting, `checked` is a boolean and the row is a tick box.
import { router } from 'expo-router';
import { memo } from 'react';

import { FORMATS } from '../../constants/formats';
import { MAX_LENGTH } from '../../constants/limits';
import { say } from '../../locales';
import { excerpt } from '../../utils/text';
import { exactTime } from '../../utils/times';
import Badge from '../Badge';
import Icon from '../Icon';
import Line from '../Line';
import RowCard from '../RowCard';
import Words from '../Words';
import Tick from './Tick';

function ScanRow({ scan, checked, onToggle }) {
  const selecting = checked !== undefined;
  const format = FORMATS[scan.format];
  const text = excerpt(scan.text, MAX_LENGTH.rowText);
  const time = exactTime(scan.scannedAt, scan.startedAt);
  const name = [
    text,
    format.label,
    scan.isDuplicate && say('scan.duplicate'),
    time,
    scan.hasNote && say('history.hasNote'),
    scan.hasPlace && say('history.hasPlace'),
  ];

  return (
    <RowCard
      role={selecting ? 'checkbox' : 'button'}
      aria-label={name.filter(Boolean).join(', ')}
      aria-checked={checked}
      title={text}
      imagePath={scan.thumbnailPath}
      icon={format.linear ? 'barcode-outline' : 'qr-code-outline'}
      end={selecting && <Tick checked={checked} />}
      onPress={() => (selecting ? onToggle(scan) : router.navigate(`/scan/${scan.id}`))}
      onLongPress={() => onToggle(scan)}
    >
      <Line wrap>
        <Badge label={format.label} />
        {scan.isDuplicate ? <Badge label={say('scan.duplicate')} tone="warning" /> : null}
        <Words kind="caption" tone="muted">
          {time}
        </Words>
        {scan.hasNote ? <Icon name="document-text" size={16} tone="muted" /> : null}
        {scan.hasPlace ? <Icon name="location" size={16} tone="muted" /> : null}
      </Line>
    </RowCard>
  );
}

export default memo(ScanRow);
