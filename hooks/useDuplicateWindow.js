// The settings that together make the duplicate window.
import { useSetting } from '../contexts/SettingsContext';

export const useDuplicateWindow = () => ({
  duplicateAnyTime: useSetting('duplicateAnyTime'),
  duplicateFromNow: useSetting('duplicateFromNow'),
  duplicateWindowSec: useSetting('duplicateWindowSec'),
});
