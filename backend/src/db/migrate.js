import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { migrateQueue } from '../jobs/worker.js';

const quietly = () => {};

/** Brings the database up to date. Processes that start together wait for each other. */
export async function migrate(pool, log) {
  await migrateQueue(pool, log);
  const dbClient = await pool.connect();
  try {
    await runner({
      dbClient,
      dir: fileURLToPath(new URL('migrations', import.meta.url)),
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      logger: { debug: quietly, info: quietly, warn: log.warn, error: log.error },
    });
  } finally {
    dbClient.release();
  }
}
