// One scan in History. While selecting, `checked` is a boolean and the row is a tick box.
import { router } from 'expo-router';
import { memo } from 'react';

import { MAX_LENGTH } from '../../constants/limits';
import { t } from '../../locales';
import { formatIcon, formatLabel } from '../../utils/formatInfo';
import { exactTime } from '../../utils/times';
import { excerpt } from '../../utils/visibleText';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Checkmark from '../ui/Checkmark';
import CodeText from '../ui/CodeText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import RowCard from '../ui/RowCard';

function ScanRow({ scan, checked, onToggle }) {
  const selecting = checked !== undefined;
  const time = exactTime(scan.scannedAt, scan.startedAt);
  const badges = [
    { label: formatLabel(scan.format) },
    scan.quantity > 1 && { label: t('common.times', { count: scan.quantity }), tone: 'text' },
    scan.isDuplicate && { label: t('scan.duplicate'), tone: 'warning' },
    scan.notOnList && { label: t('scan.notOnList'), tone: 'danger' },
  ].filter(Boolean);
  const label = [
    scan.name,
    excerpt(scan.text, MAX_LENGTH.rowText),
    ...badges.map((badge) => badge.label),
    time,
    scan.hasNote && t('history.hasNote'),
    scan.hasPlace && t('history.hasPlace'),
  ];

  return (
    <RowCard
      role={selecting ? 'checkbox' : 'button'}
      aria-label={label.filter(Boolean).join(', ')}
      aria-checked={checked}
      title={scan.name ?? scan.text}
      imagePath={scan.thumbnailPath}
      icon={formatIcon(scan.format)}
      end={selecting && <Checkmark checked={checked} />}
      onPress={() => (selecting ? onToggle(scan) : router.navigate(`/scan/${scan.id}`))}
      onLongPress={() => onToggle(scan)}
    >
      {scan.name && <CodeText text={scan.text} variant="caption" tone="muted" />}
      <Row wrap>
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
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
