// Turns a QR drawing into a PNG, through a full-size copy that is mounted behind the app.
import { useCallback, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';

import { QR_IMAGE } from '../constants/limits';
import { PainterContext } from '../contexts/PainterContext';
import { toExactPng } from '../services/imaging';
import { withDeadline } from '../utils/deadline';
import QrPicture from './QrPicture';

// The copy is about 1024 real pixels wide. iOS takes the canvas in points, and draws at the view's
// size; Android and the browser take it in pixels.
const SIDE = Math.ceil(QR_IMAGE.pixels / PixelRatio.get());
const CANVAS_SIDE = Platform.OS === 'ios' ? SIDE : QR_IMAGE.pixels;
const CANVAS = { width: CANVAS_SIDE, height: CANVAS_SIDE };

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
