// No turn of the queue may grow with history: each statement must read and change few rows.
import { scansOfLine, totalsPage } from '../../history/totalsPages';
import { suggestCodes } from '../../scanning/typedCode';
import { disk } from '../support/expoFileSystem';
import { NativeStatement } from '../support/nativeSqlite';
import { startPhone, stopPhones } from '../support/phones';
import { seedDatabase } from '../support/workload';

const LONG_SESSION = 3000;
const SHORT_SESSIONS = 2500;
const MOST_ROWS = 2001;
const WALK = /^SCAN (scans|sessions|totals|entries|deletedScans)\b|AUTOMATIC|B-TREE FOR ORDER BY/;
// The index of the open session has one row, the first row ends a walk, and lists are few.
const SHORT_WALK =
  /INDEX oneOpenSession|(SELECT 1 FROM sessions|INDEXED BY sessionsByOpening .*) LIMIT 1$|: SELECT \* FROM lists /;

const statements = new Map();
let phone;

/** Notes the most rows that each statement returns or changes, triggers included. */
function watchStatements() {
  const { runAsync } = NativeStatement.prototype;
  const changes = ({ sqlite }) => sqlite.get('SELECT total_changes() AS rows').rows;
  jest.spyOn(NativeStatement.prototype, 'runAsync').mockImplementation(async function run(...all) {
    const before = changes(all[0]);
    const result = await runAsync.apply(this, all);
    const rows = Math.max((this.rows?.length ?? 0) + 1, changes(all[0]) - before);
    statements.set(this.sql, Math.max(rows, statements.get(this.sql) ?? 0));
    return result;
  });
}

async function doEachJob() {
  const { store, history, exporter, lists } = phone;
  const sessionIds = phone.sessions().map(({ id }) => id);
  const long = sessionIds.at(-1);
  const codes = phone.sql('SELECT DISTINCT text FROM scans LIMIT 2200').map(({ text }) => [text]);
  const listId = await phone.list('Stock', codes);
  await lists.assign(long, listId);
  const { id } = await phone.scan('new', { quantity: 2 });
  await phone.scanner.typeCode('NEW');
  await store.texts.hasEarlier(await store.scans.get(id));
  await store.texts.count('new');
  await suggestCodes(store, { query: 'no such text', listId, limit: 10 });
  await store.browse.size();
  await store.browse.page({ filter: { query: 'no such text' } });
  await store.browse.matches({});
  for (const scope of [{ sessionIds }, { sessionIds: [long] }, { listId }]) {
    const { lines } = await totalsPage(store, scope, {});
    await scansOfLine(store, scope, lines.at(-1), 30);
  }
  const backup = await phone.exported('backup');
  await exporter.scansCsv({ seqs: phone.sql('SELECT seq FROM scans').map(({ seq }) => seq) });
  await history.removeScans({ sessionId: long });
  await history.removeScans({
    seqs: phone.sql('SELECT seq FROM scans LIMIT 2200').map(({ seq }) => seq),
  });
  await lists.remove(listId);
  await phone.take(backup);
}

beforeAll(async () => {
  disk.format();
  await seedDatabase(disk.path('documents/SQLite/history.db'), SHORT_SESSIONS + LONG_SESSION, {
    sessionSize: (session) => (session < SHORT_SESSIONS ? 1 : LONG_SESSION),
  });
  phone = await startPhone({ root: disk.root, onDisk: true });
  watchStatements();
  await doEachJob();
}, 120000);

afterAll(stopPhones);

const shown = (sql) => sql.replace(/\s+/g, ' ').slice(0, 300);
const planOf = (sql) => phone.sql(`EXPLAIN QUERY PLAN ${sql}`).map(({ detail }) => detail);

test('no statement returns or changes many rows', () => {
  expect(statements.size).toBeGreaterThan(50);
  expect([...statements].filter(([, rows]) => rows > MOST_ROWS)).toEqual([]);
});

test('no statement walks or sorts a large table', () => {
  const steps = [...statements.keys()].flatMap((sql) =>
    planOf(sql).map((step) => `${step}: ${shown(sql)}`),
  );
  expect(steps.filter((step) => WALK.test(step) && !SHORT_WALK.test(step))).toEqual([]);
});
