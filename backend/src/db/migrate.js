import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { migrateQueue } from '../jobs/worker.js';
import { createPool } from './pool.js';

const ignoreMessage = () => {};

async function migrateSchema(pool, log) {
  const dbClient = await pool.connect();
  try {
    await runner({
      dbClient,
      dir: fileURLToPath(new URL('migrations', import.meta.url)),
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      logger: { debug: ignoreMessage, info: ignoreMessage, warn: log.warn, error: log.error },
    });
  } finally {
    dbClient.release();
  }
}

/** Applies pending migrations, with no timeout. Processes that start together wait for each other. */
export async function migrateDatabase(databaseUrl, log) {
  const pool = createPool(databaseUrl, log);
  try {
    await migrateQueue(pool, log);
    await migrateSchema(pool, log);
  } finally {
    await pool.end();
  }
}
