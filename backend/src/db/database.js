import { memoize } from '@levelpitch/domain/memoize.js';
import { camelCase } from 'change-case';
import { DatabaseUnavailableError, throwDatabaseError } from './errors.js';

const propertyOf = memoize((column) => camelCase(column));
// Named statements are planned once per connection. SQL text never holds input, so they are few.
const statementName = memoize((_text, index) => `s${index}`);

function createQueryMethods(connection) {
  async function queryRows({ text, values }) {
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
  return { many: queryRows, one: async (query) => (await queryRows(query))[0], run: queryRows };
}

/**
 * Queues the statements of one transaction, because a pg client takes one at a time. After `end`
 * the client goes back to the pool, so a later statement could run in another transaction.
 */
export function createStatementQueue(client) {
  let lastStatement = Promise.resolve();
  let hasEnded = false;

  async function runStatement(query) {
    if (hasEnded) throw new Error('Cannot run a statement after its transaction has ended');
    const result = lastStatement.then(() => client.query(query));
    lastStatement = Promise.allSettled([result]);
    return result;
  }

  function endTransaction(command) {
    hasEnded = true;
    return lastStatement.then(() => client.query(command));
  }

  return { query: runStatement, end: endTransaction };
}

/** Runs `sql` templates on a pool, and gives rows with camelCase keys. */
export function createDatabase(pool) {
  async function runTransaction(work) {
    const client = await pool.connect().catch(throwDatabaseError);
    const statements = createStatementQueue(client);
    const commitCallbacks = [];
    const db = {
      ...createQueryMethods(statements),
      begin: (inner) => inner(db),
      afterCommit: (callback) => commitCallbacks.push(callback),
    };
    let result;
    try {
      await client.query('BEGIN').catch(throwDatabaseError);
      result = await work(db);
      await statements.end('COMMIT').catch(throwDatabaseError);
      client.release();
    } catch (error) {
      // Releasing a client with an error closes its connection, which also rolls back.
      if (error instanceof DatabaseUnavailableError) client.release(error);
      else await statements.end('ROLLBACK').then(() => client.release(), client.release);
      throw error;
    }
    for (const callback of commitCallbacks) callback();
    return result;
  }
  return {
    ...createQueryMethods(pool),
    begin: runTransaction,
    afterCommit: (callback) => callback(),
  };
}

/** Hands `work` a context whose queries share one transaction. Inside one, it joins it. */
export const transaction = (ctx, work) => ctx.db.begin((db) => work({ ...ctx, db }));
