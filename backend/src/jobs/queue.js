import { sql } from '../db/sql.js';

/** Queues a task of `tasks.js`. Inside a transaction, it runs only if that commits. */
export const enqueue = (ctx, task, payload) =>
  ctx.db.run(sql`SELECT FROM graphile_worker.add_job(${task}, ${payload}::json)`);
