// An empty or failed state: what happened, and what to do next.
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/metrics';
import Icon from './Icon';
import Words from './Words';

export default function Placeholder({ icon, title, hint, children }) {
  return (
    <View style={styles.placeholder}>
      <Icon name={icon} size={56} tone="muted" />
      <Words kind="heading" centred>
        {title}
      </Words>
      {hint && (
        <Words tone="muted" centred>
          {hint}
        </Words>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.xl,
    paddingVertical: 2 * SPACE.lg,
  },
});
