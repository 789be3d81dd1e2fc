// The large title of a tab, with its actions beside it.
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '../constants/metrics';
import { TEXT_SCALE } from '../constants/typography';
import Line from './Line';
import Words from './Words';

export default function PageTitle({ title, kind = 'page', children }) {
  return (
    <Line style={[styles.line, { marginTop: useSafeAreaInsets().top + SPACE.sm }]}>
      <Words kind={kind} role="heading" maxFontSizeMultiplier={TEXT_SCALE.bar} style={styles.title}>
        {title}
      </Words>
      {children}
    </Line>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 52, paddingHorizontal: SPACE.lg, columnGap: 0 },
  title: { flex: 1 },
});
