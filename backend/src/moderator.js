import log from 'node:console';
import dotenv from 'dotenv';
import { readDatabaseUrl } from './config.js';
import { createDatabase } from './db/database.js';
import { createPool } from './db/pool.js';
import { appointModerator } from './services/moderation/moderators.js';

dotenv.config({ quiet: true });

const [email] = process.argv.slice(2);

const ADVICE = {
  invalid_input: 'Usage: npm run moderator -- EMAIL',
  not_found: `No account has the e-mail ${email}. Sign up in the app first.`,
};

try {
  const pool = createPool(readDatabaseUrl(process.env), log);
  const ctx = { db: createDatabase(pool), now: () => new Date() };
  await appointModerator(ctx, { email }).finally(() => pool.end());
  log.info(`${email} is a moderator, and can sign in at /admin.`);
} catch (error) {
  log.error(ADVICE[error.code] ?? (error.message || error.code));
  process.exitCode = 1;
}
