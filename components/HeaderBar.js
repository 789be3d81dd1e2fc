// The bar of a pushed screen: a way back, a title, and at most one action.
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE, TARGET } from '../constants/metrics';
import { TEXT_SCALE } from '../constants/typography';
import { usePalette } from '../contexts/PaletteContext';
import { goBack } from '../hooks/useLeaving';
import { say } from '../locales';
import IconButton from './IconButton';
import Line from './Line';
import Words from './Words';

export default function HeaderBar({ title, left, right }) {
  const { card, border } = usePalette();
  const paddingTop = useSafeAreaInsets().top + SPACE.sm;
  return (
    <Line style={[styles.bar, { paddingTop, backgroundColor: card, borderColor: border }]}>
      {left ?? <IconButton label={say('common.back')} icon="chevron-back" onPress={goBack} />}
      <Words
        kind="title"
        role="heading"
        centred
        numberOfLines={1}
        maxFontSizeMultiplier={TEXT_SCALE.bar}
        style={styles.title}
      >
        {title}
      </Words>
      {right ?? <View style={styles.spacer} />}
    </Line>
  );
}

const styles = StyleSheet.create({
  bar: { padding: SPACE.sm, borderBottomWidth: 1 },
  title: { flex: 1 },
  spacer: { width: TARGET },
});
