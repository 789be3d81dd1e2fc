// The tappable card that a row of a long list stands on.
import { StyleSheet } from 'react-native';

import Touchable from './Touchable';
import { RADIUS, SHADOW, SPACE } from '../../constants/metrics';
import { usePalette } from '../../contexts/PaletteContext';

export default function RowSurface(props) {
  return <Touchable style={[styles.row, { backgroundColor: usePalette().card }]} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginHorizontal: SPACE.lg,
    marginVertical: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS.row,
    boxShadow: SHADOW.row,
  },
});
