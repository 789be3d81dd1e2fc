// A label with its value. Several in a ListGroup line up.
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { SPACE } from '../../constants/metrics';

export default function DetailRow({ label, children }) {
  return (
    <View style={styles.row}>
      <AppText variant="label" tone="muted" style={styles.label}>
        {label}
      </AppText>
      <AppText selectable style={styles.value}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.md, paddingVertical: 10 },
  label: { width: '30%', flexShrink: 0 },
  value: { flex: 1, minWidth: 0 },
});
