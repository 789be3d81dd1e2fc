// An Ionicon. It is decoration: the control around it carries the name.
import Ionicons from '@expo/vector-icons/Ionicons';

import { usePalette } from '../../contexts/PaletteContext';

export default function Icon({ name, size = 20, tone = 'text' }) {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
