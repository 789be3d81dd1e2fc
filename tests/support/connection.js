// A connection for Node: expo-sqlite's own statement class over the stand-in native module.
import { NativeDatabase, NativeStatement } from './nativeSqlite';
import { SQLiteStatement } from '../../node_modules/expo-sqlite/build/SQLiteStatement';

export async function openTestConnection(path = ':memory:') {
  const native = new NativeDatabase(path);
  await native.initAsync();
  return {
    native,
    execAsync: (sql) => native.execAsync(sql),
    closeAsync: () => native.closeAsync(),
    async prepareAsync(sql) {
      const statement = new NativeStatement();
      await native.prepareAsync(statement, sql);
      return new SQLiteStatement(native, statement);
    },
  };
}

/** Lets the database use the pages it has and no more, as on a full disk. Returns how to free it. */
export function fillDisk({ sqlite }) {
  sqlite.exec('PRAGMA max_page_count = 1');
  return () => sqlite.exec('PRAGMA max_page_count = 1000000000');
}
