// Refuses a huge paste before it reaches state, validation or layout.
import { useState } from 'react';

import { MAX_LENGTH } from '../../constants/limits';
import { t } from '../../locales';

/** Returns the input's `onChangeText`, and the `refusal` to show. `limit` is the field's own. */
export function usePasteLimit(limit, onChangeText) {
  const [refused, setRefused] = useState(null);
  return {
    refusal: refused && t('common.pasteRefused', { limit, length: refused }),
    onChangeText(text) {
      const tooLong = text.length > MAX_LENGTH.paste;
      setRefused(tooLong ? text.length : null);
      if (!tooLong) onChangeText(text);
    },
  };
}
