// Buttons side by side, which wrap when the text is large or the screen narrow.
import { Children, cloneElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/metrics';

export default function ButtonRow({ children, style }) {
  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map((button) =>
        cloneElement(button, { style: [styles.button, button.props.style] }),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
