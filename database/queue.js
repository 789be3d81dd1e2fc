// One ordered queue for all access to the connection. expo-sqlite orders nothing itself.
import { bestEffort } from '../utils/bestEffort';

function prefixed(values = {}) {
  const parameters = {};
  for (const name of Object.keys(values)) parameters[`$${name}`] = values[name];
  return parameters;
}

/** Returns `enqueue(job)`. A job has the connection to itself until its promise settles. */
export function createQueue(connection) {
  const statements = new Map();

  async function execute(sql, values, collect) {
    if (!statements.has(sql)) statements.set(sql, await connection.prepareAsync(sql));
    const statement = statements.get(sql);
    try {
      return await collect(await statement.executeAsync(prefixed(values)));
    } catch (error) {
      // A failed statement fails again on finalising, with a message that hides the cause.
      statements.delete(sql);
      await bestEffort('afterFailure', () => statement.finalizeAsync());
      throw error;
    }
  }

  const db = {
    exec: (sql) => connection.execAsync(sql),
    run: (sql, values) => execute(sql, values, (result) => result),
    // Always read to the end: a cursor left open would hold back checkpoints.
    all: (sql, values) => execute(sql, values, (result) => result.getAllAsync()),
    first: async (sql, values) => (await db.all(sql, values))[0] ?? null,

    async transaction(work) {
      await db.exec('BEGIN IMMEDIATE');
      try {
        const result = await work();
        await db.exec('COMMIT');
        return result;
      } catch (error) {
        // On a full disk SQLite has rolled back already, and this second error must not win.
        await bestEffort('afterFailure', () => db.exec('ROLLBACK'));
        throw error;
      }
    },
  };

  let tail = Promise.resolve();
  return function enqueue(job) {
    const result = tail.then(() => job(db));
    tail = result.then(noResult, noResult);
    return result;
  };
}

function noResult() {}
