// A form's Save: it runs once at a time, and a failure is reported.
import { useRef } from 'react';

import { usePrompts } from '../contexts/PromptContext';
import { t } from '../locales';

export function useSubmit(work, failure = t('errors.save')) {
  const { report } = usePrompts();
  const busy = useRef(false);
  return async function submit(...values) {
    if (busy.current) return;
    busy.current = true;
    await report(failure, () => work(...values));
    busy.current = false;
  };
}
