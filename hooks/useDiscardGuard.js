// Leaving a screen that holds typed text.
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { usePrompts } from '../contexts/PromptContext';
import { t } from '../locales';
import { goBack } from '../services/navigation';

/** Asks before a back gesture drops typed text. Returns how Save and Cancel leave unasked. */
export function useDiscardGuard(hasChanges) {
  const { confirm } = usePrompts();
  const navigation = useNavigation();
  const decided = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const question = {
      title: t('common.discardTitle'),
      action: t('common.discard'),
      dismissLabel: t('common.keepEditing'),
    };
    if (decided.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return function leave() {
    if (decided.current) return;
    decided.current = true;
    goBack();
  };
}
