// The Scan tab. The camera is mounted only while this screen is showing.
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AccessRequest from '../components/scan/AccessRequest';
import CameraStage from '../components/scan/CameraStage';
import FramingGuide from '../components/scan/FramingGuide';
import Overlay from '../components/scan/Overlay';
import { useCameraAccess } from '../components/scan/useCameraAccess';
import { GlassButton } from '../components/ui/Glass';
import LightStatusBar from '../components/ui/LightStatusBar';
import { sampleCodes } from '../components/Viewfinder/sampleCodes';
import { PALETTES } from '../constants/palette';
import { useCore } from '../contexts/CoreContext';
import { useIsScreenActive } from '../hooks/useIsScreenActive';
import { t } from '../locales';

export default function Scan() {
  const { scanner } = useCore();
  const showing = useIsScreenActive();
  const { access, ask } = useCameraAccess(showing);
  const [torch, setTorch] = useState(false);
  const [mounting, setMounting] = useState(0);
  const [samples, setSamples] = useState(null);
  const remount = () => setMounting(mounting + 1);
  const allowed = access === 'granted' || samples !== null;

  // Elsewhere its scan can be edited or deleted, and Undo or Add one would then mislead.
  useFocusEffect(useCallback(() => () => scanner.fadeToast(), [scanner]));

  function toggleSamples() {
    samples?.stop();
    setSamples(samples ? null : { stop: sampleCodes.start() });
    remount();
  }

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      {allowed && showing && (
        <CameraStage key={mounting} torch={torch} onRetry={remount}>
          <FramingGuide />
        </CameraStage>
      )}
      {!allowed && access && <AccessRequest access={access} onAsk={ask} />}
      <Overlay torch={torch} onTorch={setTorch}>
        {sampleCodes && (
          <GlassButton
            text={t(samples ? 'camera.stopSamples' : 'camera.useSamples')}
            onPress={toggleSamples}
            style={styles.samples}
          />
        )}
      </Overlay>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PALETTES.dark.black },
  samples: { alignSelf: 'flex-start' },
});
