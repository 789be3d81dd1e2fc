// A labelled row of radio buttons.
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../constants/metrics';
import ButtonRow from './ButtonRow';
import Chip from './Chip';
import Words from './Words';

export default function Choices({ label, options, value, labelOf = String, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <Words kind="label" tone="muted">
        {label}
      </Words>
      <ButtonRow>
        {options.map((option) => (
          <Chip
            key={labelOf(option)}
            label={labelOf(option)}
            checked={option === value}
            onPress={() => onChange(option)}
            style={styles.option}
          />
        ))}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  option: { borderRadius: RADIUS.control, paddingHorizontal: SPACE.sm },
});
