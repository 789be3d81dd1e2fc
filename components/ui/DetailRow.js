// A label with its value.
import { View } from 'react-native';

import AppText from './AppText';

export default function DetailRow({ label, children }) {
  return (
    <View>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <AppText selectable>{children}</AppText>
    </View>
  );
}
