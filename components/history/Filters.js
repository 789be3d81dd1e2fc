// The search box and the format chips.
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';

import { DISPLAY } from '../../constants/durations';
import { FORMAT_NAMES, FORMATS } from '../../constants/formats';
import { RADIUS, SHADOW, SPACE } from '../../constants/metrics';
import { TEXT_SCALE, TYPE } from '../../constants/typography';
import { usePalette } from '../../contexts/PaletteContext';
import { t } from '../../locales';
import Chip from '../ui/Chip';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import { AS_TYPED } from '../ui/TextField';

export default function Filters({ filter, onChange }) {
  const palette = usePalette();
  const [typed, setTyped] = useState(filter.query);

  useEffect(() => {
    const query = typed.trim();
    if (query === filter.query) return undefined;
    const timer = setTimeout(() => onChange({ ...filter, query }), DISPLAY.searchDelay);
    return () => clearTimeout(timer);
  }, [typed, filter, onChange]);

  return (
    <View style={styles.filters}>
      <Row style={[styles.search, { backgroundColor: palette.card }]}>
        <Icon name="search" tone="muted" />
        <TextInput
          aria-label={t('history.search')}
          placeholder={t('history.search')}
          placeholderTextColor={palette.muted}
          value={typed}
          onChangeText={setTyped}
          returnKeyType="search"
          maxFontSizeMultiplier={TEXT_SCALE.page}
          style={[styles.input, { color: palette.text }]}
          {...AS_TYPED}
        />
        {typed !== '' && (
          <IconButton
            label={t('history.clearSearch')}
            icon="close-circle"
            tone="muted"
            size={20}
            onPress={() => setTyped('')}
          />
        )}
      </Row>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('history.formats')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {[null, ...FORMAT_NAMES].map((format) => (
          <Chip
            key={format}
            label={format ? FORMATS[format].label : t('history.allFormats')}
            checked={format === filter.format}
            onPress={() => format !== filter.format && onChange({ ...filter, format })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACE.md, paddingTop: SPACE.xs },
  search: {
    marginHorizontal: SPACE.lg,
    columnGap: 0,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.control,
    boxShadow: SHADOW.row,
  },
  input: { ...TYPE.input, flex: 1, minWidth: 0, minHeight: 48, paddingHorizontal: SPACE.sm },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
