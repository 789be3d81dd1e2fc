// Continue last session, while none is open.
import { StyleSheet } from 'react-native';

import { SPACE, TARGET } from '../../constants/metrics';
import { TEXT_SCALE } from '../../constants/typography';
import { useCore, useScannerState } from '../../contexts/CoreContext';
import { usePrompts } from '../../contexts/PromptContext';
import { t } from '../../locales';
import { sessionSpan } from '../../utils/sessionText';
import AppText from '../ui/AppText';
import { Glass } from '../ui/Glass';
import Touchable from '../ui/Touchable';

export default function ContinueButton() {
  const { scanner } = useCore();
  const { report } = usePrompts();
  const last = useScannerState((state) => (state.session ? null : state.lastSession));
  if (!last) return null;

  const label = t('scan.continueLast', { count: String(last.count) });
  const name = last.name ?? sessionSpan(last, true);
  const text = { tone: 'onGlass', centred: true, maxFontSizeMultiplier: TEXT_SCALE.overCamera };
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={name}
      onPress={() => report(t('errors.change'), () => scanner.continueSession(last.id))}
      style={styles.button}
    >
      <Glass style={styles.glass}>
        <AppText variant="chip" {...text}>
          {label}
        </AppText>
        <AppText variant="caption" numberOfLines={1} {...text} style={styles.name}>
          {name}
        </AppText>
      </Glass>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Above where the toast's buttons come, so that a late tap cannot land on Add one.
  button: { alignSelf: 'center', maxWidth: '100%', marginBottom: TARGET + SPACE.sm },
  glass: { flexDirection: 'column', gap: 0, paddingHorizontal: SPACE.xl, paddingVertical: 6 },
  name: { maxWidth: '100%' },
});
