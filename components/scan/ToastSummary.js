// What the toast says of a scan: its state in a word, an icon and a colour, then the code.
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DISPLAY } from '../../constants/durations';
import { FORMATS } from '../../constants/formats';
import { MAX_LENGTH } from '../../constants/limits';
import { SPACE } from '../../constants/metrics';
import { TEXT_SCALE } from '../../constants/typography';
import { t } from '../../locales';
import { clockTime } from '../../utils/times';
import { excerpt } from '../../utils/visibleText';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

export const OUTCOMES = {
  saved: { icon: 'checkmark-circle', tone: 'success', ink: 'text', faint: 'muted' },
  seenBefore: { icon: 'repeat', tone: 'accent', ink: 'text', faint: 'muted' },
  duplicate: { icon: 'warning', tone: 'onAmber', ink: 'onAmber', faint: 'onAmber' },
};

export default function ToastSummary({ scan }) {
  const { icon, tone, ink, faint } = OUTCOMES[scan.outcome];
  const word = t(`scan.${scan.outcome}`);
  const text = excerpt(scan.rawText, MAX_LENGTH.toastText);
  const lastScanned =
    scan.lastSeen && t('scan.lastScanned', { time: clockTime(scan.lastSeen.at, scan.scannedAt) });
  const detail = [FORMATS[scan.format].label, lastScanned].filter(Boolean).join(' · ');

  // Each scan rises into place, so that two alike are seen as two.
  const arrival = useSharedValue(1);
  const rising = useAnimatedStyle(() => ({
    opacity: 0.3 + 0.7 * arrival.get(),
    transform: [{ translateY: 16 * (1 - arrival.get()) }],
  }));
  useEffect(() => {
    arrival.set(0);
    arrival.set(withTiming(1, { duration: DISPLAY.toastEntrance }));
    AccessibilityInfo.announceForAccessibility(`${word}. ${text}. ${detail}`);
  }, [scan.id, arrival, word, text, detail]);

  return (
    <Animated.View style={[styles.summary, rising]}>
      <Icon name={icon} size={40} tone={tone} />
      <View style={styles.texts}>
        <Row wrap>
          <AppText variant="heading" tone={tone} maxFontSizeMultiplier={TEXT_SCALE.overCamera}>
            {word}
          </AppText>
          {scan.lastSeen && (
            <AppText variant="heading" tone={ink} maxFontSizeMultiplier={TEXT_SCALE.overCamera}>
              {t('common.times', { count: scan.total })}
            </AppText>
          )}
        </Row>
        <AppText
          variant="button"
          tone={ink}
          numberOfLines={3}
          maxFontSizeMultiplier={TEXT_SCALE.overCamera}
        >
          {text}
        </AppText>
        <AppText variant="label" tone={faint} maxFontSizeMultiplier={TEXT_SCALE.overCamera}>
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-forward" tone={faint} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  texts: { flex: 1, gap: 2 },
});
