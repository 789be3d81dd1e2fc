// What is laid over the app: dialogs, a passing notice, and the progress of long tasks.
import { AccessibilityInfo, Keyboard } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { t } from '../locales';
import { explain } from '../services/failures';
import { Cancelled, stopIfAborted } from '../utils/errors';

export function createPrompts() {
  const state = createStore(() => ({ dialogs: [], notice: null, tasks: [], progress: null }));
  const add = (list, item) => state.setState((now) => ({ [list]: [...now[list], item] }));
  const drop = (list, item) =>
    state.setState((now) => ({ [list]: now[list].filter((other) => other !== item) }));
  let dialogCount = 0;
  let lastTask = Promise.resolve();

  /**
   * Shows a dialog of `{ title, message, content, choices, dismissLabel, lasting }`. Resolves to
   * the chosen `value`, or to undefined when dismissed.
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

  const openSheet = (description) => show({ ...description, sheet: true });

  const alert = (title, message, error) =>
    show({ title, message, error, dismissLabel: t('common.ok'), lasting: true });

  /**
   * Runs `work`, and if it throws tells the user under `failure`: a title, or a function of the
   * error that gives one. Resolves to whether it worked.
   */
  async function report(failure, work) {
    try {
      await work();
      return true;
    } catch (error) {
      if (!(error instanceof Cancelled))
        alert(typeof failure === 'function' ? failure(error) : failure, explain(error), error);
      return false;
    }
  }

  return {
    state,
    show,
    alert,
    report,

    /**
     * A bottom sheet of `{ title, message }` over `render(close)`, or over a menu of `items`: rows of
     * `{ label, hint, icon, value, checked, destructive }`. Resolves to the value that closed it.
     * With `typing`, a tap beside it does not.
     */
    openSheet,
    openMenu: openSheet,

    /** Resolves to the text, after `save(text)` if that is given. See TextPrompt for the rest. */
    askText: ({ title, message, ...input }) => openSheet({ title, message, input }),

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
     * Like `report`, for long work, `work(onProgress, signal)`. Progress is `{ done, total }` or
     * 'finished'; after Cancel, reporting it throws and the signal is aborted.
     * Tasks run one at a time, so that a deletion cannot thin out an export. A second tap on the
     * same `key` is dropped.
     */
    async runTask({ key, label, failure, blocking, cancellable }, work) {
      if (state.getState().tasks.some((other) => other.key === key)) return false;
      const control = new AbortController();
      const task = { key, label, blocking, cancel: cancellable && (() => control.abort()) };
      function onProgress(progress) {
        stopIfAborted(control.signal);
        state.setState({ progress });
      }
      add('tasks', task);
      const running = lastTask.then(() => report(failure, () => work(onProgress, control.signal)));
      lastTask = running.then(() => {
        state.setState({ progress: null });
        drop('tasks', task);
      });
      return running;
    },
  };
}
