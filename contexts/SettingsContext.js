// Gives components one setting at a time.
import { useStore } from 'zustand';

import { requiredContext } from './requiredContext';
import { runtime } from './runtime';

const [Context, useSettingsStore] = requiredContext('settings');
export { useSettingsStore };

export const useSetting = (name) => useStore(useSettingsStore(), (settings) => settings[name]);

export function SettingsProvider({ children }) {
  const settings = useStore(runtime, (state) => state.settings);
  return settings && <Context value={settings}>{children}</Context>;
}
