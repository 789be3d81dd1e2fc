// Anything that can be tapped: it is at least a thumb wide and high, and dims when pressed.
import { Pressable, StyleSheet } from 'react-native';

import { isSecondTap } from './DoubleTapGuard';
import { TARGET } from '../../constants/metrics';

/** A `repeatable` one takes every tap, however quick. */
export default function Touchable({ role = 'button', repeatable, onPress, style, ...props }) {
  return (
    <Pressable
      role={role}
      onPress={(event) => (repeatable || !isSecondTap(event)) && onPress?.(event)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
