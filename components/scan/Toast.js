// The strip that answers each scan. After 5 s it stays as the quiet Last scan strip.
import { StyleSheet, View } from 'react-native';

import ToastSummary from './ToastSummary';
import { usePressedScan } from './usePressedScan';
import { useToastActions } from './useToastActions';
import { RADIUS, SHADOW, SPACE } from '../../constants/metrics';
import { TEXT_SCALE } from '../../constants/typography';
import { usePalette } from '../../contexts/PaletteContext';
import { t } from '../../locales';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

const onCard = (icon, tone) => ({
  icon,
  tone,
  fill: 'card',
  edge: tone,
  ink: 'text',
  action: 'accent',
});
const solid = (icon, fill, ink, edge = fill) => ({ icon, fill, edge, ink, tone: ink, action: ink });

const LOOKS = {
  saved: onCard('checkmark-circle', 'success'),
  seenBefore: onCard('repeat', 'accent'),
  duplicate: solid('warning', 'amber', 'onAmber'),
  notOnList: solid('close-circle', 'red', 'onFilled'),
  quiet: solid('time-outline', 'glass', 'onGlass', 'glassEdge'),
};

const BUTTONS = {
  undo: 'scan.undo',
  addOne: 'scan.addOne',
  quantity: 'quantity.label',
  note: 'scan.note',
};

// It is not remounted for a new scan, since that would drop a press in progress.
export default function Toast({ scan, fresh }) {
  const palette = usePalette();
  const actions = useToastActions();
  const pressProps = usePressedScan({ ...scan, fresh });
  const look = LOOKS[fresh ? scan.outcome : 'quiet'];
  const colours = { backgroundColor: palette[look.fill], borderColor: palette[look.edge] };

  return (
    <View role={fresh ? 'alert' : undefined} testID="toast" style={[styles.toast, colours]}>
      <Touchable accessibilityHint={t('scan.openDetail')} {...pressProps(actions.open)}>
        <ToastSummary scan={scan} fresh={fresh} look={look} />
      </Touchable>
      <View style={[styles.buttons, { borderColor: `${palette[look.ink]}33` }]}>
        {Object.entries(BUTTONS).map(([name, label]) => (
          <Touchable
            key={name}
            aria-label={t(label)}
            repeatable={name === 'addOne'}
            style={styles.button}
            {...pressProps(actions[name])}
          >
            <AppText
              variant="label"
              tone={look.action}
              numberOfLines={1}
              maxFontSizeMultiplier={TEXT_SCALE.button}
            >
              {t(label)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: { borderRadius: RADIUS.card, borderWidth: 2, boxShadow: SHADOW.toast, overflow: 'hidden' },
  buttons: { flexDirection: 'row', marginHorizontal: SPACE.xs, borderTopWidth: 1 },
  button: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
