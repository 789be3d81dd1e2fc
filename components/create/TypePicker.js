// The tiles that choose a type of code.
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/metrics';
import { TEXT_SCALE } from '../../constants/typography';
import { usePalette } from '../../contexts/PaletteContext';
import { say } from '../../locales';
import { CODE_TYPES } from '../../utils/codeTypes';
import Icon from '../Icon';
import Tap from '../Tap';
import Words from '../Words';

export default function TypePicker({ value, onChange }) {
  const { filled, card, border } = usePalette();
  return (
    <View role="radiogroup" aria-label={say('create.type')} style={styles.tiles}>
      {Object.entries(CODE_TYPES).map(([type, { icon }]) => {
        const checked = type === value;
        const label = say(`create.types.${type}`);
        const colours = {
          backgroundColor: checked ? filled : card,
          borderColor: checked ? filled : border,
        };
        return (
          <Tap
            key={type}
            role="radio"
            aria-label={label}
            aria-checked={checked}
            onPress={() => onChange(type)}
            style={[styles.tile, colours]}
          >
            <Icon name={icon} size={22} tone={checked ? 'onFilled' : 'accent'} />
            <Words
              kind="label"
              tone={checked ? 'onFilled' : 'text'}
              maxFontSizeMultiplier={TEXT_SCALE.bar}
            >
              {label}
            </Words>
          </Tap>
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
