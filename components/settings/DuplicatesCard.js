// The duplicate alert and its window.
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import SettingSwitch from './SettingSwitch';
import { useSetting, useSettingsStore } from '../../contexts/SettingsContext';
import { t } from '../../locales';
import { WINDOW_PRESETS, windowLabel, windowOf } from '../../utils/duplicateWindow';
import { parseWindowSeconds } from '../../utils/settings';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import RadioGroup from '../ui/RadioGroup';
import TextField from '../ui/TextField';

export default function DuplicatesCard() {
  const { change } = useSettingsStore();
  const duplicateWindowSec = useSetting('duplicateWindowSec');
  const duplicateAnyTime = useSetting('duplicateAnyTime');
  const current = windowLabel({ duplicateAnyTime, duplicateWindowSec });
  // What is being typed, and the window from before the typing began.
  const [typing, setTyping] = useState(null);
  const invalid = typing !== null && parseWindowSeconds(typing.text) === null;
  // The Scan screen changes the window too.
  useFocusEffect(useCallback(() => () => setTyping(null), []));

  function type(text) {
    const before = typing?.before ?? { duplicateAnyTime, duplicateWindowSec };
    const seconds = parseWindowSeconds(text);
    setTyping({ text, before });
    // On the way to a refused 5000, the 500 must not stay in force.
    change(seconds === null ? before : windowOf(seconds));
  }

  function choose(preset) {
    setTyping(null);
    change(preset.change);
  }

  return (
    <Card title={t('settings.duplicates')}>
      <SettingSwitch name="duplicateAlert" label={t('scan.alert')} hint={t('settings.alertHint')} />
      <RadioGroup
        label={t('window.title')}
        options={WINDOW_PRESETS}
        value={WINDOW_PRESETS.find((preset) => preset.label === current)}
        labelOf={(preset) => preset.label}
        onChange={choose}
      />
      <TextField
        label={t('window.field')}
        input="number"
        value={typing?.text ?? (duplicateAnyTime ? '' : String(duplicateWindowSec))}
        problem={invalid && t('window.invalid')}
        onChangeText={type}
        onBlur={() => !invalid && setTyping(null)}
      />
      <AppText variant="caption" tone="muted">
        {`${t('window.explanation')} ${t('settings.anyTimeHint')}`}
      </AppText>
    </Card>
  );
}
