import { sql } from './sql.js';

/** Locks the text `key` until the current transaction ends. */
export const acquireAdvisoryLock = (ctx, key) =>
  ctx.db.run(sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
