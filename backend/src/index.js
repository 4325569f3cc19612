import log from 'node:console';
import dotenv from 'dotenv';
import { readConfig } from './config.js';
import { startServer } from './server.js';

dotenv.config({ quiet: true });

try {
  const config = readConfig(process.env);
  const server = await startServer(config, { log });
  log.info(`Levelpitch is listening on ${config.host}:${config.port}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.close);
} catch (error) {
  log.error(`Levelpitch cannot start.\n${error.message || error.code}`);
  process.exit(1);
}
