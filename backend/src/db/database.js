import { camelCase } from 'change-case';
import { DatabaseUnavailableError, throwDatabaseError } from './errors.js';

function remembered(compute) {
  const known = new Map();
  return (key) => known.get(key) ?? known.set(key, compute(key, known.size)).get(key);
}

const propertyOf = remembered((column) => camelCase(column));
// Named statements are planned once per connection. SQL text never holds input, so they are few.
const statementName = remembered((_text, index) => `s${index}`);

function createQueryMethods(connection) {
  async function many({ text, values }) {
    const query = { name: statementName(text), text, values, rowMode: 'array' };
    const { fields, rows } = await connection.query(query).catch(throwDatabaseError);
    const properties = fields.map(({ name }) => propertyOf(name));
    return rows.map((cells) => {
      const row = {};
      properties.forEach((property, index) => (row[property] = cells[index]));
      return row;
    });
  }
  return { many, one: async (query) => (await many(query))[0], run: many };
}

/** Runs `sql` templates on a pool, and gives rows with camelCase keys. */
export function createDatabase(pool) {
  async function begin(work) {
    const client = await pool.connect().catch(throwDatabaseError);
    const commitCallbacks = [];
    const db = {
      ...createQueryMethods(client),
      begin: (inner) => inner(db),
      afterCommit: (callback) => commitCallbacks.push(callback),
    };
    let result;
    try {
      await client.query('BEGIN').catch(throwDatabaseError);
      result = await work(db);
      await client.query('COMMIT').catch(throwDatabaseError);
      client.release();
    } catch (error) {
      // Releasing a client with an error closes its connection, which also rolls back.
      if (error instanceof DatabaseUnavailableError) client.release(error);
      else await client.query('ROLLBACK').then(() => client.release(), client.release);
      throw error;
    }
    for (const callback of commitCallbacks) callback();
    return result;
  }
  return { ...createQueryMethods(pool), begin, afterCommit: (callback) => callback() };
}

/** Hands `work` a context whose queries share one transaction. Inside one, it joins it. */
export const transaction = (ctx, work) => ctx.db.begin((db) => work({ ...ctx, db }));
