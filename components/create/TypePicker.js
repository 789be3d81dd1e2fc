// The tiles that choose a type of code.
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { RADIUS, SPACE } from '../../constants/metrics';
import { TEXT_SCALE } from '../../constants/typography';
import { usePalette } from '../../contexts/PaletteContext';
import { CODE_TYPES } from '../../creating/codeTypes';
import { t } from '../../locales';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

export default function TypePicker({ form }) {
  const chosen = useStore(form.state, ({ draft }) => draft.type);
  const { filled, card, border } = usePalette();
  return (
    <View role="radiogroup" aria-label={t('create.type')} style={styles.tiles}>
      {Object.entries(CODE_TYPES).map(([type, { icon }]) => {
        const checked = type === chosen;
        const label = t(`create.types.${type}`);
        const colours = {
          backgroundColor: checked ? filled : card,
          borderColor: checked ? filled : border,
        };
        return (
          <Touchable
            key={type}
            role="radio"
            aria-label={label}
            aria-checked={checked}
            onPress={() => form.changeType(type)}
            style={[styles.tile, colours]}
          >
            <Icon name={icon} size={22} tone={checked ? 'onFilled' : 'accent'} />
            <AppText
              variant="label"
              tone={checked ? 'onFilled' : 'text'}
              maxFontSizeMultiplier={TEXT_SCALE.bar}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    padding: 6,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
});
