// Preparing something and handing it to the share sheet.
import { TIMEOUTS } from '../constants/durations';
import { usePrompts } from '../contexts/PromptContext';
import { removeOutput } from '../exchange/outputFile';
import { t } from '../locales';
import { shareFile, shareText } from '../services/sharing';
import { withTimeout } from '../utils/async';
import { bestEffort } from '../utils/bestEffort';

async function send(item, onProgress) {
  const isText = typeof item === 'string';
  try {
    onProgress('finished');
    await (isText ? shareText : shareFile)(item);
  } catch (error) {
    if (!isText) await removeOutput(item);
    throw error;
  }
}

/**
 * Returns `share({ key, label, failure }, prepare)`, which resolves to whether the sheet opened.
 * `prepare({ onProgress, signal })` gives a text, a file, or null for nothing to share.
 */
export function useSharing() {
  const { runTask, report } = usePrompts();

  return async ({ key, label, failure = t('errors.share') }, prepare) => {
    let opened = false;
    await runTask(
      { key: `share ${key}`, label, failure, cancellable: true },
      async (onProgress, signal) => {
        const item = await prepare({ onProgress, signal });
        if (item === null) return;
        const sending = report(failure, () => send(item, onProgress));
        // The sheet may stay open for any time. This waits only long enough to drop a double tap.
        const sent = await bestEffort('shareSheet', () =>
          withTimeout(() => sending, TIMEOUTS.shareSheet),
        );
        opened = sent !== false;
      },
    );
    return opened;
  };
}
