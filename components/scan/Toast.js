// The strip that answers each scan, with Undo and Add one.
import { router } from 'expo-router';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import ToastSummary, { OUTCOMES } from './ToastSummary';
import { usePressedScan } from './usePressedScan';
import { RADIUS, SHADOW, SPACE } from '../../constants/metrics';
import { TEXT_SCALE } from '../../constants/typography';
import { useCore } from '../../contexts/CoreContext';
import { usePalette } from '../../contexts/PaletteContext';
import { usePrompts } from '../../contexts/PromptContext';
import { t } from '../../locales';
import Button from '../ui/Button';
import ButtonRow from '../ui/ButtonRow';
import Touchable from '../ui/Touchable';

// It is not remounted for a new scan, since that would drop a press in progress.
export default function Toast({ scan }) {
  const { scanner } = useCore();
  const { report } = usePrompts();
  const palette = usePalette();
  const [, setHeld] = useState(false);
  const pressProps = usePressedScan(scan, setHeld);

  const undo = (pressed) =>
    report(t('errors.delete'), async () => {
      await scanner.undo(pressed);
      AccessibilityInfo.announceForAccessibility(t('scan.undone'));
    });

  const duplicate = scan.outcome === 'duplicate';
  const colours = duplicate
    ? { backgroundColor: palette.amber, borderColor: palette.amber }
    : { backgroundColor: palette.card, borderColor: palette[OUTCOMES[scan.outcome].tone] };
  const tone = duplicate ? 'onAmber' : 'accent';

  return (
    <View role="alert" testID="toast" style={[styles.toast, colours]}>
      <Touchable
        accessibilityHint={t('scan.openDetail')}
        {...pressProps(({ id }) => router.navigate(`/scan/${id}`))}
      >
        <ToastSummary scan={scan} />
      </Touchable>
      <ButtonRow>
        <Button
          label={t('scan.undo')}
          icon="arrow-undo"
          tone={tone}
          largestScale={TEXT_SCALE.overCamera}
          {...pressProps(undo)}
        />
        <Button
          label={t('scan.addOne')}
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
