// The state of the form in Create and Edit Code: what is typed, its problems and its preview.
import { createStore } from 'zustand/vanilla';

import { checkDraft, checkTyping, withTooMuchContent } from './draft';
import { drawingOf } from './drawing';
import { PREVIEW } from '../constants/durations';

const entriesWhere = (object, keep) =>
  Object.fromEntries(Object.entries(object).filter(([name, value]) => keep(name, value)));

/**
 * `state` holds the `draft` and whether it has `changed`; the `problems` and `hints` to show, by field name; the preview's
 * `drawing`; `waiting`, while that lags behind the draft; and the last `refusal`, which names the
 * `field` to bring into view.
 */
export function createCodeForm(initial) {
  const state = createStore(() => ({}));
  let draft = initial;
  // Each type keeps its own fields: a stray tap on a tile loses nothing, and an address typed for
  // one type does not turn up out of view in another.
  let fieldsByType = {};
  let leftFields = [];
  let refusal = null;
  // The last content that was encoded, with its `drawing`, which is null if it did not fit.
  let encoded = null;
  let timer;

  const isEncoded = ({ payload, ecLevel }) =>
    encoded?.payload === payload && encoded.ecLevel === ecLevel;

  function encode(content) {
    encoded = content && { ...content, drawing: drawingOf(content) };
  }

  // Drawing blocks JavaScript, and for longer the more there is, so it waits for a pause in typing.
  function encodeLater(content) {
    timer = setTimeout(
      () => {
        encode(content);
        publish();
      },
      Math.min(PREVIEW.pause + content.payload.length * PREVIEW.perCharacter, PREVIEW.longestPause),
    );
  }

  function publish() {
    const typed = checkTyping(draft);
    const { content } = typed;
    const waiting = Boolean(content) && !isEncoded(content);
    clearTimeout(timer);
    if (waiting) encodeLater(content);
    if (!content) encoded = null;

    // Until the next encoding, the last one's verdict stands, so that it does not flicker.
    const overflows = encoded?.drawing === null && encoded.ecLevel === draft.ecLevel;
    const { problems, urgent, hints, code } = overflows ? withTooMuchContent(typed) : typed;
    const isDue = (name) => refusal || (leftFields.includes(name) && draft.fields[name]);
    const { fgColor, bgColor } = draft;
    state.setState({
      draft,
      changed: draft !== initial,
      problems: { ...entriesWhere(problems, isDue), ...urgent },
      hints,
      drawing: code && encoded?.drawing && { ...encoded.drawing, fgColor, bgColor },
      waiting,
      refusal,
    });
  }

  function change(values) {
    draft = { ...draft, ...values };
    publish();
  }

  function startOver(values) {
    leftFields = [];
    refusal = null;
    encoded = null;
    change(values);
  }

  publish();

  return {
    state,
    change,

    changeField: (name, value) => change({ fields: { ...draft.fields, [name]: value } }),

    changeType(type) {
      fieldsByType = { ...fieldsByType, [draft.type]: draft.fields };
      startOver({ type, fields: fieldsByType[type] ?? {} });
    },

    leaveField(name) {
      if (leftFields.includes(name)) return;
      leftFields = [...leftFields, name];
      publish();
    },

    /** The code for what is typed now. Without one, it shows every problem in the way. */
    submit() {
      const { code, content, problems, urgent } = checkDraft(draft);
      const all = { ...problems, ...urgent };
      refusal = code ? null : { field: Object.keys(all).find((name) => all[name]) };
      if (refusal) encode(content);
      publish();
      return code;
    },

    /** Empties the form of a `saved` draft. Its type and style stay, as does anything typed since. */
    clear(saved) {
      const isNewer = (name, value) => draft.type !== saved.type || value !== saved.fields[name];
      fieldsByType = {};
      startOver({
        fields: entriesWhere(draft.fields, isNewer),
        label: draft.label === saved.label ? '' : draft.label,
      });
    },
  };
}
