// Launches the real routes, and uses them as a person would.
import { setImmediate as nextTurn } from 'node:timers/promises';

import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, Linking, Share, Vibration } from 'react-native';
import { Svg } from 'react-native-svg';

import { camera, eventFor } from './camera';
import { phone } from './devices';
import { runtime } from '../../../contexts/runtime';
import { disk } from '../../support/expoFileSystem';
import { clearFaults, faults, faulty, mayFail } from '../../support/faults';

const appStateListeners = new Set();

beforeEach(() => {
  disk.format();
  clearFaults();
  camera.reset();
  phone.reset();
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  Vibration.vibrate = (pattern) => (mayFail('haptics'), phone.buzzes.push(pattern));
  Share.share = faulty('share', (content) => phone.shared.push(content));
  Linking.openURL = jest.fn();
  Linking.openSettings.mockClear();
});

// The native drawing is not here; what it would draw is checked in the browser.
beforeEach(() => {
  jest.spyOn(Svg.prototype, 'render').mockImplementation(function render() {
    this.toDataURL = (done) => !faults.drawing && done('AAAA');
    return null;
  });
});

afterEach(() => endRuntime());
afterAll(() => disk.erase());

/** A kill: nothing in memory survives. */
async function endRuntime() {
  jest.clearAllTimers();
  appStateListeners.clear();
  act(() => runtime.setState(runtime.getInitialState(), true));
  for (const database of phone.connections()) await database.closeAsync();
}

export async function wait(milliseconds = 50) {
  const step = Math.max(50, milliseconds / 40);
  for (let left = milliseconds; left > 0; left -= step) {
    await act(async () => {
      await nextTurn();
      jest.advanceTimersByTime(Math.min(step, left));
      await nextTurn();
    });
  }
}

export async function launch({ settings = {}, url = '/' } = {}) {
  for (const [name, value] of Object.entries(settings))
    phone.storage.set(`settings.${name}`, JSON.stringify(value));
  renderRouter('./app', { initialUrl: url });
  await wait(500);
}

export async function relaunch(options) {
  screen.unmount();
  await endRuntime();
  await launch(options);
}

/** What Android does after a change of font size or language: JavaScript itself lives on. */
export async function remountRoot(options) {
  screen.unmount();
  await launch(options);
  await phone.collectGarbage();
}

export const qr = (text) => ({ format: 'qr', text });

/** Holds a label in view, if the camera is on, with an event for each frame. */
export async function hold(label, milliseconds = 700) {
  for (let held = 0; held < milliseconds; held += 100) {
    act(() => camera.props?.onBarcodeScanned({ nativeEvent: eventFor(label) }));
    await wait(100);
  }
}

export async function setAppState(state) {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await wait(300);
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait(300);
}

export async function goTo(tab) {
  fireEvent.press(screen.getByLabelText(tab));
  await wait(300);
}

export async function type(label, text) {
  const input = screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
  fireEvent.changeText(input, text);
  await wait(300);
}

/** Gives the hidden copy of a QR code its layout, as the native side would. */
export async function letDraw() {
  fireEvent(screen.getByTestId('qr-renderer', { includeHiddenElements: true }), 'layout');
  await wait(300);
}

export const shows = (text) => screen.queryAllByText(text).length > 0;
export const toast = () => screen.queryByTestId('toast');
export const scans = () => phone.database.sqlite.all('SELECT * FROM scans ORDER BY seq');
export const texts = () => scans().map((scan) => scan.text);

export { camera, disk, faults, fireEvent, phone, screen };
