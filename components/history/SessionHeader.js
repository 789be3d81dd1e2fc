// A session's heading in History. A tap folds its scans away.
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/metrics';
import { say } from '../../locales';
import { scanCount, sessionSpan, sessionTitle } from '../../utils/sessionText';
import Badge from '../Badge';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Line from '../Line';
import Tap from '../Tap';
import Words from '../Words';
import Tick from './Tick';

export default function SessionHeader({ session, checked, onFold, onMenu, onToggle }) {
  const title = sessionTitle(session);
  const duplicates = say('session.duplicates', { count: session.duplicates });

  return (
    <Line style={styles.header}>
      <Tap aria-expanded={!session.folded} onPress={() => onFold(session.id)} style={styles.fold}>
        <Icon name={session.folded ? 'chevron-forward' : 'chevron-down'} tone="muted" />
        <View style={styles.words}>
          <Line wrap>
            <Words kind="title" numberOfLines={2} style={styles.title}>
              {title}
            </Words>
            {session.endedAt === null && <Badge label={say('session.open')} tone="success" />}
          </Line>
          <Words kind="caption" tone="muted">
            {sessionSpan(session)}
          </Words>
          <Words kind="label" tone="muted">{`${scanCount(session.count)} · ${duplicates}`}</Words>
        </View>
      </Tap>
      {checked === undefined ? (
        <IconButton
          label={say('session.actions', { title })}
          icon="ellipsis-horizontal-circle-outline"
          size={28}
          onPress={() => onMenu(session)}
        />
      ) : (
        <Tap
          role="checkbox"
          aria-label={say('session.selectAll', { title })}
          aria-checked={checked}
          onPress={() => onToggle(session)}
          style={styles.tick}
        >
          <Tick checked={checked} />
        </Tap>
      )}
    </Line>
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
  words: { flex: 1, gap: 2 },
  title: { flexShrink: 1 },
  tick: { alignItems: 'center', justifyContent: 'center' },
});
