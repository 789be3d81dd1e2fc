// Which formats the camera reads.
import { StyleSheet } from 'react-native';

import { FORMAT_NAMES, FORMATS } from '../../constants/formats';
import { SPACE } from '../../constants/metrics';
import { usePrompts } from '../../contexts/PromptContext';
import { useSetting, useSettingsStore } from '../../contexts/SettingsContext';
import { t } from '../../locales';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import Row from '../ui/Row';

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
      <Row wrap style={styles.chips}>
        {FORMAT_NAMES.map((format) => (
          <Chip
            key={format}
            role="checkbox"
            label={FORMATS[format].label}
            icon={formats.includes(format) ? 'checkmark' : 'close'}
            checked={formats.includes(format)}
            onPress={() => toggle(format)}
            style={styles.chip}
          />
        ))}
      </Row>
      <AppText variant="caption" tone="muted">
        {t('settings.formatsHint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: SPACE.sm },
  chip: { paddingLeft: SPACE.sm, paddingRight: SPACE.md },
});
