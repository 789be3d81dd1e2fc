// The round tick box of multi-select.
import Icon from './Icon';

export default function Checkmark({ checked }) {
  return (
    <Icon
      name={checked ? 'checkmark-circle' : 'ellipse-outline'}
      size={28}
      tone={checked ? 'accent' : 'muted'}
    />
  );
}
