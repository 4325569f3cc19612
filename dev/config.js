import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { readConfig } from '@levelpitch/backend/src/config.js';
import { databaseNameIn } from './prepareDatabase.js';

const DATA_DIR = fileURLToPath(new URL('.data', import.meta.url));

// The same on every run, so that a restart signs nobody out.
const SECRET = 'for development only, and known to everyone';

/** The real server's settings, pointed at the stand-ins. */
export function createDevConfig({ databaseUrl, host, urls, mailbox, identity }) {
  const config = readConfig({
    DATABASE_URL: databaseUrl,
    JWT_SECRET: SECRET,
    PUBLIC_URL: urls.api,
    HOST: host,
    PORT: new URL(urls.api).port,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Levelpitch <hello@levelpitch.test>',
    OPERATOR_NAME: 'Levelpitch Demo Ltd',
    OPERATOR_CONTACT: 'privacy@levelpitch.test',
    MEDIA_DIR: join(DATA_DIR, `media-${encodeURIComponent(databaseNameIn(databaseUrl))}`),
    ...identity.settings,
    // Production takes plain HTTP on loopback only, so the address for a phone is set below.
    KYC_ISSUER: 'http://localhost',
  });
  return {
    ...config,
    appUrl: urls.app,
    identity: { ...config.identity, issuer: identity.settings.KYC_ISSUER },
  };
}
