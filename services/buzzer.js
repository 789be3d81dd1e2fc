// The vibration of each of a scan's four states.
import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

// Milliseconds on, off, on… Android's haptics are too faint, and feel alike, so it gets these.
const PULSES = {
  saved: [70],
  seenBefore: [70, 110, 70],
  duplicate: [250, 100, 250, 100, 250],
  notOnList: [700, 150, 700],
};

// iOS has haptics, which it may silence while the camera runs, and one buzz of fixed length. So
// the states differ in both: in the haptic, and in the number of buzzes.
const IOS_BUZZ = { length: 400, every: 600 };
const IOS_BUZZES = { saved: 0, seenBefore: 1, duplicate: 2, notOnList: 3 };
const IOS_NOTICES = { seenBefore: 'Success', duplicate: 'Warning', notOnList: 'Error' };

function buzzOnIos(outcome) {
  if (outcome === 'saved') return Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);
  // Its list holds the delay from the start of one buzz to the start of the next.
  Vibration.vibrate([0, ...Array(IOS_BUZZES[outcome] - 1).fill(IOS_BUZZ.every)]);
  return Haptics.notificationAsync(Haptics.NotificationFeedbackType[IOS_NOTICES[outcome]]);
}

export function buzz(outcome) {
  if (Platform.OS === 'ios') return buzzOnIos(outcome);
  // Android's list starts with a wait, and a browser's with a pulse.
  return Vibration.vibrate(Platform.OS === 'android' ? [0, ...PULSES[outcome]] : PULSES[outcome]);
}

/** In milliseconds. Each warning's buzz outlasts its tone. */
export const lengthOfBuzz = (outcome) =>
  Platform.OS === 'ios'
    ? (IOS_BUZZES[outcome] - 1) * IOS_BUZZ.every + IOS_BUZZ.length
    : PULSES[outcome].reduce((sum, length) => sum + length);
