import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { closeContext, openContext } from './context.js';
import { SCHEDULE, TASKS } from './jobs/tasks.js';
import { startWorker } from './jobs/worker.js';

/** Migrates, then serves HTTP and works the job queue until `close` is called. */
export async function startServer(config, handed) {
  const ctx = await openContext(config, handed);
  const http = createServer(createApp(ctx)).listen(config.port, config.host);
  await once(http, 'listening');
  const worker = await startWorker(ctx, TASKS, SCHEDULE);

  async function close() {
    await Promise.all([once(http.close(), 'close'), worker.stop()]);
    await closeContext(ctx);
  }
  return { ctx, close };
}
