// An empty or failed state: what happened, and what to do next.
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { SPACE } from '../../constants/metrics';

export default function EmptyState({ icon, title, hint, style, children }) {
  return (
    <View style={[styles.placeholder, style]}>
      {icon && <Icon name={icon} size={56} tone="muted" />}
      <AppText variant="heading" centred>
        {title}
      </AppText>
      {hint && (
        <AppText tone="muted" centred>
          {hint}
        </AppText>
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
