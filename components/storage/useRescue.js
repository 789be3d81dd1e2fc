// The Rescue history action.
import { usePrompts } from '../../contexts/PromptContext';
import { rebuildDatabase, runtime } from '../../contexts/runtime';
import { t } from '../../locales';

export function useRescue() {
  const { runTask, alert } = usePrompts();
  const run = (work) =>
    runTask({ key: 'rescuing', failure: t('storage.rescueFailed'), blocking: true }, work);

  return {
    rescue: () => run(() => rebuildDatabase('rescuing')),

    /** For when no damage has been met yet. */
    rescueIfDamaged: () =>
      run(async () => {
        if (await runtime.getState().core.store.isSound())
          alert(t('storage.sound'), t('storage.soundMessage'));
        else await rebuildDatabase('rescuing');
      }),
  };
}
