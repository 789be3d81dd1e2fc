// A search box. `onSearch` gets the trimmed query once typing pauses.
import { useEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import ErrorText from './ErrorText';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';
import { AS_TYPED } from './TextField';
import { usePasteLimit } from './usePasteLimit';
import { DISPLAY } from '../../constants/durations';
import { MAX_LENGTH } from '../../constants/limits';
import { RADIUS, SHADOW, SPACE } from '../../constants/metrics';
import { TEXT_SCALE, TYPE } from '../../constants/typography';
import { usePalette } from '../../contexts/PaletteContext';
import { t } from '../../locales';

export default function SearchField({ label, query, onSearch }) {
  const palette = usePalette();
  const [typed, setTyped] = useState(query);
  const { refusal, props } = usePasteLimit(MAX_LENGTH.paste, setTyped);

  useEffect(() => {
    if (typed.trim() === query) return undefined;
    const timer = setTimeout(() => onSearch(typed.trim()), DISPLAY.searchDelay);
    return () => clearTimeout(timer);
  }, [typed, query, onSearch]);

  return (
    <View style={styles.field}>
      <Row style={[styles.box, { backgroundColor: palette.card }]}>
        <Icon name="search" tone="muted" />
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={palette.muted}
          value={typed}
          {...props}
          returnKeyType="search"
          maxFontSizeMultiplier={TEXT_SCALE.page}
          style={[styles.input, { color: palette.text }]}
          {...AS_TYPED}
        />
        {typed !== '' && (
          <IconButton
            label={t('common.clearSearch')}
            icon="close-circle"
            tone="muted"
            size={20}
            onPress={() => props.onChangeText('')}
          />
        )}
      </Row>
      <ErrorText message={refusal} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACE.lg, gap: SPACE.sm },
  box: { columnGap: 0, paddingLeft: SPACE.md, borderRadius: RADIUS.control, boxShadow: SHADOW.row },
  input: { ...TYPE.input, flex: 1, minWidth: 0, minHeight: 48, paddingHorizontal: SPACE.sm },
});
