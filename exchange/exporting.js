// Getting scans out: as spreadsheets, CSV, text and archives.
// A scope is `{ sessionIds }` or `{ listId }`; Scans CSV also takes `{ seqs }`, or `{}` for all.
import { followProgress } from './pacing';
import { addLabels } from './sessionLabels';
import {
  fieldsOf,
  scansCsvColumns,
  scansSheetColumns,
  TOTALS_CSV_COLUMNS,
  totalsSheetColumns,
} from './tables';
import { MAX_SHEET_ROWS } from '../constants/exchange';
import { MAX_LENGTH } from '../constants/limits';
import { t } from '../locales';
import { UserError } from '../utils/errors';
import { fileStamp } from '../utils/times';

const LINES_PER_CHUNK = 500;
const NAME_LENGTH = 40;

/** The table does not fit in a sheet. The CSV has no such limit. */
export class TooManyRowsError extends UserError {}

/** A scan's current text, with its note on a second line. */
export const scanAsText = ({ text, note }) => (note ? `${text}\n${note}` : text);

const sumOf = (sessions, name) => sessions.reduce((sum, session) => sum + session[name], 0);

const linesTable = (columns, lines) => ({
  columns,
  size: lines.length,
  async read(onRecords) {
    for (let done = 0; done < lines.length; done += LINES_PER_CHUNK)
      await onRecords(lines.slice(done, done + LINES_PER_CHUNK), { done, total: lines.length });
  },
});

// The libraries behind these are loaded on first use.
function writeSheet(job, table) {
  if (table.size > MAX_SHEET_ROWS)
    throw new TooManyRowsError(t('share.tooManyRows', { rows: table.size, limit: MAX_SHEET_ROWS }));
  return require('./xlsx').writeXlsx(job, table);
}
const writeCsv = (...values) => require('./csv').writeCsv(...values);
const writeArchive = (...values) => require('./archive/writing').writeArchive(...values);

export function createExporter({ store, history, files, settings, clock }) {
  /** `name` is that of the scope's list, or the one that all its sessions have; else null. */
  async function describe(scope) {
    const sessions = scope.seqs ? [] : await store.batches.sessions(scope);
    const list = scope.listId && (await store.lists.get(scope.listId));
    const names = new Set(scope.sessionIds ? sessions.map((session) => session.name) : []);
    const name = list?.name ?? (names.size === 1 ? [...names][0] : null);
    return {
      name,
      sessions,
      items: sumOf(sessions, 'items'),
      scans: scope.seqs?.length ?? sumOf(sessions, 'count'),
    };
  }

  async function startJob(kind, scope, options) {
    const { name, ...described } = await describe(scope);
    const words = name?.match(/[\p{L}\p{M}\p{N}]+/gu)?.join('-') ?? '';
    const title = Array.from(words).slice(0, NAME_LENGTH).join('');
    const time = clock.wall();
    const fileName = [kind, title, fileStamp(time)].filter(Boolean).join('-');
    const pace = followProgress(options);
    await addLabels(described.sessions, pace);
    return { ...described, files, time, name: fileName, pace };
  }

  const scansTable = (scope, columns) => ({
    columns,
    read: (onRecords) => store.batches.read(scope, fieldsOf(columns), onRecords),
  });

  async function hasQuantities(scope, { items, scans, pace }) {
    if (!scope.seqs) return items > scans;
    let found = false;
    await store.batches.read(scope, ['quantity'], (rows) => {
      found ||= rows.some((row) => row.quantity > 1);
      return pace();
    });
    return found;
  }

  // Each resolves to a temporary file. `options` may hold `onProgress` and `signal`.
  return {
    describe,

    async scansCsv(scope, options) {
      const job = await startJob('scans', scope, options);
      const columns = scansCsvColumns({ withQuantity: await hasQuantities(scope, job) });
      return writeCsv(job, scansTable(scope, columns));
    },

    async scansSheet(scope, options) {
      const job = await startJob('scans', scope, options);
      const table = scansTable(scope, scansSheetColumns(job.sessions));
      return writeSheet(job, { ...table, sheet: t('share.sheets.scans'), size: job.scans });
    },

    /** Only what was scanned, also for a list. */
    async totalsCsv(scope, options) {
      const job = await startJob('totals', scope, options);
      const sessionIds = job.sessions.map((session) => session.id);
      const lines = await history.totals({ sessionIds }, options);
      return writeCsv(job, linesTable(TOTALS_CSV_COLUMNS, lines));
    },

    async totalsSheet(scope, options) {
      const job = await startJob('totals', scope, options);
      const lines = await history.totals(scope, { ...options, detailed: true });
      const columns = totalsSheetColumns(job.sessions, { isList: Boolean(scope.listId) });
      return writeSheet(job, { ...linesTable(columns, lines), sheet: t('share.sheets.totals') });
    },

    withPhotos: async (scope, options) =>
      writeArchive(await startJob('scans', scope, options), { store, scope }),

    backup: async (options) =>
      writeArchive(await startJob('backup', {}, options), {
        store,
        scope: {},
        settings: settings.getState(),
      }),

    /** Resolves to the text itself. */
    async text(scope) {
      let text = '';
      await store.batches.read(scope, ['text', 'note'], (scans) => {
        text += `${scans.map(scanAsText).join('\n')}\n`;
        if (text.length > MAX_LENGTH.sharedText) throw new UserError(t('share.textTooLong'));
      });
      return text.slice(0, -1);
    },
  };
}
