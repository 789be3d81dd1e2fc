// The one Share sheet, and the direct CSV actions.
import { useSharing } from './useSharing';
import { useCore } from '../contexts/CoreContext';
import { usePrompts } from '../contexts/PromptContext';
import { TooManyRowsError } from '../exchange/exporting';
import { t } from '../locales';
import { scanCount, sessionTitle } from '../utils/sessionText';

/** By the exporter's own names, in the sheet's order. */
const CHOICES = {
  totalsSheet: { icon: 'calculator-outline', fallback: 'totalsCsv' },
  scansSheet: { icon: 'grid-outline', fallback: 'scansCsv' },
  totalsCsv: { icon: 'document-outline' },
  scansCsv: { icon: 'documents-outline' },
  text: { icon: 'chatbubble-outline' },
  withPhotos: { icon: 'images-outline' },
};

const itemOf = (choice) => ({
  label: t(`share.choices.${choice}.label`),
  hint: t(`share.choices.${choice}.hint`),
  icon: CHOICES[choice].icon,
  value: choice,
});

const titleOf = ({ name, sessions }) =>
  name ??
  (sessions.length === 1
    ? sessionTitle(sessions[0])
    : t('common.sessions', { count: sessions.length }));

/** Returns `exportAs(choice, scope)`. */
function useExport() {
  const { exporter } = useCore();
  const { notify, openMenu } = usePrompts();
  const share = useSharing();

  return async function exportAs(choice, scope) {
    let tooManyRows = null;
    const key = `${choice} ${scope.listId ?? scope.sessionIds ?? scope.seqs?.length}`;
    await share({ key, label: t('share.working') }, async (options) => {
      const { scans } = await exporter.describe(scope);
      // A list's totals have a line for each entry, scanned or not.
      if (scans === 0 && !(scope.listId && choice === 'totalsSheet')) {
        notify(t('share.nothing'));
        return null;
      }
      try {
        return await exporter[choice](scope, options);
      } catch (error) {
        if (!(error instanceof TooManyRowsError)) throw error;
        tooManyRows = error;
        return null;
      }
    });
    if (!tooManyRows) return;
    const instead = await openMenu({
      title: t('share.tooManyRowsTitle'),
      message: tooManyRows.message,
      items: [itemOf(CHOICES[choice].fallback)],
    });
    if (instead) await exportAs(instead, scope);
  };
}

/** Returns `open(scope)`, for `{ sessionIds }` or `{ listId }`. */
export function useShareSheet() {
  const { exporter } = useCore();
  const { openMenu, report } = usePrompts();
  const exportAs = useExport();

  return (scope) =>
    report(t('errors.share'), async () => {
      const described = await exporter.describe(scope);
      const choice = await openMenu({
        title: t('share.title', { name: titleOf(described) }),
        message: scanCount(described.scans, described.items),
        items: Object.keys(CHOICES).map(itemOf),
      });
      if (choice) await exportAs(choice, scope);
    });
}

/** Returns `shareCsv(scope)`, for `{ seqs }`, or `{}` for all history. */
export function useShareCsv() {
  const exportAs = useExport();
  return (scope) => exportAs('scansCsv', scope);
}
