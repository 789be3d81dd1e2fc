// All text in the app: one of the type scale's styles, in one of the palette's colours.
import { Text } from 'react-native';

import { TEXT_SCALE, TYPE } from '../../constants/typography';
import { usePalette } from '../../contexts/PaletteContext';

export default function AppText({ variant = 'body', tone = 'text', centred, style, ...props }) {
  const color = usePalette()[tone];
  return (
    <Text
      maxFontSizeMultiplier={TEXT_SCALE.page}
      style={[TYPE[variant], { color }, centred && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
