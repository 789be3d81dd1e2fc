// Reading, patching and editing single scans.
import { createSave } from './saving';
import { derivedColumns } from './scanRows';
import { EDITED_AT } from './sessions';

const WITH_TOTAL = `
  SELECT scans.*, totals.items AS total, entryId, entries.name, expected, counted
  FROM scans
  LEFT JOIN totals ON totals.sessionId = scans.sessionId AND totals.text = scans.text
  LEFT JOIN entries ON entries.id = entryId
  WHERE scans.id = $id`;

const EDIT = `
  UPDATE scans SET text = $text, note = $note, quantity = $quantity, edited = $edited,
    searchKey = $searchKey, matchKey = $matchKey, retailKey = $retailKey, updatedAt = ${EDITED_AT}
  WHERE id = $id`;

/** Writes a scan's `text`, `note` and `quantity`, with `at` as its `updatedAt` if that is later. */
export const writeEdit = (db, scan, at) => db.run(EDIT, { ...scan, ...derivedColumns(scan), at });

/** False if the scan is gone. */
export const writePhoto = async (db, photo) =>
  (await db.run('UPDATE scans SET thumbnailPath = $path WHERE id = $id', photo)).changes > 0;

export const writePlace = (db, scan) =>
  db.run(
    `UPDATE scans SET locationStatus = $locationStatus, latitude = $latitude,
      longitude = $longitude, accuracyM = $accuracyM WHERE id = $id`,
    scan,
  );

export function createScanStore(access) {
  const { enqueue, write } = access;
  return {
    save: createSave(access),

    /** A scan's columns, its text's `total` in its session, and its list `entry` or null. */
    get: (id) =>
      enqueue(async (db) => {
        const row = await db.first(WITH_TOTAL, { id });
        if (!row) return null;
        const { entryId, name, expected, counted, ...scan } = row;
        return { ...scan, entry: entryId && { name, expected, counted } };
      }),

    attachThumbnail: (id, path) => write('scans', (db) => writePhoto(db, { id, path })),

    attachPlace: (id, place) => write('scans', (db) => writePlace(db, { ...place, id })),

    /**
     * Changes any of `text`, `note` and `quantity`. `change` may be a function of the stored scan.
     * Resolves to the scan as it was, or to null if it is gone.
     */
    edit: (id, change, at) =>
      write('counts', async (db) => {
        const scan = await db.first('SELECT * FROM scans WHERE id = $id', { id });
        const values = scan && (typeof change === 'function' ? change(scan) : change);
        // Saving with no change must not outrank an edit made on another phone.
        if (scan && Object.keys(values).some((name) => values[name] !== scan[name])) {
          await writeEdit(db, { ...scan, ...values }, at);
        }
        return scan;
      }),
  };
}
