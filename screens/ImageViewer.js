// A scan's photo or a created code, full screen. A route names the record, never a file.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GlassButton } from '../components/ui/Glass';
import LightStatusBar from '../components/ui/LightStatusBar';
import QueryState from '../components/ui/QueryState';
import { useViewerImage } from '../components/viewer/useViewerImage';
import ZoomableImage from '../components/viewer/ZoomableImage';
import { SPACE } from '../constants/metrics';
import { PALETTES } from '../constants/palette';
import { AlwaysDark } from '../contexts/PaletteContext';
import { useRouteId } from '../hooks/useRouteId';
import { t } from '../locales';
import { goBack } from '../services/navigation';

export default function ImageViewer({ of }) {
  const id = useRouteId();
  const query = useViewerImage(of, id);
  const [screen, setScreen] = useState(null);
  const top = useSafeAreaInsets().top + SPACE.md;

  return (
    <AlwaysDark>
      <View
        style={styles.screen}
        onLayout={({ nativeEvent: { layout } }) =>
          setScreen({ width: layout.width, height: layout.height })
        }
      >
        <LightStatusBar />
        <QueryState query={query} missing={t('missing.image')}>
          {(image) => screen && <ZoomableImage {...image} screen={screen} onClose={goBack} />}
        </QueryState>
        <GlassButton
          label={t('common.close')}
          icon="close"
          onPress={goBack}
          style={[styles.close, { top }]}
        />
      </View>
    </AlwaysDark>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PALETTES.dark.black },
  close: { position: 'absolute', right: SPACE.lg },
});
