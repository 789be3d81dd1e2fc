// Work that grows with history. It is decided in one commit, as a row of `chores`, and then done in
// short turns of the queue. What a kill leaves undone is finished at the next launch.

/** Few, since each row touches several index pages, and a scan may be waiting. */
export const ROWS_PER_STEP = 100;

export const addChore = (db, kind, target = null, total = 0) =>
  db.run('INSERT INTO chores (kind, target, total) VALUES ($kind, $target, $total)', {
    kind,
    target,
    total,
  });

/**
 * `steps[kind](db, chore)` does up to ROWS_PER_STEP rows, and resolves to how many it did.
 * Fewer than that ends the chore.
 */
export function createChores({ enqueue, notify, commitSteps }, steps) {
  // Delete all history notes its parts in the same table, and does them itself.
  const kinds = Object.keys(steps).map((kind) => `'${kind}'`);
  const nextChore = `SELECT * FROM chores WHERE kind IN (${kinds}) ORDER BY seq LIMIT 1`;
  let running = Promise.resolve();

  async function* allSteps(onProgress) {
    let [chore, rows, done] = [null, 0, 0];
    async function takeStep(db) {
      chore = await db.first(nextChore);
      rows = chore ? await steps[chore.kind](db, chore) : 0;
      if (chore && rows < ROWS_PER_STEP) await db.run('DELETE FROM chores WHERE seq = $seq', chore);
    }
    do {
      yield takeStep;
      done += rows;
      if (rows === ROWS_PER_STEP) onProgress?.({ done, total: Math.max(done, chore.total) });
    } while (chore);
  }

  async function takeAllSteps(onProgress) {
    if (await enqueue((db) => db.first(nextChore)))
      await commitSteps(allSteps(onProgress)).finally(() => notify('counts'));
  }

  return {
    /** Runs `decide`, which may add chores, and then all chores. Calls take their turn. */
    finish(onProgress, decide) {
      const finishing = running.then(decide).then(() => takeAllSteps(onProgress));
      running = finishing.catch(() => {});
      return finishing;
    },
  };
}
