// The stack above the tabs. Screens draw their own headers.
import { Stack } from 'expo-router';

import AppProviders from '../components/root/AppProviders';
import { withErrorBoundary } from '../components/ui/ErrorBoundary';

// A screen opened by a link still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

// The back swipe would fight with panning a zoomed image.
const VIEWER = { animation: 'fade', gestureEnabled: false };

export default function StackLayout() {
  return (
    <AppProviders>
      <Stack screenLayout={withErrorBoundary} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="scan/[id]/photo" options={VIEWER} />
        <Stack.Screen name="code/[id]/image" options={VIEWER} />
      </Stack>
    </AppProviders>
  );
}
