// Fades a scrolling page out under the status bar.
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '../../constants/metrics';
import { usePalette } from '../../contexts/PaletteContext';

export default function StatusBarFade() {
  const { page } = usePalette();
  return (
    <LinearGradient
      colors={[page, `${page}F2`, `${page}00`]}
      locations={[0, 0.7, 1]}
      style={[styles.fade, { height: useSafeAreaInsets().top + SPACE.md }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
