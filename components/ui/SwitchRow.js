// A row that switches something on or off. The whole row is the target.
import { StyleSheet, Switch, View } from 'react-native';

import AppText from './AppText';
import Touchable from './Touchable';
import { SPACE } from '../../constants/metrics';
import { usePalette } from '../../contexts/PaletteContext';

export default function SwitchRow({ label, hint, value, onChange }) {
  const palette = usePalette();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="title">{label}</AppText>
        {hint && (
          <AppText variant="caption" tone="muted">
            {hint}
          </AppText>
        )}
      </View>
      <View aria-hidden inert style={styles.picture}>
        <Switch
          value={value}
          trackColor={{ true: palette.switchOn, false: palette.switchOff }}
          thumbColor={palette.onFilled}
          activeThumbColor={palette.onFilled}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  texts: { flex: 1, gap: 2 },
  picture: { pointerEvents: 'none' },
});
