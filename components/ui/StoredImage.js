// A stored picture, or an icon in its place when there is none.
import { Image, StyleSheet, View } from 'react-native';

import Icon from './Icon';
import { RADIUS } from '../../constants/metrics';
import { usePalette } from '../../contexts/PaletteContext';
import { useImageUri } from '../../hooks/useImageUri';

export default function StoredImage({ path, icon = 'image-outline', fit = 'cover', style }) {
  const { field, border } = usePalette();
  const uri = useImageUri(path);
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: field, borderColor: border }, style]}
    >
      {uri === null && <Icon name={icon} size={26} tone="muted" />}
      {uri && (
        <Image source={{ uri }} resizeMode={fit} fadeDuration={0} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.thumbnail,
  },
});
