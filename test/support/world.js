import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';
import { createPasswordHasher } from '@levelpitch/backend/src/adapters/passwords.js';
import { readConfig } from '@levelpitch/backend/src/config.js';
import { closeContext, openContext } from '@levelpitch/backend/src/context.js';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { flushOutbox } from '@levelpitch/backend/src/jobs/outbox.js';
import { startServer } from '@levelpitch/backend/src/server.js';
import { castOf } from './cast.js';
import { createClient } from './client.js';
import { createClock } from './clock.js';
import { startEnvironment } from './environment.js';
import { pauseSchedule } from './schedule.js';

const LOWEST_BCRYPT_COST = 4;
const POLL_MILLISECONDS = 15;
const MAIL_STRINGS = createRequire(import.meta.url)('@levelpitch/backend/locales/en/mail.json');

// All servers of this process share the hasher, whose threads are slow to start.
const passwords = { ...createPasswordHasher(LOWEST_BCRYPT_COST), close() {} };

/** A request that a closed page abandoned can still be running when the server ends its pool. */
const isAbandonedRequest = (fault) => /Database unavailable: Cannot use a pool after/.test(fault);

const UNFINISHED_JOBS = sql`
  SELECT last_error, false AS is_in_outbox FROM graphile_worker.jobs WHERE run_at <= now() OR last_error IS NOT NULL
  UNION ALL SELECT NULL, true FROM job_outbox`;

async function jobsDone(ctx) {
  for (let job; (job = await ctx.db.one(UNFINISHED_JOBS)); await setTimeout(POLL_MILLISECONDS)) {
    if (job.lastError) throw new Error(`A job failed: ${job.lastError}`);
    if (job.isInOutbox) await flushOutbox(ctx);
  }
}

/**
 * The real server on a database of its own, with a real mailbox and an adjustable clock.
 * `populate(ctx)` runs on the empty database, before the job worker starts.
 */
export async function startWorld(settings = {}, { populate } = {}) {
  const environment = await startEnvironment({ template: process.env.TEST_DATABASE_TEMPLATE });
  const { origin, mailbox } = environment;
  const config = readConfig({ ...environment.settings, ...settings });
  const clock = createClock();
  const faults = [];
  const log = { info() {}, warn() {}, error: (fault) => faults.push(fault) };
  const dependencies = { log, now: clock.now, passwords };
  if (populate) {
    const setupContext = await openContext(config, dependencies);
    await populate(setupContext);
    await closeContext(setupContext);
  }
  const { ctx, close } = await startServer(config, dependencies);
  await pauseSchedule(ctx);

  const world = {
    ctx,
    origin,
    clock,
    mailbox,
    faults,
    guest: createClient(origin),
    jobsDone: () => jobsDone(ctx),

    /** Jobs run concurrently, so e-mails that were queued together arrive in any order. */
    async mailsTo(email) {
      await jobsDone(ctx);
      return mailbox.messages.filter(({ to }) => to === email);
    },

    findMails: async (email, text) =>
      (await world.mailsTo(email)).filter((mail) => mail.text.includes(text)),

    /** The newest code for `purpose` that was sent to `email`. */
    async getCode(email, purpose) {
      const mails = await world.findMails(email, MAIL_STRINGS.code[purpose].lead);
      return mails.at(-1).subject.match(/\d{6}/)[0];
    },

    async close() {
      await close();
      await environment.close();
      const errors = faults.filter((fault) => !isAbandonedRequest(fault));
      if (errors.length > 0) throw new Error(`The server logged faults:\n${errors.join('\n')}`);
    },
  };
  return Object.assign(world, castOf(world));
}
