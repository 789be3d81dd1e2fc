// What shows in the camera's place, between the Scan screen's controls.
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PALETTES } from '../../constants/palette';
import { AlwaysDark } from '../../contexts/PaletteContext';
import EmptyState from '../ui/EmptyState';

const CONTROLS_HEIGHT = 104;

export default function CameraMessage(props) {
  const paddingTop = useSafeAreaInsets().top + CONTROLS_HEIGHT;
  return (
    <AlwaysDark>
      <ScrollView style={styles.cover} contentContainerStyle={[styles.content, { paddingTop }]}>
        <EmptyState {...props} />
      </ScrollView>
    </AlwaysDark>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, backgroundColor: PALETTES.dark.black },
  content: { flexGrow: 1, paddingBottom: CONTROLS_HEIGHT },
});
