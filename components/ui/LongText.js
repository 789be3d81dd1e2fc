// A code's full text, selectable. A very long one scrolls, so that the actions stay in reach.
import { ScrollView, StyleSheet } from 'react-native';

import AppText from './AppText';
import { visibleText } from '../../utils/visibleText';

export default function LongText({ text }) {
  return (
    <ScrollView nestedScrollEnabled tabIndex={0} style={styles.area}>
      <AppText selectable>{visibleText(text)}</AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ area: { maxHeight: 170 } });
