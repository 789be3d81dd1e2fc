// The live settings. Each has a key of its own, so one that is unreadable costs no other.
import { createStore } from 'zustand/vanilla';

import { TIMEOUTS } from '../constants/durations';
import { withTimeout } from '../utils/async';
import { bestEffort } from '../utils/bestEffort';
import { DEFAULT_SETTINGS, parseSetting } from '../utils/settings';

const NAMES = Object.keys(DEFAULT_SETTINGS);
const keyOf = (name) => `settings.${name}`;

/** The state also holds `problem`: the key, under `errors`, of something to tell the user. */
export async function loadSettings(storage) {
  const pairs = await bestEffort('settings', () =>
    withTimeout(() => storage.multiGet(NAMES.map(keyOf)), TIMEOUTS.settings),
  );
  const stored = new Map(pairs);
  const initial = { ...DEFAULT_SETTINGS, problem: pairs ? null : 'settingsUnread' };
  for (const name of NAMES) {
    const json = stored.get(keyOf(name)) ?? null;
    if (json === null) continue;
    const value = parseSetting(name, json);
    if (value === undefined) initial.problem = 'settingsUnread';
    else initial[name] = value;
  }

  const store = createStore(() => initial);
  async function change(values) {
    store.setState(values);
    const entries = Object.entries(values).map(([name, value]) => [
      keyOf(name),
      JSON.stringify(value),
    ]);
    try {
      await withTimeout(() => storage.multiSet(entries), TIMEOUTS.settings);
    } catch {
      store.setState({ problem: 'settingsUnsaved' });
    }
  }
  return { ...store, change };
}
