import { HOUR } from '@levelpitch/domain/time.js';
import { Logger, parseCronItems, run, runMigrations } from 'graphile-worker';

const CONCURRENCY = 4;
// A scheduled run that was missed during a restart or an outage is still made this much later.
const BACKFILL_PERIOD = HOUR;

const faultsOnly = (log) =>
  new Logger(() => (level, message) => {
    if (level === 'error') log.error(message);
  });

export const migrateQueue = (pgPool, log) => runMigrations({ pgPool, logger: faultsOnly(log) });

export const startWorker = (ctx, tasks, schedule) =>
  run({
    pgPool: ctx.pool,
    logger: faultsOnly(ctx.log),
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      Object.entries(tasks).map(([name, task]) => [
        name,
        async (payload) => void (await task(ctx, payload)),
      ]),
    ),
    parsedCronItems: parseCronItems(
      Object.entries(schedule).map(([task, match]) => ({
        task,
        match,
        options: { backfillPeriod: BACKFILL_PERIOD, jobKey: task },
      })),
    ),
  });
