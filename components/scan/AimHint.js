// Says why nothing is being read: the code is outside the aim, or is counted already.
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { TEXT_SCALE } from '../../constants/typography';
import { useCore, useScannerState } from '../../contexts/CoreContext';
import { useSetting } from '../../contexts/SettingsContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../locales';
import { bestEffort } from '../../utils/bestEffort';
import AppText from '../ui/AppText';
import { Glass } from '../ui/Glass';

export default function AimHint() {
  const { scanner } = useCore();
  const { kind, scanId } = useStore(scanner.hints, (state) => state.hint) ?? {};
  const aim = useSetting('aim') === 'crosshair' ? 'crosshair' : 'guide';
  // The hint points to Add one, so it waits until that would act on this code.
  const onToast = useScannerState((state) => Boolean(scanId) && state.toast?.id === scanId);

  useEffect(() => {
    if (scanId) bestEffort('counter', () => scanner.recall(scanId));
  }, [scanner, scanId]);

  const text = kind === 'aim' ? t(`scan.hints.${aim}`) : onToast && t('scan.hints.counted');
  useAnnouncement(text);
  if (!text) return null;
  return (
    <Glass role="status" style={styles.hint}>
      <AppText
        variant="label"
        tone="onGlass"
        centred
        maxFontSizeMultiplier={TEXT_SCALE.button}
        style={styles.text}
      >
        {text}
      </AppText>
    </Glass>
  );
}

const styles = StyleSheet.create({
  hint: { alignSelf: 'center', minHeight: 34, pointerEvents: 'none' },
  text: { flexShrink: 1 },
});
