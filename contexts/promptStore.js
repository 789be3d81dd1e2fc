// What is laid over the app: dialogs, a passing notice, and the progress of long tasks.
import { AccessibilityInfo, Keyboard } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { t } from '../locales';
import { explain } from '../services/failures';
import { Cancelled } from '../utils/errors';

export function createPrompts() {
  const state = createStore(() => ({ dialogs: [], notice: null, tasks: [], progress: null }));
  const add = (list, item) => state.setState((now) => ({ [list]: [...now[list], item] }));
  const drop = (list, item) =>
    state.setState((now) => ({ [list]: now[list].filter((other) => other !== item) }));
  let dialogCount = 0;
  let lastTask = Promise.resolve();

  /**
   * Shows `{ title, message, content, input, choices, dismissLabel, swapped, lasting }`. Resolves
   * to the chosen `value` (the text, with an `input`), or to undefined when dismissed.
   */
  const show = (description) =>
    new Promise((resolve) => {
      Keyboard.dismiss();
      AccessibilityInfo.announceForAccessibility(description.title);
      const dialog = {
        ...description,
        key: (dialogCount += 1),
        close(value) {
          drop('dialogs', dialog);
          resolve(value);
        },
      };
      add('dialogs', dialog);
    });

  const alert = (title, message) =>
    show({ title, message, dismissLabel: t('common.ok'), lasting: true });

  /** Runs `work`, and tells the user under `failure` if it throws. Resolves to whether it worked. */
  async function report(failure, work) {
    try {
      await work();
      return true;
    } catch (error) {
      if (!(error instanceof Cancelled)) alert(failure, explain(error));
      return false;
    }
  }

  return {
    state,
    show,
    alert,
    report,

    /** A question belongs to its screen, and goes with it. A `lasting` message stays. */
    dropQuestions: () =>
      state.getState().dialogs.forEach((dialog) => dialog.lasting || dialog.close()),

    /** For what destroys something. */
    confirm: ({ action = t('common.delete'), ...description }) =>
      show({ ...description, choices: [{ label: action, value: true, tone: 'danger' }] }),

    notify(text) {
      state.setState({ notice: { text } });
      AccessibilityInfo.announceForAccessibility(text);
    },

    /**
     * Like `report`, for long work, which tells `onProgress` its `{ done, total }`, or 'finished'.
     * Tasks run one at a time, so that a deletion cannot thin out an export. A second tap on the
     * same `key` is dropped.
     */
    async runTask({ key, label, failure, blocking, cancellable }, work) {
      if (state.getState().tasks.some((other) => other.key === key)) return false;
      let cancelled = false;
      const task = { key, label, blocking, cancel: cancellable && (() => (cancelled = true)) };
      function onProgress(progress) {
        if (cancelled) throw new Cancelled();
        state.setState({ progress });
      }
      add('tasks', task);
      const running = lastTask.then(() => report(failure, () => work(onProgress)));
      lastTask = running.then(() => {
        state.setState({ progress: null });
        drop('tasks', task);
      });
      return running;
    },
  };
}
