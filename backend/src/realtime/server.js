import { MAX_JSON_BYTES } from '@levelpitch/domain/limits.js';
import { Server } from 'socket.io';
import { attachClusterAdapter } from './clusterAdapter.js';
import { authenticateSocket, handleConnection } from './connection.js';
import { createEventRelay } from './eventRelay.js';

/** Serves Socket.IO on `httpServer`. `close` also closes `httpServer`. */
export function startSocketServer(ctx, httpServer) {
  const io = new Server(httpServer, {
    serveClient: false,
    cors: { origin: ctx.config.appUrl },
    maxHttpBufferSize: MAX_JSON_BYTES,
  });
  // Otherwise each socket retains the HTTP request of its handshake.
  io.engine.on('connection', (connection) => (connection.request = null));
  const clusterAdapter = attachClusterAdapter(ctx, io);
  const eventRelay = createEventRelay(io, clusterAdapter);
  const pendingEvents = new Set();
  io.use((socket, next) => authenticateSocket(ctx, socket, next));
  io.on('connection', (socket) => handleConnection(ctx, socket, pendingEvents));

  async function close() {
    await io.close();
    await Promise.all(pendingEvents);
    await eventRelay.flush();
    await clusterAdapter.close();
  }
  return { io, eventRelay, close };
}
