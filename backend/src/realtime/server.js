import { MAX_JSON_BYTES } from '@levelpitch/domain/limits.js';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { createPool } from '../db/pool.js';
import { authenticateSocket, handleConnection } from './connection.js';

// One connection listens and one publishes, so a process publishes its events in order.
const ADAPTER_POOL_SIZE = 2;
// NOTIFY rejects a payload of 8,000 bytes, which the adapter's default threshold lets through.
const MAX_NOTIFY_BYTES = 7999;

/** Serves Socket.IO on `httpServer`. `close` also closes `httpServer`. */
export function startSocketServer(ctx, httpServer) {
  const { config, log } = ctx;
  const pool = createPool(config.databaseUrl, log, { size: ADAPTER_POOL_SIZE });
  const io = new Server(httpServer, {
    serveClient: false,
    cors: { origin: config.appUrl },
    maxHttpBufferSize: MAX_JSON_BYTES,
    adapter: createAdapter(pool, {
      payloadThreshold: MAX_NOTIFY_BYTES,
      errorHandler: (error) => log.warn(`Socket.IO adapter error: ${error.message}`),
    }),
  });
  io.use((socket, next) => authenticateSocket(ctx, socket, next));
  io.on('connection', (socket) => handleConnection(ctx, socket));

  async function close() {
    await io.close();
    await pool.end();
  }
  return { io, close };
}
