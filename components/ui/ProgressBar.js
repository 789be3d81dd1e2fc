// How far something has got. The text beside it gives the numbers.
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../contexts/PaletteContext';

export default function ProgressBar({ done, total, tone = 'accent' }) {
  const palette = usePalette();
  const width = `${total > 0 ? Math.min(100, (100 * done) / total) : 0}%`;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: palette.border }]}>
      <View style={[styles.bar, { width, backgroundColor: palette[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3, overflow: 'hidden' } });
