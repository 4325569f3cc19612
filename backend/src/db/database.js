import { memoize } from '@levelpitch/domain/memoize.js';
import { camelCase } from 'change-case';
import { isConnectionUnusable, isDeadlockError, throwDatabaseError } from './errors.js';

const MAX_DEADLOCK_ATTEMPTS = 3;

const propertyOf = memoize((column) => camelCase(column));
// Named statements are planned once per connection. SQL text never holds input, so they are few.
const statementName = memoize((_text, index) => `s${index}`);

async function queryRows(connection, { text, values }) {
  const query = { name: statementName(text), text, values, rowMode: 'array' };
  const { fields, rows } = await connection.query(query).catch(throwDatabaseError);
  const properties = fields.map(({ name }) => propertyOf(name));
  // With `query_timeout`, pg's result lives until a major garbage collection, so it is emptied.
  return rows.splice(0).map((cells) => {
    const row = {};
    properties.forEach((property, index) => (row[property] = cells[index]));
    return row;
  });
}

const createQueryMethods = (many) => ({ many, one: async (query) => (await many(query))[0] });

/**
 * Calls `work(db)` inside the open transaction of `client`, and waits for all of its statements.
 * They are pipelined: each is sent at once, and PostgreSQL runs them in that order.
 * `db.run(query, handleRows)` therefore does not wait for its statement, whose failure rejects the
 * later ones and this call. The optional `handleRows` is called before the commit.
 */
async function runStatements(client, work, afterCommit) {
  const deferredResults = [];
  let firstError;
  let hasEnded = false;

  function sendStatement(query) {
    // The client goes back to the pool, so a later statement could run in another transaction.
    if (hasEnded) throw new Error('Cannot run a statement after its transaction has ended');
    return queryRows(client, query).catch((error) => {
      // The statements after a failed one report only that the transaction is aborted.
      firstError ??= error;
      throw firstError;
    });
  }

  async function deferStatement(query, handleRows) {
    const result = sendStatement(query).then(handleRows);
    deferredResults.push(result);
    // It is awaited below, so an earlier failure is not an unhandled rejection.
    result.catch(() => {});
  }

  const db = {
    ...createQueryMethods(async (query) => sendStatement(query)),
    run: deferStatement,
    begin: (innerWork) => innerWork(db),
    afterCommit,
  };
  try {
    const result = await work(db);
    await Promise.all(deferredResults);
    return result;
  } finally {
    hasEnded = true;
  }
}

async function runTransaction(pool, work) {
  const client = await pool.connect().catch(throwDatabaseError);
  const commitCallbacks = [];
  let result;
  try {
    await client.query('BEGIN').catch(throwDatabaseError);
    result = await runStatements(client, work, (callback) => commitCallbacks.push(callback));
    await client.query('COMMIT').catch(throwDatabaseError);
    client.release();
  } catch (error) {
    // Releasing a client with an error closes its connection, which also rolls back.
    if (isConnectionUnusable(error)) client.release(error);
    else await client.query('ROLLBACK').then(() => client.release(), client.release);
    throw error;
  }
  for (const callback of commitCallbacks) callback();
  return result;
}

/** PostgreSQL ends a deadlock by rolling back one side, which can then run again. */
async function retryOnDeadlock(operation) {
  for (let attempt = 1; ; attempt++) {
    try {
      return await operation();
    } catch (error) {
      if (!isDeadlockError(error) || attempt === MAX_DEADLOCK_ATTEMPTS) throw error;
    }
  }
}

/** Runs `sql` templates on a pool, and gives rows with camelCase keys. */
export function createDatabase(pool) {
  const many = (query) => retryOnDeadlock(() => queryRows(pool, query));
  return {
    ...createQueryMethods(many),
    run: (query, handleRows) => many(query).then(handleRows),
    begin: (work) => retryOnDeadlock(() => runTransaction(pool, work)),
    afterCommit: (callback) => callback(),
  };
}

/**
 * Calls `work` with a context whose queries share one transaction, or joins the current one. After a
 * deadlock `work` runs again, so its effects outside the database belong in `db.afterCommit`.
 */
export const transaction = (ctx, work) => ctx.db.begin((db) => work({ ...ctx, db }));

/**
 * Like `Promise.all`, but rejects with the error of the lowest index. Use it where more than one of
 * `promises` can refuse, so that the refusal does not depend on timing.
 */
export async function awaitInOrder(promises) {
  const outcomes = await Promise.allSettled(promises);
  const rejection = outcomes.find(({ status }) => status === 'rejected');
  if (rejection) throw rejection.reason;
  return outcomes.map(({ value }) => value);
}
