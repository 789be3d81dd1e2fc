// A tappable list row: a small picture, a title, and lines of detail.
import { StyleSheet, View } from 'react-native';

import { RADIUS, SHADOW, SPACE } from '../constants/metrics';
import { usePalette } from '../contexts/PaletteContext';
import StoredImage from './StoredImage';
import Tap from './Tap';
import Words from './Words';

export default function RowCard({ title, imagePath, icon, end, children, ...props }) {
  return (
    <Tap style={[styles.row, { backgroundColor: usePalette().card }]} {...props}>
      <StoredImage path={imagePath} icon={icon} style={styles.image} />
      <View style={styles.words}>
        <Words kind="strong" numberOfLines={1}>
          {title}
        </Words>
        {children}
      </View>
      {end}
    </Tap>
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
  words: { flex: 1, gap: 6 },
});
