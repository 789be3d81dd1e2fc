// A button that shows only an icon.
import { StyleSheet } from 'react-native';

import Icon from './Icon';
import Tap from './Tap';

export default function IconButton({ label, icon, tone = 'accent', size = 24, style, ...props }) {
  return (
    <Tap aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} size={size} tone={tone} />
    </Tap>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
