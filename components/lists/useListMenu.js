// The menu of one list, and what each of its rows does.
import { MAX_LENGTH } from '../../constants/limits';
import { useCore } from '../../contexts/CoreContext';
import { usePrompts } from '../../contexts/PromptContext';
import { useShareSheet } from '../../hooks/useShareSheet';
import { t } from '../../locales';
import { goToScan } from '../../services/navigation';
import { isBlank } from '../../utils/text';
import { nameProblem } from '../../utils/validation';

export function useListMenu() {
  const { lists } = useCore();
  const { askText, confirm, openMenu, report, runTask } = usePrompts();
  const share = useShareSheet();

  const run = (task, work) =>
    runTask(
      { key: 'list', failure: t('errors.change'), blocking: true, ...task },
      (onProgress, signal) => work({ onProgress, signal }),
    );

  async function putInUse({ id }) {
    if (await run({ label: t('lists.matching') }, (work) => lists.putInUse(id, work))) goToScan();
  }

  async function startAgain(list) {
    const task = { label: t('lists.storing'), cancellable: true };
    if (await run(task, (work) => lists.startAgain(list, work))) goToScan();
  }

  const turnOff = () => report(t('errors.change'), lists.turnOff);

  const rename = ({ id, name }) =>
    askText({
      title: t('lists.renameTitle'),
      label: t('lists.nameField'),
      initial: name,
      limit: MAX_LENGTH.name,
      problem: (text) => (isBlank(text) ? t('lists.nameEmpty') : nameProblem(text)),
      save: (text) => lists.rename(id, text),
    });

  async function remove({ id, name, size }) {
    const title = t('lists.deleteTitle', { name });
    if (!(await confirm({ title, message: t('lists.deleteMessage', { count: size }) }))) return;
    const task = { label: t('lists.deleting'), failure: t('errors.delete') };
    await run(task, (work) => lists.remove(id, work));
  }

  const explained = (key) => ({ label: t(`lists.${key}`), hint: t(`lists.${key}Hint`) });

  return async (list) => {
    const action = await openMenu({
      title: list.name,
      items: [
        list.inUse
          ? { ...explained('turnOff'), icon: 'pause-circle-outline', value: turnOff }
          : { ...explained('use'), icon: 'scan-outline', value: putInUse },
        { ...explained('useAgain'), icon: 'copy-outline', value: startAgain },
        {
          label: t('common.share'),
          icon: 'share-outline',
          value: () => share({ listId: list.id }),
        },
        { label: t('lists.rename'), icon: 'pencil-outline', value: rename },
        { label: t('common.delete'), icon: 'trash-outline', value: remove, destructive: true },
      ],
    });
    await action?.(list);
  };
}
