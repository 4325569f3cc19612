import { sql } from '@levelpitch/backend/src/db/sql.js';
import { SCHEDULE } from '@levelpitch/backend/src/jobs/schedule.js';

/**
 * Records the next day's scheduled runs as made, so that no server on this database starts a job
 * because of the time of day. A test enqueues the tasks that it needs.
 */
export const pauseSchedule = ({ db }) =>
  db.run(sql`
    INSERT INTO graphile_worker._private_known_crontabs (identifier, known_since, last_execution)
    SELECT unnest(${Object.keys(SCHEDULE)}::text[]), now(), now() + interval '1 day'
    ON CONFLICT (identifier) DO UPDATE SET last_execution = excluded.last_execution`);
