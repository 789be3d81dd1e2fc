// A code on one line. A long one is cut in the middle, since codes often differ only at the end.
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from './AppText';
import { MAX_LENGTH } from '../../constants/limits';
import { TEXT_SCALE } from '../../constants/typography';
import { excerpt, headAndTail, isRightToLeft, visibleLine } from '../../utils/visibleText';

const ALWAYS_FITS = 16;

// The browser has no ellipsis in the middle, so the end is a text of its own, which never shrinks.
export default function CodeText({ text, variant = 'strong', ...props }) {
  const { fontScale } = useWindowDimensions();
  // With very large text not even the end fits on one line, so the code wraps.
  if (fontScale > TEXT_SCALE.bar) {
    return (
      <AppText variant={variant} {...props}>
        {excerpt(text, ALWAYS_FITS)}
      </AppText>
    );
  }

  const line = visibleLine(text);
  const textProps = { variant, numberOfLines: 1, ...props };
  if (line.length <= ALWAYS_FITS / fontScale) return <AppText {...textProps}>{line}</AppText>;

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
