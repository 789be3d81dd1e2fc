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
  const { glass: backgroundColor, glassEdge } = usePalette();
  return (
    <View style={[styles.glass, { borderColor: glassEdge }, style]} {...props}>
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
        {icon && <Icon name={icon} size={text ? 18 : 20} tone={tone} />}
        {text && (
          <AppText
            variant="label"
            numberOfLines={2}
            tone={tone}
            centred
            maxFontSizeMultiplier={TEXT_SCALE.button}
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
    paddingHorizontal: SPACE.md,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    // Shows the pill's edge in the dark.
    borderWidth: 1,
  },
  round: { paddingHorizontal: 0 },
  text: { flexShrink: 1 },
});
