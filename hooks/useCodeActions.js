// Saving and sharing created codes. Every image comes from the same drawing code.
import { useCore } from '../contexts/CoreContext';
import { usePainter } from '../contexts/PainterContext';
import { usePrompts } from '../contexts/PromptContext';
import { say } from '../locales';
import { files } from '../services/files';
import { addToPhotos, askToAddPhotos } from '../services/photoLibrary';
import { openDeviceSettings } from '../services/system';
import { withDeadline } from '../utils/deadline';
import { drawingOf } from '../utils/qrDrawing';
import { fileStamp } from '../utils/times';
import { useSharing } from './useSharing';

export function useCodeActions() {
  const { history } = useCore();
  const { runTask, report, show, notify } = usePrompts();
  const paint = usePainter();
  const share = useSharing();
  const label = say('create.working');

  async function pngFile(code) {
    const png = await paint(drawingOf(code));
    return withDeadline(() => files.createTemporary(`qr-${fileStamp(Date.now())}.png`, png));
  }

  async function explainRefusal() {
    const open = await show({
      title: say('code.photosFailed'),
      message: say('code.photosRefused'),
      choices: [{ label: say('common.openSettings'), value: true }],
      dismissLabel: say('common.close'),
    });
    if (open) await openDeviceSettings();
  }

  return {
    /** Resolves to whether it was saved. `previous` is the record that an edit replaces. */
    save: (code, previous) =>
      runTask({ key: 'save code', label, failure: say('errors.save') }, async () => {
        await history.keepCode(code, await paint(drawingOf(code)), previous);
        notify(say('create.saved'));
      }),

    share: (code) => share({ key: 'code', label }, () => pngFile(code)),

    /** Resolves to whether it was added. */
    async saveToPhotos(code) {
      const failure = say('code.photosFailed');
      let allowed = false;
      // Asked outside the task, since the user may take any time to answer.
      await report(failure, async () => {
        allowed = await askToAddPhotos();
        if (!allowed) await explainRefusal();
      });
      if (!allowed) return false;
      return runTask({ key: 'photos', label, failure }, async () => {
        const file = await pngFile(code);
        await withDeadline(() => addToPhotos(file));
        notify(say('code.addedToPhotos'));
      });
    },
  };
}
