// The sheet that takes a scan's quantity.
import { MAX_LENGTH, MAX_QUANTITY } from '../constants/limits';
import { useCore } from '../contexts/CoreContext';
import { usePrompts } from '../contexts/PromptContext';
import { t } from '../locales';
import { parseQuantity, quantityProblem } from '../utils/validation';
import { excerpt } from '../utils/visibleText';

/** What a sheet about one scan is titled. */
export const nameOf = (scan) => scan.entry?.name ?? excerpt(scan.text, MAX_LENGTH.toastText);

export const QUANTITY_FIELD = {
  label: t('quantity.label'),
  input: 'number',
  limit: String(MAX_QUANTITY).length,
  selectTextOnFocus: true,
};

export function useAskQuantity() {
  const { scanner } = useCore();
  const { askText } = usePrompts();
  return (scan) =>
    askText({
      ...QUANTITY_FIELD,
      title: nameOf(scan),
      initial: String(scan.quantity),
      problem: quantityProblem,
      save: (typed) => scanner.setQuantity(scan, parseQuantity(typed)),
    });
}
