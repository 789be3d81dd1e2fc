// A small tinted label.
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { RADIUS } from '../../constants/metrics';
import { TINT } from '../../constants/palette';
import { usePalette } from '../../contexts/PaletteContext';

export default function Badge({ label, tone = 'accent' }) {
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[tone] + TINT.fill }]}>
      <AppText variant="badge" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.badge, paddingHorizontal: 7, paddingVertical: 3 },
});
