import { sql } from '../db/sql.js';
import { SCHEDULE } from './schedule.js';

const IS_LOCK_EXPIRED = sql`locked_at < now() - interval '10 minutes'`;

/**
 * Unlocks the jobs of a process that was killed, or that lost the database while it ran them.
 * graphile-worker alone would wait four hours. It unlocks all jobs of a process together, so a
 * process is skipped while it runs a job other than a scheduled one, which is safe to run twice.
 */
export const unlockAbandonedJobs = (ctx) =>
  ctx.db.run(sql`
    SELECT graphile_worker.force_unlock_workers(ARRAY(
      SELECT locked_by FROM graphile_worker.jobs WHERE ${IS_LOCK_EXPIRED}
      EXCEPT
      SELECT locked_by FROM graphile_worker.jobs
      WHERE NOT ${IS_LOCK_EXPIRED} AND task_identifier <> ALL(${Object.keys(SCHEDULE)})
    ))`);
