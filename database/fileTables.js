// Finds each table's rows in a damaged file. The pages that lead to them may be gone, and so may
// the schema, so a row is known by its shape: no two tables have the same types of column.
import { recordsOn } from './fileRecords';

const COLUMNS = `
  SELECT tables.name AS tableName, tables.wr AS withoutRowid, columns.*
  FROM pragma_table_list AS tables, pragma_table_info(tables.name) AS columns
  WHERE tables.schema = 'main' AND tables.name NOT LIKE 'sqlite%' ORDER BY tables.name, columns.cid`;
const RECORDS_TO_KNOW_A_PAGE = 2;

/** The stored columns of each table that `db` has now. */
export async function shapesOf(db) {
  const shapes = new Map();
  for (const { tableName: table, withoutRowid, name, type, notnull, pk } of await db.all(COLUMNS)) {
    if (!shapes.has(table)) shapes.set(table, { table, hasRowid: !withoutRowid, columns: [] });
    shapes.get(table).columns.push({
      name,
      type: type === 'TEXT' ? 'string' : 'number',
      required: Boolean(notnull),
      isRowid: Boolean(pk) && type === 'INTEGER' && !withoutRowid,
    });
  }
  return [...shapes.values()];
}

// The column that stands for the rowid is stored as NULL.
const fitsColumn = (value, { type, required, isRowid }) =>
  value === null ? !required : !isRowid && typeof value === type;

const fits = ({ rowid, values }, { hasRowid, columns }) =>
  hasRowid === (rowid !== null) &&
  values.length === columns.length &&
  values.every((value, at) => fitsColumn(value, columns[at]));

function rowOf({ rowid, values }, { columns }) {
  const row = {};
  columns.forEach(({ name, isRowid }, at) => (row[name] = isRowid ? rowid : values[at]));
  return row;
}

/**
 * Looks at every page, and resolves to `eachPage(table, onRows)`, which goes through a table's
 * rows in their order. `onPage()` is awaited once for each page, when it is done with.
 */
export async function findTables(pages, shapes, onPage) {
  const free = await pages.freePages();
  const found = [];
  for (let number = 2; number <= pages.count; number += 1) {
    const records = free.has(number) ? [] : await recordsOn(pages, number, RECORDS_TO_KNOW_A_PAGE);
    const shape = shapes.find((each) => records.some((record) => fits(record, each)));
    if (shape) found.push({ number, shape, rowid: records[0].rowid });
    else await onPage();
  }
  found.sort((a, b) => a.rowid - b.rowid);

  return async function eachPage(table, onRows) {
    for (const { number, shape } of found.filter((page) => page.shape.table === table)) {
      const records = (await recordsOn(pages, number)).filter((record) => fits(record, shape));
      await onRows(records.map((record) => rowOf(record, shape)));
      await onPage();
    }
  };
}
