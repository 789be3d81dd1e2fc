// A scrolling column of cards that ends clear of the home bar.
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '../../constants/metrics';

export default function PageScroll({ contentStyle, ...props }) {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.xl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.column, { paddingBottom }, contentStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ column: { padding: SPACE.lg, gap: SPACE.md } });
