// Delete all history.

const TABLES = 'scans sessions totals entries lists deletedScans scansToDelete chores'.split(' ');

/** Empties history, and leaves none of its text in the database's files. */
export async function eraseHistory(db) {
  // With no trigger, foreign key or zeroing in the way, SQLite drops whole tables at once and
  // needs almost no free space for it. VACUUM then removes the pages themselves.
  const triggers = await db.all("SELECT name, sql FROM sqlite_schema WHERE type = 'trigger'");
  const statements = [
    ...triggers.map(({ name }) => `DROP TRIGGER ${name}`),
    ...TABLES.map((table) => `DELETE FROM ${table}`),
    ...triggers.map(({ sql }) => sql),
  ];
  await db.exec('PRAGMA foreign_keys = OFF; PRAGMA secure_delete = OFF');
  try {
    await db.transaction(() => db.exec(statements.join(';')));
  } finally {
    await db.exec('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  }
  await db.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
}
