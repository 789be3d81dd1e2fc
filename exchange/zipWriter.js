// Writes a ZIP file, as ZIP64 when it must. The libraries that run on Hermes either stop at 65,535
// entries or keep every entry in memory; here the directory waits in a file of its own.
import { buf as crc32 } from 'crc-32';
import { Deflate, strToU8 } from 'fflate';

import { openOutput, removeOutput, writeOutput } from './outputFile';
import { splitFiles } from './splitFile';
import {
  DIRECTORY_ENTRY,
  END,
  END_64,
  END_64_LOCATOR,
  LOCAL_HEADER,
  MAX_16,
  MAX_32,
  METHODS,
  writeNumber,
  ZIP64_EXTRA,
} from '../utils/zipFormat';

const VERSIONS = { plain: 20, zip64: 45 };
const DEFLATE_STEP = 8 * 1024;

function dosTime(time) {
  const date = new Date(time);
  const day = (Math.max(date.getFullYear() - 1980, 0) << 9) | ((date.getMonth() + 1) << 5);
  const clock = (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1);
  return (day | date.getDate()) * 0x10000 + clock;
}

function offsetExtra(offset) {
  if (offset < MAX_32) return new Uint8Array(0);
  const extra = Uint8Array.of(ZIP64_EXTRA, 0, 8, 0, ...new Uint8Array(8));
  writeNumber(extra, 4, 8, offset);
  return extra;
}

function endRecords(count, directoryOffset, directorySize) {
  const shortCount = Math.min(count, MAX_16);
  const end = END.write({
    count: shortCount,
    countOnDisk: shortCount,
    directorySize,
    directoryOffset: Math.min(directoryOffset, MAX_32),
  });
  if (count < MAX_16 && directoryOffset < MAX_32) return [end];
  return [
    END_64.write({
      restLength: END_64.size - 12,
      madeBy: VERSIONS.zip64,
      needs: VERSIONS.zip64,
      count,
      countOnDisk: count,
      directorySize,
      directoryOffset,
    }),
    END_64_LOCATOR.write({ offset: directoryOffset + directorySize, diskCount: 1 }),
    end,
  ];
}

function createZip({ output, directory, openScratch, time, pace }) {
  const modified = dosTime(time);
  let count = 0;

  async function writeHeader(name, { size, crc, packedSize = size, method = METHODS.stored }) {
    const nameBytes = strToU8(name);
    const extra = offsetExtra(output.size);
    const needs = extra.length > 0 ? VERSIONS.zip64 : VERSIONS.plain;
    const fields = { needs, method, modified, crc, packedSize, size, nameLength: nameBytes.length };
    const place = { offset: Math.min(output.size, MAX_32), extraLength: extra.length };
    await directory.write(
      DIRECTORY_ENTRY.write({ ...fields, ...place, madeBy: needs }),
      nameBytes,
      extra,
    );
    await output.write(LOCAL_HEADER.write(fields), nameBytes);
    count += 1;
  }

  async function append(scratch) {
    for await (const bytes of scratch.readBack()) {
      await output.write(bytes);
      await pace();
    }
    await removeOutput(scratch.file);
  }

  return {
    /** Resolves to `{ size, crc }`, as `end` below does. Names are ASCII. */
    async add(name, bytes) {
      const checks = { size: bytes.length, crc: crc32(bytes) >>> 0 };
      await writeHeader(name, checks);
      await output.write(bytes);
      return checks;
    },

    /**
     * An entry that is given in chunks, while others are being added. It waits in a scratch file
     * until `end`, since some readers need the size before the content.
     */
    async start(name, { deflated } = {}) {
      const scratch = await openScratch();
      const packed = [];
      const deflate = deflated && new Deflate({ level: 1 }, (bytes) => packed.push(bytes));
      let [size, crc] = [0, 0];
      return {
        async write(bytes) {
          for (let at = 0; at < bytes.length; at += DEFLATE_STEP) {
            const step = bytes.subarray(at, at + DEFLATE_STEP);
            [size, crc] = [size + step.length, crc32(step, crc)];
            if (deflate) deflate.push(step);
            // Until its first flush, fflate gathers 96 KB and then compresses it in one long block.
            const firstStepFull = size >= DEFLATE_STEP && size - step.length < DEFLATE_STEP;
            if (deflate && firstStepFull) deflate.flush();
            await scratch.write(...(deflate ? packed.splice(0) : [step]));
            await pace();
          }
        },
        async end() {
          if (deflate) deflate.push(new Uint8Array(0), true);
          await scratch.write(...packed);
          const checks = { size, crc: crc >>> 0 };
          const method = deflate ? METHODS.deflated : METHODS.stored;
          await writeHeader(name, { ...checks, method, packedSize: scratch.size });
          await append(scratch);
          return checks;
        },
      };
    },

    async finish() {
      const directoryOffset = output.size;
      await append(directory);
      await output.write(...endRecords(count, directoryOffset, directory.size));
    },
  };
}

/** Resolves to the file that `fill(zip)` filled. No scratch file stays, whatever happens. */
export function writeZip({ files, name, time, pace }, fill) {
  const scratches = [];
  async function openScratch() {
    const scratch = await openOutput(splitFiles(files), `${name}.part${scratches.length}`);
    scratches.push(scratch.file);
    return scratch;
  }
  return writeOutput(files, name, async (output) => {
    try {
      const zip = createZip({ output, directory: await openScratch(), openScratch, time, pace });
      await fill(zip);
      await zip.finish();
    } finally {
      await Promise.all(scratches.map(removeOutput));
    }
  });
}
