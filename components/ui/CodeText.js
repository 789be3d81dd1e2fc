// A code on one line. A long one is cut in the middle, since codes often differ only at the end.
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from './AppText';
import { MAX_LENGTH } from '../../constants/limits';
import { headAndTail, isRightToLeft, TAIL_LENGTH, visibleLine } from '../../utils/visibleText';

const ALWAYS_FITS = 16;

// The browser has no ellipsis in the middle, so the end is a text of its own, which never shrinks.
export default function CodeText({ text, variant = 'strong', ...props }) {
  const { fontScale } = useWindowDimensions();
  const line = visibleLine(text);
  const textProps = { variant, numberOfLines: 1, ...props };
  if (line.length <= Math.max(TAIL_LENGTH, ALWAYS_FITS / fontScale))
    return <AppText {...textProps}>{line}</AppText>;

  const [head, tail] = headAndTail(line, MAX_LENGTH.rowText).map((part) =>
    part.replace(/^ | $/g, '\u00A0'),
  );
  return (
    <View style={{ flexDirection: isRightToLeft(line) ? 'row-reverse' : 'row' }}>
      <AppText {...textProps} style={styles.head}>
        {head}
      </AppText>
      <AppText {...textProps} style={styles.tail}>
        {tail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexShrink: 1 },
  tail: { flexShrink: 0, maxWidth: '80%' },
});
