// The strip that answers each scan, with Undo and Add one.
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { DISPLAY } from '../../constants/durations';
import { RADIUS, SHADOW, SPACE } from '../../constants/metrics';
import { TEXT_SCALE } from '../../constants/typography';
import { useCore } from '../../contexts/CoreContext';
import { usePalette } from '../../contexts/PaletteContext';
import { usePrompts } from '../../contexts/PromptContext';
import { usePressedScan } from '../../hooks/usePressedScan';
import { say } from '../../locales';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Tap from '../Tap';
import ToastSummary, { OUTCOMES } from './ToastSummary';

// It is not remounted for a new scan, since that would drop a press in progress.
export default function Toast({ scan }) {
  const { scanner } = useCore();
  const { report } = usePrompts();
  const palette = usePalette();
  const [held, setHeld] = useState(false);
  const pressProps = usePressedScan(scan, setHeld);

  useEffect(() => {
    if (held) return undefined;
    const timer = setTimeout(() => scanner.clearToast(scan.id), DISPLAY.toast);
    return () => clearTimeout(timer);
  }, [scanner, scan.id, held]);

  const undo = (pressed) =>
    report(say('errors.delete'), async () => {
      await scanner.undo(pressed);
      AccessibilityInfo.announceForAccessibility(say('scan.undone'));
    });

  const duplicate = scan.outcome === 'duplicate';
  const colours = duplicate
    ? { backgroundColor: palette.amber, borderColor: palette.amber }
    : { backgroundColor: palette.card, borderColor: palette[OUTCOMES[scan.outcome].tone] };
  const tone = duplicate ? 'onAmber' : 'accent';

  return (
    <View role="alert" testID="toast" style={[styles.toast, colours]}>
      <Tap
        accessibilityHint={say('scan.openDetail')}
        {...pressProps(({ id }) => router.navigate(`/scan/${id}`))}
      >
        <ToastSummary scan={scan} />
      </Tap>
      <ButtonRow>
        <Button
          label={say('scan.undo')}
          icon="arrow-undo"
          tone={tone}
          largestScale={TEXT_SCALE.overCamera}
          {...pressProps(undo)}
        />
        <Button
          label={say('scan.addOne')}
          icon="add"
          tone={tone}
          largestScale={TEXT_SCALE.overCamera}
          {...pressProps(scanner.addOne)}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.row,
    borderWidth: 3,
    boxShadow: SHADOW.toast,
  },
});
