// Everything over the camera. It is laid out from the two edges, so nothing moves when a toast comes.
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BottomControls from './BottomControls';
import ContinueButton from './ContinueButton';
import LocationBanner from './LocationBanner';
import Toast from './Toast';
import TopBar from './TopBar';
import { SPACE } from '../../constants/metrics';
import { useScannerState } from '../../contexts/CoreContext';

function LatestToast() {
  const scan = useScannerState((state) => state.toast);
  const fresh = useScannerState((state) => state.toastFresh);
  return scan ? <Toast scan={scan} fresh={fresh} /> : <ContinueButton />;
}

export default function Controls({ children, ...topBar }) {
  const locationBanner = useScannerState((state) => state.locationBanner);
  return (
    <View style={[styles.controls, { paddingTop: useSafeAreaInsets().top + SPACE.sm }]}>
      <TopBar {...topBar} />
      {children}
      {locationBanner && <LocationBanner />}
      <View style={styles.view} />
      <LatestToast />
      <BottomControls />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    inset: 0,
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.sm,
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
  view: { flex: 1, pointerEvents: 'none' },
});
