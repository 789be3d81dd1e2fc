// What a tap on the toast and its buttons does. Each takes the scan that was shown.
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { MAX_LENGTH } from '../../constants/limits';
import { useCore } from '../../contexts/CoreContext';
import { usePrompts } from '../../contexts/PromptContext';
import { nameOf, useAskQuantity } from '../../hooks/useAskQuantity';
import { t } from '../../locales';
import { noteProblem, parseNote } from '../../utils/validation';

export function useToastActions() {
  const { scanner } = useCore();
  const { askText, confirm, report } = usePrompts();

  const confirmRemoval = (scan) =>
    confirm({ title: t('scan.removeTitle'), message: nameOf(scan), action: t('scan.remove') });

  return {
    open: ({ id }) => router.navigate(`/scan/${id}`),

    undo: (scan) =>
      report(t('errors.change'), async () => {
        const undone = await scanner.undo(scan, scan.fresh ? undefined : confirmRemoval);
        if (undone) AccessibilityInfo.announceForAccessibility(t(`scan.undone.${undone}`));
      }),

    addOne: (scan) => report(t('errors.save'), () => scanner.addOne(scan)),

    quantity: useAskQuantity(),

    note: (scan) =>
      askText({
        title: nameOf(scan),
        label: t('scan.note'),
        input: 'prose',
        limit: MAX_LENGTH.note,
        initial: scan.note,
        problem: noteProblem,
        save: (typed) => scanner.setNote(scan, parseNote(typed)),
      }),
  };
}
