// Back up everything: to the share sheet, or into a folder.
import BackupChoices from './BackupChoices';
import { useCore } from '../../contexts/CoreContext';
import { usePrompts } from '../../contexts/PromptContext';
import { useSettingsStore } from '../../contexts/SettingsContext';
import { removeOutput } from '../../exchange/outputFile';
import { useSharing } from '../../hooks/useSharing';
import { t } from '../../locales';
import { pickFolder } from '../../services/sharing';
import { Cancelled } from '../../utils/errors';

export function useBackup() {
  const { exporter } = useCore();
  const { change } = useSettingsStore();
  const { notify, openSheet, runTask } = usePrompts();
  const share = useSharing();
  const task = { key: 'backup', label: t('backup.working'), failure: t('backup.failed') };

  // Each resolves to whether the file was handed over.
  const ways = {
    share: () => share(task, exporter.backup),

    save: () =>
      runTask({ ...task, cancellable: true }, async (onProgress, signal) => {
        const save = await pickFolder();
        if (!save) throw new Cancelled();
        const file = await exporter.backup({ onProgress, signal });
        try {
          onProgress(null);
          await save(file);
        } finally {
          await removeOutput(file);
        }
        notify(t('backup.saved'));
      }),
  };

  return async () => {
    const way = await openSheet({
      title: t('backup.action'),
      render: (close) => <BackupChoices onChoose={close} />,
    });
    if (way && (await ways[way]())) await change({ lastBackupAt: Date.now() });
  };
}
