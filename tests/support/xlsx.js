// Reads a spreadsheet back with a reader that is independent of the app's writer.
import { readSheet } from 'read-excel-file/node';

/** `{ header, rows }`, each row by its columns' names. A time is a Date whose UTC is the local time. */
export async function parseXlsx(bytes) {
  const [header, ...rows] = await readSheet(Buffer.from(bytes), { trim: false });
  return {
    header,
    rows: rows.map((row) => Object.fromEntries(header.map((name, at) => [name, row[at]]))),
  };
}
