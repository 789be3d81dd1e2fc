// Lists: the Lists screen, the preview of a file, and why a file or a row is refused.
const SAVE_AS = 'Save it as an .xlsx workbook or as CSV, and import that.';

export default {
  lists: {
    untitled: 'List',
    numbered: '{name} ({number})',
    refused: {
      empty: 'This file is empty.',
      headingsOnly: 'This file has headings, but no rows under them.',
      pdf: 'This is a PDF. Export the list as an .xlsx workbook or as CSV, and import that.',
      xls: `This is an old Office file, such as an .xls workbook. ${SAVE_AS}`,
      password: 'This workbook has a password. Save a copy without one, and import that.',
      otherZip: `This is not an .xlsx workbook. It may be an .ods, Numbers, Word or ZIP file. ${SAVE_AS}`,
      markup: `This is a web page, XML, JSON or formatted text, not a table. ${SAVE_AS}`,
      notText: 'This is not a table or a text file. A list can be CSV, TSV, plain lines or .xlsx.',
      damaged: 'This workbook is damaged or incomplete. Save or download it again.',
      inflates:
        'This workbook unpacks to {size}, and the limit is {limit}. Save the sheet with the codes as CSV, and import that.',
      tooMuchText:
        'This workbook holds too much text. Save the sheet with the codes as CSV, and import that.',
      quotes:
        'Row {row} has a quotation mark (") that is out of place or never closed. Correct it, and import the file again.',
      endlessRow:
        'Row {row} does not end. Look in it for a quotation mark (") that is never closed.',
      tooManyCodes:
        'This file has more than {limit} codes, which is the limit. Split it into smaller lists.',
      tooManyInWorkbook:
        'This sheet has more than {limit} codes, which is the limit for a workbook. As CSV, a list can have {textLimit}.',
      tooManyRows:
        'This file has more than {limit} rows, which is the limit. Split it into smaller lists.',
    },
  },
};
