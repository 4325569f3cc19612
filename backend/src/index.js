import log from 'node:console';
import { SECOND } from '@levelpitch/domain/time.js';
import { preloadLexicons } from '@levelpitch/domain/words/query.js';
import dotenv from 'dotenv';
import { readConfig } from './config.js';
import { startServer } from './server.js';

const SHUTDOWN_TIMEOUT = 25 * SECOND;

// The listeners stay, because Ctrl-C arrives twice: from the terminal and from npm.
const waitForStopSignal = () =>
  new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

function exitWithError(message) {
  log.error(message);
  process.exit(1);
}

async function startFromEnvironment() {
  dotenv.config({ quiet: true });
  const config = readConfig(process.env);
  preloadLexicons();
  const server = await startServer(config, { log });
  log.info(`Levelpitch is listening on ${config.host}:${config.port}`);
  return server;
}

// graphile-worker does not await the write of a job's result, which fails in a database outage.
process.on('unhandledRejection', (error) => log.error(`Unhandled rejection: ${error.stack}`));

const server = await startFromEnvironment().catch((error) =>
  exitWithError(`Levelpitch cannot start.\n${error.message || error.code}`),
);

await waitForStopSignal();
log.info('Levelpitch is shutting down');
setTimeout(() => exitWithError(`Shutdown exceeded ${SHUTDOWN_TIMEOUT} ms`), SHUTDOWN_TIMEOUT);
await server.close();
process.exit();
