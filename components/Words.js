// All text in the app: one of the type scale's styles, in one of the palette's colours.
import { Text } from 'react-native';

import { TYPE } from '../constants/typography';
import { usePalette } from '../contexts/PaletteContext';

// Enough for the system's accessibility sizes, while a word still fits a narrow screen.
export const LARGEST_TEXT_SCALE = 2;

export default function Words({ kind = 'body', tone = 'text', centred, style, ...props }) {
  const color = usePalette()[tone];
  return (
    <Text
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[TYPE[kind], { color }, centred && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
