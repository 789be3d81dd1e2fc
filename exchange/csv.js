// The one CSV writer: RFC 4180, UTF-8 with a byte-order mark, CRLF.
import Papa from 'papaparse';

import { withTimeout } from '../utils/async';
import { bestEffort } from '../utils/bestEffort';

// The library's own pattern misses text that spans lines.
const OPTIONS = { escapeFormulae: /^[=+\-@\t\r]/, newline: '\r\n' };

const lines = (rows) => `${Papa.unparse(rows, OPTIONS)}\r\n`;

/** `fill(addRows)` supplies the rows in chunks. After a failure, no partial file is left. */
export async function writeCsv({ files, name, columns }, fill) {
  const file = await withTimeout(() => files.createTemporary(name));
  try {
    await withTimeout(() => file.append(`\uFEFF${lines([columns])}`));
    await fill((rows) => withTimeout(() => file.append(lines(rows))));
    return file;
  } catch (error) {
    bestEffort('temporaryFiles', () => file.remove());
    throw error;
  }
}
