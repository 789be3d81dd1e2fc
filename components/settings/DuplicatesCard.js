// The duplicate alert and its window.
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import SettingSwitch from './SettingSwitch';
import { useSettingsStore } from '../../contexts/SettingsContext';
import { useDuplicateWindow } from '../../hooks/useDuplicateWindow';
import { t } from '../../locales';
import { windowOf } from '../../utils/duplicateWindow';
import { parseWindowSeconds } from '../../utils/settings';
import WindowChoices from '../scan/WindowChoices';
import Card from '../ui/Card';
import TextField from '../ui/TextField';

export default function DuplicatesCard() {
  const { change } = useSettingsStore();
  const window = useDuplicateWindow();
  const timed = !window.duplicateAnyTime && !window.duplicateFromNow;
  // What is being typed, and the window from before the typing began.
  const [typing, setTyping] = useState(null);
  const invalid = typing !== null && parseWindowSeconds(typing.text) === null;
  // The Scan screen changes the window too.
  useFocusEffect(useCallback(() => () => setTyping(null), []));

  function type(text) {
    const before = typing?.before ?? window;
    const seconds = parseWindowSeconds(text);
    setTyping({ text, before });
    // On the way to a refused 5000, the 500 must not stay in force.
    change(seconds === null ? before : windowOf(seconds));
  }

  return (
    <Card title={t('settings.duplicates')}>
      <SettingSwitch name="duplicateAlert" label={t('scan.alert')} hint={t('settings.alertHint')} />
      <WindowChoices onChoose={() => setTyping(null)} />
      <TextField
        label={t('window.field')}
        input="number"
        limit={4}
        value={typing?.text ?? (timed ? String(window.duplicateWindowSec) : '')}
        problem={invalid && t('window.invalid')}
        hint={t('window.explanation')}
        onChangeText={type}
        onBlur={() => !invalid && setTyping(null)}
      />
    </Card>
  );
}
