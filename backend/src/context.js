import { createSecretKey } from 'node:crypto';
import { createIdentityClient } from './adapters/identity.js';
import { createMailer } from './adapters/mail.js';
import { createMediaFiles } from './adapters/mediaFiles.js';
import { createPasswordHasher } from './adapters/passwords.js';
import { createDatabase } from './db/database.js';
import { migrate } from './db/migrate.js';
import { createPool } from './db/pool.js';
import { openCatalogue } from './services/finding/catalogue.js';
import { signedMediaUrl } from './services/media/links.js';

/**
 * What every service is handed: the migrated database, the settings, the clock and the adapters.
 * `handed` must hold a `log`, and may replace the clock or any adapter.
 */
export async function openContext(config, handed) {
  const pool = createPool(config.databaseUrl, handed.log);
  await migrate(pool, handed.log);

  const ctx = {
    config,
    pool,
    db: createDatabase(pool),
    catalogue: await openCatalogue(createDatabase(pool)),
    key: createSecretKey(config.secret, 'utf8'),
    now: () => new Date(),
    identity: createIdentityClient(config),
    mailer: createMailer(config.mail),
    mediaFiles: await createMediaFiles(config.mediaDir),
    passwords: createPasswordHasher(),
    mediaUrl: (id) => signedMediaUrl(ctx, id),
    ...handed,
  };
  return ctx;
}

export const closeContext = (ctx) => Promise.all([ctx.pool.end(), ctx.passwords.close()]);
