import { expect, test } from '@jest/globals';
import { createDatabase } from '@levelpitch/backend/src/db/database.js';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { useWorld } from '../support/useWorld.js';

const world = useWorld();

/** Returns a database that records how many statements are in progress as each one starts. */
function createMonitoredDatabase() {
  const pendingCounts = [];
  let pendingCount = 0;

  async function connectClient() {
    const client = await world.ctx.pool.connect();
    function runQuery(query) {
      pendingCounts.push(pendingCount);
      pendingCount += 1;
      return client.query(query).finally(() => (pendingCount -= 1));
    }
    return { query: runQuery, release: client.release };
  }
  return { db: createDatabase({ connect: connectClient }), pendingCounts };
}

test('a transaction sends concurrent statements to its client one at a time', async () => {
  const { db, pendingCounts } = createMonitoredDatabase();

  await db.begin(({ run }) => Promise.all([sql`SELECT 1`, sql`SELECT 2`, sql`SELECT 3`].map(run)));

  expect(Math.max(...pendingCounts)).toBe(0);
});

test('a statement that follows the end of its transaction is rejected', async () => {
  const endedTransaction = await world.ctx.db.begin((db) => db);

  await expect(endedTransaction.run(sql`SELECT 1`)).rejects.toThrow('transaction has ended');
});
