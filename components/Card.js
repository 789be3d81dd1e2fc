// A rounded card, with an optional section label inside.
import { StyleSheet, View } from 'react-native';

import { RADIUS, SHADOW, SPACE } from '../constants/metrics';
import { usePalette } from '../contexts/PaletteContext';
import Words from './Words';

export default function Card({ title, style, children, ...props }) {
  return (
    <View style={[styles.card, { backgroundColor: usePalette().card }, style]} {...props}>
      {title && (
        <Words kind="section" tone="muted" role="heading" aria-level={2}>
          {title}
        </Words>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACE.lg, gap: SPACE.md, boxShadow: SHADOW.card },
});
