// A labelled button: tinted (the default), filled for the main action, grey, or plain text.
import { StyleSheet } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import { RADIUS, SPACE } from '../../constants/metrics';
import { TINT } from '../../constants/palette';
import { TEXT_SCALE } from '../../constants/typography';
import { usePalette } from '../../contexts/PaletteContext';

export default function Button({
  label,
  icon,
  look = 'tinted',
  tone = 'accent',
  largestScale = TEXT_SCALE.page,
  style,
  ...props
}) {
  const palette = usePalette();
  const surface = {
    tinted: {
      backgroundColor: palette[tone] + TINT.fill,
      borderColor: palette[tone] + TINT.border,
    },
    filled: { backgroundColor: tone === 'danger' ? palette.red : palette.filled },
    grey: { backgroundColor: palette.field },
    plain: styles.plain,
  }[look];
  const ink = { filled: 'onFilled', grey: 'text' }[look] ?? tone;
  return (
    <Touchable aria-label={label} style={[styles.button, surface, style]} {...props}>
      {icon && <Icon name={icon} tone={ink} />}
      <AppText
        variant="button"
        tone={ink}
        centred
        maxFontSizeMultiplier={look === 'plain' ? TEXT_SCALE.bar : largestScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  plain: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.sm },
  label: { flexShrink: 1 },
});
