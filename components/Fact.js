// A label with its value.
import { View } from 'react-native';

import Words from './Words';

export default function Fact({ label, children }) {
  return (
    <View>
      <Words kind="label" tone="muted">
        {label}
      </Words>
      <Words selectable>{children}</Words>
    </View>
  );
}
