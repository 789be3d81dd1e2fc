// The state of the Create form: what is typed, and which of its problems are shown yet.
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { checkDraft } from '../../creating/draft';
import { hasProblems } from '../../utils/validation';

const UNTOUCHED = { refusal: null, left: [] };

export function useCodeForm(initial) {
  const [draft, setDraft] = useState(initial);
  const [touched, setTouched] = useState(UNTOUCHED);
  const { problems, urgent, code, drawing } = useMemo(() => checkDraft(draft), [draft]);

  const due = Object.entries(problems).filter(
    ([name]) => touched.refusal || (touched.left.includes(name) && draft.fields[name]),
  );
  const shown = { ...Object.fromEntries(due), ...urgent };
  const change = (values) => setDraft((now) => ({ ...now, ...values }));

  return {
    draft,
    drawing,
    problems: shown,
    blocked: hasProblems(shown),
    focusRequestFor: (name) => touched.refusal?.field === name && touched.refusal,
    change,

    // Fields are kept across types, so that a stray tap on a tile loses nothing.
    changeType(type) {
      change({ type });
      setTouched(UNTOUCHED);
    },

    changeField: (name, value) =>
      setDraft((now) => ({ ...now, fields: { ...now.fields, [name]: value } })),

    leaveField: (name) => setTouched((now) => ({ ...now, left: [...now.left, name] })),

    /** Calls `action(code)`, or shows every problem that stands in its way. */
    submit(action) {
      if (!code) {
        const all = { ...problems, ...urgent };
        setTouched({ ...touched, refusal: { field: Object.keys(all).find((name) => all[name]) } });
        return;
      }
      Keyboard.dismiss();
      setTouched(UNTOUCHED);
      action(code);
    },
  };
}
