// A row of filter chips that scrolls sideways.
import { ScrollView, StyleSheet } from 'react-native';

import Chip from './Chip';
import { SPACE } from '../../constants/metrics';

export default function ChipBar({ label, options, value, labelOf, onChange }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      testID="chip-bar"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <Chip
          key={option}
          label={labelOf(option)}
          checked={option === value}
          onPress={() => option !== value && onChange(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0 },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
