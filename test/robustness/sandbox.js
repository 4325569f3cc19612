import { once } from 'node:events';
import { createApp } from '@levelpitch/backend/src/app.js';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { createRequestCounts } from '@levelpitch/backend/src/services/accounts/requestCounts.js';
import { readTableChecksums } from '../leaks/databaseState.js';
import { sendRequest } from '../leaks/requests.js';
import { createClient } from '../support/client.js';

// A refused request still counts towards a rate limit, or towards the tries of a code.
const COUNTER_TABLES = ['rate_counters', 'codes'];
const JOBS_TABLE = '_private_jobs';

const WRITTEN_TABLES = sql`
  SELECT relname FROM pg_locks JOIN pg_class ON oid = relation
  WHERE pid = pg_backend_pid() AND mode = 'RowExclusiveLock' AND relkind = 'r'
    AND relname <> ALL(${COUNTER_TABLES})
  ORDER BY relname`;

/** Presents the transaction `outer` as a whole database, in which a transaction is a savepoint. */
function createNestedDatabase(outer, many) {
  const methods = {
    many,
    run: (query, handleRows) => many(query).then(handleRows),
    one: async (query) => (await many(query))[0],
    afterCommit() {},
  };
  const inner = { ...methods, begin: (work) => work(inner) };

  async function begin(work) {
    await outer.run(sql`SAVEPOINT service`);
    try {
      return await work(inner);
    } catch (error) {
      await outer.run(sql`ROLLBACK TO SAVEPOINT service`);
      throw error;
    }
  }
  return { ...methods, begin };
}

/** Rolls back to the savepoint `request`, and returns the names of the tables that this restores. */
async function rollBackRequest(db) {
  // After a failed statement the transaction is aborted, and nothing can be read from it.
  const rows = await db.many(WRITTEN_TABLES).catch(() => []);
  const writtenTables = rows.map(({ relname }) => relname);
  const after = writtenTables.length > 0 && (await readTableChecksums({ db }, writtenTables));
  await db.run(sql`ROLLBACK TO SAVEPOINT request`);
  const before = after && (await readTableChecksums({ db }, writtenTables));
  return writtenTables.filter((table) => table === JOBS_TABLE || after[table] !== before[table]);
}

/** A second app on the database of `world`, which takes one request at a time and rolls it back. */
export async function startSandbox(world) {
  const errors = [];
  const ctx = {
    ...world.ctx,
    io: undefined,
    log: { info() {}, warn() {}, error: (message) => errors.push(message) },
    requestCounts: createRequestCounts(world.ctx),
  };
  const server = createApp(ctx).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const guest = createClient(`http://127.0.0.1:${server.address().port}`);

  /**
   * Returns `{ response, changedTables, statements, errors }`. `intercept(runStatement, index)` is
   * called in place of each statement, and returns its rows.
   */
  const send = (viewer, request, intercept = (runStatement) => runStatement()) =>
    world.ctx.db.begin(async (db) => {
      await db.run(sql`SAVEPOINT request`);
      const statements = [];
      ctx.db = createNestedDatabase(db, async (query) => {
        statements.push(query.text);
        return intercept(() => db.many(query), statements.length - 1);
      });
      ctx.requestCounts.resetKey(viewer.accountId);
      ctx.requestCounts.resetKey(server.address().address);
      const headers = { Authorization: `Bearer ${viewer.token}`, ...request.headers };
      const response = await sendRequest(guest.withHeaders(headers), request);
      const changedTables = await rollBackRequest(db);
      return { response, changedTables, statements, errors: errors.splice(0) };
    });

  return { send, close: () => once(server.close(), 'close') };
}
