// A dark pill over the camera, which stays legible over a white label.
import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import { RADIUS, SPACE, TARGET } from '../../constants/metrics';
import { TEXT_SCALE } from '../../constants/typography';
import { usePalette } from '../../contexts/PaletteContext';

export function Glass({ style, children, ...props }) {
  const backgroundColor = usePalette().glass;
  return (
    <View style={[styles.glass, style]} {...props}>
      {Platform.OS === 'ios' && (
        <BlurView tint="dark" intensity={80} style={StyleSheet.absoluteFill} />
      )}
      <View style={[StyleSheet.absoluteFill, { backgroundColor }]} />
      {children}
    </View>
  );
}

/** `text` is what shows; `label` is its name, if that differs. */
export function GlassButton({ icon, text, label = text, tone = 'onGlass', style, ...props }) {
  return (
    <Touchable aria-label={label} style={style} {...props}>
      <Glass style={!text && styles.round}>
        {icon && <Icon name={icon} tone={tone} />}
        {text && (
          <AppText
            variant="chip"
            tone={tone}
            centred
            maxFontSizeMultiplier={TEXT_SCALE.overCamera}
            style={styles.text}
          >
            {text}
          </AppText>
        )}
      </Glass>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  glass: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TARGET,
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    // Shows the pill's edge in the dark.
    borderWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.25)',
  },
  round: { paddingHorizontal: 0 },
  text: { flexShrink: 1 },
});
