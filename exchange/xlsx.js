// The one spreadsheet writer. hucre makes the workbook, as a stream.
import { writeXlsxStream } from 'hucre/xlsx';

import { removeOutput, writeOutput } from './outputFile';
import { countUpTo } from './pacing';
import { splitFiles } from './splitFile';
import { cellOf, headerStyleOf, styleOf, widthOf } from './xlsxCells';
import { writeZip } from './zipWriter';
import { openZip } from '../utils/zipReader';

const ROWS_PER_PAUSE = 10;

/** Turns `read(onRecords)` into chunks that can be asked for. It waits while one is in use. */
function chunksOf(read) {
  let [asker, resume] = [null, null];
  const offer = (records) =>
    new Promise((resolve) => {
      resume = resolve;
      asker.resolve(records);
    });
  return () =>
    new Promise((resolve, reject) => {
      asker = { resolve, reject };
      if (resume) resume();
      else
        read(offer).then(
          () => asker.resolve(null),
          (error) => asker.reject(error),
        );
    });
}

async function streamWorkbook(output, { sheet, columns, read }, onRows) {
  const nextChunk = chunksOf(read);
  const first = await nextChunk();
  const layout = columns.map((column) => ({ width: widthOf(column, first ?? []) }));

  // The stream takes styles only from the columns, as each row is asked for.
  const setStyles = (of) => columns.forEach((column, at) => (layout[at].style = of(column)));

  async function* rows() {
    setStyles(headerStyleOf);
    yield columns.map(({ name }) => cellOf('text', name));
    setStyles(styleOf);
    for (let records = first, done = 0; records; records = await nextChunk()) {
      for (const record of records) {
        yield columns.map(({ type, of }) => cellOf(type, of(record)));
        if ((done += 1) % ROWS_PER_PAUSE === 0) await onRows(ROWS_PER_PAUSE);
      }
    }
  }

  const options = { name: sheet, columns: layout, freezePane: { rows: 1 }, compress: false };
  const reader = writeXlsxStream(rows(), options).getReader();
  for (let chunk; !(chunk = await reader.read()).done;) await output.write(chunk.value);
}

// hucre can compress only in a browser. What it writes elsewhere is ten times the size, in a form
// of ZIP that readers of streams refuse.
async function compress(plain, zip, onShare) {
  const source = await openZip(plain);
  for await (const entry of source.entries()) {
    const part = await zip.start(entry.name, { deflated: true });
    for await (const bytes of source.chunks(entry)) {
      await part.write(bytes);
      await onShare(bytes.length / plain.size);
    }
    await part.end();
  }
}

/** `table` is `{ sheet, columns, size, read }`, with `read` as for CSV. */
export async function writeXlsx({ files, name, time, pace }, table) {
  // Each of the two passes is half of the progress.
  const advance = countUpTo(table.size, pace);
  const plain = await writeOutput(splitFiles(files), `${name}.plain`, (output) =>
    streamWorkbook(output, table, (rows) => advance(rows / 2)),
  );
  try {
    return await writeZip({ files, name: `${name}.xlsx`, time, pace }, (zip) =>
      compress(plain, zip, (share) => advance((share * table.size) / 2)),
    );
  } finally {
    await removeOutput(plain);
  }
}
