// The settings: what each may hold, and its default.
import * as v from 'valibot';

import { asciiDigits } from './digits';
import { FORMAT_NAMES } from '../constants/formats';
import { MAX_WINDOW_SEC } from '../constants/limits';

export const THEME_CHOICES = ['system', 'light', 'dark'];
export const AIM_CHOICES = ['guide', 'crosshair', 'all'];
export const LATEST_TIME = Date.UTC(2200, 0);

const seconds = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_WINDOW_SEC));

const time = v.nullable(v.pipe(v.number(), v.minValue(0), v.maxValue(LATEST_TIME)));

const SETTINGS = {
  theme: [v.picklist(THEME_CHOICES), 'system'],
  locationTagging: [v.boolean(), false],
  locationBannerShown: [v.boolean(), false],
  saveThumbnails: [v.boolean(), true],
  duplicateWindowSec: [seconds, 3],
  duplicateAnyTime: [v.boolean(), false],
  // From now on. Its start is kept while another window is in force.
  duplicateFromNow: [v.boolean(), false],
  duplicateSince: [time, null],
  aim: [v.picklist(AIM_CHOICES), 'guide'],
  lastBackupAt: [time, null],
  duplicateAlert: [v.boolean(), true],
  vibrate: [v.boolean(), true],
  sound: [v.boolean(), false],
  formats: [v.pipe(v.array(v.picklist(FORMAT_NAMES)), v.nonEmpty()), FORMAT_NAMES],
};

export const DEFAULT_SETTINGS = Object.fromEntries(
  Object.entries(SETTINGS).map(([name, [, fallback]]) => [name, fallback]),
);

/** The value that `json` holds for a setting, or undefined if it is unreadable. */
export function parseSetting(name, json) {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), SETTINGS[name][0]), json);
  return result.success ? result.output : undefined;
}

/** The seconds typed for the duplicate window, or null. */
export function parseWindowSeconds(typed) {
  const digits = asciiDigits(typed).trim();
  return /^\d+$/.test(digits) && v.is(seconds, Number(digits)) ? Number(digits) : null;
}
