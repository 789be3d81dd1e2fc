// The bars above the tab bar: a passing notice, and the progress of a long task.
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { DISPLAY } from '../../constants/durations';
import { RADIUS, SHADOW, SPACE } from '../../constants/metrics';
import { PALETTES } from '../../constants/palette';
import { usePrompts } from '../../contexts/PromptContext';
import { useChangedWithin } from '../../hooks/useChangedWithin';
import { t } from '../../locales';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Row from '../ui/Row';

// Long enough to read, however long the text.
const MS_PER_CHARACTER = 70;

function Bar({ text, start, end }) {
  return (
    <View style={{ pointerEvents: end ? 'auto' : 'none' }}>
      <Row role="status" style={styles.bar}>
        {start}
        <AppText variant="chip" tone="onGlass" style={styles.text}>
          {text}
        </AppText>
        {end}
      </Row>
    </View>
  );
}

export function Snackbar({ notice }) {
  const duration = Math.max(DISPLAY.notice, notice.text.length * MS_PER_CHARACTER);
  return useChangedWithin(notice, duration) && <Bar text={notice.text} />;
}

/** Shows only once the task has proved long. */
export function TaskProgress({ task }) {
  const progress = useStore(usePrompts().state, (state) => state.progress);
  if (useChangedWithin(task, DISPLAY.progressDelay) || progress === 'finished') return null;
  return (
    <Bar
      text={
        progress
          ? `${task.label}: ${t(progress.isPercent ? 'common.percent' : 'common.progress', progress)}`
          : `${task.label}…`
      }
      start={<ActivityIndicator aria-hidden color={PALETTES.dark.onGlass} />}
      end={
        task.cancel && (
          <Button label={t('common.cancel')} look="plain" tone="aim" onPress={task.cancel} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 48,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.row,
    backgroundColor: PALETTES.dark.border,
    boxShadow: SHADOW.toast,
  },
  text: { flex: 1, paddingVertical: SPACE.md },
});
