// List files for tests: as the picker gives them, and workbooks written part by part.
import fs from 'node:fs';

import { zipSync } from 'fflate';

export function pickedFile(content, name = 'list.csv') {
  const bytes = Buffer.from(content);
  return {
    name,
    size: bytes.length,
    read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  };
}

/** Files that LibreOffice saved. */
export const listFixture = (name) => fs.readFileSync(`tests/fixtures/lists/${name}`);

const SCHEMA = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const links = (targets) =>
  `<Relationships>${Object.entries(targets)
    .map(
      ([kind, target]) =>
        `<Relationship Id="${kind}" Type="${SCHEMA}/${kind}" Target="${target}"/>`,
    )
    .join('')}</Relationships>`;

/** A workbook with one sheet, from the XML of its rows and of its shared texts. */
export function workbookOf(rowsXml, textsXml = '') {
  const parts = {
    '_rels/.rels': links({ officeDocument: 'xl/workbook.xml' }),
    'xl/_rels/workbook.xml.rels': links({ worksheet: '/xl/Sheet.xml', sharedStrings: 'texts.xml' }),
    'xl/workbook.xml': '<workbook><sheets><sheet name="One" r:id="worksheet"/></sheets></workbook>',
    'xl/texts.xml': `<sst>${textsXml}</sst>`,
    'xl/sheet.xml': `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
  };
  const bytes = Object.entries(parts).map(([name, xml]) => [
    name,
    new Uint8Array(Buffer.from(xml)),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(bytes), { level: 1, mtime: '2026-03-14' }));
}

export const rowXml = (...texts) =>
  `<row>${texts.map((text) => `<c t="inlineStr"><is><t>${text}</t></is></c>`).join('')}</row>`;

/** Makes a workbook's directory claim that its sheet unpacks to `size` bytes. */
export function withSheetSize(workbook, size) {
  const changed = Buffer.from(workbook);
  changed.writeUInt32LE(size, changed.lastIndexOf('PK\x01\x02') + 24);
  return changed;
}
