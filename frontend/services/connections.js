import { SECOND } from '@levelpitch/domain/time.js';
import { create } from 'axios';
import { Platform } from 'react-native';
import { io } from 'socket.io-client';

const REQUEST_TIMEOUT = 15 * SECOND;
const MAX_RECONNECTION_DELAY = 10 * SECOND;
// Names the platform in the list of signed-in devices. A browser sends its own value.
const USER_AGENT = Platform.select({ ios: 'Levelpitch (iPhone)', android: 'Levelpitch (Android)' });

/** Creates the network clients for the server at `origin`. */
export const createConnections = (origin) => ({
  http: create({
    baseURL: `${origin}/api`,
    headers: { 'User-Agent': USER_AGENT },
    timeout: REQUEST_TIMEOUT,
    transitional: { clarifyTimeoutError: true },
  }),
  connectChat: (token) =>
    io(origin, {
      auth: { token },
      // Unlike long polling, WebSocket needs no sticky sessions across server processes.
      transports: ['websocket'],
      forceNew: true,
      ackTimeout: REQUEST_TIMEOUT,
      reconnectionDelayMax: MAX_RECONNECTION_DELAY,
    }),
});
