// A scan's photo or a created code, full screen. A route names the record, never a file.
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import LightStatusBar from '../components/LightStatusBar';
import Loaded from '../components/Loaded';
import { GlassButton } from '../components/scan/Glass';
import ZoomableImage from '../components/ZoomableImage';
import { SPACE } from '../constants/metrics';
import { PALETTES } from '../constants/palette';
import { AlwaysDark } from '../contexts/PaletteContext';
import { goBack } from '../hooks/useLeaving';
import { useRouteId } from '../hooks/useRouteId';
import { useStored } from '../hooks/useStored';
import { say } from '../locales';
import { files } from '../services/files';
import { withDeadline } from '../utils/deadline';

const PATHS = {
  scan: async (store, id) => (await store.scans.get(id))?.thumbnailPath,
  code: async (store, id) => (await store.codes.get(id))?.imagePath,
};

async function readImage(path) {
  const uri = path && (await files.uriOf(path));
  if (!uri) return null;
  const size = await new Promise((resolve, reject) => {
    Image.getSize(uri, (width, height) => resolve({ width, height }), reject);
  });
  return { uri, size };
}

export default function ImageViewer({ of }) {
  const id = useRouteId();
  const query = useStored(['image', of, id], ({ store }) =>
    withDeadline(async () => readImage(await PATHS[of](store, id))),
  );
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
        <Loaded query={query} missing={say('missing.image')}>
          {(image) => screen && <ZoomableImage {...image} screen={screen} onClose={goBack} />}
        </Loaded>
        <GlassButton
          label={say('common.close')}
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
