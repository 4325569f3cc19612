import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { createDevConfig } from '../../dev/config.js';
import { databaseUrlOf, dropDatabase } from '../../dev/databases.js';
import { startIdentityProvider } from '../../dev/identity/index.js';
import { startMailbox } from '../../dev/mailbox.js';
import { LOOPBACK } from '../../dev/network.js';
import { prepareDatabase } from '../../dev/prepareDatabase.js';
import { reservePort } from '../support/ports.js';

/** The stand-ins and settings of `npm run dev`, for a database that does not exist yet. */
export async function startStandIns() {
  const database = `levelpitch_test_${randomUUID().slice(0, 8)}`;
  const api = `http://${LOOPBACK}:${await reservePort()}`;
  const mailbox = await startMailbox();
  const identity = await startIdentityProvider({ redirectUri: `${api}/api/kyc/callback` });
  const config = createDevConfig({
    databaseUrl: databaseUrlOf(database),
    host: LOOPBACK,
    urls: { api, app: api },
    mailbox,
    identity,
  });
  const log = { info() {}, warn: console.warn, error: console.error };

  return {
    database,
    config,
    log,
    mailbox,
    prepare: (options) => prepareDatabase(config, { log, ...options }),
    close: () =>
      Promise.all([
        mailbox.close(),
        identity.close(),
        dropDatabase(database),
        rm(config.mediaDir, { recursive: true, force: true }),
      ]),
  };
}
