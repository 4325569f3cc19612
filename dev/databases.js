import { createPool } from '@levelpitch/backend/src/db/pool.js';
import pg from 'pg';

const ALREADY_EXISTS = '42P04';

export const DATABASE_URL =
  process.env.DATABASE_URL?.trim() || 'postgres://localhost/levelpitch_dev';

/** The address of another database on the server at `DATABASE_URL`. */
export const databaseUrlOf = (name) =>
  Object.assign(new URL(DATABASE_URL), { pathname: name }).href;

async function administer(statement) {
  const pool = createPool(databaseUrlOf('postgres'), console);
  await pool.query(statement).finally(() => pool.end());
}

/** Creates the database unless it is there, and returns its address. */
export async function ensureDatabase(name) {
  await administer(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  ).catch((error) => {
    if (error.code !== ALREADY_EXISTS) throw error;
  });
  return databaseUrlOf(name);
}

export const dropDatabase = (name) =>
  administer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`);
