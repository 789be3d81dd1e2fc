// One choice among several, as a pill. It is a radio unless `role` says otherwise.
import { StyleSheet } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import { RADIUS, SPACE } from '../../constants/metrics';
import { usePalette } from '../../contexts/PaletteContext';

export default function Chip({ label, icon, checked, role = 'radio', style, ...props }) {
  const palette = usePalette();
  const ink = checked ? 'onFilled' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={checked}
      style={[styles.chip, { backgroundColor: checked ? palette.filled : palette.field }, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} tone={ink} />}
      <AppText variant="chip" tone={ink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
  },
});
