// What shows in the camera's place. It scrolls in the room between the Scan screen's controls.
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsShortScreen } from './useIsShortScreen';
import { SPACE } from '../../constants/metrics';
import { PALETTES } from '../../constants/palette';
import { TEXT_SCALE } from '../../constants/typography';
import { AlwaysDark } from '../../contexts/PaletteContext';
import EmptyState from '../ui/EmptyState';

const ROOM_FOR = { topControls: 108, toast: 144, toastAndControls: 220 };

export default function CameraMessage({ icon, ...props }) {
  const short = useIsShortScreen();
  const growth = Math.min(Math.max(useWindowDimensions().fontScale, 1), TEXT_SCALE.overCamera);
  const room = {
    paddingTop: useSafeAreaInsets().top + ROOM_FOR.topControls,
    paddingBottom: growth * (short ? ROOM_FOR.toast : ROOM_FOR.toastAndControls),
  };
  return (
    <AlwaysDark>
      <View style={[styles.cover, room]}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState {...props} icon={short ? null : icon} style={styles.message} />
        </ScrollView>
      </View>
    </AlwaysDark>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, backgroundColor: PALETTES.dark.black },
  content: { flexGrow: 1 },
  message: { paddingVertical: SPACE.sm },
});
