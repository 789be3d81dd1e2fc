// The strips above the tab bar: a passing notice, and the progress of a long task.
import { ActivityIndicator, StyleSheet } from 'react-native';

import { DISPLAY } from '../../constants/durations';
import { RADIUS, SHADOW, SPACE } from '../../constants/metrics';
import { PALETTES } from '../../constants/palette';
import { useChangedWithin } from '../../hooks/useChangedWithin';
import { t } from '../../locales';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Row from '../ui/Row';

function Bar({ text, start, end, style }) {
  return (
    <Row role="status" style={[styles.strip, style]}>
      {start}
      <AppText variant="chip" tone="onGlass" style={styles.text}>
        {text}
      </AppText>
      {end}
    </Row>
  );
}

export function Snackbar({ notice }) {
  return (
    useChangedWithin(notice, DISPLAY.notice) && <Bar text={notice.text} style={styles.passive} />
  );
}

/** Shows only once the task has proved long. */
export function TaskProgress({ task, progress }) {
  if (useChangedWithin(task, DISPLAY.progressDelay) || progress === 'finished') return null;
  return (
    <Bar
      text={progress ? `${task.label}: ${t('common.progress', progress)}` : `${task.label}…`}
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
  strip: {
    minHeight: 48,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.row,
    backgroundColor: PALETTES.dark.border,
    boxShadow: SHADOW.toast,
  },
  passive: { pointerEvents: 'none' },
  text: { flex: 1, paddingVertical: SPACE.md },
});
