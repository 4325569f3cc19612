import { sql } from '../db/sql.js';

/**
 * Queues a task of `tasks.js` to run at once; inside a transaction, only if that commits. For a job
 * that can wait a second, `addOutboxJob` is cheaper. It replaces a waiting job with its `jobKey`.
 */
export const enqueue = (ctx, task, payload, { jobKey = null } = {}) =>
  ctx.db.run(
    sql`SELECT FROM graphile_worker.add_job(${task}, ${payload}::json, job_key => ${jobKey})`,
  );
