// Saving and sharing created codes. Every image comes from the same drawing code.
import { useCore } from '../../contexts/CoreContext';
import { usePrompts } from '../../contexts/PromptContext';
import { useQrRenderer } from '../../contexts/QrRendererContext';
import { drawingOf } from '../../creating/drawing';
import { useSharing } from '../../hooks/useSharing';
import { t } from '../../locales';
import { files } from '../../services/files';
import { addToPhotos, askToAddPhotos } from '../../services/photoLibrary';
import { openDeviceSettings } from '../../services/system';
import { withTimeout } from '../../utils/async';
import { fileStamp } from '../../utils/times';

export function useCodeActions() {
  const { codes } = useCore();
  const { runTask, report, show, notify } = usePrompts();
  const renderPng = useQrRenderer();
  const share = useSharing();
  const label = t('create.working');

  async function pngFile(code) {
    const png = await renderPng(drawingOf(code));
    return withTimeout(() => files.createTemporary(`qr-${fileStamp(Date.now())}.png`, png));
  }

  async function explainRefusal() {
    const open = await show({
      title: t('code.photosFailed'),
      message: t('code.photosRefused'),
      choices: [{ label: t('common.openSettings'), value: true }],
      dismissLabel: t('common.close'),
    });
    if (open) await openDeviceSettings();
  }

  return {
    /** Resolves to whether it was saved. `previous` is the record that an edit replaces. */
    save: (code, previous) =>
      runTask({ key: 'save code', label, failure: t('errors.save') }, async () => {
        await codes.save(code, await renderPng(drawingOf(code)), previous);
        notify(t('create.saved'));
      }),

    share: (code) => share({ key: 'code', label }, () => pngFile(code)),

    /** Resolves to whether it was added. */
    async saveToPhotos(code) {
      const failure = t('code.photosFailed');
      let allowed = false;
      // Asked outside the task, since the user may take any time to answer.
      await report(failure, async () => {
        allowed = await askToAddPhotos();
        if (!allowed) await explainRefusal();
      });
      if (!allowed) return false;
      return runTask({ key: 'photos', label, failure }, async () => {
        const file = await pngFile(code);
        await withTimeout(() => addToPhotos(file));
        notify(t('code.addedToPhotos'));
      });
    },
  };
}
