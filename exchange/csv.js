// The one CSV writer: RFC 4180, UTF-8 with a byte-order mark, CRLF.
import Papa from 'papaparse';

import { writeOutput } from './outputFile';
import { inSteps } from './pacing';
import { isoTime } from '../utils/times';

// The library's own pattern misses text that spans lines.
const OPTIONS = { escapeFormulae: /^[=+\-@\t\r]/, newline: '\r\n' };
const CELLS = { time: isoTime, flag: Boolean };

const encode = (text) => new TextEncoder().encode(text);
const lines = (rows) => `${Papa.unparse(rows, OPTIONS)}\r\n`;

export const csvHeader = (columns) => encode(`\uFEFF${lines([columns.map(({ name }) => name)])}`);

export function csvRows(columns, records) {
  const cells = columns.map(({ type, of }) =>
    CELLS[type] ? (record) => CELLS[type](of(record)) : of,
  );
  return encode(lines(records.map((record) => cells.map((cell) => cell(record)))));
}

/** `table.read(onRecords)` supplies the records in chunks, each with its progress. */
export const writeCsv = ({ files, name, pace }, { columns, read }) =>
  writeOutput(files, `${name}.csv`, async (output) => {
    await output.write(csvHeader(columns));
    await read(async (records, progress) => {
      await inSteps(records, pace, (some) => output.write(csvRows(columns, some)));
      await pace(progress);
    });
  });
