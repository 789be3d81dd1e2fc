// One field and Save. If saving fails, the sheet stays with what was typed.
import { useState } from 'react';

import { useSubmit } from '../../hooks/useSubmit';
import { t } from '../../locales';
import Button from '../ui/Button';
import TextField from '../ui/TextField';

/** `problem(text)` gives a message or nothing. The other props are the field's. */
export default function TextPrompt({ initial = '', problem, save, onDone, ...field }) {
  const [text, setText] = useState(initial);
  const [refused, setRefused] = useState(false);
  const submit = useSubmit(async () => {
    setRefused(Boolean(problem?.(text)));
    if (problem?.(text)) return;
    await save?.(text);
    onDone(text);
  });

  return (
    <>
      <TextField
        autoFocus
        value={text}
        problem={refused && problem(text)}
        onChangeText={setText}
        onSubmitEditing={submit}
        {...field}
      />
      <Button label={t('common.save')} look="filled" onPress={submit} />
    </>
  );
}
