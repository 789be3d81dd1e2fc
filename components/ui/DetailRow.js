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
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.md,
    paddingVertical: 10,
  },
  label: { minWidth: '30%' },
  value: { flexGrow: 1, flexShrink: 1, flexBasis: '55%', minWidth: 0 },
});
