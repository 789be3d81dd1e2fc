// Leaving a pushed screen.
import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { usePrompts } from '../contexts/PromptContext';
import { say } from '../locales';

/** A screen opened by a link has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** Asks before a back gesture drops typed text. Returns how Save and Cancel leave unasked. */
export function useLeaving(hasChanges) {
  const { confirm } = usePrompts();
  const navigation = useNavigation();
  const decided = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const question = {
      title: say('common.discardTitle'),
      action: say('common.discard'),
      dismissLabel: say('common.keepEditing'),
    };
    if (decided.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return function leave() {
    if (decided.current) return;
    decided.current = true;
    goBack();
  };
}
