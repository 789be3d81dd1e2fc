// Things side by side. With `wrap`, they flow onto further lines.
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/metrics';

export default function Row({ wrap, style, ...props }) {
  return <View style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.sm, rowGap: SPACE.xs },
  wrap: { flexWrap: 'wrap' },
});
