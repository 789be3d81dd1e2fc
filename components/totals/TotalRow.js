// One line of Totals. With a list, it also has what was expected and the difference.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_LENGTH } from '../../constants/limits';
import { SPACE } from '../../constants/metrics';
import { formatNumber, t } from '../../locales';
import { formatLabel } from '../../utils/formatInfo';
import { scanCount } from '../../utils/sessionText';
import { excerpt } from '../../utils/visibleText';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import CodeText from '../ui/CodeText';
import Row from '../ui/Row';
import RowSurface from '../ui/RowSurface';

function badgeOf({ format, total, expected, notOnList }) {
  if (format) return { label: formatLabel(format) };
  if (notOnList) return { label: t('scan.notOnList'), tone: 'danger' };
  if (total === 0 && expected !== 0) return { label: t('totals.filters.missing'), tone: 'muted' };
  const found = expected === null || total === expected;
  return {
    label: t(found ? 'totals.found' : 'totals.filters.different'),
    tone: found ? 'success' : 'warning',
  };
}

function TotalRow({ line, onOpen }) {
  const { text, name, total, scans, expected = null } = line;
  const badge = badgeOf(line);
  const count =
    expected === null
      ? t('common.times', { count: total })
      : t('common.progress', { done: total, total: expected });
  const gap = expected === null ? 0 : total - expected;
  const difference = gap !== 0 && `${gap > 0 ? '+' : '−'}${formatNumber(Math.abs(gap))}`;
  const label = [name, excerpt(text, MAX_LENGTH.rowText), count, difference, badge.label];

  return (
    <RowSurface aria-label={label.filter(Boolean).join(', ')} onPress={() => onOpen(line)}>
      <View style={styles.texts}>
        {name && <AppText variant="strong">{name}</AppText>}
        <CodeText text={text} {...(name && { variant: 'caption', tone: 'muted' })} />
        <Row wrap style={styles.badges}>
          <Badge {...badge} />
          {scans > 0 && scans !== total && (
            <AppText variant="caption" tone="muted">
              {scanCount(scans)}
            </AppText>
          )}
        </Row>
      </View>
      <View style={styles.figures}>
        <AppText variant="title">{count}</AppText>
        {difference && (
          <AppText variant="label" tone="warning">
            {difference}
          </AppText>
        )}
      </View>
    </RowSurface>
  );
}

export default memo(TotalRow);

const styles = StyleSheet.create({
  texts: { flex: 1 },
  badges: { marginTop: SPACE.xs },
  figures: { alignItems: 'flex-end', maxWidth: '45%' },
});
