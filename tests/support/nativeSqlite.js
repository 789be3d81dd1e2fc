// expo-sqlite's native module, on a real SQLite, so that the library's own JavaScript runs on top.
import { rmSync } from 'node:fs';

import { Database } from 'node-sqlite3-wasm';

const RETURNS_ROWS = /^\s*(SELECT|WITH|PRAGMA|EXPLAIN)/i;

// iOS and the browser bind C strings, which end at the first NUL.
const asBound = (value) => (typeof value === 'string' ? value.split('\0')[0] : value);

export class NativeDatabase {
  /** Awaited before each statement, so that a test can make it slow or fail. */
  beforeRun = null;

  constructor(path) {
    this.path = path;
  }

  async initAsync() {
    // This driver locks with a folder, which outlives a killed process, and has no shared memory.
    rmSync(`${this.path}.lock`, { recursive: true, force: true });
    this.sqlite = new Database(this.path);
    this.sqlite.exec('PRAGMA locking_mode = EXCLUSIVE');
    this.statements = new Set();
  }

  async execAsync(sql) {
    if (this.beforeRun) await this.beforeRun(sql);
    this.sqlite.exec(sql);
  }

  async prepareAsync(statement, sql) {
    Object.assign(statement, { sql, prepared: this.sqlite.prepare(sql) });
    this.statements.add(statement);
  }

  async closeAsync() {
    for (const statement of this.statements) await statement.finalizeAsync(this).catch(() => {});
    this.sqlite.close();
  }
}

export class NativeStatement {
  async runAsync(database, parameters, blobs, asArray) {
    if (database.beforeRun) await database.beforeRun(this.sql);
    const values = asArray ? [] : {};
    for (const name in parameters) values[name] = asBound(parameters[name]);
    if (!RETURNS_ROWS.test(this.sql)) {
      const { changes, lastInsertRowid } = this.prepared.run(values);
      return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
    }
    const rows = this.prepared.all(values);
    this.columns = Object.keys(rows[0] ?? {});
    this.rows = rows.map(Object.values);
    return { changes: 0, lastInsertRowId: 0, firstRowValues: this.rows.shift() ?? [] };
  }

  async getAllAsync() {
    return this.rows.splice(0);
  }

  async getColumnNamesAsync() {
    return this.columns;
  }

  async finalizeAsync(database) {
    database.statements.delete(this);
    this.prepared.finalize();
  }
}
