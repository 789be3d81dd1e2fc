// The Delete all history action, with its two questions. It also works with no core.
import { usePrompts } from '../../contexts/PromptContext';
import { rebuildDatabase, runtime } from '../../contexts/runtime';
import { t } from '../../locales';
import { bestEffort } from '../../utils/bestEffort';
import { historySize } from '../../utils/sessionText';
import { isDamage } from '../../utils/storageErrors';

async function eraseAnyhow(history, onProgress) {
  try {
    if (history) return await history.removeAllHistory(onProgress);
  } catch (error) {
    if (!isDamage(error)) throw error;
  }
  return rebuildDatabase('erasing');
}

/** `size` is that of useHistorySize, if it could be read. */
export function useEraseHistory(size) {
  const { confirm, notify, runTask } = usePrompts();
  const amount = size ? t('storage.eraseSize', historySize(size)) : t('storage.eraseUnknownSize');

  const isSure = async () =>
    (await confirm({
      title: t('storage.eraseTitle'),
      message: t('storage.eraseMessage', { size: amount }),
    })) &&
    confirm({
      title: t('storage.eraseAgainTitle'),
      message: t('storage.eraseAgainMessage'),
      action: t('storage.eraseFinal'),
    });

  return async function eraseHistory() {
    const history = runtime.getState().core?.history;
    const isEmpty = history && (await bestEffort('afterFailure', history.hasHistory)) === false;
    if (!isEmpty && !(await isSure())) return;
    // With nothing to ask about, exports and the log may still hold scans deleted one by one.
    const erased = await runTask(
      { key: 'erasing', failure: t('errors.delete'), blocking: true },
      (onProgress) => eraseAnyhow(history, onProgress),
    );
    if (erased) notify(t(isEmpty ? 'storage.nothingToErase' : 'storage.erased'));
  };
}
