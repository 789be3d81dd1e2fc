// Loads the settings, and gives components one setting at a time.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { requiredContext } from './requiredContext';
import { loadSettings } from './settingsStore';

const [Context, useSettingsStore] = requiredContext('settings');
export { useSettingsStore };

export const useSetting = (name) => useStore(useSettingsStore(), (settings) => settings[name]);

export function SettingsProvider({ children }) {
  const [settings, setSettings] = useState(null);
  useEffect(() => {
    loadSettings(AsyncStorage).then(setSettings);
  }, []);
  return settings && <Context value={settings}>{children}</Context>;
}
