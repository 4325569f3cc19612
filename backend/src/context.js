import { createSecretKey } from 'node:crypto';
import { createIdentityClient } from './adapters/identity.js';
import { createMailer } from './adapters/mail.js';
import { createMediaFiles } from './adapters/mediaFiles.js';
import { createPasswordHasher } from './adapters/passwords.js';
import { createVideoRemuxer } from './adapters/videos.js';
import { createDatabase } from './db/database.js';
import { migrateDatabase } from './db/migrate.js';
import { createPool } from './db/pool.js';
import { createOutboxFlusher } from './jobs/outbox.js';
import { createRequestCounts } from './services/accounts/requestCounts.js';
import { openCatalogue } from './services/finding/catalogue.js';
import { signedMediaUrl } from './services/media/links.js';

/**
 * The first parameter of every service: the migrated database, the settings, the clock and the adapters.
 * `dependencies` must hold a `log`, and may replace the clock or any adapter.
 */
export async function openContext(config, dependencies) {
  await migrateDatabase(config.databaseUrl, dependencies.log);
  const pool = createPool(config.databaseUrl, dependencies.log, {
    ...config.databasePool,
    prefersIndexes: true,
  });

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
    videos: createVideoRemuxer(),
    mediaUrl: (id) => signedMediaUrl(ctx, id),
    ...dependencies,
  };
  ctx.outboxFlusher = createOutboxFlusher(ctx);
  ctx.requestCounts = createRequestCounts(ctx);
  ctx.catalogue.buildCommonBitmaps(ctx.now());
  return ctx;
}

export async function closeContext(ctx) {
  await ctx.outboxFlusher.close();
  ctx.mailer.close();
  await Promise.all([ctx.pool.end(), ctx.passwords.close(), ctx.videos.close()]);
}
