// The counter, the torch, and the duplicate alert with its window.
import { StyleSheet } from 'react-native';

import { TEXT_SCALE } from '../../constants/typography';
import { useScannerState } from '../../contexts/CoreContext';
import { usePrompts } from '../../contexts/PromptContext';
import { useSetting, useSettingsStore } from '../../contexts/SettingsContext';
import { t } from '../../locales';
import { WINDOW_PRESETS, windowLabel } from '../../utils/duplicateWindow';
import AppText from '../ui/AppText';
import { Glass, GlassButton } from '../ui/Glass';
import Row from '../ui/Row';

function Counter() {
  const count = useScannerState((state) => state.session?.count ?? 0);
  return (
    <Glass style={styles.counter}>
      <AppText
        variant="title"
        tone="onGlass"
        centred
        maxFontSizeMultiplier={TEXT_SCALE.overCamera}
        style={styles.count}
      >
        {t('scan.counter', { count: String(count) })}
      </AppText>
    </Glass>
  );
}

export default function TopBar({ torch, onTorch }) {
  const settings = useSettingsStore();
  const { show } = usePrompts();
  const alertOn = useSetting('duplicateAlert');
  const window = windowLabel({
    duplicateAnyTime: useSetting('duplicateAnyTime'),
    duplicateWindowSec: useSetting('duplicateWindowSec'),
  });

  async function chooseWindow() {
    const change = await show({
      title: t('window.title'),
      message: t('window.explanation'),
      choices: WINDOW_PRESETS.map(({ label, change: value }) => ({
        label,
        value,
        ...(label === window && { look: 'filled', icon: 'checkmark' }),
      })),
    });
    if (change) settings.change(change);
  }

  return (
    <Row wrap style={styles.bar}>
      <Row style={styles.counterRoom}>
        <Counter />
      </Row>
      <Row style={styles.controls}>
        <GlassButton
          role="switch"
          label={t('scan.torch')}
          aria-checked={torch}
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          tone={torch ? 'aim' : 'onGlass'}
          onPress={() => onTorch(!torch)}
        />
        <GlassButton
          role="switch"
          label={t('scan.alert')}
          aria-checked={alertOn}
          icon={alertOn ? 'notifications' : 'notifications-off-outline'}
          tone={alertOn ? 'amber' : 'onGlass'}
          onPress={() => settings.change({ duplicateAlert: !alertOn })}
        />
        <GlassButton
          text={window}
          label={t('scan.windowButton', { window })}
          onPress={chooseWindow}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between', columnGap: 6, rowGap: 6 },
  // On a narrow screen the counter takes two lines, before the controls take a row of their own.
  counterRoom: { flexGrow: 1, flexBasis: 104 },
  counter: { flexShrink: 1 },
  count: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  controls: { marginLeft: 'auto', columnGap: 6 },
});
