// Getting scans out: as CSV, as totals and as text.
import { MAX_LENGTH } from '../constants/limits';
import { t } from '../locales';
import { writeCsv } from './csv';
import { UserError } from '../utils/errors';
import { fileStamp, isoTime } from '../utils/times';

const SCAN_COLUMNS = ['scannedAt', 'format', 'text', 'note', 'latitude', 'longitude', 'edited'];
const TOTAL_COLUMNS = ['format', 'text', 'count', 'firstAt', 'lastAt'];
const TOTALS_PER_WRITE = 1000;
const NAME_LENGTH = 40;

const scanRow = (scan) => [
  isoTime(scan.scannedAt),
  scan.format,
  scan.text,
  scan.note,
  scan.latitude,
  scan.longitude,
  Boolean(scan.edited),
];

const totalRow = (total) => [
  total.format,
  total.text,
  total.total,
  isoTime(total.firstAt),
  isoTime(total.lastAt),
];

/** A scan's current text, with its note on a second line. */
export const scanAsText = ({ text, note }) => (note ? `${text}\n${note}` : text);

export function createExporter({ store, history, files, clock }) {
  function fileName(kind, sessionName) {
    const words = sessionName?.match(/[\p{L}\p{M}\p{N}]+/gu)?.join('-') ?? '';
    const title = Array.from(words).slice(0, NAME_LENGTH).join('');
    return `${[kind, title, fileStamp(clock.wall())].filter(Boolean).join('-')}.csv`;
  }

  return {
    scansCsv: (scope, { sessionName, onProgress } = {}) =>
      writeCsv({ files, name: fileName('scans', sessionName), columns: SCAN_COLUMNS }, (addRows) =>
        store.batches.read(scope, SCAN_COLUMNS, async (scans, progress) => {
          await addRows(scans.map(scanRow));
          onProgress?.(progress);
        }),
      ),

    totalsCsv: (sessionId, { sessionName, onProgress } = {}) =>
      writeCsv(
        { files, name: fileName('totals', sessionName), columns: TOTAL_COLUMNS },
        async (addRows) => {
          const totals = await history.totals({ sessionIds: [sessionId] }, { onProgress });
          for (let start = 0; start < totals.length; start += TOTALS_PER_WRITE) {
            await addRows(totals.slice(start, start + TOTALS_PER_WRITE).map(totalRow));
          }
        },
      ),

    async sessionText(sessionId) {
      let text = '';
      await store.batches.read({ sessionIds: [sessionId] }, ['text', 'note'], (scans) => {
        text += `${scans.map(scanAsText).join('\n')}\n`;
        if (text.length > MAX_LENGTH.sharedText) throw new UserError(t('errors.textTooLong'));
      });
      return text.slice(0, -1);
    },
  };
}
