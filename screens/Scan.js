// The Scan tab. The camera is mounted only while this screen is showing.
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import AccessRequest from '../components/scan/AccessRequest';
import CameraStage from '../components/scan/CameraStage';
import Controls from '../components/scan/Controls';
import FramingGuide from '../components/scan/FramingGuide';
import { useCameraAccess } from '../components/scan/useCameraAccess';
import { useIsShortScreen } from '../components/scan/useIsShortScreen';
import { useZoom } from '../components/scan/useZoom';
import { GlassButton } from '../components/ui/Glass';
import LightStatusBar from '../components/ui/LightStatusBar';
import { sampleCodes } from '../components/Viewfinder/sampleCodes';
import { SPACE, TARGET } from '../constants/metrics';
import { PALETTES } from '../constants/palette';
import { useCore, useScannerState } from '../contexts/CoreContext';
import { useIsScreenActive } from '../hooks/useIsScreenActive';
import { t } from '../locales';

export default function Scan() {
  const { scanner } = useCore();
  const showing = useIsScreenActive();
  const { access, ask } = useCameraAccess(showing);
  const { zoom, zoomed, toggle, pinch } = useZoom();
  const short = useIsShortScreen();
  const [torch, setTorch] = useState(false);
  const [mounting, setMounting] = useState(0);
  const [samples, setSamples] = useState(null);
  const remount = () => setMounting(mounting + 1);
  const allowed = access === 'granted' || samples !== null;
  // Once a camera is scanning, the browser's offer of sample codes would only be in the way.
  const offerSamples = useScannerState(
    (state) => sampleCodes !== null && (state.session === null || samples !== null || !allowed),
  );

  useFocusEffect(useCallback(() => scanner.fadeToast, [scanner]));

  function toggleSamples() {
    samples?.stop();
    setSamples(samples ? null : { stop: sampleCodes.start() });
    remount();
  }

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <GestureDetector gesture={pinch}>
        <View collapsable={false} style={[styles.camera, short && styles.lifted]}>
          {allowed && showing && (
            <CameraStage key={mounting} torch={torch} zoom={zoom} onRetry={remount}>
              <FramingGuide />
            </CameraStage>
          )}
          {!allowed && access && <AccessRequest access={access} onAsk={ask} />}
        </View>
      </GestureDetector>
      <Controls torch={torch} onTorch={setTorch} zoomed={zoomed} onZoom={toggle}>
        {offerSamples && (
          <GlassButton
            text={t(samples ? 'camera.stopSamples' : 'camera.useSamples')}
            onPress={toggleSamples}
            style={styles.samples}
          />
        )}
      </Controls>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PALETTES.dark.black },
  camera: { flex: 1, overflow: 'hidden' },
  lifted: { marginBottom: TARGET + SPACE.md },
  samples: { alignSelf: 'flex-start' },
});
