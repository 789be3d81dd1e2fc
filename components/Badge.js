// A small tinted label.
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/metrics';
import { TINT } from '../constants/palette';
import { usePalette } from '../contexts/PaletteContext';
import Words from './Words';

export default function Badge({ label, tone = 'accent' }) {
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[tone] + TINT.fill }]}>
      <Words kind="badge" tone={tone}>
        {label}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.badge, paddingHorizontal: 7, paddingVertical: 3 },
});
