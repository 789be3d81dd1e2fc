// Things side by side. With `wrap`, they flow onto further lines.
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/metrics';

export default function Line({ wrap, style, ...props }) {
  return <View style={[styles.line, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.sm, rowGap: SPACE.xs },
  wrap: { flexWrap: 'wrap' },
});
