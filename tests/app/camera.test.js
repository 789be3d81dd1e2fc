// The camera's wrapper on each phone: its view, a blocked JavaScript, faults and the prompt.
import { act } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { camera, hold, launch, press, qr, screen, shows, texts, wait } from './support/app';
import { eventFor } from './support/camera';

test('a code outside the guide is not read, and one inside it is', async () => {
  const bounds = { origin: { x: 20, y: 20 }, size: { width: 100, height: 100 } };
  await launch();
  for (let frame = 0; frame < 10; frame += 1) {
    const nativeEvent = { ...eventFor(qr('neighbour')), bounds, frame };
    act(() => camera.props.onBarcodeScanned({ nativeEvent }));
    await wait(100);
  }
  await hold(qr('aimed'), 100);
  expect(texts()).toEqual(['aimed']);
});

test('a code held while JavaScript is blocked for 1.7 s gives one record', async () => {
  await launch();
  await hold(qr('held'));
  const running = performance.now.bind(performance);
  const stall = jest.spyOn(performance, 'now').mockImplementation(() => running() + 1700);
  await hold(qr('held'));
  expect(texts()).toEqual(['held']);

  await wait(2000);
  await hold(qr('held'));
  stall.mockRestore();
  expect(texts()).toEqual(['held', 'held']);
});

test('a late sighting does not clear "Camera unavailable"; a camera that recovers does', async () => {
  await launch();
  act(() => camera.props.onMountError({ nativeEvent: { message: 'reset' } }));
  await hold(qr('late'), 300);
  expect([shows('Camera unavailable'), texts()]).toEqual([true, []]);
  await wait(2000);
  await hold(qr('recovered'), 100);
  expect([shows('Camera unavailable'), texts()]).toEqual([false, ['recovered']]);
});

test('Android reports a dismissed prompt as blocked, so it can still be asked', async () => {
  camera.permission = { status: 'denied', granted: false, canAskAgain: false };
  await launch();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeTruthy();
  expect(shows('Grant access')).toBe(Platform.OS === 'android');
  if (Platform.OS !== 'android') return;
  await press('Grant access');
  expect(camera.mounts).toBe(1);
});
