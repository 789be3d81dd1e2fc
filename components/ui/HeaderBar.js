// The bar of a pushed screen: a way back, a title, and at most one action.
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';
import { SPACE, TARGET } from '../../constants/metrics';
import { TEXT_SCALE } from '../../constants/typography';
import { usePalette } from '../../contexts/PaletteContext';
import { t } from '../../locales';
import { goBack } from '../../services/navigation';

export default function HeaderBar({ title, left, right }) {
  const { card, border } = usePalette();
  const paddingTop = useSafeAreaInsets().top + SPACE.sm;
  return (
    <Row style={[styles.bar, { paddingTop, backgroundColor: card, borderColor: border }]}>
      {left ?? <IconButton label={t('common.back')} icon="chevron-back" onPress={goBack} />}
      <AppText
        variant="title"
        role="heading"
        centred
        numberOfLines={1}
        maxFontSizeMultiplier={TEXT_SCALE.bar}
        style={styles.title}
      >
        {title}
      </AppText>
      {right ?? <View style={styles.spacer} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { padding: SPACE.sm, borderBottomWidth: 1 },
  title: { flex: 1 },
  spacer: { width: TARGET },
});
