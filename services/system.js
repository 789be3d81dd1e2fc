// Small calls to the operating system.
import { setStringAsync } from 'expo-clipboard';
import { Appearance, Linking } from 'react-native';

import { t } from '../locales';
import { UserError } from '../utils/errors';

export async function copyText(text) {
  if (!(await setStringAsync(text))) throw new UserError(t('errors.noAnswer'));
}

export const openLink = (href) => Linking.openURL(href);

/** Undefined in a browser, which has no settings page to open. */
export const openDeviceSettings = Linking.openSettings && (() => Linking.openSettings());

/** Makes keyboards and sheets follow the chosen theme. A browser has no such call. */
export const applyTheme = (theme) =>
  Appearance.setColorScheme?.(theme === 'system' ? 'unspecified' : theme);
