// One choice among several, as a pill. It is a radio unless `role` says otherwise.
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../constants/metrics';
import { usePalette } from '../contexts/PaletteContext';
import Icon from './Icon';
import Tap from './Tap';
import Words from './Words';

export default function Chip({ label, icon, checked, role = 'radio', style, ...props }) {
  const palette = usePalette();
  const ink = checked ? 'onFilled' : 'text';
  return (
    <Tap
      role={role}
      aria-label={label}
      aria-checked={checked}
      style={[styles.chip, { backgroundColor: checked ? palette.filled : palette.field }, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} tone={ink} />}
      <Words kind="chip" tone={ink}>
        {label}
      </Words>
    </Tap>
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
