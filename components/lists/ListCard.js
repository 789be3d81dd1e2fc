// One list and its progress. A tap opens its Totals.
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/metrics';
import { t } from '../../locales';
import { dayOf } from '../../utils/times';
import { totalsRoute } from '../totals/totalsRoute';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import ProgressBar from '../ui/ProgressBar';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';

export default function ListCard({ list, onMenu }) {
  const { id, name, found, size, inUse, usedOnce, createdAt } = list;
  const progress = t('lists.found', { found, size });
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[name, progress, inUse && t('lists.inUse')].filter(Boolean).join(', ')}
        onPress={() => router.push(totalsRoute({ listId: id }))}
        style={styles.summary}
      >
        <AppText variant="title" numberOfLines={2}>
          {name}
        </AppText>
        <Row wrap>
          {Boolean(inUse) && <Badge label={t('lists.inUse')} tone="success" />}
          {Boolean(usedOnce) && <Badge label={t('lists.usedOnceBadge')} />}
          <AppText variant="caption" tone="muted">
            {dayOf(createdAt)}
          </AppText>
        </Row>
        <ProgressBar done={found} total={size} tone="success" />
        <AppText variant="label">{progress}</AppText>
      </Touchable>
      <IconButton
        label={t('lists.actions', { name })}
        icon="ellipsis-horizontal"
        onPress={() => onMenu(list)}
        style={styles.menu}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', padding: 0, gap: 0 },
  summary: { flex: 1, gap: SPACE.sm, padding: SPACE.lg, paddingRight: 0 },
  menu: { margin: SPACE.xs },
});
