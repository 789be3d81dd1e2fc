// Turns a QR drawing into a PNG, through a full-size copy that is mounted behind the app.
import { useCallback, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';

import { QR_IMAGE } from '../constants/limits';
import { PainterContext } from '../contexts/PainterContext';
import { toExactPng } from '../services/imaging';
import { withDeadline } from '../utils/deadline';
import QrPicture from './QrPicture';

const CANVAS = { width: QR_IMAGE.pixels, height: QR_IMAGE.pixels };
// iOS draws at the view's size in points. Android draws in pixels, once the view has been shown.
const SIDE = QR_IMAGE.pixels / (Platform.OS === 'android' ? PixelRatio.get() : 1);

export default function QrPainter({ children }) {
  const [job, setJob] = useState(null);

  const paint = useCallback(async (drawing) => {
    try {
      const drawn = await withDeadline(
        () => new Promise((resolve) => setJob({ drawing, resolve, svg: { current: null } })),
      );
      return await withDeadline(() => toExactPng(drawn));
    } finally {
      setJob(null);
    }
  }, []);

  // A frame after layout, the native view exists.
  const capture = () =>
    requestAnimationFrame(() => job.svg.current?.toDataURL(job.resolve, CANVAS));

  return (
    <PainterContext value={paint}>
      {job && (
        <View style={styles.backstage} aria-hidden testID="painter" onLayout={capture}>
          <View style={styles.copy}>
            <QrPicture drawing={job.drawing} size={SIDE} svgRef={job.svg} />
          </View>
        </View>
      )}
      {children}
    </PainterContext>
  );
}

const styles = StyleSheet.create({
  backstage: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  copy: { width: SIDE, height: SIDE },
});
