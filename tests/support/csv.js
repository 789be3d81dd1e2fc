// Reads an export back with a parser that is independent of the app's writer.
import { parse } from 'csv-parse/sync';

export const parseCsv = (content) =>
  parse(content, { bom: true, columns: true, record_delimiter: '\r\n' });
