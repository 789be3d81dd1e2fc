// A screen's actions, fixed below its content. `aboveTabs` leaves the home bar to the tab bar.
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ButtonRow from './ButtonRow';
import { SPACE } from '../../constants/metrics';
import { usePalette } from '../../contexts/PaletteContext';

export default function BottomBar({ aboveTabs, children }) {
  const { card, border } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = SPACE.sm + (aboveTabs ? 0 : bottom);
  return (
    <ButtonRow style={[styles.bar, { paddingBottom, backgroundColor: card, borderColor: border }]}>
      {children}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, borderTopWidth: 1 },
});
