// The sheet that names a session.
import { useCore } from '../contexts/CoreContext';
import { usePrompts } from '../contexts/PromptContext';
import { t } from '../locales';
import { nameProblem } from '../utils/validation';

export function useRenameSession() {
  const { store } = useCore();
  const { askText } = usePrompts();
  return ({ id, name }) =>
    askText({
      title: t('session.rename'),
      label: t('session.name'),
      initial: name ?? '',
      returnKeyType: 'done',
      problem: nameProblem,
      save: (typed) => store.sessions.rename(id, typed, Date.now()),
    });
}
