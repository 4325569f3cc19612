import { existsSync } from 'node:fs';
import { createPool } from '@levelpitch/backend/src/db/pool.js';
import pg from 'pg';

const ALREADY_EXISTS = '42P04';

// Linux packages let the system's user in through the socket, but want a password over TCP.
const SOCKET_DIR = '/var/run/postgresql';
const bySocket = existsSync(`${SOCKET_DIR}/.s.PGSQL.5432`) ? `?host=${SOCKET_DIR}` : '';

export const DATABASE_URL =
  process.env.DATABASE_URL?.trim() || `postgres://localhost/levelpitch_dev${bySocket}`;

/** The address of another database on the same server. */
export const databaseUrlOf = (name, server = DATABASE_URL) =>
  Object.assign(new URL(server), { pathname: name }).href;

export function withPool(url, work) {
  const pool = createPool(url, console);
  return work(pool).finally(() => pool.end());
}

async function administer(statement, server) {
  await withPool(databaseUrlOf('postgres', server), (pool) => pool.query(statement));
}

/** Creates the database `name` from `template` unless it exists, and returns its URL. */
export async function ensureDatabase(name, { server, template = 'template0' } = {}) {
  await administer(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(template)} ENCODING 'UTF8'`,
    server,
  ).catch((error) => {
    if (error.code !== ALREADY_EXISTS) throw error;
  });
  return databaseUrlOf(name, server);
}

export const dropDatabase = (name, { server } = {}) =>
  administer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`, server);
