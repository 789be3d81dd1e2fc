// The choice of System, Light or Dark.
import { useSetting, useSettingsStore } from '../../contexts/SettingsContext';
import { t } from '../../locales';
import { THEME_CHOICES } from '../../utils/settings';
import Card from '../ui/Card';
import RadioGroup from '../ui/RadioGroup';

export default function ThemeCard() {
  const { change } = useSettingsStore();
  return (
    <Card title={t('settings.appearance')}>
      <RadioGroup
        label={t('settings.theme')}
        options={THEME_CHOICES}
        value={useSetting('theme')}
        labelOf={(theme) => t(`settings.themes.${theme}`)}
        onChange={(theme) => change({ theme })}
      />
    </Card>
  );
}
