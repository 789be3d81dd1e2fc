// How a scan's format is shown.
import { FORMAT_NAMES, FORMATS, TYPED } from '../constants/formats';
import { t } from '../locales';

/** A format that this version does not know is shown by its stored name. */
export function formatLabel(format) {
  if (format === TYPED) return t('scan.typed');
  return FORMAT_NAMES.includes(format) ? FORMATS[format].label : format;
}

export function formatIcon(format) {
  if (format === TYPED) return 'keypad-outline';
  return FORMATS[format]?.linear ? 'barcode-outline' : 'qr-code-outline';
}
