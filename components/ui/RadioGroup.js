// A labelled row of radio buttons.
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import ButtonRow from './ButtonRow';
import Chip from './Chip';
import { RADIUS, SPACE } from '../../constants/metrics';

export default function RadioGroup({ label, options, value, labelOf = String, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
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
