// The records of a ZIP file (PKWARE's APPNOTE, section 4.3), described once for reading and writing.

/** Each field is little-endian, with its width in bytes. */
function record(signature, widths) {
  const fields = Object.entries(widths);
  const size = fields.reduce((sum, [, width]) => sum + width, 4);
  return {
    size,

    /** Null if the bytes at `start` are not this record. */
    read(bytes, start = 0) {
      if (start + size > bytes.length || readNumber(bytes, start, 4) !== signature) return null;
      const values = {};
      let at = start + 4;
      for (const [name, width] of fields) {
        values[name] = readNumber(bytes, at, width);
        at += width;
      }
      return values;
    },

    write(values) {
      const bytes = new Uint8Array(size);
      let at = writeNumber(bytes, 0, 4, signature);
      for (const [name, width] of fields) at = writeNumber(bytes, at, width, values[name] ?? 0);
      return bytes;
    },
  };
}

export function readNumber(bytes, start, width) {
  let value = 0;
  for (let at = start + width - 1; at >= start; at -= 1) value = value * 256 + bytes[at];
  return value;
}

/** Returns the place after the number. */
export function writeNumber(bytes, start, width, value) {
  for (let at = start, left = value; left > 0; at += 1, left = Math.floor(left / 256))
    bytes[at] = left % 256;
  return start + width;
}

const ENTRY_FIELDS = {
  needs: 2,
  flags: 2,
  method: 2,
  modified: 4,
  crc: 4,
  packedSize: 4,
  size: 4,
  nameLength: 2,
  extraLength: 2,
};

export const LOCAL_HEADER = record(0x04034b50, ENTRY_FIELDS);

export const DIRECTORY_ENTRY = record(0x02014b50, {
  madeBy: 2,
  ...ENTRY_FIELDS,
  commentLength: 2,
  disk: 2,
  attributes: 6,
  offset: 4,
});

export const END = record(0x06054b50, {
  disks: 4,
  countOnDisk: 2,
  count: 2,
  directorySize: 4,
  directoryOffset: 4,
  commentLength: 2,
});

export const END_64 = record(0x06064b50, {
  restLength: 8,
  madeBy: 2,
  needs: 2,
  disks: 8,
  countOnDisk: 8,
  count: 8,
  directorySize: 8,
  directoryOffset: 8,
});

export const END_64_LOCATOR = record(0x07064b50, { disk: 4, offset: 8, diskCount: 4 });

export const METHODS = { stored: 0, deflated: 8 };
export const ZIP64_EXTRA = 1;

// A field at its highest value means that the real one is in a ZIP64 record.
export const MAX_16 = 0xffff;
export const MAX_32 = 0xffffffff;
