// Which formats the camera reads.
import { StyleSheet, View } from 'react-native';

import { FORMAT_NAMES, FORMATS } from '../../constants/formats';
import { SPACE } from '../../constants/metrics';
import { usePrompts } from '../../contexts/PromptContext';
import { useSetting, useSettingsStore } from '../../contexts/SettingsContext';
import { t } from '../../locales';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Checkmark from '../ui/Checkmark';
import Touchable from '../ui/Touchable';

export default function FormatsCard() {
  const { change } = useSettingsStore();
  const { notify } = usePrompts();
  const formats = useSetting('formats');

  function toggle(format) {
    const next = FORMAT_NAMES.filter((name) => formats.includes(name) !== (name === format));
    if (next.length > 0) change({ formats: next });
    else notify(t('settings.lastFormat'));
  }

  return (
    <Card title={t('settings.formats')}>
      <View style={styles.grid}>
        {FORMAT_NAMES.map((format) => (
          <Touchable
            key={format}
            role="checkbox"
            aria-label={FORMATS[format].label}
            aria-checked={formats.includes(format)}
            onPress={() => toggle(format)}
            style={styles.format}
          >
            <Checkmark checked={formats.includes(format)} />
            <AppText variant="chip">{FORMATS[format].label}</AppText>
          </Touchable>
        ))}
      </View>
      <AppText variant="caption" tone="muted">
        {t('settings.formatsHint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Two columns. A name that large text makes too wide for one takes the whole line.
  format: {
    minWidth: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingRight: SPACE.xs,
  },
});
