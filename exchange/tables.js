// The columns of each exported table, for CSV and .xlsx alike. A column has a `name`, a `type`
// (text, code, number, flag or time) and `of(record)`; a scan's also names the `fields` it reads.
import { foldName, sessionLabels } from './sessionLabels';

const MAX_SESSION_COLUMNS = 50;

const field = (type, name, source = name) => ({
  name,
  type,
  fields: [source],
  of: (record) => record[source],
});

const derived = (type, name, fields, of) => ({ name, type, fields, of });

const SCAN = {
  scannedAt: field('time', 'scannedAt'),
  format: field('text', 'format'),
  text: field('code', 'text'),
  code: field('code', 'code', 'text'),
  note: field('text', 'note'),
  latitude: field('number', 'latitude'),
  longitude: field('number', 'longitude'),
  accuracyM: field('number', 'accuracyM'),
  locationStatus: field('text', 'locationStatus'),
  edited: field('flag', 'edited'),
  quantity: field('number', 'quantity'),
  name: field('text', 'name'),
  duplicate: field('flag', 'duplicate', 'isDuplicate'),
  original: derived('code', 'original', ['edited', 'rawText'], (scan) =>
    scan.edited ? scan.rawText : null,
  ),
  updatedAt: field('time', 'updatedAt'),
  id: field('text', 'id'),
  sessionId: field('text', 'sessionId'),
};

const pick = (...names) => names.map((name) => SCAN[name]);

function sessionColumn(sessions) {
  const labels = sessionLabels(sessions);
  return derived('text', 'session', ['sessionId'], (scan) => labels.get(scan.sessionId));
}

/** The fields of a scan that these columns read. */
export const fieldsOf = (columns) => [...new Set(columns.flatMap((column) => column.fields))];

export const scansCsvColumns = ({ withQuantity }) => [
  ...pick('scannedAt', 'format', 'text', 'note', 'latitude', 'longitude', 'edited'),
  ...(withQuantity ? [SCAN.quantity] : []),
];

export const scansSheetColumns = (sessions) => [
  ...pick('scannedAt', 'code', 'format', 'quantity', 'name'),
  sessionColumn(sessions),
  ...pick('duplicate', 'note', 'latitude', 'longitude', 'accuracyM', 'original'),
];

/** An archive's scans.csv. `photoOf(scan)` is the name of its file there, or null. */
export const archiveCsvColumns = (sessions, photoOf) => [
  ...scansCsvColumns({ withQuantity: true }),
  derived('text', 'photo', [], photoOf),
  SCAN.name,
  sessionColumn(sessions),
  ...pick('duplicate', 'accuracyM', 'locationStatus', 'original', 'updatedAt', 'id', 'sessionId'),
];

export const TOTALS_CSV_COLUMNS = [
  SCAN.format,
  SCAN.text,
  field('number', 'count', 'total'),
  field('time', 'firstAt'),
  field('time', 'lastAt'),
];

const NOTES = derived('text', 'notes', [], ({ notes }) => notes && [...notes].join('; '));

const LIST_COLUMNS = [
  SCAN.name,
  field('number', 'expected'),
  derived('number', 'difference', [], ({ total, expected }) =>
    typeof expected === 'number' ? total - expected : null,
  ),
];

const TOTALS_START = [SCAN.code, SCAN.format, field('number', 'total')];
const FIXED_NAMES = [...TOTALS_START, NOTES, ...LIST_COLUMNS].map((column) => column.name);

function perSessionColumns(sessions) {
  const groups = new Map();
  for (const [id, label] of sessionLabels(sessions, FIXED_NAMES)) {
    if (!groups.has(foldName(label))) groups.set(foldName(label), { label, ids: [] });
    groups.get(foldName(label)).ids.push(id);
    if (groups.size > MAX_SESSION_COLUMNS) return [];
  }
  if (sessions.length < 2) return [];
  return [...groups.values()].map(({ label, ids }) =>
    derived('number', label, [], ({ bySession }) =>
      ids.reduce((sum, id) => sum + (bySession?.[id] ?? 0), 0),
    ),
  );
}

/** Sessions under a list have names for their codes, but only the whole list has an expectation. */
export function totalsSheetColumns(sessions, { isList }) {
  const named = sessions.some((session) => session.listId) ? [SCAN.name] : [];
  return [
    ...TOTALS_START,
    ...perSessionColumns(sessions),
    NOTES,
    ...(isList ? LIST_COLUMNS : named),
  ];
}
