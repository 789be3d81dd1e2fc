// Asks which list an ended session belongs to, and counts its scans there.
import { useCore } from '../../contexts/CoreContext';
import { usePrompts } from '../../contexts/PromptContext';
import { t } from '../../locales';

/** Returns `(session) => …`. The session has `id` and `listId`. */
export function usePutUnderList() {
  const { lists, store } = useCore();
  const { notify, openMenu, report, runTask } = usePrompts();
  const failure = t('errors.change');

  return (session) =>
    report(failure, async () => {
      const options = [...(await store.lists.all()), { id: null, name: t('lists.noList') }];
      const list = await openMenu({
        title: t('lists.putUnder'),
        message: t('lists.putUnderHint'),
        items: options.map((option) => ({
          label: option.name,
          hint: option.id && t('lists.found', option),
          checked: option.id === session.listId,
          value: option,
        })),
      });
      if (!list || list.id === session.listId) return;

      const task = { key: 'list', label: t('lists.matching'), failure };
      if (await runTask(task, (onProgress) => lists.assign(session.id, list.id, { onProgress })))
        notify(list.id ? t('lists.nowUnder', list) : t('lists.nowUnderNone'));
    });
}
