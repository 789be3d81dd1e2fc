// Preparing something and handing it to the share sheet.
import { TIMEOUTS } from '../constants/durations';
import { usePrompts } from '../contexts/PromptContext';
import { t } from '../locales';
import { shareFile, shareText } from '../services/sharing';
import { withTimeout } from '../utils/async';
import { bestEffort } from '../utils/bestEffort';

/** Returns `share({ key, label }, prepare)`. `prepare(onProgress)` gives a text or a file. */
export function useSharing() {
  const { runTask, report } = usePrompts();
  const failure = t('errors.share');

  return ({ key, label }, prepare) =>
    runTask({ key: `share ${key}`, label, failure, cancellable: true }, async (onProgress) => {
      const item = await prepare(onProgress);
      onProgress('finished');
      const sending = report(failure, () =>
        (typeof item === 'string' ? shareText : shareFile)(item),
      );
      // The sheet may stay open for any time. This waits only long enough to drop a double tap.
      await bestEffort('shareSheet', () => withTimeout(() => sending, TIMEOUTS.shareSheet));
    });
}
