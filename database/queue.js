// One ordered queue for all access to the connection. expo-sqlite orders nothing itself.
import { bestEffort } from '../utils/bestEffort';

const ROWS_PER_INSERT = 50;

/** Values are an array for `?`, or an object from which each `$name` in the SQL is taken. */
function parametersOf(values = {}, names) {
  if (Array.isArray(values)) return values;
  const parameters = {};
  for (const name of names) parameters[name] = values[name.slice(1)];
  return parameters;
}

/** Returns `enqueue(job)`. A job has the connection to itself until its promise settles. */
export function createQueue(connection) {
  const statements = new Map();
  let waiting = 0;

  async function execute(sql, values, collect) {
    if (!statements.has(sql)) {
      const names = [...new Set(sql.match(/\$\w+/g))];
      statements.set(sql, { statement: await connection.prepareAsync(sql), names });
    }
    const { statement, names } = statements.get(sql);
    try {
      return await collect(await statement.executeAsync(parametersOf(values, names)));
    } catch (error) {
      // A failed statement fails again on finalising, with a message that hides the cause.
      statements.delete(sql);
      await bestEffort('afterFailure', () => statement.finalizeAsync());
      throw error;
    }
  }

  const db = {
    /** Whether no other job waits for its turn. */
    isAlone: () => waiting === 0,

    exec: (sql) => connection.execAsync(sql),
    run: (sql, values) => execute(sql, values, (result) => result),
    // Always read to the end: a cursor left open would hold back checkpoints.
    all: (sql, values) => execute(sql, values, (result) => result.getAllAsync()),
    first: async (sql, values) => (await db.all(sql, values))[0] ?? null,

    /** Several rows to a statement, since each statement is a trip to another thread. */
    async insert(table, columns, rows) {
      const placeholders = `(${columns.map(() => '?').join()})`;
      for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
        const some = rows.slice(start, start + ROWS_PER_INSERT);
        await db.run(
          `INSERT INTO ${table} (${columns.join()}) VALUES ${some.map(() => placeholders).join()}`,
          some.flatMap((row) => columns.map((column) => row[column])),
        );
      }
    },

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
    waiting += 1;
    const result = tail.then(() => {
      waiting -= 1;
      return job(db);
    });
    tail = result.then(noResult, noResult);
    return result;
  };
}

function noResult() {}
