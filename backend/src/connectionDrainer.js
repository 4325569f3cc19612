import { SECOND } from '@levelpitch/domain/time.js';

const IDLE_CHECK_INTERVAL = 50;
// A suspended phone never answers a WebSocket's close frame, for which `ws` would wait 30 s.
const WEBSOCKET_CLOSE_TIMEOUT = SECOND;
// A paused video keeps its download open indefinitely.
const RESPONSE_TIMEOUT = 20 * SECOND;

/**
 * Returns a function that closes each connection of `server` after its current response. Call that
 * before `server.close`, which alone would wait for as long as any client stays connected.
 */
export function createConnectionDrainer(server) {
  const upgradedSockets = new Set();
  server.on('upgrade', (_req, socket) => {
    upgradedSockets.add(socket);
    socket.once('close', () => upgradedSockets.delete(socket));
  });

  return function drainConnections() {
    const startTime = performance.now();
    server.prependListener('request', (_req, res) => res.setHeader('Connection', 'close'));

    const timer = setInterval(() => {
      const elapsedTime = performance.now() - startTime;
      server.closeIdleConnections();
      if (elapsedTime > WEBSOCKET_CLOSE_TIMEOUT)
        for (const socket of upgradedSockets) socket.destroy();
      if (elapsedTime > RESPONSE_TIMEOUT) server.closeAllConnections();
    }, IDLE_CHECK_INTERVAL);
    server.once('close', () => clearInterval(timer));
  };
}
