// What a list file may hold, and how its text may be written.
export const LIST = {
  fileBytes: 20 * 1024 * 1024,
  codes: 100000,
  workbookCodes: 20000,
  // Repeats and rows with no code do not count as codes, but they too must end.
  rowsPerCode: 3,
  // With blank ones: the most that a spreadsheet has.
  lines: 1048576,
  unpackedBytes: 100 * 1024 * 1024,
  sharedTexts: 1000000,
  columns: 256,
  rowLength: 128 * 1024,
  // The most that a QR code holds.
  codeLength: 7089,
  nameLength: 200,
  expected: 999999999,
};

/** Each encoding, with the names under which chardet reports it. On a tie, the first wins. */
export const LIST_ENCODINGS = {
  'windows-1252': ['windows-1252', 'ISO-8859-1'],
  'utf-8': ['UTF-8', 'ASCII'],
  'utf-16le': ['UTF-16LE'],
  'utf-16be': ['UTF-16BE'],
  'windows-1251': ['windows-1251'],
  // A few names are too little to tell these from Windows-1252, so they are never guessed.
  'windows-1250': [],
  'windows-1253': [],
  'windows-1254': [],
  'windows-1257': [],
};

/** On a tie, the first wins. `none` is a character that no text file has. */
export const LIST_SEPARATORS = { tab: '\t', semicolon: ';', comma: ',', bar: '|', none: '\0' };
