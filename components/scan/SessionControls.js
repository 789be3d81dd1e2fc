// End session, and Continue last session. Each has its own row, so a double tap cannot do both.
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/metrics';
import { useCore, useScannerState } from '../../contexts/CoreContext';
import { usePrompts } from '../../contexts/PromptContext';
import { t } from '../../locales';
import { GlassButton } from '../ui/Glass';

export default function SessionControls() {
  const { scanner } = useCore();
  const { report } = usePrompts();
  const sessionOpen = useScannerState((state) => state.session !== null);
  const last = useScannerState((state) => state.lastSession);
  const change = (action) => () => report(t('errors.change'), action);

  return (
    <View style={styles.controls}>
      {!sessionOpen && last && (
        <GlassButton
          icon="play"
          text={t('scan.continueLast', { count: String(last.count) })}
          onPress={change(() => scanner.continueSession(last.id))}
        />
      )}
      <GlassButton
        icon="stop"
        text={t('scan.endSession')}
        disabled={!sessionOpen}
        onPress={change(scanner.endSession)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', gap: SPACE.sm, pointerEvents: 'box-none' },
});
