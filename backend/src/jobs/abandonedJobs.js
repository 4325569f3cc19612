import { sql } from '../db/sql.js';

const LOCK_TIMEOUT = '10 minutes';

/**
 * Unlocks the jobs of a process that was killed, or that lost the database while it ran them.
 * graphile-worker alone would wait four hours.
 */
export const unlockAbandonedJobs = (ctx) =>
  ctx.db.run(sql`
    SELECT graphile_worker.force_unlock_workers(ARRAY(
      SELECT locked_by FROM graphile_worker.jobs WHERE locked_at < now() - ${LOCK_TIMEOUT}::interval
    ))`);
