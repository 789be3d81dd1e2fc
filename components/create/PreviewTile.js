// The code as it stands, or what keeps it from being drawn.
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { RADIUS, SPACE } from '../../constants/metrics';
import { TEXT_SCALE } from '../../constants/typography';
import { usePalette } from '../../contexts/PaletteContext';
import { t } from '../../locales';
import { hasProblems } from '../../utils/validation';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import QrPicture from '../ui/QrPicture';
import Touchable from '../ui/Touchable';

const SIDE = 124;

const MESSAGES = {
  previewEmpty: { icon: 'qr-code-outline', tone: 'muted' },
  openLast: { icon: 'checkmark-circle-outline', tone: 'accent' },
  checkFields: { icon: 'alert-circle-outline', tone: 'danger' },
  checkColours: { icon: 'color-palette-outline', tone: 'danger' },
};

function Message({ name }) {
  const { icon, tone } = MESSAGES[name];
  return (
    <View style={styles.message}>
      <Icon name={icon} size={32} tone={tone} />
      <AppText variant="caption" tone={tone} centred maxFontSizeMultiplier={TEXT_SCALE.bar}>
        {t(`create.${name}`)}
      </AppText>
    </View>
  );
}

function Content({ form, onOpenLast }) {
  const drawing = useStore(
    form.state,
    useShallow((state) => state.drawing),
  );
  const status = useStore(form.state, ({ problems, waiting }) => {
    if (problems.colours) return 'checkColours';
    if (hasProblems(problems)) return 'checkFields';
    return waiting ? 'waiting' : 'previewEmpty';
  });

  if (drawing) return <QrPicture drawing={drawing} size={SIDE} />;
  if (status === 'waiting') return <Icon name="qr-code-outline" size={48} tone="muted" />;
  if (status !== 'previewEmpty' || !onOpenLast) return <Message name={status} />;
  return (
    <Touchable aria-label={t('create.openLast')} onPress={onOpenLast} style={styles.wholeTile}>
      <Message name="openLast" />
    </Touchable>
  );
}

/** With `onOpenLast`, the empty tile leads to the code that was just saved. */
export default function PreviewTile(props) {
  const { field, border } = usePalette();
  return (
    <View style={[styles.tile, { backgroundColor: field, borderColor: border }]}>
      <Content {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIDE + 2,
    height: SIDE + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  wholeTile: { width: SIDE, height: SIDE, justifyContent: 'center' },
  message: { alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.sm },
});
