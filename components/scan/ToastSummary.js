// What the toast says of a scan: its state in a word and an icon, its count, the code and details.
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DISPLAY } from '../../constants/durations';
import { MAX_LENGTH } from '../../constants/limits';
import { SPACE } from '../../constants/metrics';
import { TEXT_SCALE } from '../../constants/typography';
import { useScannerState } from '../../contexts/CoreContext';
import { t } from '../../locales';
import { formatLabel } from '../../utils/formatInfo';
import { joinFacts } from '../../utils/sessionText';
import { timeAgo } from '../../utils/times';
import { excerpt } from '../../utils/visibleText';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

const LONGEST_IN_LARGE_TYPE = 24;

function placeOf({ locationStatus, accuracyM }, locating) {
  if (locationStatus === 'off') return null;
  if (locationStatus !== 'ok') return t(locating ? 'scan.locating' : 'scan.noPosition');
  return accuracyM !== null && t('detail.accuracy', { metres: Math.ceil(accuracyM) });
}

function countOf({ entry, total, lastSeen }) {
  if (entry?.expected > 0)
    return t('common.progress', { done: entry.counted, total: entry.expected });
  const count = entry?.counted ?? total;
  return (count > 1 || lastSeen) && t('common.times', { count });
}

const Label = (props) => <AppText maxFontSizeMultiplier={TEXT_SCALE.overCamera} {...props} />;

export default function ToastSummary({ scan, fresh, look: { icon, tone, ink } }) {
  const locating = useScannerState((state) => state.locating.includes(scan.id));
  const word = t(`scan.${fresh || scan.outcome === 'counted' ? scan.outcome : 'last'}`);
  const unlisted = useScannerState((state) => state.list !== null) && !scan.entry;
  const warning = unlisted ? 'notOnList' : scan.outcome === 'duplicate' && 'duplicate';
  const name = scan.entry?.name;
  const text = excerpt(scan.text, MAX_LENGTH.toastText);
  const count = countOf(scan);
  const ago = fresh && scan.lastSeen && timeAgo(scan.lastSeen, scan.scannedAt);
  const details = joinFacts(
    !fresh && warning && t(`scan.${warning}`),
    formatLabel(scan.format),
    ago,
    scan.quantity > 1 && t('quantity.shown', scan),
    placeOf(scan, locating),
  );

  // Each scan rises into place, so that two alike are seen as two.
  const arrival = useSharedValue(1);
  const rising = useAnimatedStyle(() => ({
    transform: [{ translateY: 14 * (1 - arrival.get()) }],
  }));
  useEffect(() => {
    arrival.set(0);
    arrival.set(withTiming(1, { duration: DISPLAY.toastEntrance }));
  }, [scan.id, arrival]);

  const announcement = fresh && [word, name, count, text, ago].filter(Boolean).join('. ');
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [scan.id, announcement]);

  const small = name || text.length > LONGEST_IN_LARGE_TYPE;
  return (
    <Animated.View style={[styles.summary, rising]}>
      <Icon name={icon} size={34} tone={tone} />
      <View style={styles.texts}>
        <Row>
          <Label variant={fresh && !name ? 'heading' : 'title'} tone={tone} style={styles.texts}>
            {word}
          </Label>
          {count && (
            <Label variant="heading" tone={ink}>
              {count}
            </Label>
          )}
        </Row>
        {name && (
          <Label variant="heading" tone={ink} numberOfLines={1}>
            {name}
          </Label>
        )}
        <Row wrap style={styles.code}>
          <Label variant={small ? 'caption' : 'button'} tone={ink} style={styles.shrinking}>
            {text}
          </Label>
          <Label variant="caption" tone={ink} style={styles.shrinking}>
            {details}
          </Label>
        </Row>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.md,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
  code: { alignItems: 'baseline', rowGap: 0 },
  shrinking: { flexShrink: 1 },
});
