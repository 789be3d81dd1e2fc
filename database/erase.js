// The database's part of Delete all history. One commit empties it and notes what is left to do,
// so that the next launch can finish after a kill.
import { addChore } from './chores';

const TABLES = 'scans sessions totals entries lists deletedScans scansToDelete chores'.split(' ');

/** Kinds of chore: set-aside databases, history's other files, and its text on unused pages. */
export const ERASURE = { setAside: 'eraseSetAside', files: 'eraseFiles', text: 'eraseText' };

export async function noteErasure(db) {
  for (const kind of Object.values(ERASURE)) await addChore(db, kind);
}

const markDone = (db, kind) => db.run('DELETE FROM chores WHERE kind = $kind', { kind });

// With no trigger, foreign key or zeroing in the way, SQLite drops whole tables at once and needs
// almost no free space for it.
async function emptyTables(db) {
  const triggers = await db.all("SELECT name, sql FROM sqlite_schema WHERE type = 'trigger'");
  const statements = [
    ...triggers.map(({ name }) => `DROP TRIGGER ${name}`),
    ...TABLES.map((table) => `DELETE FROM ${table}`),
    ...triggers.map(({ sql }) => sql),
  ];
  await db.exec('PRAGMA foreign_keys = OFF; PRAGMA secure_delete = OFF');
  try {
    await db.transaction(async () => {
      await db.exec(statements.join(';'));
      await noteErasure(db);
    });
  } finally {
    await db.exec('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  }
}

async function dropUnusedPages(db) {
  await db.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
  await markDone(db, ERASURE.text);
}

export const createErasureStore = ({ enqueue, write, evenWhenFull }) => ({
  hasRecords: () =>
    enqueue(async (db) =>
      Boolean(await db.first('SELECT 1 FROM sessions UNION ALL SELECT 1 FROM lists LIMIT 1')),
    ),

  begin: evenWhenFull(() => write('counts', emptyTables)),

  /** Whether each part of ERASURE is left to do. */
  async unfinished() {
    const chores = await enqueue((db) => db.all('SELECT DISTINCT kind FROM chores'));
    const has = (kind) => chores.some((chore) => chore.kind === kind);
    return { setAside: has(ERASURE.setAside), files: has(ERASURE.files), text: has(ERASURE.text) };
  },

  markDone: evenWhenFull((part) => enqueue((db) => markDone(db, ERASURE[part]))),

  removeText: evenWhenFull(() => enqueue(dropUnusedPages)),
});
