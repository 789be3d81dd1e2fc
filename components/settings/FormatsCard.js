// Which formats the camera reads.
import { StyleSheet } from 'react-native';

import { FORMAT_NAMES, FORMATS } from '../../constants/formats';
import { SPACE } from '../../constants/metrics';
import { usePrompts } from '../../contexts/PromptContext';
import { useSetting, useSettingsStore } from '../../contexts/SettingsContext';
import { say } from '../../locales';
import Card from '../Card';
import Chip from '../Chip';
import Line from '../Line';
import Words from '../Words';

export default function FormatsCard() {
  const { change } = useSettingsStore();
  const { notify } = usePrompts();
  const formats = useSetting('formats');

  function toggle(format) {
    const next = FORMAT_NAMES.filter((name) => formats.includes(name) !== (name === format));
    if (next.length > 0) change({ formats: next });
    else notify(say('settings.lastFormat'));
  }

  return (
    <Card title={say('settings.formats')}>
      <Line wrap style={styles.chips}>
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
      </Line>
      <Words kind="caption" tone="muted">
        {say('settings.formatsHint')}
      </Words>
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: SPACE.sm },
  chip: { paddingLeft: SPACE.sm, paddingRight: SPACE.md },
});
