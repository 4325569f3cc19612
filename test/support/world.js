import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { createPasswordHasher } from '@levelpitch/backend/src/adapters/passwords.js';
import { readConfig } from '@levelpitch/backend/src/config.js';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { startServer } from '@levelpitch/backend/src/server.js';
import getPort from 'get-port';
import { dropDatabase, ensureDatabase } from '../../dev/databases.js';
import { startIdentityProvider } from '../../dev/identity/index.js';
import { startMailbox } from '../../dev/mailbox.js';
import { castOf } from './cast.js';
import { createClient } from './client.js';
import { createClock } from './clock.js';

const LOWEST_BCRYPT_COST = 4;
const POLL_MILLISECONDS = 15;

async function jobsDone({ db }) {
  const due = sql`SELECT last_error FROM graphile_worker.jobs WHERE run_at <= now() OR last_error IS NOT NULL`;
  for (let job; (job = await db.one(due)); await setTimeout(POLL_MILLISECONDS)) {
    if (job.lastError) throw new Error(`A job failed: ${job.lastError}`);
  }
}

/** The real server on an empty database of its own, with a real mailbox and a clock to move. */
export async function startWorld(settings = {}) {
  const database = `levelpitch_test_${randomUUID().slice(0, 8)}`;
  const mediaDir = await mkdtemp(join(tmpdir(), 'levelpitch-'));
  const mailbox = await startMailbox();
  const databaseUrl = await ensureDatabase(database);
  const port = await getPort({ host: '127.0.0.1' });
  const origin = `http://127.0.0.1:${port}`;
  const identity = await startIdentityProvider({ redirectUri: `${origin}/api/kyc/callback` });

  const config = readConfig({
    DATABASE_URL: databaseUrl,
    JWT_SECRET: randomUUID(),
    PUBLIC_URL: origin,
    PORT: String(port),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Levelpitch <hello@levelpitch.test>',
    ...identity.settings,
    MEDIA_DIR: mediaDir,
    ...settings,
  });
  const clock = createClock();
  const faults = [];
  const log = { info() {}, warn() {}, error: (fault) => faults.push(fault) };
  const passwords = createPasswordHasher(LOWEST_BCRYPT_COST);
  const { ctx, close } = await startServer(config, { log, now: clock.now, passwords });

  const world = {
    ctx,
    origin,
    clock,
    mailbox,
    faults,
    guest: createClient(origin),
    jobsDone: () => jobsDone(ctx),

    async mailsTo(email) {
      await jobsDone(ctx);
      return mailbox.messages.filter(({ to }) => to === email);
    },

    lastCode: async (email) => (await world.mailsTo(email)).at(-1).subject.match(/\d{6}/)[0],

    async close() {
      await close();
      await Promise.all([
        mailbox.close(),
        identity.close(),
        dropDatabase(database),
        rm(mediaDir, { recursive: true }),
      ]);
      if (faults.length > 0) throw new Error(`The server logged faults:\n${faults.join('\n')}`);
    },
  };
  return Object.assign(world, castOf(world));
}
