// A button that shows only an icon.
import { StyleSheet } from 'react-native';

import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ label, icon, tone = 'accent', size = 24, style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} size={size} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
