// The colours of the chosen theme, which follow the device live under "System".
import { NavigationBar } from 'expo-navigation-bar';
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { requiredContext } from './requiredContext';
import { useSetting } from './SettingsContext';
import { PALETTES } from '../constants/palette';
import { applyTheme } from '../services/system';
import { bestEffort } from '../utils/bestEffort';

const [Context, usePalette] = requiredContext('palette');
export { usePalette };

const withColours = (theme, { page, card, text, border, accent }) => ({
  ...theme,
  colors: { ...theme.colors, background: page, card, text, border, primary: accent },
});
const NAVIGATION_THEMES = {
  light: withColours(DefaultTheme, PALETTES.light),
  dark: withColours(DarkTheme, PALETTES.dark),
};

export function PaletteProvider({ children }) {
  const theme = useSetting('theme');
  const device = useColorScheme();
  const scheme = (theme === 'system' ? device : theme) === 'dark' ? 'dark' : 'light';
  const barInk = scheme === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    applyTheme(theme);
  }, [theme]);
  useEffect(() => {
    bestEffort('systemTheme', () => setBackgroundColorAsync(PALETTES[scheme].page));
  }, [scheme]);

  return (
    <Context value={PALETTES[scheme]}>
      <StatusBar style={barInk} />
      <NavigationBar style={barInk} />
      <NavigationTheme value={NAVIGATION_THEMES[scheme]}>{children}</NavigationTheme>
    </Context>
  );
}

/** For what is black in both themes: the camera and the image viewer. */
export const AlwaysDark = ({ children }) => <Context value={PALETTES.dark}>{children}</Context>;
