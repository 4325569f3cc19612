import { beforeEach, expect, test } from '@jest/globals';
import { closeContext, openContext } from '@levelpitch/backend/src/context.js';
import { transaction } from '@levelpitch/backend/src/db/database.js';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import {
  addOutboxJob,
  flushOutbox,
  insertOutboxJobs,
} from '@levelpitch/backend/src/jobs/outbox.js';
import { enqueue } from '@levelpitch/backend/src/jobs/queue.js';
import { waitUntil } from '../support/waitUntil.js';
import { useDeployment } from './useDeployment.js';

const MORE_THAN_TWO_BATCHES = 2500;

const deployment = useDeployment({ processCount: 0 });

/** In the order in which a worker takes them. */
async function listQueuedTasks() {
  const jobs = await deployment.ctx.db.many(
    sql`SELECT task_identifier FROM graphile_worker.jobs ORDER BY priority, run_at`,
  );
  return jobs.map(({ taskIdentifier }) => taskIdentifier);
}

/** Leaves `count` jobs in the outbox with no flush scheduled, as a killed process does. */
const abandonJobs = (count) =>
  deployment.ctx.db.run(
    insertOutboxJobs('outboxTask', sql`SELECT '{}'::json FROM generate_series(1, ${count})`),
  );

beforeEach(() => deployment.ctx.db.run(sql`DELETE FROM job_outbox`));

test('a job reaches the queue without a call of flushOutbox', async () => {
  await addOutboxJob(deployment.ctx, 'outboxTask', {});

  await waitUntil(async () => (await listQueuedTasks()).length > 0);

  expect(await listQueuedTasks()).toEqual(['outboxTask']);
});

test('the job of a transaction that rolls back is not queued', async () => {
  const result = transaction(deployment.ctx, async (ctx) => {
    await addOutboxJob(ctx, 'outboxTask', {});
    throw new Error('Roll back');
  });
  await expect(result).rejects.toThrow('Roll back');

  await flushOutbox(deployment.ctx);

  expect(await listQueuedTasks()).toEqual([]);
});

test('concurrent flushes queue each job once', async () => {
  await abandonJobs(MORE_THAN_TWO_BATCHES);

  await Promise.all([flushOutbox(deployment.ctx), flushOutbox(deployment.ctx)]);

  expect(await listQueuedTasks()).toHaveLength(MORE_THAN_TWO_BATCHES);
});

test('a later job from enqueue runs before a job from the outbox', async () => {
  await abandonJobs(1);
  await flushOutbox(deployment.ctx);

  await enqueue(deployment.ctx, 'urgentTask', {});

  expect(await listQueuedTasks()).toEqual(['urgentTask', 'outboxTask']);
});

test('a process that shuts down flushes its jobs first', async () => {
  const ctx = await openContext(deployment.ctx.config, { log: console });
  await addOutboxJob(ctx, 'outboxTask', {});

  await closeContext(ctx);

  expect(await listQueuedTasks()).toEqual(['outboxTask']);
});

test('the scheduled flush queues a job that a killed process left', async () => {
  await abandonJobs(1);
  await deployment.ctx.db.run(sql`
    UPDATE graphile_worker._private_known_crontabs
    SET known_since = now() - interval '2 minutes', last_execution = NULL WHERE identifier = 'flushOutbox'`);

  await deployment.addServer();
  await waitUntil(async () => !(await deployment.ctx.db.one(sql`SELECT FROM job_outbox`)));

  expect(await listQueuedTasks()).toContain('outboxTask');
});
