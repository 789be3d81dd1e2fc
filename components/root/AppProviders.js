// Everything around the screens: settings, theme, the core, and what is laid over them.
import './platformSetup';

import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular as Inter400 } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium as Inter500 } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold as Inter600 } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold as Inter700 } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { MAX_PAGE_WIDTH } from '../../constants/metrics';
import { CoreProvider } from '../../contexts/CoreContext';
import { PaletteProvider, usePalette } from '../../contexts/PaletteContext';
import { PromptProvider } from '../../contexts/PromptContext';
import { runtime, startRuntime } from '../../contexts/runtime';
import { SettingsProvider } from '../../contexts/SettingsContext';
import QrRenderer from '../create/QrRenderer';
import FailureAlerts from '../prompts/FailureAlerts';
import PromptLayer from '../prompts/PromptLayer';
import JobCover from '../storage/JobCover';
import StartupStatus from '../storage/StartupStatus';
import DoubleTapGuard from '../ui/DoubleTapGuard';

preventAutoHideAsync();

function Background({ children }) {
  useEffect(() => {
    hideSplash();
  }, []);
  return (
    <View style={[styles.fill, { backgroundColor: usePalette().page }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

// The splash screen stays up until there is something to say.
function Starting() {
  const hasNews = useStore(runtime, ({ error, job }) => Boolean(error || job));
  return (
    hasNews && (
      <Background>
        <StartupStatus />
      </Background>
    )
  );
}

export default function AppProviders({ children }) {
  const [fontsLoaded, fontError] = useFonts({
    Inter400,
    Inter500,
    Inter600,
    Inter700,
    ...Ionicons.font,
  });
  useEffect(() => {
    startRuntime();
  }, []);
  if (!fontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={styles.fill}>
      <SettingsProvider>
        <PaletteProvider>
          <CoreProvider fallback={<Starting />}>
            <PromptProvider>
              <QrRenderer>
                <Background>
                  <PromptLayer>{children}</PromptLayer>
                  <FailureAlerts />
                  <JobCover />
                </Background>
              </QrRenderer>
            </PromptProvider>
          </CoreProvider>
        </PaletteProvider>
      </SettingsProvider>
      <DoubleTapGuard />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  column: { flex: 1, width: '100%', maxWidth: MAX_PAGE_WIDTH, alignSelf: 'center' },
});
