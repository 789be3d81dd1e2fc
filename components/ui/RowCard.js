// A tappable list row: a small picture, a title, and lines of detail.
import { StyleSheet, View } from 'react-native';

import CodeText from './CodeText';
import StoredImage from './StoredImage';
import Touchable from './Touchable';
import { RADIUS, SHADOW, SPACE } from '../../constants/metrics';
import { usePalette } from '../../contexts/PaletteContext';

export default function RowCard({ title, imagePath, icon, end, children, ...props }) {
  return (
    <Touchable style={[styles.row, { backgroundColor: usePalette().card }]} {...props}>
      <StoredImage path={imagePath} icon={icon} style={styles.image} />
      <View style={styles.texts}>
        <CodeText text={title} />
        {children}
      </View>
      {end}
    </Touchable>
  );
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
  image: { width: 60, height: 60 },
  texts: { flex: 1, gap: 6 },
});
