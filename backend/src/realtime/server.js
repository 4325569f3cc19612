import { MAX_JSON_BYTES } from '@levelpitch/domain/limits.js';
import { Server } from 'socket.io';
import { attachClusterAdapter } from './clusterAdapter.js';
import { authenticateSocket, handleConnection } from './connection.js';
import { emitToLocalSockets, RELAY_EVENT } from './events.js';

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
  io.use((socket, next) => authenticateSocket(ctx, socket, next));
  io.on(RELAY_EVENT, (...args) => emitToLocalSockets(io, ...args));
  io.on('connection', (socket) => handleConnection(ctx, socket));

  async function close() {
    await io.close();
    await clusterAdapter.close();
  }
  return { io, flushEvents: clusterAdapter.flushEvents, close };
}
