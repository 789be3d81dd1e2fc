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
export function createChores({ enqueue, notify }, steps) {
  // Delete all history notes its parts in the same table, and does them itself.
  const kinds = Object.keys(steps).map((kind) => `'${kind}'`);
  const nextChore = `SELECT * FROM chores WHERE kind IN (${kinds}) ORDER BY seq LIMIT 1`;
  let running = Promise.resolve();

  async function takeStep(db) {
    const chore = await db.first(nextChore);
    if (!chore) return null;
    return db.transaction(async () => {
      const rows = await steps[chore.kind](db, chore);
      if (rows < ROWS_PER_STEP) await db.run('DELETE FROM chores WHERE seq = $seq', chore);
      return { rows, total: chore.total };
    });
  }

  async function takeAllSteps(onProgress) {
    let done = null;
    try {
      for (let step; (step = await enqueue(takeStep));) {
        done += step.rows;
        if (step.rows === ROWS_PER_STEP) onProgress?.({ done, total: Math.max(done, step.total) });
      }
    } finally {
      if (done !== null) notify('counts');
    }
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
