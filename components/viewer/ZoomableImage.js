// An image with gestures: pinch and double-tap to zoom, pan within it, swipe down to close.
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { fitInside, isZoomedIn, keepInView, zoomAt } from './zoom';
import { ZOOM } from '../../constants/limits';
import { t } from '../../locales';

const AT_REST = { scale: 1, x: 0, y: 0 };
const CLOSING = { distance: 100, speed: 900 };

export default function ZoomableImage({ uri, size, screen, onClose }) {
  const fitted = useMemo(() => fitInside(size, screen), [size, screen]);
  const view = useSharedValue(AT_REST);
  const pulled = useSharedValue(0);
  // A drag closes the viewer only if it began at rest and no second finger joined it.
  const mayClose = useSharedValue(false);

  const pinch = Gesture.Pinch()
    .onStart(() => {
      mayClose.set(false);
      pulled.set(0);
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      const zoomed = zoomAt(
        view.get(),
        view.get().scale * scaleChange,
        { x: focalX, y: focalY },
        screen,
      );
      view.set(keepInView(zoomed, fitted, screen));
    })
    .onEnd(() => {
      if (!isZoomedIn(view.get())) view.set(withTiming(AT_REST));
    });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(({ numberOfPointers }) =>
      mayClose.set(numberOfPointers === 1 && !isZoomedIn(view.get())),
    )
    .onChange(({ changeX, changeY, translationY }) => {
      const { scale, x, y } = view.get();
      if (mayClose.get()) pulled.set(Math.max(0, translationY));
      else view.set(keepInView({ scale, x: x + changeX, y: y + changeY }, fitted, screen));
    })
    .onEnd(({ translationY, velocityY }) => {
      const farEnough = translationY > CLOSING.distance || velocityY > CLOSING.speed;
      if (mayClose.get() && farEnough) scheduleOnRN(onClose);
      else pulled.set(withTiming(0));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd((point, succeeded) => {
      if (!succeeded) return;
      const zoomed = keepInView(zoomAt(view.get(), ZOOM.doubleTap, point, screen), fitted, screen);
      view.set(withTiming(isZoomedIn(view.get()) ? AT_REST : zoomed));
    });

  const placed = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y + pulled.get() }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        role="img"
        accessible
        aria-label={t('viewer.image')}
        collapsable={false}
        style={styles.stage}
      >
        <Animated.Image testID="zoomed-image" source={{ uri }} style={[fitted, placed]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
