// A plain tappable row, for menus, choices and settings. Its name is its label alone.
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import { SPACE } from '../../constants/metrics';

/** `value` is a text at the right. With `checked` true or false, the row is a radio button. */
export default function ListRow({
  label,
  hint,
  icon,
  value,
  chevron,
  checked,
  destructive,
  style,
  ...props
}) {
  const isRadio = checked !== undefined;
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={[value, hint].filter(Boolean).join('. ')}
      style={[styles.row, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={22} tone={destructive ? 'danger' : 'accent'} />}
      <View style={styles.texts}>
        <AppText variant="button" tone={destructive ? 'danger' : 'text'}>
          {label}
        </AppText>
        {hint && (
          <AppText variant="caption" tone="muted">
            {hint}
          </AppText>
        )}
      </View>
      {value && (
        <AppText tone="muted" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {chevron && <Icon name="chevron-forward" tone="muted" />}
      {isRadio && (
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          tone={checked ? 'accent' : 'outline'}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 50,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
  value: { maxWidth: '40%' },
});
