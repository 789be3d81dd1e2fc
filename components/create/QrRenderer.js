// Turns a QR drawing into a PNG, through a full-size copy that is mounted behind the app.
import { useCallback, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';

import { QR_IMAGE } from '../../constants/limits';
import { QrRendererContext } from '../../contexts/QrRendererContext';
import { toExactPng } from '../../services/imaging';
import { withTimeout } from '../../utils/async';
import QrPicture from '../ui/QrPicture';

// The copy is about 1024 real pixels wide. iOS takes the canvas in points, and draws at the view's
// size; Android and the browser take it in pixels.
const SIDE = Math.ceil(QR_IMAGE.pixels / PixelRatio.get());
const CANVAS_SIDE = Platform.OS === 'ios' ? SIDE : QR_IMAGE.pixels;
const CANVAS = { width: CANVAS_SIDE, height: CANVAS_SIDE };

export default function QrRenderer({ children }) {
  const [job, setJob] = useState(null);

  const renderPng = useCallback(async (drawing) => {
    try {
      const drawn = await withTimeout(
        () => new Promise((resolve) => setJob({ drawing, resolve, svg: { current: null } })),
      );
      return await withTimeout(() => toExactPng(drawn));
    } finally {
      setJob(null);
    }
  }, []);

  // A frame after layout, the native view exists.
  const capture = () =>
    requestAnimationFrame(() => job.svg.current?.toDataURL(job.resolve, CANVAS));

  return (
    <QrRendererContext value={renderPng}>
      {job && (
        <View style={styles.offscreen} aria-hidden testID="qr-renderer" onLayout={capture}>
          <View style={styles.copy}>
            <QrPicture drawing={job.drawing} size={SIDE} svgRef={job.svg} />
          </View>
        </View>
      )}
      {children}
    </QrRendererContext>
  );
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  copy: { width: SIDE, height: SIDE },
});
