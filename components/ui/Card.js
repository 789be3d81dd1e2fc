// A rounded card, with an optional section label inside.
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { RADIUS, SHADOW, SPACE } from '../../constants/metrics';
import { usePalette } from '../../contexts/PaletteContext';

export default function Card({ title, style, children, ...props }) {
  return (
    <View style={[styles.card, { backgroundColor: usePalette().card }, style]} {...props}>
      {title && (
        <AppText variant="section" tone="muted" role="heading" aria-level={2}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACE.lg, gap: SPACE.md, boxShadow: SHADOW.card },
});
