// A scan's stored form, for every way that one gets into the table.
import { matchKeys } from '../utils/matchKeys';
import { searchKey } from '../utils/searchKey';

/** A scan, as users and archives know it. The other columns are derived from these. */
export const SCAN_FIELDS = [
  'seq',
  'id',
  'sessionId',
  'format',
  'scannedAt',
  'updatedAt',
  'isDuplicate',
  'quantity',
  'thumbnailPath',
  'latitude',
  'longitude',
  'accuracyM',
  'locationStatus',
  'note',
  'text',
  'rawText',
];
const COLUMNS = [...SCAN_FIELDS, 'edited', 'searchKey', 'matchKey', 'retailKey'];
const SEQS_PER_MILLISECOND = 1024;

/**
 * A scan's place in history follows its time, so that another phone's scans fall in among ours.
 * It always comes after `latestSeq`, so that setting the clock back does not reorder them.
 */
export const seqAfter = (latestSeq, scannedAt) =>
  Math.max(Math.floor(scannedAt) * SEQS_PER_MILLISECOND, (latestSeq ?? 0) + 1);

export function derivedColumns({ text, rawText, note }) {
  const edited = text !== rawText;
  const searched = [text, edited && rawText, note].filter(Boolean);
  return { edited, searchKey: searched.map(searchKey).join('\n'), ...matchKeys(text) };
}

/** Each scan has all of SCAN_FIELDS, a free `seq`, and a session that exists. */
export const insertScans = (db, scans) =>
  db.insert(
    'scans',
    COLUMNS,
    scans.map((scan) => ({ ...scan, ...derivedColumns(scan) })),
  );
