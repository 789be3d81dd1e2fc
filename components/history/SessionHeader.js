// A session's heading in History. A tap folds its scans away.
import { StyleSheet, View } from 'react-native';

import { useMatchCount } from './useHistoryList';
import { SPACE } from '../../constants/metrics';
import { t } from '../../locales';
import { joinFacts, scanCount, sessionSpan, sessionTitle } from '../../utils/sessionText';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Checkmark from '../ui/Checkmark';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';

export default function SessionHeader({
  session,
  filter,
  listName,
  checked,
  onFold,
  onMenu,
  onToggle,
}) {
  const title = sessionTitle(session);
  const matches = useMatchCount(filter, session);
  const size = matches
    ? t('session.matches', { matches, scans: scanCount(session.count) })
    : joinFacts(
        scanCount(session.count, session.items),
        session.duplicates > 0 && t('session.duplicates', { count: session.duplicates }),
      );

  return (
    <Row style={styles.header}>
      <Touchable
        aria-expanded={!session.folded}
        onPress={() => onFold(session.id)}
        style={styles.fold}
      >
        <Icon name={session.folded ? 'chevron-forward' : 'chevron-down'} tone="muted" />
        <View style={styles.texts}>
          <Row wrap>
            <AppText variant="title" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            {session.endedAt === null && <Badge label={t('session.open')} tone="success" />}
          </Row>
          <AppText variant="caption" tone="muted">
            {joinFacts(sessionSpan(session), listName)}
          </AppText>
          <AppText variant="label" tone="muted">
            {size}
          </AppText>
        </View>
      </Touchable>
      {checked === undefined ? (
        <IconButton
          label={t('session.actions', { title })}
          icon="ellipsis-horizontal-circle-outline"
          size={28}
          onPress={() => onMenu(session)}
        />
      ) : (
        <Touchable
          role="checkbox"
          aria-label={t('session.selectAll', { title })}
          aria-checked={checked}
          onPress={() => onToggle(session)}
          style={styles.tick}
        >
          <Checkmark checked={checked} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xl,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.xs,
  },
  fold: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  texts: { flex: 1, gap: 2 },
  title: { flexShrink: 1 },
  tick: { alignItems: 'center', justifyContent: 'center' },
});
