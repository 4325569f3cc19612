import log from 'node:console';
import { parseArgs } from 'node:util';
import dotenv from 'dotenv';
import { readDatabaseUrl } from './config.js';
import { createDatabase } from './db/database.js';
import { createPool } from './db/pool.js';
import { appointModerator, removeModerator } from './services/moderation/moderators.js';

dotenv.config({ quiet: true });

const USAGE = 'Usage: npm run moderator -- [--remove] EMAIL';

const MESSAGE_BY_ERROR_CODE = {
  ERR_PARSE_ARGS_UNKNOWN_OPTION: USAGE,
  invalid_input: USAGE,
  not_found: 'No account has the e-mail address given. Sign up in the app first.',
};

try {
  const { values, positionals } = parseArgs({
    options: { remove: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [email] = positionals;
  const pool = createPool(readDatabaseUrl(process.env), log);
  const ctx = { db: createDatabase(pool), now: () => new Date() };
  const changeRole = values.remove ? removeModerator : appointModerator;
  await changeRole(ctx, { email }).finally(() => pool.end());
  log.info(
    values.remove
      ? `${email} is no longer a moderator.`
      : `${email} is a moderator, and can sign in at /admin.`,
  );
} catch (error) {
  log.error(MESSAGE_BY_ERROR_CODE[error.code] ?? (error.message || error.code));
  process.exitCode = 1;
}
