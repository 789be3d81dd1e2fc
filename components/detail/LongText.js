// A code's full text, selectable. A very long one scrolls, so that the actions stay in reach.
import { ScrollView, StyleSheet } from 'react-native';

import { showControls } from '../../utils/text';
import Words from '../Words';

export default function LongText({ text }) {
  return (
    <ScrollView nestedScrollEnabled tabIndex={0} style={styles.area}>
      <Words selectable>{showControls(text)}</Words>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ area: { maxHeight: 220 } });
