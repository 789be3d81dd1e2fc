// The strips above the tab bar: a passing notice, and the progress of a long task.
import { ActivityIndicator, StyleSheet } from 'react-native';

import { DISPLAY } from '../../constants/durations';
import { RADIUS, SHADOW, SPACE } from '../../constants/metrics';
import { PALETTES } from '../../constants/palette';
import { useRecent } from '../../hooks/useRecent';
import { say } from '../../locales';
import Button from '../Button';
import Line from '../Line';
import Words from '../Words';

function Strip({ text, start, end, style }) {
  return (
    <Line role="status" style={[styles.strip, style]}>
      {start}
      <Words kind="chip" tone="onGlass" style={styles.text}>
        {text}
      </Words>
      {end}
    </Line>
  );
}

export function Notice({ notice }) {
  return useRecent(notice, DISPLAY.notice) && <Strip text={notice.text} style={styles.passive} />;
}

/** Shows only once the task has proved long. */
export function TaskProgress({ task, progress }) {
  if (useRecent(task, DISPLAY.progressDelay) || progress === 'finished') return null;
  return (
    <Strip
      text={progress ? `${task.label}: ${say('common.progress', progress)}` : `${task.label}…`}
      start={<ActivityIndicator aria-hidden color={PALETTES.dark.onGlass} />}
      end={
        task.cancel && (
          <Button label={say('common.cancel')} look="plain" tone="aim" onPress={task.cancel} />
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
