// A tappable list row: a small picture, a title, and lines of detail.
import { StyleSheet, View } from 'react-native';

import CodeText from './CodeText';
import RowSurface from './RowSurface';
import StoredImage from './StoredImage';

export default function RowCard({ title, imagePath, icon, end, children, ...props }) {
  return (
    <RowSurface {...props}>
      <StoredImage path={imagePath} icon={icon} style={styles.image} />
      <View style={styles.texts}>
        <CodeText text={title} />
        {children}
      </View>
      {end}
    </RowSurface>
  );
}

const styles = StyleSheet.create({
  image: { width: 60, height: 60 },
  texts: { flex: 1, gap: 6 },
});
