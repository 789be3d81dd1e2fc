// Everything over the camera. It alone renders again on a scan.
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import LocationBanner from './LocationBanner';
import SessionControls from './SessionControls';
import Toast from './Toast';
import TopBar from './TopBar';
import { SPACE } from '../../constants/metrics';
import { useScannerState } from '../../contexts/CoreContext';

function LatestToast() {
  const toast = useScannerState((state) => state.toastFresh && state.toast);
  return toast && <Toast scan={toast} />;
}

export default function Overlay({ torch, onTorch, children }) {
  const locationBanner = useScannerState((state) => state.locationBanner);
  return (
    <View style={[styles.overlay, { paddingTop: useSafeAreaInsets().top + SPACE.md }]}>
      <TopBar torch={torch} onTorch={onTorch} />
      {children}
      {locationBanner && <LocationBanner />}
      <View style={styles.view} />
      <LatestToast />
      <SessionControls />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, padding: SPACE.md, gap: SPACE.sm, pointerEvents: 'box-none' },
  view: { flex: 1, pointerEvents: 'none' },
});
