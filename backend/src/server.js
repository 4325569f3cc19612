import { once } from 'node:events';
import { createApp } from './app.js';
import { createConnectionDrainer } from './connectionDrainer.js';
import { closeContext, openContext } from './context.js';
import { createHttpServer } from './httpServer.js';
import { SCHEDULE } from './jobs/schedule.js';
import { TASKS } from './jobs/tasks.js';
import { startWorker } from './jobs/worker.js';
import { startSocketServer } from './realtime/server.js';

// When a process dies, its clients all reconnect at once. Past Node's default of 511 pending
// connections the kernel drops them, and TCP retries with a delay that doubles each time.
const LISTEN_BACKLOG = 4096;

/** Migrates, then serves HTTP and Socket.IO and works the job queue until `close` is called. */
export async function startServer(config, dependencies) {
  const ctx = await openContext(config, dependencies);
  const http = createHttpServer(createApp(ctx));
  const drainConnections = createConnectionDrainer(http);
  http.listen({ port: config.port, host: config.host, backlog: LISTEN_BACKLOG });
  await once(http, 'listening');
  const socketServer = startSocketServer(ctx, http);
  ctx.io = socketServer.io;
  ctx.eventRelay = socketServer.eventRelay;
  const worker = await startWorker(ctx, TASKS, SCHEDULE);

  async function close() {
    drainConnections();
    await Promise.all([socketServer.close(), worker.stop()]);
    await closeContext(ctx);
  }
  return { ctx, close };
}
