import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase, ensureDatabase, withPool } from '../../dev/databases.js';
import { startIdentityProvider } from '../../dev/identity/index.js';
import { startMailbox } from '../../dev/mailbox.js';
import { reservePort } from './ports.js';

/** An empty database, media directory, mailbox and identity provider, and the `settings` for them. */
export async function startEnvironment({ template } = {}) {
  const databaseName = `levelpitch_test_${randomUUID().slice(0, 8)}`;
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'levelpitch-'));
  const mailbox = await startMailbox();
  const databaseUrl = await ensureDatabase(databaseName, { template });
  await withPool(databaseUrl, (pool) =>
    pool.query(`ALTER DATABASE ${databaseName} SET synchronous_commit = off`),
  );
  const port = await reservePort();
  const origin = `http://127.0.0.1:${port}`;
  const identity = await startIdentityProvider({ redirectUri: `${origin}/api/kyc/callback` });

  return {
    origin,
    mailbox,
    settings: {
      DATABASE_URL: databaseUrl,
      JWT_SECRET: randomUUID(),
      PUBLIC_URL: origin,
      PORT: String(port),
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'Levelpitch <hello@levelpitch.test>',
      ...identity.settings,
      MEDIA_DIR: mediaDirectory,
    },
    close: () =>
      Promise.all([
        mailbox.close(),
        identity.close(),
        dropDatabase(databaseName),
        rm(mediaDirectory, { recursive: true }),
      ]),
  };
}
