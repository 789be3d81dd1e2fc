// Refuses a huge paste before it reaches state, validation or layout.
import { useState } from 'react';

import { MAX_LENGTH } from '../../constants/limits';
import { t } from '../../locales';

/** Returns the input's `props`, and the `refusal` to show. `limit` is the field's own. */
export function usePasteLimit(limit, onChangeText) {
  const [refused, setRefused] = useState(false);
  return {
    refusal: refused && t('common.pasteRefused', { limit }),
    props: {
      // The system cuts the paste first: laying out a megabyte takes seconds.
      maxLength: MAX_LENGTH.paste + 1,
      onChangeText(text) {
        const tooLong = text.length > MAX_LENGTH.paste;
        setRefused(tooLong);
        if (!tooLong) onChangeText(text);
      },
    },
  };
}
