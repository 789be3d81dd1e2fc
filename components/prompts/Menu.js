// A sheet's plain rows, with the destructive ones set apart at the end.
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/metrics';
import { usePalette } from '../../contexts/PaletteContext';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';

export default function Menu({ items, onChoose }) {
  const backgroundColor = usePalette().field;
  const groups = [false, true].map((apart) =>
    items.filter((item) => item && Boolean(item.destructive) === apart),
  );
  return groups
    .filter((group) => group.length > 0)
    .map((group) => (
      <View key={group[0].label} style={[styles.group, { backgroundColor }]}>
        <ListGroup>
          {group.map(({ value, ...row }, at) => (
            <ListRow key={at} {...row} onPress={() => onChoose(value)} />
          ))}
        </ListGroup>
      </View>
    ));
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: SPACE.lg, borderRadius: RADIUS.row },
});
