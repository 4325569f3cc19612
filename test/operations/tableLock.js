import { sql } from '@levelpitch/backend/src/db/sql.js';
import pg from 'pg';
import { waitUntil } from '../support/waitUntil.js';

/** Blocks writes to `tableName` until `release`, to hold a request or job in mid-transaction. */
export async function lockTable(ctx, tableName) {
  const client = await ctx.pool.connect();
  await client.query(`BEGIN; LOCK ${pg.escapeIdentifier(tableName)} IN EXCLUSIVE MODE`);
  const blockedSessions = sql`
    SELECT pid FROM pg_stat_activity WHERE ${client.processID} = ANY(pg_blocking_pids(pid))`;

  return {
    waitForBlockedWrite: () => waitUntil(() => ctx.db.one(blockedSessions)),
    async release() {
      await client.query('ROLLBACK');
      client.release();
    },
  };
}
