// A row that switches something on or off. The whole row is the target.
import { StyleSheet, Switch, View } from 'react-native';

import { SPACE } from '../constants/metrics';
import { usePalette } from '../contexts/PaletteContext';
import Tap from './Tap';
import Words from './Words';

export default function SwitchRow({ label, hint, value, onChange }) {
  const palette = usePalette();
  return (
    <Tap
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Words kind="title">{label}</Words>
        {hint && (
          <Words kind="caption" tone="muted">
            {hint}
          </Words>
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
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1, gap: 2 },
  picture: { pointerEvents: 'none' },
});
