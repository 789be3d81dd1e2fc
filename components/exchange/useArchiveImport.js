// Import an archive: pick it, check it, show its preview, and merge it.
import ArchivePreview from './ArchivePreview';
import { ARCHIVE } from '../../constants/exchange';
import { useCore } from '../../contexts/CoreContext';
import { usePrompts } from '../../contexts/PromptContext';
import { t } from '../../locales';
import { pickFile } from '../../services/filePicker';

export function useArchiveImport() {
  const { importer } = useCore();
  const { notify, openSheet, report, runTask } = usePrompts();
  const failure = t('archive.notImported');

  async function check(file) {
    let archive = null;
    const task = { key: 'check archive', label: t('archive.checking'), failure, cancellable: true };
    await runTask(task, async (onProgress, signal) => {
      archive = await importer.open(file, { onProgress, signal });
    });
    return archive;
  }

  function merge(archive, choices) {
    const task = { key: 'import archive', label: t('archive.importing'), cancellable: true };
    return runTask({ ...task, failure: t('archive.unfinished') }, async (onProgress, signal) => {
      try {
        const count = await archive.merge(choices, { onProgress, signal });
        notify(count > 0 ? t('archive.done', { count }) : t('archive.doneNoScans'));
      } catch (error) {
        if (signal.aborted) notify(t('archive.stopped'));
        throw error;
      }
    });
  }

  async function importFile(file) {
    const archive = await check(file);
    if (!archive) return;
    const choices = await openSheet({
      title: t('archive.action'),
      message: file.name,
      render: (close) => <ArchivePreview preview={archive.preview} onImport={close} />,
    });
    if (choices) await merge(archive, choices);
  }

  return () =>
    report(failure, async () => {
      const file = await pickFile({ maxBytes: ARCHIVE.fileBytes });
      if (file) await importFile(file).finally(file.discard);
    });
}
