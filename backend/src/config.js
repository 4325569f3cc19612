import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { SECOND } from '@levelpitch/domain/time.js';
import * as z from 'zod';

const MIN_SECRET = { length: 32, distinctCharacters: 8 };
// Jobs and live events each hold a connection to listen on.
const MIN_POOL_SIZE = 4;
const MAX_TIMEOUT_SECONDS = 3600;
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];
const SENDER = /^(?:[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/;

const text = (error) => z.string({ error });
const url = (protocol, error) => z.url({ protocol, error, abort: true });
const createIntegerSchema = ({ min = 0, max = Infinity }, error) =>
  z.coerce
    .number({ error })
    .refine((number) => Number.isInteger(number) && number >= min && number <= max, error);

const SETTINGS = z.object({
  DATABASE_URL: text().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
  DATABASE_POOL_SIZE: createIntegerSchema(
    { min: MIN_POOL_SIZE },
    `must be an integer of at least ${MIN_POOL_SIZE}`,
  ).default(10),
  DATABASE_TIMEOUT_SECONDS: createIntegerSchema(
    { max: MAX_TIMEOUT_SECONDS },
    `must be an integer from 0 (no timeout) to ${MAX_TIMEOUT_SECONDS}`,
  ).default(15),
  JWT_SECRET: text().refine(
    (secret) =>
      secret.length >= MIN_SECRET.length && new Set(secret).size >= MIN_SECRET.distinctCharacters,
    `must be at least ${MIN_SECRET.length} random characters`,
  ),
  PUBLIC_URL: url(/^https?$/, 'must be an http:// or https:// address')
    .transform((address) => new URL(address))
    .refine(({ pathname }) => pathname === '/', 'must have no path'),
  SMTP_URL: url(/^smtps?$/, 'must be an smtp:// or smtps:// address'),
  SMTP_TIMEOUT_SECONDS: createIntegerSchema(
    { min: 1, max: MAX_TIMEOUT_SECONDS },
    `must be an integer from 1 to ${MAX_TIMEOUT_SECONDS}`,
  ).default(20),
  MAIL_FROM: text().regex(SENDER, 'must be an e-mail address, alone or as Name <address>'),
  KYC_ISSUER: url(/^https?$/, 'must be an https:// address').refine((address) => {
    const { protocol, hostname } = new URL(address);
    return protocol === 'https:' || LOOPBACK.includes(hostname);
  }, 'must use https://, except on loopback'),
  KYC_CLIENT_ID: text(),
  KYC_CLIENT_SECRET: text(),
  KYC_ASSURANCE_LEVELS: text()
    .transform((list) =>
      list
        .split(',')
        .map((level) => level.trim())
        .filter(Boolean),
    )
    .refine((levels) => levels.length > 0, 'must name at least one level'),
  KYC_SCOPES: text().default('openid'),
  OPERATOR_NAME: text().optional(),
  OPERATOR_CONTACT: text().optional(),
  MEDIA_DIR: text().default('media'),
  PORT: createIntegerSchema({ max: 65_535 }, 'must be a port number').default(3000),
  HOST: text().default('127.0.0.1'),
  TRUST_PROXY: createIntegerSchema({ min: 0 }, 'must be the number of proxies in front').default(0),
});

function read(schema, env) {
  const given = Object.keys(schema.shape).map((name) => [name, env[name]?.trim() || undefined]);
  const { data, error } = schema.safeParse(Object.fromEntries(given), { reportInput: true });
  if (data) return data;

  const faults = error.issues.map(
    ({ path, input, message }) => `${path} ${input === undefined ? 'is not set' : message}.`,
  );
  throw new Error(faults.join('\n'));
}

export const readDatabaseUrl = (env) =>
  read(SETTINGS.pick({ DATABASE_URL: true }), env).DATABASE_URL;

/** The server's settings, or an error that names each one that is missing or weak. */
export function readConfig(env) {
  const settings = read(SETTINGS, env);
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePool: {
      size: settings.DATABASE_POOL_SIZE,
      timeout: settings.DATABASE_TIMEOUT_SECONDS * SECOND,
    },
    secret: settings.JWT_SECRET,
    publicUrl: settings.PUBLIC_URL.origin,
    // Where links to screens lead. It differs only when another server serves the web app.
    appUrl: settings.PUBLIC_URL.origin,
    webDir: fileURLToPath(new URL('../../frontend/dist', import.meta.url)),
    mediaDir: resolve(settings.MEDIA_DIR),
    mail: {
      url: settings.SMTP_URL,
      from: settings.MAIL_FROM,
      timeout: settings.SMTP_TIMEOUT_SECONDS * SECOND,
    },
    identity: {
      issuer: settings.KYC_ISSUER,
      clientId: settings.KYC_CLIENT_ID,
      clientSecret: settings.KYC_CLIENT_SECRET,
      assuranceLevels: settings.KYC_ASSURANCE_LEVELS,
      scopes: settings.KYC_SCOPES,
    },
    operator: {
      name: settings.OPERATOR_NAME ?? settings.PUBLIC_URL.hostname,
      contact: settings.OPERATOR_CONTACT ?? settings.MAIL_FROM,
    },
    port: settings.PORT,
    host: settings.HOST,
    trustProxy: settings.TRUST_PROXY,
  };
}
