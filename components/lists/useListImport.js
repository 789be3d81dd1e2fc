// The steps of an import: pick a file, preview it, correct the guess, and use it.
import { useState } from 'react';

import { LIST } from '../../constants/listFiles';
import { useCore } from '../../contexts/CoreContext';
import { usePrompts } from '../../contexts/PromptContext';
import { t } from '../../locales';
import { pickFile } from '../../services/filePicker';
import { goToScan } from '../../services/navigation';

export function useListImport() {
  const { lists } = useCore();
  const { report, runTask } = usePrompts();
  const [preview, setPreview] = useState(null);
  const failure = t('lists.notImported');

  const run = (label, work) =>
    runTask(
      { key: 'importList', label, failure, blocking: true, cancellable: true },
      (onProgress, signal) => work({ onProgress, signal }),
    );
  const show = (read) => run(t('lists.reading'), async (work) => setPreview(await read(work)));

  async function open(file) {
    await show((work) => lists.preview(file, work));
    await file.discard();
  }

  return {
    preview,
    open,

    pick: () =>
      report(failure, async () => {
        const file = await pickFile({ maxBytes: LIST.fileBytes });
        if (file) await open(file);
      }),

    revise: (change) => show((work) => preview.revise(change, work)),

    // After a failure the preview stays, so that the user can free some space and try again.
    async accept(usedOnce) {
      const store = (work) => lists.import({ ...preview, usedOnce }, work);
      if (await run(t('lists.storing'), store)) goToScan();
    },

    cancel: () => setPreview(null),
  };
}
