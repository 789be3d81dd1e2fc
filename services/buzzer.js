// The two vibrations.
import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

// Android's warning haptic feels like its success, so a duplicate gets three long pulses.
// Android's list starts with a wait, a browser's with a pulse, and iOS's holds only the gaps.
const DUPLICATE_PATTERN = Platform.select({
  android: [0, 250, 100, 250, 100, 250],
  ios: [0, 100, 100],
  default: [250, 100, 250, 100, 250],
});

export const buzzForScan = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);

export async function buzzForDuplicate() {
  Vibration.vibrate(DUPLICATE_PATTERN);
  // iOS has two separate routes, and may silence either while the camera runs.
  if (Platform.OS === 'ios') {
    await Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
  }
}
