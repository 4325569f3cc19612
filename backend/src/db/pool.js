import { userInfo } from 'node:os';
import pg from 'pg';

const { builtins } = pg.types;

// With USER unset, as under many service managers, pg has no default of its own.
pg.defaults.user ||= userInfo().username;

const types = new pg.TypeOverrides();
// A calendar date has no time zone, so it stays text. Counts are far below 2^53.
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.INT8, Number);

export function createPool(connectionString, log) {
  const pool = new pg.Pool({ connectionString, types });
  const report = (error) => log.error(`Database connection lost: ${error.message}`);
  pool.on('error', report);
  pool.on('connect', (client) => client.on('error', report));
  return pool;
}
