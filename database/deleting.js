// Deleting scans and sessions. Triggers take them out of the counts and give their photos up.
import { addChore, ROWS_PER_STEP } from './chores';
import { END_OPEN_SESSION } from './sessions';

const SEQS_PER_STEP = 2000;
const LISTED = 'seq IN (SELECT value FROM json_each($seqs))';
const NEXT_TO_DELETE = `seq IN (SELECT seq FROM scansToDelete ORDER BY seq LIMIT ${ROWS_PER_STEP})`;
const NEXT_DISCARDED = 'FROM discardedFiles ORDER BY seq LIMIT 500';

async function deleteScansWhere(db, where, values) {
  await db.run(
    `INSERT OR IGNORE INTO deletedScans SELECT sessionId, id FROM scans WHERE ${where}`,
    values,
  );
  await db.run(`DELETE FROM scans WHERE ${where}`, values);
}

const changesOf = async (running) => (await running).changes;
const dropMarks = (db) => changesOf(db.run(`DELETE FROM scansToDelete WHERE ${NEXT_TO_DELETE}`));

export const DELETION_STEPS = {
  async deleteScans(db) {
    await deleteScansWhere(db, NEXT_TO_DELETE);
    return dropMarks(db);
  },

  deleteSession: (db, chore) =>
    changesOf(
      db.run(
        `DELETE FROM scans WHERE seq IN
          (SELECT seq FROM scans WHERE sessionId = $target ORDER BY seq LIMIT ${ROWS_PER_STEP})`,
        chore,
      ),
    ),

  forgetDeleted: (db, chore) =>
    changesOf(
      db.run(
        `DELETE FROM deletedScans WHERE sessionId = $target AND id IN
          (SELECT id FROM deletedScans WHERE sessionId = $target LIMIT ${ROWS_PER_STEP})`,
        chore,
      ),
    ),
};

export function createDeletionStore({ enqueue, write, chores, evenWhenFull }) {
  // Marking takes several commits, and means nothing until the chore is added in the last.
  async function markScans(seqs) {
    while ((await enqueue(dropMarks)) > 0);
    for (let start = 0; start < seqs.length; start += SEQS_PER_STEP) {
      const some = JSON.stringify(seqs.slice(start, start + SEQS_PER_STEP));
      await enqueue((db) =>
        db.run('INSERT OR IGNORE INTO scansToDelete SELECT value FROM json_each($some)', { some }),
      );
    }
    await enqueue((db) => addChore(db, 'deleteScans', null, seqs.length));
  }

  async function removeScans(seqs, onProgress) {
    if (seqs.length <= ROWS_PER_STEP) {
      // One commit, so that Undo never waits for a long deletion.
      await write('counts', (db) =>
        db.transaction(() => deleteScansWhere(db, LISTED, { seqs: JSON.stringify(seqs) })),
      );
      return;
    }
    // An earlier deletion that failed half way still owns its marks.
    await chores.finish();
    await chores.finish(onProgress, () => markScans(seqs));
  }

  /** The session is hidden at once. */
  async function removeSession(id, onProgress) {
    await write('counts', (db) =>
      db.transaction(async () => {
        const session = await db.first('SELECT count FROM sessions WHERE id = $id', { id });
        await db.run(`${END_OPEN_SESSION} AND id = $id`, { id });
        await db.run('UPDATE sessions SET deleting = 1 WHERE id = $id', { id });
        await addChore(db, 'deleteSession', id, session?.count ?? 0);
      }),
    );
    await chores.finish(onProgress);
  }

  const column = (sql, values) =>
    enqueue(async (db) => (await db.all(sql, values)).map((row) => Object.values(row)[0]));

  return {
    removeScans: evenWhenFull(removeScans),
    removeSession: evenWhenFull(removeSession),

    /** The set of those scan ids that are in history. */
    stillPresent: async (ids) =>
      new Set(
        await column('SELECT id FROM scans WHERE id IN (SELECT value FROM json_each($ids))', {
          ids: JSON.stringify(ids),
        }),
      ),

    /** The paths of the next images that were given up. */
    discardedFiles: () => column(`SELECT path ${NEXT_DISCARDED}`),

    /** By path, since another caller may have dealt with the same rows meanwhile. */
    forgetDiscarded: evenWhenFull((paths) =>
      enqueue((db) =>
        db.run(
          `DELETE FROM discardedFiles WHERE seq IN (SELECT seq ${NEXT_DISCARDED})
            AND path IN (SELECT value FROM json_each($paths))`,
          { paths: JSON.stringify(paths) },
        ),
      ),
    ),
  };
}
