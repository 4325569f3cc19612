import { SECOND } from '@levelpitch/domain/time.js';
import { sql } from '../db/sql.js';

// Adding a job to the queue takes five statements and a NOTIFY, which serializes commits. A job that
// can wait is therefore one row in `job_outbox`, and a flush moves all such rows to the queue.

const FLUSH_DELAY = SECOND;
const FLUSH_BATCH_SIZE = 1000;

/** The lowest number runs first. A job from `enqueue`, such as a sign-in code, has 0. */
export const JOB_PRIORITY = { normal: 1, low: 2 };

/** SQL: adds a job for each row of `payloadQuery`. Call `scheduleOutboxFlush` with it. */
export const insertOutboxJobs = (task, payloadQuery, priority = JOB_PRIORITY.normal) => sql`
  INSERT INTO job_outbox (task, payload, priority)
  SELECT ${task}, payload, ${priority} FROM (${payloadQuery}) AS job (payload)`;

/** Flushes within `FLUSH_DELAY` of the commit. If this process dies first, the cron task does. */
export const scheduleOutboxFlush = (ctx) => ctx.db.afterCommit(ctx.outboxFlusher.schedule);

/** Adds a job of `task` for each row of `payloadQuery`, whose one column is the JSON payload. */
export function addOutboxJobs(ctx, task, payloadQuery, priority) {
  const query = insertOutboxJobs(task, payloadQuery, priority);
  return ctx.db.run(query, () => scheduleOutboxFlush(ctx));
}

export const addOutboxJob = (ctx, task, payload) =>
  addOutboxJobs(ctx, task, sql`SELECT ${payload}::json`);

const MOVE_BATCH_TO_QUEUE = sql`
  WITH moved AS (
    DELETE FROM job_outbox
    WHERE id = ANY(ARRAY(SELECT id FROM job_outbox ORDER BY id LIMIT ${FLUSH_BATCH_SIZE} FOR UPDATE))
    RETURNING task AS identifier, payload, priority
  ), batch AS (
    SELECT array_agg(json_populate_record(NULL::graphile_worker.job_spec, to_json(moved))) AS job_specs
    FROM moved HAVING count(*) > 0
  )
  SELECT count(*) AS job_count FROM batch, graphile_worker.add_jobs(job_specs)`;

export async function flushOutbox(ctx) {
  const { jobCount } = await ctx.db.one(MOVE_BATCH_TO_QUEUE);
  if (jobCount === FLUSH_BATCH_SIZE) await flushOutbox(ctx);
}

/** Runs one flush for all the calls of `schedule` within `FLUSH_DELAY`. */
export function createOutboxFlusher(ctx) {
  let timer;

  async function runScheduledFlush() {
    if (!timer) return;
    clearTimeout(timer);
    timer = undefined;
    await flushOutbox(ctx).catch((error) => ctx.log.warn(`Outbox flush failed: ${error.message}`));
  }

  function schedule() {
    timer ??= setTimeout(runScheduledFlush, FLUSH_DELAY).unref();
  }
  return { schedule, close: runScheduledFlush };
}
