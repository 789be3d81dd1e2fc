// Light status-bar text, while a screen that is always dark is in front.
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

export default function LightStatusBar() {
  return useIsFocused() && <StatusBar style="light" />;
}
