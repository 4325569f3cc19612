import { SECOND } from '@levelpitch/domain/time.js';
import { create } from 'axios';
import { io } from 'socket.io-client';

const REQUEST_TIMEOUT = 15 * SECOND;
const MAX_RECONNECTION_DELAY = 10 * SECOND;

/** Creates the network clients for the server at `origin`. */
export const createConnections = (origin) => ({
  http: create({
    baseURL: `${origin}/api`,
    timeout: REQUEST_TIMEOUT,
    transitional: { clarifyTimeoutError: true },
  }),
  connectChat: (token) =>
    io(origin || undefined, {
      auth: { token },
      // Unlike long polling, WebSocket needs no sticky sessions across server processes.
      transports: ['websocket'],
      forceNew: true,
      ackTimeout: REQUEST_TIMEOUT,
      reconnectionDelayMax: MAX_RECONNECTION_DELAY,
    }),
});
