import { setImmediate } from 'node:timers/promises';
import { HOUR } from '@levelpitch/domain/time.js';
import { Logger, parseCronItems, run, runMigrations } from 'graphile-worker';
import { isMissingReferenceError } from '../db/errors.js';

const CONCURRENCY = 4;
// A scheduled run that was missed during a restart or an outage is still made this much later.
const BACKFILL_PERIOD = HOUR;

const createErrorLogger = (log) =>
  new Logger(() => (level, message) => {
    if (level === 'error') log.error(message);
  });

export const migrateQueue = (pgPool, log) =>
  runMigrations({ pgPool, logger: createErrorLogger(log) });

async function runTask(ctx, task, payload) {
  try {
    await task(ctx, payload);
  } catch (error) {
    if (!isMissingReferenceError(error)) throw error;
    // The second run no longer finds the deleted row, and still does the rest of a batch.
    await task(ctx, payload);
  }
}

export async function startWorker(ctx, tasks, schedule) {
  const runner = await run({
    pgPool: ctx.pool,
    logger: createErrorLogger(ctx.log),
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      Object.entries(tasks).map(([name, task]) => [name, (payload) => runTask(ctx, task, payload)]),
    ),
    parsedCronItems: parseCronItems(
      Object.entries(schedule).map(([task, match]) => ({
        task,
        match,
        options: { backfillPeriod: BACKFILL_PERIOD, jobKey: task },
      })),
    ),
  });

  async function stop() {
    await runner.stop();
    // The last job's result is written without being awaited. One turn of the event loop lets that
    // write take a connection, for which `pool.end` then waits. Otherwise the job would run twice.
    await setImmediate();
  }
  return { events: runner.events, stop };
}
