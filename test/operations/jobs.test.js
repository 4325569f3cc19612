import { once } from 'node:events';
import { expect, test } from '@jest/globals';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { unlockAbandonedJobs } from '@levelpitch/backend/src/jobs/abandonedJobs.js';
import { startWorker } from '@levelpitch/backend/src/jobs/worker.js';
import { later, MINUTE } from '@levelpitch/domain/time.js';
import { PASSWORD } from '../support/cast.js';
import { lockTable } from './tableLock.js';
import { useDeployment } from './useDeployment.js';

// The queue runs on PostgreSQL's clock, so these tests backdate its rows.
const deployment = useDeployment({ processCount: 0 });

test('a scheduled run that was missed is made once by two workers that start later', async () => {
  const { ctx } = deployment;
  const missedAt = later(new Date(), -30 * MINUTE);
  const schedule = { countRun: `${missedAt.getUTCMinutes()} ${missedAt.getUTCHours()} * * *` };
  await ctx.db.run(sql`
    INSERT INTO graphile_worker._private_known_crontabs VALUES ('countRun', now() - interval '1 day')`);
  let runCount = 0;
  const tasks = { countRun: () => (runCount += 1) };

  const workers = await Promise.all(
    [1, 2].map(async () => {
      const worker = await startWorker(ctx, tasks, schedule);
      await once(worker.events, 'cron:started');
      return worker;
    }),
  );
  await deployment.waitForJobs('countRun');
  await Promise.all(workers.map((worker) => worker.stop()));

  expect(runCount).toBe(1);
});

test('the job of a killed process is run by another once its lock has timed out', async () => {
  const { ctx } = deployment;
  const email = 'abandoned@example.test';
  const server = await deployment.addServer();
  const lock = await lockTable(ctx, 'codes');
  await server.guest.post('/auth/signup', { email, password: PASSWORD, acceptTerms: true });
  await lock.waitForBlockedWrite();
  await server.kill();
  await lock.release();
  await ctx.db.run(sql`
    UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '11 minutes'`);

  await unlockAbandonedJobs(ctx);
  await deployment.addServer();
  await deployment.waitForJobs('mailCode');

  expect(deployment.getMails(email)).toHaveLength(1);
});

test('a running job stays locked when another lock of its process has timed out', async () => {
  const { ctx } = deployment;
  for (const lockAge of ['11 minutes', '1 second']) {
    const { id } = await ctx.db.one(sql`SELECT id FROM graphile_worker.add_job('mailCode')`);
    await ctx.db.run(sql`
      UPDATE graphile_worker._private_jobs
      SET locked_by = 'process', locked_at = now() - ${lockAge}::interval WHERE id = ${id}`);
  }

  await unlockAbandonedJobs(ctx);

  const runningJob = await ctx.db.one(sql`SELECT * FROM graphile_worker.jobs ORDER BY id DESC`);
  expect(runningJob.lockedBy).toBe('process');
});
