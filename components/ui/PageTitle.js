// The large title of a tab, with its actions beside it.
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import Row from './Row';
import { SPACE } from '../../constants/metrics';
import { TEXT_SCALE } from '../../constants/typography';

export default function PageTitle({ title, variant = 'page', children }) {
  return (
    <Row style={[styles.row, { marginTop: useSafeAreaInsets().top + SPACE.sm }]}>
      <AppText
        variant={variant}
        role="heading"
        maxFontSizeMultiplier={TEXT_SCALE.bar}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: SPACE.lg, columnGap: 0 },
  title: { flex: 1 },
});
