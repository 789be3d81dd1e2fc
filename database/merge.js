// The steps of importing an archive. Each is one short turn of the queue, and deletes nothing.
import { ROWS_PER_STEP } from './chores';
import { outranks } from './mergeRules';
import { addScans, IN_IDS, listUsedHere, OWN_LIST, planScans } from './mergeScans';
import { writePhoto } from './scans';
import { bestEffort } from '../utils/bestEffort';

const CODE_COLUMNS = [
  'id',
  'type',
  'fields',
  'payload',
  'label',
  'fgColor',
  'bgColor',
  'ecLevel',
  'imagePath',
  'createdAt',
  'updatedAt',
];

const PUT_CODE = `
  INSERT INTO createdCodes (${CODE_COLUMNS.join()}) VALUES (${CODE_COLUMNS.map((name) => `$${name}`).join()})
  ON CONFLICT (id) DO UPDATE SET ${CODE_COLUMNS.map((name) => `${name} = $${name}`).join()}`;

const COUNT_UNLISTED = `
  SELECT count(*) AS count FROM json_each($pairs)
  WHERE (SELECT listId FROM sessions WHERE id = value ->> 0) IS NULL
    AND ${listUsedHere('value ->> 1')} IS NULL`;

const storedCode = (code) => ({ ...code, fields: JSON.stringify(code.fields) });

/** A session that is open here stays open, and one with a list here keeps it. */
async function updateSession(db, theirs) {
  const ours = await db.first('SELECT * FROM sessions WHERE id = $id', theirs);
  if (!ours) return;
  if (outranks('session', theirs, ours))
    await db.run('UPDATE sessions SET name = $name, updatedAt = $updatedAt WHERE id = $id', theirs);
  if (ours.endedAt === null) return;
  if (theirs.endedAt > ours.endedAt)
    await db.run('UPDATE sessions SET endedAt = $endedAt WHERE id = $id', theirs);
  if (theirs.listId && !ours.listId)
    await db.run(`UPDATE sessions SET listId = ${OWN_LIST} WHERE id = $id`, theirs);
}

export function createMergeStore({ enqueue, notify, commitSteps, chores }) {
  // Screens are told once, by `finish`: reading them again after each step would slow the import.
  const step = (work) => enqueue((db) => db.transaction(() => work(db)));

  return {
    isEmpty: async () => !(await enqueue((db) => db.first('SELECT 1 FROM sessions LIMIT 1'))),

    plan: (scans) => enqueue((db) => planScans(db, scans)),

    /** How many of an archive's sessions are under no list here, and name none that was used here. */
    async countUnlisted(sessions) {
      let count = 0;
      for (let start = 0; start < sessions.length; start += ROWS_PER_STEP) {
        const some = sessions.slice(start, start + ROWS_PER_STEP);
        const pairs = JSON.stringify(some.map(({ id, listId }) => [id, listId]));
        count += (await enqueue((db) => db.first(COUNT_UNLISTED, { pairs }))).count;
      }
      return count;
    },

    /** `chunks` gives the scans in order. Resolves to how many were added. */
    async addScans(chunks, options, onChunk) {
      let [lastSeq, added] = [-1, 0];
      async function* steps() {
        for await (const scans of chunks) {
          yield async (db) => {
            const seqs = await addScans(db, scans, { ...options, lastSeq });
            [lastSeq, added] = [seqs.at(-1) ?? lastSeq, added + seqs.length];
          };
          await onChunk(scans.length);
        }
      }
      await commitSteps(steps());
      return added;
    },

    updateSessions: (sessions) =>
      step(async (db) => {
        for (const session of sessions) await updateSession(db, session);
      }),

    /** False if the list is not here. */
    updateList: (list) =>
      enqueue(async (db) => {
        const ours = await db.first('SELECT * FROM lists WHERE id = $id AND ready', list);
        if (ours && outranks('list', list, ours)) {
          await db.run(
            'UPDATE lists SET name = $name, usedOnce = $usedOnce, updatedAt = $updatedAt WHERE id = $id',
            list,
          );
        }
        return Boolean(ours);
      }),

    async wantsCode(code) {
      const ours = await enqueue((db) =>
        db.first('SELECT * FROM createdCodes WHERE id = $id', code),
      );
      return !ours || outranks('code', storedCode(code), ours);
    },

    putCode: (code) => enqueue((db) => db.run(PUT_CODE, storedCode(code))),

    photosOf: (ids) =>
      enqueue((db) =>
        db.all(`SELECT id, thumbnailPath FROM scans WHERE id ${IN_IDS}`, {
          ids: JSON.stringify(ids),
        }),
      ),

    /** Each is `{ id, path }`. Resolves to the paths of those whose scan has gone meanwhile. */
    attachPhotos: (photos) =>
      step(async (db) => {
        const leftOver = [];
        for (const photo of photos) {
          if (!(await writePhoto(db, photo))) leftOver.push(photo.path);
        }
        // The photo of a scan that is brought back may still be waiting for removal.
        const ids = JSON.stringify(photos.map((photo) => photo.path));
        await db.run(`DELETE FROM discardedFiles WHERE path ${IN_IDS}`, { ids });
        return leftOver;
      }),

    /** Counts sessions under their new lists, and tells the screens. It never fails. */
    async finish() {
      await bestEffort('unfinishedWork', () => chores.finish());
      notify('counts');
      notify('codes');
    },
  };
}
